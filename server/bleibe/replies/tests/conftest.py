from datetime import UTC, datetime

import pytest

from bleibe.applications.tests.factories import ApplicationFactory


@pytest.fixture(autouse=True)
def _travel_to_january(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 12, tzinfo=UTC))


@pytest.fixture
def application(db):
    return ApplicationFactory(status="invited")
