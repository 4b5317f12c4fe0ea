from datetime import timedelta

import pytest
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.core.tests.responses import get_field_error_codes, get_refusal
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.tests.factories import DocumentFileFactory, PhotoFileFactory


def create_photo_refs(owner, count):
    return [photo.file_ref for photo in PhotoFileFactory.create_batch(count, owner=owner)]


@pytest.fixture
def plus_user(db):
    return UserFactory(plus=True)


@pytest.fixture
def listing_after_expiry(create_client, plus_user):
    """A draft with 12 photos, whose owner's Plus plan has expired since."""
    content = {"photoRefs": create_photo_refs(plus_user, 12)}
    listing = create_client(plus_user).post("/listings", content).json()
    plus_user.plan_expires_at = timezone.now() - timedelta(seconds=1)
    plus_user.save()
    return listing


def test_first_photo_becomes_the_cover(user_client, user):
    first, second = PhotoFileFactory.create_batch(2, owner=user)
    url = f"/listings/{ListingFactory(owner=user).pk}"

    user_client.patch(url, {"photoRefs": [second.file_ref, first.file_ref]})

    listing = user_client.get(url).json()
    assert [photo["url"] for photo in listing["photos"]] == [second.url, first.url]
    assert listing["coverPhoto"]["url"] == second.url


def test_added_photo_sends_a_published_listing_to_review(user_client, user):
    listing = ListingFactory(owner=user)
    photo_refs = [listing.cover_photo.file_ref, *create_photo_refs(user, 1)]

    response = user_client.patch(f"/listings/{listing.pk}", {"photoRefs": photo_refs})

    assert response.json()["state"] == "pending"


def test_repeated_photo_is_attached_once(user_client, user):
    response = user_client.post("/listings", {"photoRefs": create_photo_refs(user, 1) * 2})

    assert len(response.json()["photos"]) == 1


def test_free_lister_cannot_add_an_eleventh_photo(user_client, user):
    photo_refs = create_photo_refs(user, 11)
    listing_id = user_client.post("/listings", {"photoRefs": photo_refs[:10]}).json()["id"]

    response = user_client.patch(f"/listings/{listing_id}", {"photoRefs": photo_refs})

    assert get_refusal(response) == (402, "photo_limit_reached")


def test_plus_lister_cannot_add_a_thirty_first_photo(create_client, plus_user):
    client, photo_refs = create_client(plus_user), create_photo_refs(plus_user, 31)
    listing_id = client.post("/listings", {"photoRefs": photo_refs[:30]}).json()["id"]

    response = client.patch(f"/listings/{listing_id}", {"photoRefs": photo_refs})

    assert get_field_error_codes(response) == {"photoRefs": "max_length"}


def test_photos_beyond_ten_can_be_kept_after_expiry(create_client, plus_user, listing_after_expiry):
    photo_refs = listing_after_expiry["photoRefs"][:0:-1]

    response = create_client(plus_user).patch(
        f"/listings/{listing_after_expiry['id']}", {"photoRefs": photo_refs}
    )

    assert response.json()["photoRefs"] == photo_refs


def test_photo_cannot_be_swapped_in_after_expiry(create_client, plus_user, listing_after_expiry):
    photo_refs = listing_after_expiry["photoRefs"][1:] + create_photo_refs(plus_user, 1)

    response = create_client(plus_user).patch(
        f"/listings/{listing_after_expiry['id']}", {"photoRefs": photo_refs}
    )

    assert get_refusal(response) == (402, "photo_limit_reached")


def test_photo_of_another_user_is_refused(user_client):
    response = user_client.post("/listings", {"photoRefs": create_photo_refs(UserFactory(), 1)})

    assert get_refusal(response) == (400, "unknown_file_ref")


def test_document_cannot_be_published_as_a_photo(user_client, user):
    document = DocumentFileFactory(owner=user)

    response = user_client.post("/listings", {"photoRefs": [document.file_ref]})

    assert get_refusal(response) == (400, "unknown_file_ref")
