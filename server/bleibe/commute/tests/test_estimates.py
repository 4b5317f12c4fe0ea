import pytest

from bleibe.commute.estimates import estimate_minutes


@pytest.mark.parametrize(
    ("mode", "expected_minutes"), [("walk", 170), ("bike", 51), ("car", 28), ("transit", 39)]
)
def test_minutes_for_10_km(mode, expected_minutes):
    assert estimate_minutes(mode=mode, distance_km=10) == expected_minutes


def test_transit_is_never_slower_than_walking():
    assert estimate_minutes(mode="transit", distance_km=1) == 17


def test_estimate_is_at_least_one_minute():
    assert estimate_minutes(mode="walk", distance_km=0) == 1


@pytest.mark.parametrize(("distance_km", "expected_minutes"), [(40, 72), (40.1, None)])
def test_estimates_end_at_40_km(distance_km, expected_minutes):
    assert estimate_minutes(mode="car", distance_km=distance_km) == expected_minutes
