from datetime import timedelta

from bleibe.applications.tests.requests import fetch_application
from bleibe.outbox.models import QueuedMail
from bleibe.replies.tasks import mail_unread_messages
from bleibe.replies.tests.factories import MessageFactory
from bleibe.replies.tests.requests import mark_read, post_message


def fetch_badge_counts(client):
    badges = client.get("/badges").json()
    return badges["unreadSeekerMessageCount"], badges["unreadListerMessageCount"]


def fetch_row_count(client, path):
    return client.get(path).json()["results"][0]["unreadMessageCount"]


def test_seeker_sees_the_unread_count(application, seeker_client):
    MessageFactory.create_batch(2, application=application)
    MessageFactory(application=application, from_seeker=True)

    assert fetch_row_count(seeker_client, "/applications") == 2
    assert fetch_badge_counts(seeker_client) == (2, 0)


def test_lister_sees_the_unread_count(application, lister_client):
    MessageFactory.create_batch(2, application=application, from_seeker=True)
    MessageFactory(application=application)

    assert fetch_row_count(lister_client, f"/listings/{application.listing_id}/applications") == 2
    assert fetch_row_count(lister_client, "/account/listings") == 2
    assert fetch_badge_counts(lister_client) == (0, 2)


def test_message_after_the_marker_stays_unread(application, seeker_client):
    _, second_message, _ = MessageFactory.create_batch(3, application=application)

    mark_read(seeker_client, second_message)

    assert fetch_application(seeker_client, application)["unreadMessageCount"] == 1


def test_sender_cannot_mark_their_message_read(application, seeker_client, lister_client):
    mark_read(lister_client, MessageFactory(application=application))

    assert fetch_badge_counts(seeker_client) == (1, 0)


def test_reading_the_thread_clears_its_notification(application, seeker_client, lister_client):
    post_message(lister_client, application)
    notifications = application.seeker.notifications.filter(kind="message", is_read=False)
    count_before = notifications.count()

    mark_read(seeker_client, application.messages.get())

    assert (count_before, notifications.count()) == (1, 0)


def test_unread_messages_get_one_mail_without_their_text(application, time_machine):
    MessageFactory.create_batch(2, application=application, text="Geheim")
    time_machine.shift(timedelta(minutes=6))

    mail_unread_messages()

    mail = QueuedMail.objects.get(user=application.seeker)
    assert mail.subject == "New message about the home in Berlin"
    assert "Geheim" not in mail.body


def test_message_younger_than_five_minutes_gets_no_mail(application, time_machine):
    MessageFactory(application=application)
    time_machine.shift(timedelta(minutes=4))

    mail_unread_messages()

    assert not QueuedMail.objects.filter(user=application.seeker).exists()


def test_message_from_a_blocked_sender_gets_no_mail(application, seeker_client, time_machine):
    MessageFactory(application=application)
    seeker_client.post("/blocks", {"applicationId": str(application.pk)})
    time_machine.shift(timedelta(minutes=6))

    mail_unread_messages()

    assert not QueuedMail.objects.filter(user=application.seeker).exists()


def test_next_mail_waits_until_the_thread_has_been_read(application, seeker_client, time_machine):
    def send_and_count_mails():
        MessageFactory(application=application)
        time_machine.shift(timedelta(minutes=6))
        mail_unread_messages()
        return QueuedMail.objects.filter(user=application.seeker).count()

    counts = [send_and_count_mails(), send_and_count_mails()]
    mark_read(seeker_client, application.messages.latest("pk"))

    assert [*counts, send_and_count_mails()] == [1, 1, 2]
