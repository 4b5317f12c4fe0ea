from decimal import Decimal

import factory

from bleibe.city_stats.models import CityStats, HomeType
from bleibe.geography.tests.cities import BERLIN_ID


class CityStatsFactory(factory.django.DjangoModelFactory):
    """Berlin flats with a median of 15.00 per m², from 40 samples."""

    class Meta:
        model = CityStats

    city_id = BERLIN_ID
    type = HomeType.FLAT
    sample_size = 40
    median_cold_per_m2 = Decimal("15.00")
    p25 = Decimal("12.90")
    p75 = Decimal("18.40")
    utilities_sample_size = 40
    median_util_per_m2 = Decimal("3.50")
    distribution_start = Decimal("4.50")
    distribution_step = Decimal("1.60")
    distribution_counts = factory.List([0, 1, 1, 2, 4, 6, 8, 6, 4, 3, 2, 1, 1, 1])
