"""Two web processes, a Celery worker and beat on PostgreSQL and Redis: see .ci/scale-out."""

from contextlib import ExitStack
from dataclasses import dataclass

import pytest
from redis import Redis

from bleibe.core.tests.smtp import SmtpServer
from config.environment import get_required_value
from tests.model_server import ModelServer
from tests.processes import create_test_database_environment
from tests.servers import ChildProcess, WebProcess, start_module, start_web_process

CELERY_COMMAND = ("celery", "-A", "config")


@dataclass
class Cluster:
    first_web: WebProcess
    second_web: WebProcess
    worker: ChildProcess
    mail_server: SmtpServer
    model_server: ModelServer


@pytest.fixture(scope="package")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="package")
def shared_cluster(django_db_setup, data_directory):
    redis_url = get_required_value("TEST_REDIS_URL")
    with ExitStack() as stack:
        stack.enter_context(Redis.from_url(redis_url)).flushdb()
        mail_server = SmtpServer()
        mail_server.start()
        stack.callback(mail_server.stop)
        model_server = stack.enter_context(ModelServer())
        environment = create_test_database_environment(
            data_directory,
            REDIS_URL=redis_url,
            EMAIL_URL=f"smtp://127.0.0.1:{mail_server.port}",
            LETTER_MODEL_URL=model_server.url_for("/v1"),
            LETTER_MODEL_NAME="test-model",
        )
        worker_arguments = ("worker", "--concurrency=2", "--loglevel=INFO")
        worker = stack.enter_context(
            start_module(*CELERY_COMMAND, *worker_arguments, environment=environment)
        )
        stack.enter_context(start_module(*CELERY_COMMAND, "beat", environment=environment))
        yield Cluster(
            first_web=stack.enter_context(start_web_process(environment)),
            second_web=stack.enter_context(start_web_process(environment)),
            worker=worker,
            mail_server=mail_server,
            model_server=model_server,
        )


@pytest.fixture
def cluster(transactional_db, settings, data_directory, shared_cluster):
    settings.MEDIA_ROOT = data_directory / "uploads"
    yield shared_cluster
    shared_cluster.model_server.reset()
