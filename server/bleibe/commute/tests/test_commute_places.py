import pytest

from bleibe.commute.tests.factories import CommutePlaceFactory


def create_place(client, **fields):
    return client.post("/commute-places", {"label": "Office", "mode": "bike", **fields})


def get_location(response):
    return [response.json()[name] for name in ("country", "postcode", "lat", "lng")]


def test_postcode_supplies_the_point(user_client):
    response = create_place(user_client, country="AT", postcode=" 1070 ")

    assert response.status_code == 201
    assert get_location(response) == ["AT", "1070", 48.2, 16.35]


def test_map_pin_needs_no_postcode(user_client):
    assert get_location(create_place(user_client, lat=52.5, lng=13.4)) == [None, None, 52.5, 13.4]


@pytest.mark.parametrize(
    ("fields", "field_name", "expected_code"),
    [
        ({}, "postcode", "required"),
        ({"postcode": "10437"}, "country", "required"),
        ({"lat": 52.5}, "lng", "required"),
        ({"country": "DE", "postcode": "4229"}, "postcode", "invalid_postcode"),
        ({"country": "DE", "postcode": "00000"}, "postcode", "unknown_postcode"),
        ({"lat": 91, "lng": 13.4}, "lat", "max_value"),
        ({"lat": "NaN", "lng": 13.4}, "lat", "invalid"),
        ({"lat": 52.5, "lng": 13.4, "mode": "boat"}, "mode", "invalid_choice"),
        ({"lat": 52.5, "lng": 13.4, "label": "a" * 41}, "label", "max_length"),
    ],
)
def test_invalid_place_is_refused_with_its_cause(user_client, fields, field_name, expected_code):
    response = create_place(user_client, **fields)

    assert response.json()["fieldErrors"][field_name]["code"] == expected_code


def test_sixth_place_is_refused(user_client, user):
    CommutePlaceFactory.create_batch(4, user=user)

    fifth, sixth = (create_place(user_client, lat=52.5, lng=13.4) for _ in range(2))

    assert fifth.status_code == 201
    assert (sixth.status_code, sixth.json()["code"]) == (409, "commute_place_limit")


def test_list_holds_only_own_places_and_the_limit(user_client, user, django_assert_num_queries):
    CommutePlaceFactory.create_batch(2, user=user)
    CommutePlaceFactory(label="Someone else's")

    with django_assert_num_queries(2):
        page = user_client.get("/commute-places").json()

    assert [place["label"] for place in page["results"]] == ["Office", "Office"]
    assert page["maxPlaceCount"] == 5


def test_changing_the_mode_keeps_the_location(user_client, user):
    place = CommutePlaceFactory(user=user, country="DE", postcode="10178")

    user_client.patch(f"/commute-places/{place.pk}", {"mode": "car"})

    place.refresh_from_db()
    assert (place.mode, place.postcode, place.lat) == ("car", "10178", 52.52)


def test_moving_the_pin_clears_the_postcode(user_client, user):
    place = CommutePlaceFactory(user=user, country="DE", postcode="10178")

    response = user_client.patch(f"/commute-places/{place.pk}", {"lat": 52.4, "lng": 13.1})

    assert get_location(response) == [None, None, 52.4, 13.1]


def test_deleted_place_leaves_the_list(user_client, user):
    place = CommutePlaceFactory(user=user)

    assert user_client.delete(f"/commute-places/{place.pk}").status_code == 204
    assert user_client.get("/commute-places").json()["results"] == []


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_another_users_place_is_not_found(user_client, method):
    response = getattr(user_client, method)(f"/commute-places/{CommutePlaceFactory().pk}")

    assert response.status_code == 404
