"""The notifications that applications and review decisions create."""

import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import patch_application
from bleibe.listings.tests.factories import ListingFactory


@pytest.fixture
def application(db):
    return ApplicationFactory()


def fetch_values(client, *field_names):
    notifications = client.get("/notifications").json()["results"]
    return [tuple(row[name] for name in field_names) for row in notifications]


def test_lister_learns_who_applied(application, lister_client):
    assert fetch_values(lister_client, "kind", "applicationId", "applicantName") == [
        ("new_application", str(application.pk), application.seeker.display_name)
    ]


def test_opening_an_application_reads_its_notification(application, lister_client):
    patch_application(lister_client, application, status="viewed")

    assert fetch_values(lister_client, "isRead") == [(True,)]


def test_seeker_has_one_notification_with_the_latest_status(
    application, seeker_client, lister_client
):
    patch_application(lister_client, application, status="viewed")
    patch_application(lister_client, application, status="invited")

    assert fetch_values(seeker_client, "kind", "outcome") == [("application_status", "invited")]


def test_seeing_a_status_reads_its_notification(application, seeker_client, lister_client):
    patch_application(lister_client, application, status="declined")

    seeker_client.post(f"/applications/{application.pk}/seen")

    assert fetch_values(seeker_client, "isRead") == [(True,)]


def test_withdrawal_notifies_the_lister_only(application, seeker_client, lister_client):
    patch_application(seeker_client, application, status="withdrawn")

    assert fetch_values(lister_client, "outcome") == [("withdrawn",), (None,)]
    assert fetch_values(seeker_client, "outcome") == []


def test_closing_is_not_reported_as_a_personal_refusal(application, seeker_client, lister_client):
    lister_client.post(f"/listings/{application.listing_id}/close")

    assert fetch_values(seeker_client, "outcome") == [("listing_closed",)]


def test_notification_is_deleted_with_the_applicant_that_it_names(seeker_client, lister_client):
    seeker_client.delete("/account")

    assert fetch_values(lister_client, "kind") == []


def test_applicant_learns_of_the_end_when_the_lister_is_deleted(seeker_client, lister_client):
    lister_client.delete("/account")

    assert fetch_values(seeker_client, "outcome") == [("listing_closed",)]


@pytest.mark.parametrize(("action", "outcome"), [("approve", "approved"), ("reject", "rejected")])
def test_owner_learns_the_review_decision(user, user_client, create_client, action, outcome):
    listing = ListingFactory(owner=user, pending=True)

    create_client(UserFactory(is_moderator=True)).post(
        f"/moderation/listings/{listing.pk}/{action}", {"revision": 1, "reason": "No photo."}
    )

    assert fetch_values(user_client, "kind", "outcome", "listingId") == [
        ("review_decision", outcome, str(listing.pk))
    ]


def test_bulk_decline_marks_the_new_application_read(application, lister_client):
    lister_client.post(
        f"/listings/{application.listing_id}/applications/decline",
        {"applicationIds": [str(application.pk)]},
    )

    assert fetch_values(lister_client, "kind", "isRead") == [("new_application", True)]
