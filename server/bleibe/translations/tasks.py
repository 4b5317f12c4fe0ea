from celery import shared_task

from bleibe.translations import cache


@shared_task
def delete_expired_translations() -> None:
    cache.delete_expired_translations()
