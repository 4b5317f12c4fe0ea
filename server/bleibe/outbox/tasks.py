from celery import shared_task

from bleibe.outbox.services import send_due_mail


@shared_task
def send_queued_mail() -> None:
    send_due_mail()
