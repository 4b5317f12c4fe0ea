import pytest
from pytest_httpserver import HTTPServer

from bleibe.replies.tests.factories import MessageFactory


@pytest.fixture
def message(db):
    return MessageFactory(text="Die Miete beträgt 1.090 Euro.")


@pytest.fixture
def seeker_client(create_client, message):
    return create_client(message.recipient)


@pytest.fixture
def model_server(settings):
    """A loopback HTTP server that the real translator calls."""
    with HTTPServer(host="127.0.0.1", threaded=True) as server:
        settings.TRANSLATOR = "bleibe.translations.model_translator.translate_text"
        settings.LETTER_MODEL_URL = server.url_for("/v1")
        settings.LETTER_MODEL_NAME = "test-model"
        yield server
