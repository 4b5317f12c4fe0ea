from datetime import UTC, datetime

import pytest
from pytest_httpserver import HTTPServer

from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory


@pytest.fixture(autouse=True)
def _travel_before_move_in(time_machine):
    """A letter names the move-in date of the factories only while it lies in the future."""
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=UTC))


@pytest.fixture
def user(db):
    return SeekerFactory()


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def model_server(settings):
    """A loopback HTTP server that the real writer calls."""
    with HTTPServer(host="127.0.0.1", threaded=True) as server:
        settings.LETTER_WRITER = "bleibe.letters.model_writer.write_letter"
        settings.LETTER_MODEL_URL = server.url_for("/v1")
        settings.LETTER_MODEL_NAME = "test-model"
        yield server
