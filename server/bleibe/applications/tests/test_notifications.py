import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import (
    fetch_application,
    patch_application,
    post_application,
)
from bleibe.outbox.models import QueuedMail
from bleibe.profiles.tests.factories import SeekerFactory


def get_events_by_user(published_events, event_type):
    return {user_id: event for user_id, event in published_events if event["type"] == event_type}


def test_new_application_is_announced_to_the_two_parties(
    seeker, seeker_client, listing, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        application_id = post_application(seeker_client, listing).json()["id"]

    event = {"type": "application.new", "id": application_id, "listingId": str(listing.pk)}
    assert get_events_by_user(published_events, event["type"]) == {
        seeker.pk: event,
        listing.owner_id: event,
    }


def test_status_change_is_announced_to_the_two_parties(
    seeker,
    lister_client,
    listing,
    application,
    published_events,
    django_capture_on_commit_callbacks,
):
    ApplicationFactory(listing=listing)

    with django_capture_on_commit_callbacks(execute=True):
        patch_application(lister_client, application, status="viewed")

    event = {"type": "application.status", "id": str(application.pk), "status": "viewed"}
    assert get_events_by_user(published_events, event["type"]) == {
        seeker.pk: event,
        listing.owner_id: event,
    }


def test_event_waits_for_the_commit(
    lister_client, application, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks() as callbacks:
        patch_application(lister_client, application, status="viewed")

    assert (len(callbacks), published_events) == (2, [])


@pytest.mark.parametrize(
    ("language", "status", "expected_subject"),
    [
        ("en", "invited", "You are invited to a viewing in Berlin"),
        ("en", "declined", "Your application in Berlin was declined"),
        ("de", "accepted", "Zusage für Ihre Bewerbung in Berlin"),
        ("ar", "invited", "دعوة لمعاينة سكن في برلين"),
    ],
)
def test_reply_is_mailed_in_the_language_of_the_seeker(
    lister_client, listing, language, status, expected_subject
):
    application = ApplicationFactory(listing=listing, seeker=SeekerFactory(language=language))

    patch_application(lister_client, application, status=status)

    mail = QueuedMail.objects.get()
    assert (mail.user_id, mail.subject) == (application.seeker_id, expected_subject)


def test_mail_holds_the_address_and_the_verbatim_note(lister_client, application):
    patch_application(lister_client, application, status="invited", listerNote="{name} <b>17 Uhr")

    body = QueuedMail.objects.get().body
    assert "Weserstraße 12, 12047 Berlin" in body
    assert "{name} <b>17 Uhr" in body


def test_mail_does_not_quote_a_note_with_a_payment_signal(lister_client, application):
    note = "Bitte zahlen Sie die Kaution per Western Union."

    patch_application(lister_client, application, status="invited", listerNote=note)

    assert "Western Union" not in QueuedMail.objects.get().body


def test_mail_explains_a_decline_by_closing(lister_client, listing, application):
    lister_client.post(f"/listings/{listing.pk}/close")

    assert (
        QueuedMail.objects.get().subject
        == "The home you applied for in Berlin is no longer available"
    )


def test_viewing_and_withdrawing_send_no_mail(lister_client, seeker_client, application):
    patch_application(lister_client, application, status="viewed")
    patch_application(seeker_client, application, status="withdrawn")

    assert not QueuedMail.objects.exists()


def test_badge_counts_the_applications_that_the_lister_has_not_opened(
    lister_client, listing, application
):
    ApplicationFactory.create_batch(2, listing=listing)
    patch_application(lister_client, application, status="viewed")

    assert lister_client.get("/badges").json() == {
        "unseenStatusChangeCount": 0,
        "newApplicationCount": 2,
        "unreadSeekerMessageCount": 0,
        "unreadListerMessageCount": 0,
        "unreadNotificationCount": 2,
    }


def test_badge_counts_a_change_until_the_seeker_has_seen_it(
    lister_client, seeker_client, application
):
    patch_application(lister_client, application, status="invited")
    count_before = seeker_client.get("/badges").json()["unseenStatusChangeCount"]

    seeker_client.post(f"/applications/{application.pk}/seen")

    assert (count_before, seeker_client.get("/badges").json()["unseenStatusChangeCount"]) == (1, 0)


def test_own_withdrawal_is_not_an_unseen_change(seeker_client, application):
    response = patch_application(seeker_client, application, status="withdrawn")

    assert response.json()["hasUnseenStatusChange"] is False


def test_lister_can_neither_read_nor_clear_the_unseen_flag(
    lister_client, seeker_client, application
):
    patch_application(lister_client, application, status="invited")

    assert lister_client.post(f"/applications/{application.pk}/seen").status_code == 403
    assert fetch_application(lister_client, application)["hasUnseenStatusChange"] is False
    assert fetch_application(seeker_client, application)["hasUnseenStatusChange"] is True
