import pytest

from bleibe.listings.tests.factories import ListingFactory
from bleibe.safety.tests.factories import ReportFactory
from bleibe.safety.tests.requests import (
    REASON,
    get_refusal,
    list_mail_subjects,
    list_queue,
    post_decision,
    post_message,
)


@pytest.fixture
def take_down(application, moderator_client):
    report = ReportFactory(listing=application.listing)
    return lambda reason=REASON: post_decision(moderator_client, report, "take-down", reason)


def test_takedown_requires_a_reason(take_down):
    assert take_down(reason=" ").json()["fieldErrors"]["reason"]["code"] == "blank"


def test_takedown_hides_the_listing(application, take_down, user_client):
    take_down()

    assert user_client.get("/listings").json()["results"] == []
    assert user_client.get(f"/listings/{application.listing_id}").status_code == 404


def test_owner_sees_the_reason(application, take_down, lister_client):
    take_down()

    [listing] = lister_client.get("/account/listings").json()["results"]
    assert (listing["state"], listing["rejectReason"]) == ("closed", REASON)
    assert REASON in application.listing.owner.queued_mails.get().body


def test_takedown_is_recorded(application, take_down, moderator):
    take_down()

    sanction = application.listing.sanctions.get()
    assert (sanction.kind, sanction.moderator, sanction.reason) == ("takedown", moderator, REASON)


def test_takedown_ends_document_access(application, take_down, lister_client):
    path = f"/documents/{application.shared_documents.get().pk}/file"
    assert lister_client.get(path).status_code == 200

    take_down()

    assert lister_client.get(path).status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("sent", "declined"), ("accepted", "accepted"), ("withdrawn", "withdrawn")],
)
def test_applicant_is_warned(application, take_down, seeker_client, status, expected_status):
    application.listing.applications.update(status=status)

    take_down()

    body = seeker_client.get(f"/applications/{application.pk}").json()
    assert (body["status"], body["isListingTakenDown"]) == (expected_status, True)
    assert list_mail_subjects(application.seeker)[-1] == "Warning about a home you applied for"
    assert application.seeker.notifications.latest("pk").kind == "takedown_warning"


def test_owner_cannot_write_to_an_accepted_applicant(application, take_down, lister_client):
    application.listing.applications.update(status="accepted")

    take_down()

    assert post_message(lister_client, application).status_code == 409


def test_takedown_decides_every_report_about_that_listing(application, take_down, moderator_client):
    ReportFactory(listing=application.listing)
    other_report = ReportFactory(listing=ListingFactory(owner=application.listing.owner))

    take_down()

    assert [report["id"] for report in list_queue(moderator_client)] == [str(other_report.pk)]


def test_refused_takedown_leaves_the_report_open(moderator_client):
    report = ReportFactory(listing=ListingFactory(pending=True))

    response = post_decision(moderator_client, report, "take-down")

    assert get_refusal(response) == (409, "invalid_listing_state")
    assert len(list_queue(moderator_client)) == 1
