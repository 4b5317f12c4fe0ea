from urllib.parse import urlencode

import pytest

from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.core.tests.responses import get_field_error_codes, get_result_ids
from bleibe.listings.tests.factories import ListingFactory

GERMANY = {"south": 47, "west": 5, "north": 55, "east": 15}
BERLIN = {"south": 52.3, "west": 13.1, "north": 52.7, "east": 13.7}
STREET = {"south": 52.48, "west": 13.42, "north": 52.495, "east": 13.445}
POINT = {"approximate_lat": 52.488, "approximate_lng": 13.433}
ADJACENT_POINT = {"approximate_lat": 52.4925, "approximate_lng": 13.426}


def get_map(client, viewport, **filters):
    return client.get(f"/listings/map?{urlencode(viewport | filters)}").json()


def test_listings_that_share_a_point_are_one_marker_with_the_lowest_rent(user_client):
    CityStatsFactory()
    dearer = ListingFactory(cold_rent=1500, **POINT)
    cheaper = ListingFactory(cold_rent=880, **POINT)

    assert get_map(user_client, STREET)["markers"] == [
        {
            "lat": 52.488,
            "lng": 13.433,
            "count": 2,
            "listingIds": [str(cheaper.pk), str(dearer.pk)],
            "warmRent": 1090,
            "currency": "EUR",
            "verdict": "fair",
        }
    ]


def test_list_can_be_limited_to_a_marker(user_client):
    listing = ListingFactory(**POINT)
    ListingFactory(**ADJACENT_POINT)

    response = user_client.get("/listings?markerLat=52.488&markerLng=13.433")

    assert get_result_ids(response) == [listing.pk]


def test_bounds_of_a_cluster_open_it_into_markers(user_client):
    ListingFactory(**POINT)
    ListingFactory(**ADJACENT_POINT)
    [cluster] = get_map(user_client, BERLIN)["clusters"]

    content = get_map(user_client, cluster["bounds"])

    assert (cluster["count"], len(content["markers"]), content["clusters"]) == (2, 2, [])


def test_close_points_on_both_sides_of_a_cell_edge_are_one_cluster(user_client):
    ListingFactory(approximate_lat=52.497, approximate_lng=13.433)
    ListingFactory(approximate_lat=52.5015, approximate_lng=13.433)

    content = get_map(user_client, BERLIN)

    assert ([cluster["count"] for cluster in content["clusters"]], content["markers"]) == ([2], [])


def test_country_shows_a_cluster_for_a_city_and_a_marker_for_a_single_listing(user_client):
    ListingFactory.create_batch(3)
    single_listing = ListingFactory(postcode="81371")

    content = get_map(user_client, GERMANY)

    assert [cluster["count"] for cluster in content["clusters"]] == [3]
    assert [marker["listingIds"] for marker in content["markers"]] == [[str(single_listing.pk)]]
    assert content["totalCount"] == 4


def test_map_applies_the_search_filters(user_client):
    room = ListingFactory(type="room", **POINT)
    ListingFactory(type="flat", **POINT)

    [marker] = get_map(user_client, STREET, type="room")["markers"]

    assert marker["listingIds"] == [str(room.pk)]


def test_listings_outside_the_viewport_are_left_out(user_client):
    ListingFactory(postcode="81371")

    assert get_map(user_client, BERLIN) == {"markers": [], "clusters": [], "totalCount": 0}


def test_inverted_viewport_is_refused(user_client):
    response = user_client.get("/listings/map?south=55&west=5&north=47&east=15")

    assert get_field_error_codes(response) == {"nonFieldErrors": "invalid_viewport"}


@pytest.mark.parametrize("marker_count", [1, 4])
def test_query_count_is_constant(user_client, django_assert_num_queries, marker_count):
    for index in range(marker_count):
        ListingFactory(approximate_lat=52.35 + index / 10)

    with django_assert_num_queries(5):
        get_map(user_client, BERLIN)


@pytest.mark.parametrize("marker_count", [1, 4])
def test_query_count_of_a_wide_viewport_is_constant(
    user_client, django_assert_num_queries, marker_count
):
    for index in range(marker_count):
        ListingFactory(approximate_lat=48 + index * 2)

    with django_assert_num_queries(5):
        assert len(get_map(user_client, GERMANY)["markers"]) == marker_count
