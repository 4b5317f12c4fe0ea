from datetime import timedelta

import pytest
from django.db import transaction

from bleibe.accounts.tests.factories import UserFactory
from bleibe.outbox.models import QueuedMail
from bleibe.outbox.services import queue_mail, queue_mails
from bleibe.outbox.tasks import send_queued_mail


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)


def queue_invitation(user, subject="Einladung für Montag"):
    queue_mail(user_id=user.pk, subject=subject, body="مرحبًا <b>{name}</b>")


def test_queueing_sends_nothing(user, smtp_server):
    queue_invitation(user)

    assert smtp_server.messages == []


def test_queued_mail_arrives_as_plain_text(user, smtp_server):
    queue_invitation(user)

    send_queued_mail()

    (message,) = smtp_server.messages
    assert (message["To"], message["Subject"]) == (user.email, "Einladung für Montag")
    assert message.get_content_type() == "text/plain"
    assert message.get_content().strip() == "مرحبًا <b>{name}</b>"


def test_delivered_mail_is_not_sent_again(user, mailoutbox, time_machine):
    queue_invitation(user)
    send_queued_mail()
    time_machine.shift(timedelta(days=1))

    send_queued_mail()

    assert len(mailoutbox) == 1


def test_line_break_in_the_subject_becomes_a_space(user, mailoutbox):
    queue_invitation(user, subject="Mitte\r\nBcc: other@example.test")

    send_queued_mail()

    assert mailoutbox[0].subject == "Mitte Bcc: other@example.test"


def test_rolled_back_action_sends_no_mail(user, mailoutbox):
    with transaction.atomic():
        queue_invitation(user)
        transaction.set_rollback(True)

    send_queued_mail()

    assert mailoutbox == []


def test_mail_survives_a_long_outage_of_the_mail_server(user, smtp_server, time_machine):
    queue_invitation(user)
    smtp_server.stop()
    for _ in range(20):
        send_queued_mail()
        time_machine.shift(timedelta(days=1))
    smtp_server.start()

    send_queued_mail()

    assert len(smtp_server.messages) == 1


def test_refused_mail_does_not_hold_up_the_next_one(user, smtp_server):
    smtp_server.refused_addresses.add(user.email)
    queue_invitation(user)
    queue_invitation(UserFactory(email="next@example.test"))

    send_queued_mail()

    assert [message["To"] for message in smtp_server.messages] == ["next@example.test"]


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
def test_refused_mail_is_retried_after_a_minute(
    user, smtp_server, time_machine, delay_seconds, expected_count
):
    smtp_server.refused_addresses.add(user.email)
    queue_invitation(user)
    send_queued_mail()
    smtp_server.refused_addresses.clear()
    time_machine.shift(timedelta(seconds=delay_seconds))

    send_queued_mail()

    assert len(smtp_server.messages) == expected_count


@pytest.mark.parametrize(("attempt_count", "expected_row_count"), [(11, 1), (12, 0)])
def test_mail_is_dropped_after_twelve_refusals(
    user, smtp_server, time_machine, attempt_count, expected_row_count
):
    smtp_server.refused_addresses.add(user.email)
    queue_invitation(user)

    for _ in range(attempt_count):
        send_queued_mail()
        time_machine.shift(timedelta(days=2))

    assert QueuedMail.objects.count() == expected_row_count


def test_overlapping_runs_send_each_mail_once(user, mailoutbox, monkeypatch):
    queue_invitation(user)

    def start_second_run(backend):
        monkeypatch.undo()
        send_queued_mail()

    # The first run has read its batch by the time it opens the connection.
    monkeypatch.setattr("django.core.mail.backends.base.BaseEmailBackend.open", start_second_run)
    send_queued_mail()

    assert len(mailoutbox) == 1


def queue_bulk_mails(user, count):
    queue_mails(
        [QueuedMail(user=user, subject="Alert", body="", is_bulk=True) for _ in range(count)]
    )


def test_mail_overtakes_more_than_a_batch_of_bulk_mail(user, mailoutbox):
    queue_bulk_mails(user, 201)
    queue_invitation(user)

    send_queued_mail()

    assert mailoutbox[0].subject == "Einladung für Montag"


def test_slow_mail_server_ends_a_batch_after_ten_seconds(user, monkeypatch, time_machine):
    queue_bulk_mails(user, 5)
    monkeypatch.setattr(
        "django.core.mail.EmailMessage.send", lambda _: time_machine.shift(timedelta(seconds=4))
    )

    send_queued_mail()

    assert QueuedMail.objects.filter(attempt_count=0).count() == 2
