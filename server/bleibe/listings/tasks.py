from celery import shared_task

from bleibe.listings import statistics


@shared_task
def recompute_city_stats() -> None:
    statistics.recompute_city_stats()
