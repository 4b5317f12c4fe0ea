import pytest

from bleibe.core.tests.responses import get_field_error_codes
from bleibe.geography.tests.cities import BERLIN_ID, VIENNA_ID
from bleibe.listings.tests.factories import ListingFactory

PIN = {"lat": 52.487654, "lng": 13.431234}


@pytest.mark.parametrize(
    ("values", "expected_city"),
    [
        ({"postcode": "81371"}, "München"),
        ({"postcode": "81371", "city": "Muenchen"}, "München"),
        ({"postcode": " D-٨١٣٧١ "}, "München"),
        ({"postcode": "10000", "cityId": str(BERLIN_ID)}, "Berlin"),
        ({"postcode": "10000"}, None),
        ({"country": "AT", "postcode": "1140"}, None),
        ({"country": "AT", "postcode": "1140", "cityId": str(VIENNA_ID)}, "Wien"),
    ],
)
def test_city_comes_from_the_postcode_table(user_client, values, expected_city):
    assert user_client.post("/listings", values).json()["city"] == expected_city


@pytest.mark.parametrize(
    ("values", "expected_codes"),
    [
        ({"postcode": "1070"}, {"postcode": "invalid_postcode"}),
        ({"country": "CH", "postcode": "12047"}, {"postcode": "invalid_postcode"}),
        ({"postcode": "12047", "city": "Atlantisstadt"}, {"city": "unknown_city"}),
        ({"postcode": "12047", "city": "Hamburg"}, {"city": "city_mismatch"}),
        ({"country": "DE", "cityId": str(VIENNA_ID)}, {"city": "city_mismatch"}),
        ({"postcode": "81371", **PIN}, {"lat": "pin_too_far"}),
        ({"postcode": "12047", "lat": 52.49}, {"lng": "required"}),
    ],
)
def test_inconsistent_location_is_refused(user_client, values, expected_codes):
    assert get_field_error_codes(user_client.post("/listings", values)) == expected_codes


def test_district_is_prefilled_where_the_table_names_one(user_client):
    response = user_client.post("/listings", {"country": "AT", "postcode": "1070"})

    assert response.json()["district"] == "Neubau"


def test_pin_sets_the_public_point_to_its_grid_cell(user_client, user):
    listing = ListingFactory(owner=user, draft=True)

    user_client.patch(f"/listings/{listing.pk}", PIN)

    listing.refresh_from_db()
    assert (listing.approximate_lat, listing.approximate_lng) == (52.488, 13.433)


def test_other_edits_keep_the_pin(user_client):
    listing_id = user_client.post("/listings", {"postcode": "12047", **PIN}).json()["id"]

    listing = user_client.patch(f"/listings/{listing_id}", {"postcode": "12047", "rooms": 3}).json()

    assert PIN.items() <= listing.items()


def test_new_postcode_replaces_the_city_and_drops_district_and_pin(user_client):
    values = {"postcode": "12047", "district": "Neukölln", **PIN}
    listing_id = user_client.post("/listings", values).json()["id"]

    listing = user_client.patch(f"/listings/{listing_id}", {"postcode": "81371"}).json()

    assert (listing["city"], listing["isLocationExact"]) == ("München", False)
    assert listing["district"] != "Neukölln"
