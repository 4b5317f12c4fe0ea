from datetime import timedelta
from decimal import Decimal
from io import StringIO

import pytest
from django.core.management import call_command
from django.utils import timezone

from bleibe.city_stats.models import CityStats
from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.geography.tests.cities import BERLIN_ID, MUNICH_ID
from bleibe.listings.tasks import recompute_city_stats
from bleibe.listings.tests.factories import ListingFactory

pytestmark = pytest.mark.django_db


def list_medians():
    return set(CityStats.objects.values_list("city_id", "type", "median_cold_per_m2"))


def test_each_city_and_type_has_its_own_median():
    ListingFactory(area_m2=50, cold_rent=700)
    ListingFactory(area_m2=50, cold_rent=1150, postcode="81371")
    ListingFactory(area_m2=20, cold_rent=540, type="room")
    ListingFactory(area_m2=50, cold_rent=800, closed=True)

    recompute_city_stats()

    assert list_medians() == {
        (BERLIN_ID, "flat", 15),
        (BERLIN_ID, "room", 27),
        (MUNICH_ID, "flat", 23),
    }


@pytest.mark.parametrize(("age_days", "expected_count"), [(179, 1), (181, 0)])
def test_only_the_last_180_days_count(age_days, expected_count):
    ListingFactory(published_at=timezone.now() - timedelta(days=age_days))

    recompute_city_stats()

    assert CityStats.objects.count() == expected_count


def test_existing_statistics_are_updated_or_removed():
    CityStatsFactory()
    CityStatsFactory(city_id=MUNICH_ID)
    ListingFactory(area_m2=58, cold_rent=880)

    recompute_city_stats()

    assert list_medians() == {(BERLIN_ID, "flat", Decimal("15.17"))}


def test_second_run_keeps_one_row_per_size_band(user):
    ListingFactory.create_batch(10, owner=user)

    recompute_city_stats()
    recompute_city_stats()

    bands = CityStats.objects.get().size_bands.values_list("min_area_m2", "sample_size")
    assert list(bands) == [(45, 10)]


def test_command_reports_the_row_count():
    ListingFactory()
    output = StringIO()

    call_command("recompute_city_stats", stdout=output)

    assert output.getvalue() == "Recomputed 1 combinations of city and home type.\n"
