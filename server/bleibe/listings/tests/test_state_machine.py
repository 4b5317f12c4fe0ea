import pytest
from django.db import IntegrityError

from bleibe.accounts.tests.factories import UserFactory
from bleibe.listings.errors import InvalidListingStateError, RevisionConflictError
from bleibe.listings.models import Listing
from bleibe.listings.services.editing import update_listing
from bleibe.listings.services.lifecycle import (
    delete_listing,
    mark_listing_published,
    take_down_listing,
)
from bleibe.listings.tests.factories import ListingFactory

FACTORY_VALUES = {
    "draft": {"draft": True},
    "pending": {"pending": True},
    "rejected": {"rejected": True},
    "published": {},
    "pending edit": {"edited": True},
    "rejected edit": {"state": "rejected", "revision": 2},
    "closed": {"closed": True},
}
ACTIONS = ("edit", "submit", "close", "delete", "approve", "reject")
# The resulting state of each action, or the status code of its refusal.
EXPECTED_RESULTS = {
    "draft": ("draft", "pending", 409, "deleted", 404, 404),
    "pending": ("pending", 409, 409, "deleted", "published", "rejected"),
    "rejected": ("rejected", "pending", 409, "deleted", 409, 409),
    "published": ("pending", 409, "closed", 409, 409, 409),
    "pending edit": ("pending", 409, "closed", 409, "published", "rejected"),
    "rejected edit": ("rejected", "pending", "closed", 409, 409, 409),
    "closed": (409, 409, 409, 409, 409, 409),
}
CASES = [
    (source, action, result)
    for source, results in EXPECTED_RESULTS.items()
    for action, result in zip(ACTIONS, results, strict=True)
]


@pytest.fixture
def send_action(user_client, create_client):
    moderator_client = create_client(UserFactory(is_moderator=True))

    def send(listing, action):
        url = f"/listings/{listing.pk}"
        if action == "edit":
            return user_client.patch(url, {"rooms": 3})
        if action == "delete":
            return user_client.delete(url)
        if action in ("approve", "reject"):
            decision = {"revision": listing.revision, "reason": "Wrong photos."}
            return moderator_client.post(f"/moderation{url}/{action}", decision)
        return user_client.post(f"{url}/{action}")

    return send


def get_stored_state(listing):
    stored_listing = Listing.objects.filter(pk=listing.pk).first()
    return stored_listing.state if stored_listing else "deleted"


@pytest.mark.parametrize(
    ("source", "action", "expected_state"), [case for case in CASES if isinstance(case[2], str)]
)
def test_allowed_action_leads_to_its_state(send_action, user, source, action, expected_state):
    listing = ListingFactory(owner=user, **FACTORY_VALUES[source])

    assert send_action(listing, action).status_code in (200, 204)
    assert get_stored_state(listing) == expected_state


@pytest.mark.parametrize(
    ("source", "action", "expected_status"), [case for case in CASES if isinstance(case[2], int)]
)
def test_refused_action_keeps_the_state(send_action, user, source, action, expected_status):
    listing = ListingFactory(owner=user, **FACTORY_VALUES[source])

    assert send_action(listing, action).status_code == expected_status
    assert get_stored_state(listing) == listing.state


@pytest.mark.parametrize(
    ("source", "expected_actions"),
    [
        ("draft", ["edit", "submit", "delete"]),
        ("pending", ["edit", "delete"]),
        ("rejected", ["edit", "submit", "delete"]),
        ("published", ["edit", "close"]),
        ("pending edit", ["edit", "close"]),
        ("rejected edit", ["edit", "submit", "close"]),
        ("closed", []),
    ],
)
def test_owner_is_offered_the_allowed_actions(user_client, user, source, expected_actions):
    listing = ListingFactory(owner=user, **FACTORY_VALUES[source])

    assert user_client.get(f"/listings/{listing.pk}").json()["allowedActions"] == expected_actions


def test_approval_loses_to_an_edit_that_commits_first(db):
    listing = ListingFactory(pending=True)
    update_listing(listing=Listing.objects.get(), values={"description": "Geändert."})

    with pytest.raises(RevisionConflictError):
        mark_listing_published(listing=listing)


def test_deletion_loses_to_an_approval_that_commits_first(db):
    listing = ListingFactory(pending=True)
    mark_listing_published(listing=Listing.objects.get())

    with pytest.raises(InvalidListingStateError):
        delete_listing(listing=listing)


def test_takedown_closes_the_listing_with_a_reason_for_its_owner(user_client, user):
    listing = ListingFactory(owner=user)

    take_down_listing(listing=listing, reason="Scam.")

    detail = user_client.get(f"/listings/{listing.pk}").json()
    assert (detail["state"], detail["rejectReason"]) == ("closed", "Scam.")


@pytest.mark.parametrize("values", [{"revision": 2}, {"cold_rent": None}, {"area_m2": 501}])
def test_database_refuses_an_unapproved_or_invalid_published_listing(db, values):
    with pytest.raises(IntegrityError):
        ListingFactory(**values)
