import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from bleibe.applications.tests.factories import LETTER
from bleibe.core.tests.responses import get_refusal
from bleibe.listings.models import Listing
from bleibe.listings.tests.factories import ListingFactory
from bleibe.replies.tests.factories import MessageFactory
from bleibe.safety.tests.factories import ReportFactory
from bleibe.safety.tests.requests import list_mail_subjects, list_queue, post_decision, post_report

pytestmark = pytest.mark.django_db


def test_listing_report_reaches_the_queue(user_client, moderator_client):
    listing = ListingFactory()

    response = post_report(user_client, listing, comment="Same photos as on another site.")

    [report] = list_queue(moderator_client)
    assert response.status_code == 201
    assert (report["reason"], report["comment"]) == ("scam", "Same photos as on another site.")
    assert report["listing"]["id"] == str(listing.pk)
    assert report["allowedActions"] == ["dismiss", "take_down", "suspend"]


def test_report_changes_nothing_by_itself(user_client):
    listing = ListingFactory(description="Nur gegen Vorkasse.")

    post_report(user_client, listing)

    assert user_client.get(f"/listings/{listing.pk}").json()["isAvailable"] is True


def test_report_keeps_the_text_that_was_reported(user_client, moderator_client):
    listing = ListingFactory(description="Nur gegen Vorkasse.")
    post_report(user_client, listing)

    Listing.objects.update(description="Helle Wohnung.")

    [report] = list_queue(moderator_client)
    assert report["content"] == "Nur gegen Vorkasse."
    assert [finding["signal"] for finding in report["findings"]] == ["payment_before_viewing"]


def test_message_report_shows_that_message(create_client, moderator_client):
    message = MessageFactory(text="Pay by Western Union.")

    post_report(create_client(message.recipient), message)

    [report] = list_queue(moderator_client)
    assert (report["subjectType"], report["content"]) == ("message", "Pay by Western Union.")


def test_message_of_a_foreign_thread_cannot_be_reported(user_client):
    assert get_refusal(post_report(user_client, MessageFactory())) == (404, "not_found")


def test_own_message_cannot_be_reported(create_client):
    message = MessageFactory()

    response = post_report(create_client(message.sender), message)

    assert get_refusal(response) == (403, "own_content_report")


def test_report_about_an_applicant_cannot_take_the_listing_down(
    application, lister_client, moderator_client
):
    post_report(lister_client, application, reason="harassment")

    [report] = list_queue(moderator_client)
    response = post_decision(moderator_client, application.reports.get(), "take-down")

    assert (report["content"], report["allowedActions"]) == (LETTER, ["dismiss", "suspend"])
    assert get_refusal(response) == (409, "invalid_listing_state")


def test_repeated_report_updates_the_open_one(user_client, moderator_client):
    listing = ListingFactory()
    post_report(user_client, listing)

    response = post_report(user_client, listing, reason="discrimination")

    assert response.status_code == 200
    assert [report["reason"] for report in list_queue(moderator_client)] == ["discrimination"]


def test_reason_other_requires_a_comment(user_client):
    response = post_report(user_client, ListingFactory(), reason="other", comment=" ")

    assert response.json()["fieldErrors"]["comment"]["code"] == "required"


def test_21st_report_in_an_hour_is_throttled(user_client):
    listing = ListingFactory()

    statuses = [post_report(user_client, listing).status_code for _ in range(21)]

    assert statuses[-2:] == [200, 429]


def test_moderator_does_not_see_a_report_about_themselves(moderator, moderator_client):
    report = ReportFactory(listing=ListingFactory(owner=moderator))

    assert list_queue(moderator_client) == []
    assert post_decision(moderator_client, report, "dismiss").status_code == 404


def test_queue_counts_the_reporters_of_an_account(moderator_client):
    first_report = ReportFactory()
    ReportFactory(listing=ListingFactory(owner=first_report.reported_user))
    ReportFactory()

    assert [report["reporterCount"] for report in list_queue(moderator_client)] == [2, 2, 1]


def test_queue_query_count_does_not_grow(moderator_client, django_assert_num_queries):
    ReportFactory()
    with CaptureQueriesContext(connection) as queries:
        list_queue(moderator_client)
    query_count = len(queries)
    ReportFactory.create_batch(4)

    with django_assert_num_queries(query_count):
        list_queue(moderator_client)


def test_dismissal_is_recorded(moderator, moderator_client):
    report = ReportFactory()

    post_decision(moderator_client, report, "dismiss")

    report.refresh_from_db()
    assert (report.status, report.moderator) == ("dismissed", moderator)
    assert list_queue(moderator_client) == []


@pytest.mark.parametrize(
    ("action", "expected_outcome", "expected_subject"),
    [
        ("dismiss", "dismissed", "We have checked your report"),
        ("take-down", "upheld", "We have acted on your report"),
        ("suspend", "upheld", "We have acted on your report"),
    ],
)
def test_reporter_learns_the_outcome(moderator_client, action, expected_outcome, expected_subject):
    report = ReportFactory()

    post_decision(moderator_client, report, action)

    notification = report.reporter.notifications.get()
    assert (notification.kind, notification.outcome) == ("report_outcome", expected_outcome)
    assert list_mail_subjects(report.reporter) == [expected_subject]


def test_reporter_learns_that_the_account_was_deleted(create_client):
    report = ReportFactory()

    create_client(report.reported_user).delete("/account")

    assert list_mail_subjects(report.reporter) == ["The account you reported no longer exists"]


@pytest.mark.parametrize("action", ["dismiss", "take-down", "suspend"])
def test_second_decision_is_refused(moderator_client, action):
    report = ReportFactory()
    post_decision(moderator_client, report, "dismiss")

    assert get_refusal(post_decision(moderator_client, report, action)) == (409, "report_decided")
