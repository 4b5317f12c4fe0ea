import asyncio
import contextlib
import threading
from datetime import timedelta

import pytest
from asgiref.sync import sync_to_async
from asgiref.testing import ApplicationCommunicator
from celery.schedules import crontab
from channels.layers import get_channel_layer

from bleibe.realtime.events import get_user_group_name, publish_event
from config.celery import app as celery_app
from config.scheduler import create_scheduler, handle_lifespan

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30
FREQUENT_SCHEDULE = timedelta(milliseconds=10)


@pytest.fixture
def schedule_function(settings, tmp_path):
    """Return a function that makes `function` the only scheduled task."""
    settings.CELERY_BEAT_SCHEDULE_FILENAME = str(tmp_path / "schedule")

    def schedule(function, run_every):
        @celery_app.task(name=f"test.{tmp_path.name}", shared=False)
        def task():
            function()

        settings.CELERY_BEAT_SCHEDULE = {"test": {"task": task.name, "schedule": run_every}}

    return schedule


@contextlib.asynccontextmanager
async def run_lifespan():
    lifespan = ApplicationCommunicator(handle_lifespan, {"type": "lifespan"})
    await lifespan.send_input({"type": "lifespan.startup"})
    assert await lifespan.receive_output(TIMEOUT_SECONDS) == {"type": "lifespan.startup.complete"}
    yield
    await lifespan.send_input({"type": "lifespan.shutdown"})
    assert await lifespan.receive_output(TIMEOUT_SECONDS) == {"type": "lifespan.shutdown.complete"}


def start_and_stop_scheduler():
    with contextlib.closing(create_scheduler()) as scheduler:
        scheduler.tick()
        scheduler.tick()


def test_every_scheduled_task_exists(settings):
    celery_app.loader.import_default_modules()

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names - set(celery_app.tasks) == set()


@pytest.mark.parametrize(
    ("restart_time", "expected_run_count"),
    [("2027-03-01T20:00:00Z", 0), ("2027-03-02T08:00:00Z", 1), ("2027-03-09T08:00:00Z", 1)],
    ids=["no night missed", "one night missed", "eight nights missed"],
)
def test_missed_nightly_run_is_caught_up_once(
    schedule_function, time_machine, restart_time, expected_run_count
):
    runs = []
    schedule_function(lambda: runs.append(True), crontab(hour=3, minute=0))
    time_machine.move_to("2027-03-01T12:00:00Z")
    start_and_stop_scheduler()
    time_machine.move_to(restart_time)

    start_and_stop_scheduler()
    start_and_stop_scheduler()

    assert len(runs) == expected_run_count


async def test_event_of_a_scheduled_task_reaches_the_channel_layer(schedule_function):
    channel_layer = get_channel_layer()
    await channel_layer.group_add(get_user_group_name(1), "socket")
    schedule_function(lambda: publish_event(user_ids=[1], event={"type": "x"}), FREQUENT_SCHEDULE)

    async with run_lifespan():
        message = await asyncio.wait_for(channel_layer.receive("socket"), TIMEOUT_SECONDS)

    assert message["event"] == {"type": "x"}


async def test_running_task_blocks_no_other_synchronous_code(schedule_function):
    task_started, task_released = threading.Event(), threading.Event()
    release_results = []

    def wait_for_release():
        task_started.set()
        release_results.append(task_released.wait(TIMEOUT_SECONDS))

    schedule_function(wait_for_release, FREQUENT_SCHEDULE)

    async with run_lifespan():
        await asyncio.to_thread(task_started.wait, TIMEOUT_SECONDS)
        await sync_to_async(task_released.set)()

    assert release_results[0] is True


async def test_failing_task_does_not_stop_the_schedule(schedule_function):
    runs = threading.Semaphore(0)

    def fail():
        runs.release()
        raise RuntimeError

    schedule_function(fail, FREQUENT_SCHEDULE)

    async with run_lifespan():
        results = [await asyncio.to_thread(runs.acquire, timeout=TIMEOUT_SECONDS) for _ in range(2)]

    assert results == [True, True]


async def test_web_process_leaves_the_schedule_to_beat_when_there_is_a_broker(
    settings, monkeypatch
):
    settings.REDIS_URL = "redis://broker.invalid"
    schedulers = []
    monkeypatch.setattr("config.scheduler.create_scheduler", lambda: schedulers.append(True))

    async with run_lifespan():
        pass

    assert schedulers == []
