import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.core.tests.responses import get_refusal
from bleibe.listings.tests.factories import ListingFactory
from bleibe.replies.tests.requests import post_message
from bleibe.safety.tests.factories import ReportFactory
from bleibe.safety.tests.requests import REASON, list_mail_subjects, list_queue, post_decision

WARNING_SUBJECT = "Warning about a home you applied for"


@pytest.fixture
def take_down_listing(application, moderator_client):
    report = ReportFactory(listing=application.listing)
    return lambda reason=REASON: post_decision(moderator_client, report, "take-down", reason)


def test_takedown_requires_a_reason(take_down_listing):
    assert take_down_listing(reason=" ").json()["fieldErrors"]["reason"]["code"] == "blank"


def test_takedown_hides_the_listing(application, take_down_listing, user_client):
    take_down_listing()

    assert user_client.get("/listings").json()["results"] == []
    assert user_client.get(f"/listings/{application.listing_id}").status_code == 404


def test_owner_sees_the_reason(application, take_down_listing, lister_client):
    take_down_listing()

    [listing] = lister_client.get("/account/listings").json()["results"]
    assert (listing["state"], listing["rejectReason"]) == ("closed", REASON)
    assert REASON in application.listing.owner.queued_mails.get().body


def test_takedown_is_recorded(application, take_down_listing, moderator):
    take_down_listing()

    sanction = application.listing.sanctions.get()
    assert (sanction.kind, sanction.moderator, sanction.reason) == ("takedown", moderator, REASON)


def test_takedown_ends_document_access(application, take_down_listing, lister_client):
    path = f"/documents/{application.shared_documents.get().pk}/file"
    assert lister_client.get(path).status_code == 200

    take_down_listing()

    assert lister_client.get(path).status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("sent", "declined"), ("accepted", "accepted"), ("withdrawn", "withdrawn")],
)
def test_applicant_is_warned(
    application, take_down_listing, seeker_client, status, expected_status
):
    application.listing.applications.update(status=status)

    take_down_listing()

    body = seeker_client.get(f"/applications/{application.pk}").json()
    assert (body["status"], body["isListingTakenDown"]) == (expected_status, True)
    assert list_mail_subjects(application.seeker) == [WARNING_SUBJECT]
    assert application.seeker.notifications.latest("pk").kind == "takedown_warning"


def test_takedown_cancels_a_queued_invitation(application, take_down_listing, lister_client):
    lister_client.patch(f"/applications/{application.pk}", {"status": "invited"})

    take_down_listing()

    assert list_mail_subjects(application.seeker) == [WARNING_SUBJECT]


def test_queued_warning_outlasts_the_account_of_the_owner(
    application, take_down_listing, lister_client
):
    take_down_listing()

    lister_client.delete("/account")

    assert list_mail_subjects(application.seeker) == [WARNING_SUBJECT]


def test_owner_cannot_write_to_an_accepted_applicant(application, take_down_listing, lister_client):
    application.listing.applications.update(status="accepted")

    take_down_listing()

    assert post_message(lister_client, application).status_code == 409


def test_takedown_decides_every_report_about_that_listing(
    application, take_down_listing, moderator_client
):
    ReportFactory(listing=application.listing)
    other_report = ReportFactory(listing=ListingFactory(owner=application.listing.owner))

    take_down_listing()

    assert [report["id"] for report in list_queue(moderator_client)] == [str(other_report.pk)]


def test_refused_takedown_leaves_the_report_open(moderator_client):
    report = ReportFactory(listing=ListingFactory(pending=True))

    response = post_decision(moderator_client, report, "take-down")

    assert get_refusal(response) == (409, "invalid_listing_state")
    assert len(list_queue(moderator_client)) == 1


@pytest.mark.parametrize("listing_count", [1, 4])
def test_suspension_has_a_constant_query_count(
    user, moderator_client, django_assert_num_queries, listing_count
):
    listings = ListingFactory.create_batch(listing_count, owner=user)
    for listing in listings:
        ApplicationFactory(listing=listing)
    report = ReportFactory(listing=listings[0])

    with django_assert_num_queries(37):
        post_decision(moderator_client, report, "suspend", REASON)
