from celery import shared_task

from bleibe.core import planner


@shared_task
def update_planner_statistics() -> None:
    planner.update_planner_statistics()
