import pytest

from bleibe.alerts.models import SavedSearch
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.geography.tests.cities import BERLIN_ID

FILTERS = {
    "cityId": str(BERLIN_ID),
    "type": ["room", "flat"],
    "maxWarmRent": 1200.5,
    "minArea": 40,
    "minRooms": 1.5,
    "availableFrom": "2099-03-01",
    "registration": True,
}


def test_saved_search_is_listed_with_every_filter(user_client):
    user_client.post("/saved-searches", FILTERS)

    [search] = user_client.get("/saved-searches").json()["results"]

    assert search.pop("city")["name"] == "Berlin"
    assert search == {
        "id": str(SavedSearch.objects.get().pk),
        "country": "DE",
        "types": ["flat", "room"],
        "maxWarmRent": 1200.5,
        "minArea": 40,
        "minRooms": 1.5,
        "availableFrom": "2099-03-01",
        "registration": True,
        "isMailEnabled": True,
    }


@pytest.mark.parametrize(
    ("first_filters", "equivalent_filters"),
    [
        ({}, {}),
        (FILTERS, FILTERS | {"type": ["flat", "room", "flat"], "minRooms": "1.50"}),
        (FILTERS, FILTERS | {"country": "DE"}),
        ({}, {"type": ["flat", "room", "sublet"], "minArea": 0, "registration": False}),
    ],
)
def test_equivalent_search_is_not_saved_twice(user_client, first_filters, equivalent_filters):
    first_response = user_client.post("/saved-searches", first_filters)

    second_response = user_client.post("/saved-searches", equivalent_filters)

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()


def test_move_in_date_that_has_passed_no_longer_filters(user_client):
    response = user_client.post("/saved-searches", {"availableFrom": "2020-03-01"})

    assert response.json()["availableFrom"] is None


def test_position_is_never_stored(user_client):
    user_client.post("/saved-searches", {"lat": 52.4812, "lng": 13.4355, "radiusKm": 5})

    stored_row = str(SavedSearch.objects.values("filters_key", "city_id").get())

    assert "52.48" not in stored_row
    assert user_client.post("/saved-searches", {}).status_code == 200


def test_eleventh_search_is_refused(user, user_client):
    for rent in range(10):
        create_saved_search(user, max_warm_rent=rent)

    response = user_client.post("/saved-searches", FILTERS)

    assert (response.status_code, response.json()["code"]) == (409, "saved_search_limit")


def test_repeat_at_the_limit_succeeds(user_client):
    for rent in range(10):
        user_client.post("/saved-searches", {"maxWarmRent": rent})

    assert user_client.post("/saved-searches", {"maxWarmRent": 9}).status_code == 200


def test_invalid_filter_is_refused_as_in_a_search(user_client):
    response = user_client.post("/saved-searches", {"minRooms": 1.2})

    assert response.json()["fieldErrors"]["minRooms"]["code"] == "invalid_step"


def test_mail_is_switched_per_search(user, user_client):
    search = create_saved_search(user, country="DE")
    create_saved_search(user, country="AT")

    user_client.patch(f"/saved-searches/{search.pk}", {"isMailEnabled": False})

    results = user_client.get("/saved-searches").json()["results"]
    assert [(row["country"], row["isMailEnabled"]) for row in results] == [
        ("AT", True),
        ("DE", False),
    ]


def test_deleted_search_is_no_longer_listed(user, user_client):
    user_client.delete(f"/saved-searches/{create_saved_search(user).pk}")

    assert user_client.get("/saved-searches").json()["results"] == []


def test_list_takes_the_same_queries_for_any_length(user, user_client, django_assert_num_queries):
    for rent in range(10):
        user_client.post("/saved-searches", FILTERS | {"maxWarmRent": rent})

    with django_assert_num_queries(2):
        user_client.get("/saved-searches")
