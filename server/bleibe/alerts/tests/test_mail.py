from datetime import timedelta

import pytest
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.mail import queue_alert_mails
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.alerts.unsubscribe import build_unsubscribe_url
from bleibe.listings.tests.factories import ListingFactory
from bleibe.outbox.services import send_due_mail


@pytest.fixture
def search(user):
    return create_saved_search(user)


def list_subjects(user):
    return list(user.queued_mails.order_by("pk").values_list("subject", flat=True))


def test_matches_are_batched_into_one_mail(user, search, approve_listing):
    create_saved_search(user, country="DE")
    approve_listing()
    approve_listing(
        ListingFactory(pending=True, type="room", district="", area_m2=14, cold_rent=400)
    )

    queue_alert_mails()

    queued_mail = user.queued_mails.get()
    assert queued_mail.subject == "2 new homes match your search"
    assert queued_mail.body.split("\n\n")[1:3] == [
        "Room in a shared flat in Berlin\n14 m², warm rent €610.00",
        "2-room flat in Neukölln, Berlin\n58 m², warm rent €1,090.00",
    ]


def test_mail_is_in_the_language_of_its_user(approve_listing):
    user = create_saved_search(UserFactory(language="de")).user
    approve_listing()

    queue_alert_mails()

    assert list_subjects(user) == ["Ein neues Angebot passt zu Ihrer Suche"]


def test_mail_does_not_reveal_the_street(user, search, approve_listing):
    approve_listing()

    queue_alert_mails()

    assert "Weserstraße" not in user.queued_mails.get().body


@pytest.mark.parametrize(("elapsed_minutes", "expected_mail_count"), [(14, 1), (16, 2)])
def test_next_mail_waits_for_15_minutes(
    user, search, approve_listing, time_machine, elapsed_minutes, expected_mail_count
):
    approve_listing()
    queue_alert_mails()
    approve_listing()
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    queue_alert_mails()

    assert user.queued_mails.count() == expected_mail_count


def test_match_is_mailed_once(user, search, approve_listing, time_machine):
    approve_listing()
    queue_alert_mails()
    time_machine.move_to(timezone.now() + timedelta(hours=1))

    queue_alert_mails()

    assert user.queued_mails.count() == 1


def test_match_that_another_worker_took_meanwhile_is_not_mailed(
    user, search, approve_listing, monkeypatch
):
    approve_listing()

    def take_matches(*, user_id):
        search.pending_matches.all().delete()
        return ""

    monkeypatch.setattr("bleibe.alerts.mail.build_unsubscribe_url", take_matches)

    queue_alert_mails()

    assert list_subjects(user) == []


def test_long_batch_lists_ten_homes_and_counts_all(user, search, approve_listing):
    for _ in range(12):
        approve_listing()

    queue_alert_mails()

    assert list_subjects(user) == ["12 new homes match your search"]
    assert user.queued_mails.get().body.count("2-room flat") == 10


def test_listing_with_an_unreviewed_edit_is_not_mailed(
    user, search, approve_listing, create_client
):
    listing = approve_listing()
    create_client(listing.owner).patch(f"/listings/{listing.pk}", {"district": "Unreviewed"})

    queue_alert_mails()

    assert list_subjects(user) == []


def test_switching_mail_off_drops_the_waiting_matches(user, user_client, search, approve_listing):
    approve_listing()
    user_client.patch(f"/saved-searches/{search.pk}", {"isMailEnabled": False})

    queue_alert_mails()

    assert list_subjects(user) == []


def test_delivered_mail_offers_one_click_unsubscription(user, search, approve_listing, smtp_server):
    approve_listing()
    queue_alert_mails()

    send_due_mail()

    [message] = [message for message in smtp_server.messages if message["To"] == user.email]
    url = build_unsubscribe_url(user_id=user.pk)
    assert url.startswith("https://testserver/unsubscribe/")
    assert url in message.get_content()
    assert dict(message.raw_items())["List-Unsubscribe"].strip() == f"<{url}>"
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"
