from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from bleibe.city_stats.checks import MarketInsights, build_market_insights
from bleibe.city_stats.models import SizeBandStats
from bleibe.city_stats.selectors import find_city_stats


@dataclass(frozen=True)
class CityStatsSummary:
    city_id: int
    type: str
    sample_size: int = 0
    median_cold_per_m2: Decimal | None = None
    median_util_per_m2: Decimal | None = None
    size_bands: Sequence[SizeBandStats] = ()
    market_insights: MarketInsights | None = None
    updated_at: datetime | None = None


def summarize_city_stats(
    *, city_id: int, home_type: str, includes_insights: bool
) -> CityStatsSummary:
    city_stats = find_city_stats(city_id=city_id, home_type=home_type)
    if city_stats is None:
        return CityStatsSummary(city_id=city_id, type=home_type)
    has_insights = includes_insights and city_stats.reliable_cold_median is not None
    return CityStatsSummary(
        city_id=city_id,
        type=home_type,
        sample_size=city_stats.sample_size,
        median_cold_per_m2=city_stats.reliable_cold_median,
        median_util_per_m2=city_stats.reliable_utilities_median,
        size_bands=list(city_stats.size_bands.order_by("min_area_m2")),
        market_insights=build_market_insights(city_stats) if has_insights else None,
        updated_at=city_stats.updated_at,
    )
