from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.core.tests.responses import get_result_ids
from bleibe.listings.selectors.search import load_published_listings
from bleibe.listings.tests.factories import ListingFactory


def get_first_card(client, query=""):
    return client.get(f"/listings?{query}").json()["results"][0]


def test_newest_listing_comes_first(user_client):
    new_listing = ListingFactory()
    old_listing = ListingFactory(published_at=timezone.now() - timedelta(days=1))

    assert get_result_ids(user_client.get("/listings")) == [new_listing.pk, old_listing.pk]


def test_rent_sort_orders_by_warm_rent_to_the_cent(user_client):
    dearer = ListingFactory(cold_rent=500, utilities=Decimal("300.19"))
    cheaper = ListingFactory(cold_rent=Decimal("700.07"), utilities=Decimal("100.11"))

    assert get_result_ids(user_client.get("/listings?sort=warmRent")) == [cheaper.pk, dearer.pk]


def test_distance_sort_puts_the_nearest_first_with_its_distance(user_client):
    ListingFactory(approximate_lat=52.55, approximate_lng=13.4)
    ListingFactory(approximate_lat=52.51, approximate_lng=13.4)

    cards = user_client.get("/listings?lat=52.5&lng=13.4&sort=distance").json()["results"]

    assert [card["distanceKm"] for card in cards] == [1.1, 5.6]


@pytest.mark.parametrize("query", ["sort=newest", "sort=warmRent", "sort=distance"])
def test_pages_list_tied_listings_exactly_once(user_client, user, query):
    listings = ListingFactory.create_batch(23, owner=user, published_at=timezone.now())
    url = f"/listings?lat=52.5&lng=13.4&{query}"

    first_page = user_client.get(url)
    last_page = user_client.get(f"{url}&cursor={first_page.json()['nextCursor']}")

    listed_ids = get_result_ids(first_page) + get_result_ids(last_page)
    assert sorted(listed_ids) == [listing.pk for listing in listings]
    assert (last_page.json()["nextCursor"], last_page.json()["totalCount"]) == (None, 23)


@pytest.mark.parametrize(("listing_count", "expected_flag"), [(21, False), (22, True)])
def test_total_count_is_capped(user_client, user, monkeypatch, listing_count, expected_flag):
    monkeypatch.setattr("bleibe.listings.selectors.search.MAX_TOTAL_COUNT", 21)
    ListingFactory.create_batch(listing_count, owner=user)

    page = user_client.get("/listings").json()

    assert (page["totalCount"], page["isTotalCountCapped"]) == (21, expected_flag)


def test_card_has_the_warm_rent_and_the_verdict(user_client):
    CityStatsFactory()
    ListingFactory()

    card = get_first_card(user_client)

    assert (card["warmRent"], card["currency"]) == (1090, "EUR")
    assert card["fairPrice"] == {"verdict": "fair"}


def test_card_verdict_uses_the_statistics_of_its_own_type(user_client):
    CityStatsFactory(type="flat")
    ListingFactory(type="room")

    assert get_first_card(user_client)["fairPrice"] == {"verdict": "not_enough_data"}


def test_card_names_the_city_locally_and_in_the_language_of_the_user(create_client):
    ListingFactory(postcode="81371")

    card = get_first_card(create_client(UserFactory(language="en")))

    assert (card["city"], card["localizedCity"]) == ("München", "Munich")


def test_listing_edited_after_its_id_was_found_is_left_out(db):
    assert load_published_listings([ListingFactory(edited=True).pk]) == []


def test_full_page_takes_six_queries_and_under_15_kb(user_client, django_assert_num_queries):
    ListingFactory.create_batch(21)

    with django_assert_num_queries(6):
        response = user_client.get("/listings")

    assert len(response.content) < 15_000
