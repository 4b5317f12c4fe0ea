"""A saved search matches a listing exactly when the same search finds it."""

import dataclasses
import random
from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.matching import filter_saved_searches
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.geography.selectors import get_city
from bleibe.geography.tests.cities import BERLIN_ID, MUNICH_ID, VIENNA_ID, ZURICH_ID
from bleibe.listings.selectors.filters import SearchFilters, filter_listings
from bleibe.listings.tests.factories import ListingFactory

LISTING_COUNT = 60
SEARCH_COUNT = 300
POSITION_FILTERS = {"origin", "radius_km", "marker_point"}

# Listings and searches draw from the same few values, so that many pairs lie on a boundary.
TYPES = ["flat", "room", "sublet"]
AREAS = [Decimal(value) for value in ("5", "39.99", "40", "40.01", "500")]
ROOM_COUNTS = [Decimal(value) for value in ("1", "1.5", "2", "20")]
# As floats, 800.1 + 200.2 is not 1000.3.
COLD_RENTS = [Decimal(value) for value in ("800.09", "800.10", "800.11")]
UTILITIES = [Decimal(value) for value in ("0", "200.20")]
WARM_RENTS = [rent + utilities for rent in COLD_RENTS for utilities in UTILITIES]
DAY_OFFSETS = [-30, -1, 0, 1, 30]


def draw_date(generator):
    return timezone.localdate() + timedelta(days=generator.choice(DAY_OFFSETS))


FILTER_GENERATORS = {
    "country": lambda generator: generator.choice(["DE", "AT", "CH"]),
    "city": lambda generator: get_city(
        generator.choice([BERLIN_ID, MUNICH_ID, VIENNA_ID, ZURICH_ID])
    ),
    "types": lambda generator: generator.sample(TYPES, generator.randint(1, 3)),
    "max_warm_rent": lambda generator: generator.choice([Decimal(0), *WARM_RENTS]),
    "min_area": lambda generator: generator.choice([Decimal(0), *AREAS]),
    "min_rooms": lambda generator: generator.choice(ROOM_COUNTS),
    "available_from": draw_date,
    "registration": lambda generator: True,
}


def draw_filters(generator):
    names = generator.sample(sorted(FILTER_GENERATORS), generator.randint(0, 4))
    return {name: FILTER_GENERATORS[name](generator) for name in names}


def create_random_listing(generator, owner):
    country, postcode = generator.choice(
        [("DE", "12047"), ("DE", "80331"), ("AT", "1010"), ("CH", "8001")]
    )
    start_date, end_date = sorted([draw_date(generator), draw_date(generator)])
    return ListingFactory(
        owner=owner,
        cover_photo=None,
        country=country,
        postcode=postcode,
        type=generator.choice(TYPES),
        area_m2=generator.choice(AREAS),
        rooms=generator.choice(ROOM_COUNTS),
        cold_rent=generator.choice(COLD_RENTS),
        utilities=generator.choice(UTILITIES),
        available_from=start_date,
        available_until=generator.choice([None, end_date]),
        registration_possible=generator.random() < 0.5,
        closed=generator.random() < 0.1,
    )


def test_every_filter_is_generated_or_describes_a_position():
    filter_names = {field.name for field in dataclasses.fields(SearchFilters)}

    assert filter_names == set(FILTER_GENERATORS) | POSITION_FILTERS


@pytest.mark.parametrize("seed", range(3))
def test_matching_agrees_with_search(user, seed):
    generator = random.Random(seed)
    listings = [create_random_listing(generator, user) for _ in range(LISTING_COUNT)]
    found_pairs = set()
    for _ in range(SEARCH_COUNT):
        filters = draw_filters(generator)
        search = create_saved_search(UserFactory(), **filters)
        filters["available_from"] = search.current_available_from
        listing_ids = filter_listings(SearchFilters(**filters)).values_list("pk", flat=True)
        found_pairs.update((search.pk, listing_id) for listing_id in listing_ids)

    matched_pairs = {
        (search_id, listing.pk)
        for listing in listings
        for search_id in filter_saved_searches(listing).values_list("pk", flat=True)
    }

    assert matched_pairs == found_pairs
    assert 0.1 < len(found_pairs) / (LISTING_COUNT * SEARCH_COUNT) < 0.9
