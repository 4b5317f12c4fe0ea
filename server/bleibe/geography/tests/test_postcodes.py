import pytest

from bleibe.geography.places import load_place_table
from bleibe.geography.points import Point, calculate_distance_km
from bleibe.geography.selectors import get_places


def get_results(client, country, postcode):
    return client.get(f"/postcodes/{country}/{postcode}").json()["results"]


@pytest.mark.parametrize(
    ("country", "postcode", "expected_name"),
    [
        ("DE", "04229", "Leipzig"),
        ("DE", "04178", "Leipzig"),
        ("DE", "20359", "Hamburg"),
        ("DE", "24109", "Kiel"),
        ("AT", "1070", "Wien"),
        ("AT", "8010", "Graz"),
        ("CH", "8004", "Zürich"),
    ],
)
def test_postcode_resolves_to_its_city(user_client, country, postcode, expected_name):
    assert get_results(user_client, country, postcode)[0]["city"]["name"] == expected_name


@pytest.mark.parametrize(
    "typed_postcode", [" 10437 ", "10 437", "١٠٤٣٧", "۱۰۴۳۷", "D-10437", "\u200f10437"]
)
def test_typed_postcode_is_normalized(user_client, typed_postcode):
    assert get_results(user_client, "DE", typed_postcode)[0]["postcode"] == "10437"


def test_shared_postcode_lists_the_largest_city_first(user_client):
    names = [place["city"]["name"] for place in get_results(user_client, "AT", "1140")]

    assert names == ["Wien", "Purkersdorf", "Mauerbach"]


def test_postcode_with_one_district_names_it(user_client):
    [place] = get_results(user_client, "AT", "1070")

    assert (place["district"], place["lat"], place["lng"]) == ("Neubau", 48.2, 16.35)


def test_postcode_with_several_districts_names_none(user_client):
    [place] = get_results(user_client, "DE", "20359")

    assert place["district"] is None


def test_company_postcode_has_no_places(user_client):
    assert get_results(user_client, "DE", "10875") == []


@pytest.mark.parametrize(
    ("country", "postcode"), [("DE", "4229"), ("AT", "10437"), ("CH", "80a4"), ("CH", "800²")]
)
def test_malformed_postcode_is_refused(user_client, country, postcode):
    response = user_client.get(f"/postcodes/{country}/{postcode}")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_postcode")


def test_unknown_country_is_not_found(user_client):
    assert user_client.get("/postcodes/FR/75001").status_code == 404


def test_inner_graz_lies_near_the_city_centre():
    place = get_places(country="AT", postcode="8010")[0]

    assert calculate_distance_km(place.point, Point(47.071, 15.438)) < 3


@pytest.mark.parametrize("name", ["Wien", "Hamburg", "Graz", "Dresden"])
def test_districts_are_not_cities_of_their_own(name):
    names = [city.name for city in load_place_table().cities_by_id.values()]

    assert [other for other in names if other.startswith((f"{name} ", f"{name},"))] == []
