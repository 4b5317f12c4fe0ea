import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory


@pytest.fixture
def seeker(db):
    return SeekerFactory()


@pytest.fixture
def listing(db):
    return ListingFactory()


@pytest.fixture
def seeker_client(create_client, seeker):
    return create_client(seeker)


@pytest.fixture
def lister_client(create_client, listing):
    return create_client(listing.owner)


@pytest.fixture
def application(listing, seeker):
    return ApplicationFactory(listing=listing, seeker=seeker)
