from datetime import date
from decimal import Decimal

import pytest
import time_machine

from bleibe.core.tests.responses import get_field_error_codes, get_result_ids
from bleibe.geography.tests.cities import MUNICH_ID
from bleibe.listings.tests.factories import ListingFactory

BERLIN_CENTER = "lat=52.52&lng=13.405"


@pytest.mark.parametrize(
    ("query", "matching_values", "other_values"),
    [
        ("country=AT", {"country": "AT", "postcode": "1070"}, {}),
        (f"cityId={MUNICH_ID}", {"postcode": "81371"}, {}),
        ("type=room", {"type": "room"}, {"type": "flat"}),
        ("type=room&type=sublet", {"type": "sublet"}, {"type": "flat"}),
        ("maxWarmRent=1090", {"utilities": 210}, {"utilities": Decimal("210.01")}),
        ("minArea=58.1", {"area_m2": Decimal("58.1")}, {"area_m2": Decimal("58.09")}),
        ("minRooms=2.5", {"rooms": Decimal("2.5")}, {"rooms": 2}),
        ("registration=true", {"registration_possible": True}, {"registration_possible": False}),
        (
            "availableFrom=2099-03-01",
            {"available_from": date(2099, 3, 1)},
            {"available_from": date(2099, 3, 2)},
        ),
        (
            "availableFrom=2099-03-01",
            {"available_until": date(2099, 3, 1)},
            {"available_until": date(2099, 2, 28)},
        ),
        (f"{BERLIN_CENTER}&radiusKm=10", {}, {"postcode": "81371"}),
        (
            # The second point is inside the bounding box, and 6.2 km away.
            f"{BERLIN_CENTER}&radiusKm=5",
            {"approximate_lat": 52.56, "approximate_lng": 13.405},
            {"approximate_lat": 52.56, "approximate_lng": 13.47},
        ),
    ],
)
def test_filter_keeps_only_the_matching_listing(user_client, query, matching_values, other_values):
    matching_listing = ListingFactory(**matching_values)
    ListingFactory(**other_values)

    assert get_result_ids(user_client.get(f"/listings?{query}")) == [matching_listing.pk]


def test_warm_rent_filter_is_exact_where_the_float_sum_is_too_high(user_client):
    # As floats, 700.07 + 100.11 is 800.1800000000001.
    listing = ListingFactory(cold_rent=Decimal("700.07"), utilities=Decimal("100.11"))

    assert get_result_ids(user_client.get("/listings?maxWarmRent=800.18")) == [listing.pk]


def test_registration_false_does_not_filter(user_client):
    ListingFactory(registration_possible=True)
    ListingFactory(registration_possible=False)

    assert user_client.get("/listings?registration=false").json()["totalCount"] == 2


@pytest.mark.parametrize("trait", ["draft", "pending", "edited", "rejected", "closed"])
def test_only_published_listings_are_found(user_client, trait):
    ListingFactory(**{trait: True})

    assert get_result_ids(user_client.get("/listings")) == []


@time_machine.travel("2027-06-30 22:30Z")
def test_listing_disappears_once_its_last_day_has_passed_in_berlin(create_client, user):
    ListingFactory(available_until=date(2027, 6, 30))
    current_listing = ListingFactory(available_until=date(2027, 7, 1))

    assert get_result_ids(create_client(user).get("/listings")) == [current_listing.pk]


@pytest.mark.parametrize(
    ("query", "expected_codes"),
    [
        ("country=FR", {"country": "invalid_choice"}),
        ("cityId=1", {"cityId": "unknown_city"}),
        ("type=castle", {"type": "invalid_choice"}),
        ("maxWarmRent=cheap", {"maxWarmRent": "invalid"}),
        ("maxWarmRent=-1", {"maxWarmRent": "min_value"}),
        ("minArea=1e400", {"minArea": "max_digits"}),
        ("minRooms=1.2", {"minRooms": "invalid_step"}),
        ("minRooms=1e400", {"minRooms": "max_value"}),
        ("availableFrom=2027-02-30", {"availableFrom": "invalid"}),
        ("registration=maybe", {"registration": "invalid"}),
        ("sort=random", {"sort": "invalid_choice"}),
        ("sort=distance", {"lat": "required"}),
        ("radiusKm=5", {"lat": "required"}),
        ("lat=52.5", {"lng": "required"}),
        ("lat=nan&lng=13", {"lat": "invalid"}),
        (f"{BERLIN_CENTER}&radiusKm=nan", {"radiusKm": "invalid"}),
        (f"{BERLIN_CENTER}&radiusKm=101", {"radiusKm": "max_value"}),
    ],
)
def test_invalid_filter_is_refused_with_its_cause(user_client, query, expected_codes):
    response = user_client.get(f"/listings?{query}")

    assert response.status_code == 400
    assert get_field_error_codes(response) == expected_codes
