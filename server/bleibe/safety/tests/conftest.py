import pytest

from bleibe.applications.tests.factories import ApplicationFactory


@pytest.fixture
def application(db):
    return ApplicationFactory()
