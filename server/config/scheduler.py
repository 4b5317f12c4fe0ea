"""Runs Celery's schedule inside the web process when there is no broker.

Tasks start from the server's event loop, because the in-memory channel layer delivers only the
events that are sent on that loop.
"""

import asyncio
import contextlib
import logging

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from celery.beat import PersistentScheduler
from channels.db import database_sync_to_async
from django.conf import settings

from config.celery import app as celery_app

logger = logging.getLogger(__name__)

RETRY_DELAY_SECONDS = 60


async def handle_lifespan(
    scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
) -> None:
    shutdown_event = asyncio.Event()
    await receive()
    async with asyncio.TaskGroup() as task_group:
        if not settings.REDIS_URL:
            task_group.create_task(run_schedule(shutdown_event))
        await send({"type": "lifespan.startup.complete"})
        await receive()
        shutdown_event.set()
    await send({"type": "lifespan.shutdown.complete"})


async def run_schedule(shutdown_event: asyncio.Event) -> None:
    # The context gives the scheduler a thread of its own, so a long task delays no request.
    async with ThreadSensitiveContext():
        scheduler = await sync_to_async(create_scheduler)()
        while not shutdown_event.is_set():
            delay_seconds = await database_sync_to_async(_run_due_task)(scheduler)
            with contextlib.suppress(TimeoutError):
                await asyncio.wait_for(shutdown_event.wait(), delay_seconds)
        await sync_to_async(scheduler.close)()


def create_scheduler() -> PersistentScheduler:
    """Load the stored run times, which make a run that was missed during downtime due at once."""
    celery_app.loader.import_default_modules()
    return PersistentScheduler(
        app=celery_app, schedule_filename=settings.CELERY_BEAT_SCHEDULE_FILENAME
    )


def _run_due_task(scheduler: PersistentScheduler) -> float:
    """Run at most one task, and return the seconds until the next one is due."""
    try:
        return float(scheduler.tick())
    except Exception:
        logger.exception("The scheduler's tick failed.")
        return RETRY_DELAY_SECONDS
