from collections.abc import Collection
from decimal import Decimal

from django.db.models import Q

from bleibe.city_stats.models import CityStats, SizeBandStats, get_reliable_median


def find_city_stats(*, city_id: int, home_type: str) -> CityStats | None:
    return CityStats.objects.filter(city_id=city_id, type=home_type).first()


def find_size_band(*, city_stats: CityStats, area_m2: Decimal) -> SizeBandStats | None:
    # The band edges are whole numbers, so the area's integer part selects the same band.
    area = int(area_m2)
    return city_stats.size_bands.filter(
        Q(max_area_m2__gt=area) | Q(max_area_m2__isnull=True), min_area_m2__lte=area
    ).first()


def get_reliable_medians(*, city_ids: Collection[int]) -> dict[tuple[int, str], Decimal | None]:
    """Return the reference cold rent per m² by city id and home type."""
    rows = CityStats.objects.filter(city_id__in=city_ids).values_list(
        "city_id", "type", "median_cold_per_m2", "sample_size"
    )
    return {
        (city_id, home_type): get_reliable_median(median, sample_size)
        for city_id, home_type, median, sample_size in rows
    }
