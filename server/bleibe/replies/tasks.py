from celery import shared_task

from bleibe.replies.services import reminders


@shared_task
def mail_unread_messages() -> None:
    reminders.mail_unread_messages()
