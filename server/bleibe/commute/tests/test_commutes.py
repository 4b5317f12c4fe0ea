import pytest
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.commute.tests.factories import CommutePlaceFactory
from bleibe.listings.tests.factories import ListingFactory


@pytest.fixture
def user(db):
    return UserFactory(plus=True)


@pytest.fixture
def listing(db):
    return ListingFactory(
        approximate_lat=52.488, approximate_lng=13.433, exact_lat=52.49, exact_lng=13.436
    )


def get_commutes(client, listing):
    return client.get(f"/listings/{listing.pk}/commute")


def get_estimates(client, listing):
    commutes = get_commutes(client, listing).json()["results"]
    return [(commute["distanceKm"], commute["minutes"]) for commute in commutes]


def test_each_place_has_a_distance_and_minutes(
    user_client, user, listing, django_assert_num_queries
):
    CommutePlaceFactory(user=user, mode="transit")
    CommutePlaceFactory(user=user, mode="bike")

    with django_assert_num_queries(3):
        assert get_estimates(user_client, listing) == [(4.0, 26), (4.0, 21)]


def test_distant_place_has_only_a_distance(user_client, user, listing):
    CommutePlaceFactory(user=user, lat=53.488, lng=13.433)

    assert get_estimates(user_client, listing) == [(111.2, None)]


def test_distance_starts_at_the_public_point_and_not_the_pin(user_client, user, listing):
    CommutePlaceFactory(user=user, mode="walk", lat=52.488, lng=13.433)

    assert get_estimates(user_client, listing) == [(0, 1)]


def test_free_user_is_refused(create_client, listing):
    response = get_commutes(create_client(CommutePlaceFactory().user), listing)

    assert (response.status_code, response.json()["code"]) == (402, "plus_required")


def test_expired_plus_is_refused(create_client, listing):
    former_subscriber = UserFactory(plus=True, plan_expires_at=timezone.now())

    assert get_commutes(create_client(former_subscriber), listing).status_code == 402


def test_unreviewed_listing_is_not_found(user_client):
    assert get_commutes(user_client, ListingFactory(pending=True)).status_code == 404


def test_own_draft_without_an_address_has_no_commutes(user_client, user):
    CommutePlaceFactory(user=user)
    draft = ListingFactory(draft=True, owner=user, approximate_lat=None, approximate_lng=None)

    assert get_estimates(user_client, draft) == []
