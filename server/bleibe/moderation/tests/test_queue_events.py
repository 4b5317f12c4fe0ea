import pytest

from bleibe.listings.tests.factories import ListingFactory
from bleibe.safety.tests.factories import ReportFactory
from bleibe.safety.tests.requests import post_decision, post_report


@pytest.fixture
def list_recipient_ids(published_events, django_capture_on_commit_callbacks):
    """Return a function that calls `send_request` and lists who gets the queue event."""

    def list_ids(send_request):
        with django_capture_on_commit_callbacks(execute=True):
            assert send_request().status_code < 300
        return [pk for pk, event in published_events if event == {"type": "moderation.queue"}]

    return list_ids


@pytest.mark.parametrize(
    ("listing_values", "method", "path_suffix"),
    [
        ({"draft": True}, "post", "/submit"),
        ({}, "patch", ""),
        ({"pending": True}, "patch", ""),
        ({"pending": True}, "delete", ""),
        ({"edited": True}, "post", "/close"),
    ],
    ids=["submit", "edit published", "edit pending", "delete pending", "close pending"],
)
def test_change_to_the_review_queue_reaches_moderators_only(
    user, user_client, moderator, list_recipient_ids, listing_values, method, path_suffix
):
    path = f"/listings/{ListingFactory(owner=user, **listing_values).pk}{path_suffix}"
    send_request = getattr(user_client, method)

    assert list_recipient_ids(lambda: send_request(path, {"rooms": 3})) == [moderator.pk]


def test_edit_of_a_draft_is_not_announced(user, user_client, moderator, list_recipient_ids):
    path = f"/listings/{ListingFactory(owner=user, draft=True).pk}"

    assert list_recipient_ids(lambda: user_client.patch(path, {"rooms": 3})) == []


def test_new_report_is_announced(user_client, moderator, list_recipient_ids):
    listing = ListingFactory()

    assert list_recipient_ids(lambda: post_report(user_client, listing)) == [moderator.pk]


def test_decided_report_is_announced(moderator, moderator_client, list_recipient_ids):
    report = ReportFactory()

    recipient_ids = list_recipient_ids(lambda: post_decision(moderator_client, report, "dismiss"))

    assert recipient_ids == [moderator.pk]
