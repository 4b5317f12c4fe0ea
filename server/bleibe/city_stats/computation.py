"""Turns the asking rents of one city and home type into unsaved statistics rows."""

from collections import Counter
from collections.abc import Sequence
from decimal import ROUND_CEILING, Decimal
from itertools import pairwise
from statistics import median, quantiles
from typing import NamedTuple

from bleibe.city_stats.models import MIN_SAMPLE_SIZE, CityStats, HomeType, SizeBandStats
from bleibe.city_stats.price_rules import round_to_hundredths

DISTRIBUTION_BIN_COUNT = 14
DISTRIBUTION_STEP_UNIT = Decimal("0.1")
# Tukey's fences: the chart spans the quartiles plus 1.5 interquartile ranges on each side.
FENCE_FACTOR = Decimal("1.5")
SIZE_BAND_EDGES: dict[str, tuple[int, ...]] = {
    HomeType.FLAT: (0, 30, 45, 60, 90, 120),
    HomeType.ROOM: (0, 12, 16, 20, 30),
    HomeType.SUBLET: (0, 20, 30, 45, 60, 90),
}


class RentSample(NamedTuple):
    area_m2: Decimal
    cold_rent: Decimal
    utilities: Decimal


def compute_city_stats(*, city_id: int, home_type: str, samples: Sequence[RentSample]) -> CityStats:
    rents = [sample.cold_rent / sample.area_m2 for sample in samples]
    utilities = [sample.utilities / sample.area_m2 for sample in samples if sample.utilities > 0]
    p25, p50, p75 = (round_to_hundredths(quartile) for quartile in _compute_quartiles(rents))
    start, step = _compute_distribution_scale(p25=p25, p75=p75)
    counts = Counter(get_bin_index(rent, start=start, step=step) for rent in rents)
    return CityStats(
        city_id=city_id,
        type=home_type,
        sample_size=len(rents),
        median_cold_per_m2=p50,
        p25=p25,
        p75=p75,
        utilities_sample_size=len(utilities),
        median_util_per_m2=round_to_hundredths(median(utilities)) if utilities else None,
        distribution_start=start,
        distribution_step=step,
        distribution_counts=[counts[index] for index in range(DISTRIBUTION_BIN_COUNT)],
    )


def compute_size_bands(
    *, city_stats: CityStats, samples: Sequence[RentSample]
) -> list[SizeBandStats]:
    """Return the bands that hold at least `MIN_SAMPLE_SIZE` samples."""
    edges = SIZE_BAND_EDGES[city_stats.type]
    bands = []
    for min_area, max_area in [*pairwise(edges), (edges[-1], None)]:
        rents = [
            sample.cold_rent / sample.area_m2
            for sample in samples
            if sample.area_m2 >= min_area and (max_area is None or sample.area_m2 < max_area)
        ]
        if len(rents) >= MIN_SAMPLE_SIZE:
            bands.append(
                SizeBandStats(
                    city_stats=city_stats,
                    min_area_m2=min_area,
                    max_area_m2=max_area,
                    sample_size=len(rents),
                    median_cold_per_m2=round_to_hundredths(median(rents)),
                )
            )
    return bands


def get_bin_index(rent_per_m2: Decimal, *, start: Decimal, step: Decimal) -> int:
    """Return the distribution bin of `rent_per_m2`. The outer bins hold the outliers."""
    return min(max(int((rent_per_m2 - start) // step), 0), DISTRIBUTION_BIN_COUNT - 1)


def _compute_quartiles(values: list[Decimal]) -> list[Decimal]:
    # Before Python 3.13, quantiles() requires two values.
    return values * 3 if len(values) == 1 else quantiles(values, n=4, method="inclusive")


def _compute_distribution_scale(*, p25: Decimal, p75: Decimal) -> tuple[Decimal, Decimal]:
    span = (p75 - p25) * (1 + 2 * FENCE_FACTOR)
    step = (span / DISTRIBUTION_BIN_COUNT).quantize(DISTRIBUTION_STEP_UNIT, ROUND_CEILING)
    step = max(step, DISTRIBUTION_STEP_UNIT)
    start = (p25 + p75 - step * DISTRIBUTION_BIN_COUNT) / 2
    return max(start.quantize(DISTRIBUTION_STEP_UNIT), Decimal(0)), step
