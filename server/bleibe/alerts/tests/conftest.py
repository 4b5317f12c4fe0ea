import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.listings.tests.factories import ListingFactory


@pytest.fixture
def approve_listing(create_client, django_capture_on_commit_callbacks):
    """Return a function that approves `listing`, by default a new flat in Berlin."""
    client = create_client(UserFactory(is_moderator=True))

    def post_approval(listing=None):
        listing = listing or ListingFactory(pending=True)
        with django_capture_on_commit_callbacks(execute=True):
            response = client.post(
                f"/moderation/listings/{listing.pk}/approve", {"revision": listing.revision}
            )
        assert response.status_code == 200
        listing.refresh_from_db()
        return listing

    return post_approval
