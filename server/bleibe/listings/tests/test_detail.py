from decimal import Decimal

import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.geography.tests.cities import BERLIN_ID
from bleibe.listings.tests.factories import ListingFactory

OFFER = {
    "type": "flat",
    "country": "DE",
    "cityId": str(BERLIN_ID),
    "areaM2": 58,
    "coldRent": 880,
    "utilities": 210,
    "deposit": 2640,
}


def get_detail(client, **values):
    return client.get(f"/listings/{ListingFactory(**values).pk}").json()


def test_detail_repeats_every_value_of_the_card(user_client):
    detail = get_detail(user_client)
    [card] = user_client.get("/listings").json()["results"]

    assert card.pop("fairPrice").items() <= detail["fairPrice"].items()
    assert card.items() <= detail.items()


def test_rent_of_1200_for_60_m2_is_expensive_at_a_median_of_15(user_client):
    CityStatsFactory(median_cold_per_m2=15, sample_size=40)

    assert get_detail(user_client, area_m2=60, cold_rent=1200)["fairPrice"] == {
        "verdict": "expensive",
        "ratio": 1.33,
        "coldRentPerM2": 20,
        "medianColdPerM2": 15,
        "sampleSize": 40,
        "sampleWindowDays": 180,
        "thresholds": {"fairMin": 0.8, "fairMax": 1.1, "aboveMedianMax": 1.25},
        "similarSize": None,
        "marketInsights": None,
    }


@pytest.mark.parametrize(("sample_size", "expected"), [(9, "not_enough_data"), (10, "fair")])
def test_verdict_needs_ten_samples(user_client, sample_size, expected):
    CityStatsFactory(sample_size=sample_size)

    assert get_detail(user_client)["fairPrice"]["verdict"] == expected


@pytest.mark.parametrize(("sample_size", "expected"), [(9, "not_enough_data"), (10, "high")])
def test_utilities_check_needs_ten_samples_with_utilities(user_client, sample_size, expected):
    CityStatsFactory(utilities_sample_size=sample_size)

    assert get_detail(user_client, utilities=400)["utilitiesCheck"]["verdict"] == expected


@pytest.mark.parametrize(("area", "expected_median"), [("29.99", 24), ("30", 17)])
def test_similar_size_median_is_that_of_the_band_with_the_area(user_client, area, expected_median):
    bands = CityStatsFactory().size_bands
    bands.create(min_area_m2=0, max_area_m2=30, sample_size=10, median_cold_per_m2=24)
    bands.create(min_area_m2=30, max_area_m2=45, sample_size=10, median_cold_per_m2=17)

    similar_size = get_detail(user_client, area_m2=Decimal(area))["fairPrice"]["similarSize"]

    assert similar_size["medianColdPerM2"] == expected_median


def test_deposit_of_2700_on_a_cold_rent_of_800_is_flagged(user_client):
    assert get_detail(user_client, cold_rent=800, deposit=2700)["depositCheck"] == {
        "rule": "german_limit",
        "isFlagged": True,
        "limit": 2400,
        "coldRentMonths": 3.38,
    }


def test_stored_deposit_of_exactly_three_cold_rents_is_not_flagged(user_client):
    detail = get_detail(user_client, cold_rent=Decimal("800.01"), deposit=Decimal("2400.03"))

    assert detail["depositCheck"]["isFlagged"] is False


def test_plus_user_gets_the_distribution_bin_of_the_listing(create_client):
    CityStatsFactory()

    insights = get_detail(create_client(UserFactory(plus=True)))["fairPrice"]["marketInsights"]

    listing_bin = insights["distribution"][insights["listingBinIndex"]]
    assert listing_bin == {"minPerM2": 14.1, "maxPerM2": 15.7, "count": 8}


def test_detail_names_the_active_application_of_the_viewer(create_client):
    application = ApplicationFactory(status="invited")

    detail = create_client(application.seeker).get(f"/listings/{application.listing_id}").json()

    assert (detail["applicationId"], detail["applicationStatus"]) == (
        str(application.pk),
        "invited",
    )


def test_withdrawn_application_is_not_named(create_client):
    application = ApplicationFactory(status="withdrawn")

    detail = create_client(application.seeker).get(f"/listings/{application.listing_id}").json()

    assert detail["applicationId"] is None


def test_closed_listing_is_shown_as_unavailable(user_client):
    assert get_detail(user_client, closed=True)["isAvailable"] is False


def test_unsaved_values_get_the_same_checks_as_a_listing(user_client):
    CityStatsFactory()

    checks = user_client.post("/listings/checks", OFFER).json()

    assert checks["fairPrice"]["verdict"] == "fair"
    assert checks.items() <= get_detail(user_client).items()


def test_check_with_a_missing_value_is_null(user_client):
    checks = user_client.post("/listings/checks", OFFER | {"areaM2": None}).json()

    assert (checks["fairPrice"], checks["utilitiesCheck"]) == (None, None)
    assert checks["depositCheck"]["isFlagged"] is False
