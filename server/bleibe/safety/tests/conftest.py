import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.applications.tests.factories import ApplicationFactory


@pytest.fixture
def moderator(db):
    return UserFactory(is_moderator=True)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
def application(db):
    return ApplicationFactory()


@pytest.fixture
def seeker_client(create_client, application):
    return create_client(application.seeker)


@pytest.fixture
def lister_client(create_client, application):
    return create_client(application.listing.owner)
