import pytest
from django.utils import timezone
from rest_framework.throttling import ScopedRateThrottle

from bleibe.accounts.models import Block
from bleibe.applications.models import Application
from bleibe.applications.tests.requests import fetch_application, patch_application
from bleibe.core.tests.responses import get_refusal
from bleibe.listings.models import Listing
from bleibe.replies.models import Message, Viewing
from bleibe.replies.tests.factories import MessageFactory, ViewingFactory
from bleibe.replies.tests.requests import fetch_thread, post_message

SCAM_TEXT = "Bitte überweisen Sie die Kaution vor der Besichtigung per Western Union."


def test_recipient_reads_the_trimmed_text(application, seeker_client, lister_client):
    post_message(seeker_client, application, text="  Bis Donnerstag!\n")

    [message] = fetch_thread(lister_client, application)["results"]

    assert (message["text"], message["isOwn"], message["isUnread"]) == (
        "Bis Donnerstag!",
        False,
        True,
    )


def test_retry_returns_the_first_message(application, seeker_client):
    first, retry = (post_message(seeker_client, application) for _ in range(2))

    assert (first.status_code, retry.status_code) == (201, 200)
    assert retry.json() == first.json()
    assert Message.objects.count() == 1


def test_retry_succeeds_after_the_thread_has_closed(application, seeker_client, lister_client):
    post_message(seeker_client, application)
    patch_application(lister_client, application, status="declined")

    assert post_message(seeker_client, application).status_code == 200


def test_both_parties_may_use_the_same_client_id(application, seeker_client, lister_client):
    post_message(seeker_client, application)

    assert post_message(lister_client, application).status_code == 201


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("sent", 409), ("viewed", 409), ("withdrawn", 409), ("declined", 409), ("accepted", 201)],
)
def test_status_decides_whether_the_thread_is_open(
    application, seeker_client, status, expected_status_code
):
    Application.objects.update(status=status)

    assert post_message(seeker_client, application).status_code == expected_status_code
    assert fetch_application(seeker_client, application)["hasThread"] is (status == "accepted")


def test_thread_stays_readable_after_a_decline(application, seeker_client, lister_client):
    MessageFactory(application=application)
    patch_application(lister_client, application, status="declined")

    thread = fetch_thread(seeker_client, application)

    assert (len(thread["results"]), thread["canSend"]) == (1, False)
    assert fetch_application(seeker_client, application)["hasThread"] is True


def test_takedown_closes_the_thread_of_an_accepted_application(application, lister_client):
    Application.objects.update(status="accepted")
    Listing.objects.update(state="closed", taken_down_at=timezone.now())

    assert get_refusal(post_message(lister_client, application)) == (409, "thread_closed")


def test_blocked_user_cannot_write(application, lister_client):
    Block.objects.create(blocker=application.seeker, blocked=application.listing.owner)

    assert get_refusal(post_message(lister_client, application)) == (403, "contact_unavailable")
    assert fetch_thread(lister_client, application)["canSend"] is False


@pytest.mark.parametrize(("text", "expected_code"), [(" \n", "blank"), ("a" * 2001, "max_length")])
def test_invalid_text_is_refused(application, seeker_client, text, expected_code):
    response = post_message(seeker_client, application, text=text)

    assert response.json()["fieldErrors"]["text"]["code"] == expected_code


def test_fifty_unread_messages_are_the_limit(application, lister_client):
    MessageFactory.create_batch(50, application=application)

    assert get_refusal(post_message(lister_client, application)) == (409, "message_limit_reached")


def test_throttle_limits_sending_but_not_reading(application, seeker_client, monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "create_message", "1/hour")
    post_message(seeker_client, application)

    response = post_message(seeker_client, application, client_id="second")

    assert get_refusal(response) == (429, "throttled")
    assert len(fetch_thread(seeker_client, application)["results"]) == 1


def test_event_reaches_both_parties(
    application, seeker_client, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        message_id = post_message(seeker_client, application).json()["id"]

    expected = {"type": "message.new", "id": message_id, "applicationId": str(application.pk)}
    assert {user_id for user_id, event in published_events if event == expected} == {
        application.seeker_id,
        application.lister_id,
    }


def test_new_message_does_not_shift_the_next_page(application, seeker_client):
    for index in range(32):
        MessageFactory(application=application, text=str(index))
    cursor = fetch_thread(seeker_client, application)["nextCursor"]
    MessageFactory(application=application)

    page = fetch_thread(seeker_client, application, cursor=cursor)

    assert [message["text"] for message in page["results"]] == ["1", "0"]


def test_query_count_does_not_grow_with_messages(
    application, seeker_client, django_assert_max_num_queries
):
    MessageFactory.create_batch(30, application=application)

    with django_assert_max_num_queries(6):
        fetch_thread(seeker_client, application)


def test_payment_warnings_are_shown_to_the_recipient_only(
    application, seeker_client, lister_client
):
    sent_message = post_message(lister_client, application, text=SCAM_TEXT).json()

    [received_message] = fetch_thread(seeker_client, application)["results"]

    assert set(received_message["warnings"]) == {"payment_before_viewing", "irreversible_payment"}
    assert sent_message["warnings"] == []


def test_ready_reply_has_its_meaning_in_the_seekers_language(application, seeker_client):
    seeker_client.patch("/account", {"language": "en"})

    assert fetch_thread(seeker_client, application)["readyReplies"][0] == {
        "topic": "confirm",
        "textDe": "Guten Tag, der Termin passt mir. Ich komme gern zur Besichtigung.",
        "meaning": "Hello, the time suits me. I will be glad to come to the viewing.",
    }


def test_ready_reply_has_no_meaning_for_a_german_reader(application, seeker_client):
    seeker_client.patch("/account", {"language": "de"})

    assert fetch_thread(seeker_client, application)["readyReplies"][0]["meaning"] is None


def test_accepted_seeker_has_no_ready_reply_about_a_viewing(application, seeker_client):
    Application.objects.update(status="accepted")

    replies = fetch_thread(seeker_client, application)["readyReplies"]

    assert [reply["topic"] for reply in replies] == ["thank"]


@pytest.mark.parametrize("client_name", ["seeker_client", "lister_client"])
def test_account_deletion_removes_the_thread_and_the_viewing(request, application, client_name):
    MessageFactory(application=application)
    MessageFactory(application=application, from_seeker=True)
    ViewingFactory(application=application)

    request.getfixturevalue(client_name).delete("/account")

    assert (Message.objects.count(), Viewing.objects.count()) == (0, 0)
