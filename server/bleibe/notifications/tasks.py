from celery import shared_task

from bleibe.notifications import services


@shared_task
def delete_old_notifications() -> None:
    services.delete_old_notifications()
