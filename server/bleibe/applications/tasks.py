from celery import shared_task

from bleibe.applications.services import closing


@shared_task
def close_ended_listings() -> None:
    closing.close_ended_listings()
