"""One production web process on the test database, with a mail server and a model server."""

import pytest

from bleibe.core.tests.smtp import SmtpServer
from tests.model_server import ModelServer
from tests.processes import create_test_database_environment
from tests.servers import start_web_process


@pytest.fixture(scope="package")
def shared_mail_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="package")
def shared_model_server():
    with ModelServer() as server:
        yield server


@pytest.fixture(scope="package")
def shared_data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="package")
def shared_web_process(
    django_db_setup, shared_data_directory, shared_mail_server, shared_model_server
):
    environment = create_test_database_environment(
        shared_data_directory,
        EMAIL_URL=f"smtp://127.0.0.1:{shared_mail_server.port}",
        LETTER_MODEL_URL=shared_model_server.url_for("/v1"),
        LETTER_MODEL_NAME="test-model",
    )
    with start_web_process(environment) as web_process:
        yield web_process


@pytest.fixture
def server(transactional_db, settings, shared_data_directory, shared_web_process):
    settings.MEDIA_ROOT = shared_data_directory / "uploads"
    log_offset = len(shared_web_process.read_log())
    yield shared_web_process
    print(shared_web_process.read_log()[log_offset:][-5000:])  # noqa: T201


@pytest.fixture
def mail_server(shared_mail_server):
    shared_mail_server.messages.clear()
    return shared_mail_server


@pytest.fixture
def model_server(shared_model_server):
    shared_model_server.reset()
    yield shared_model_server
    shared_model_server.reset()


@pytest.fixture
def environment(transactional_db, tmp_path):
    """For a test that starts a web process of its own. Its uploads are in MEDIA_ROOT."""
    return create_test_database_environment(tmp_path)
