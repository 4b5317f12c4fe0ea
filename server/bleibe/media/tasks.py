from celery import shared_task

from bleibe.media import services


@shared_task
def delete_unattached_files() -> None:
    services.delete_unattached_files()
