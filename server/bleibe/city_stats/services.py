from collections.abc import Iterable
from itertools import islice
from typing import NamedTuple

from django.db import transaction
from django.utils import timezone

from bleibe.city_stats.computation import RentSample, compute_city_stats, compute_size_bands
from bleibe.city_stats.models import CityStats, SizeBandStats

WRITE_BATCH_SIZE = 200
KEY_FIELDS = ("city_id", "type")
VALUE_FIELDS = (
    "sample_size",
    "median_cold_per_m2",
    "p25",
    "p75",
    "utilities_sample_size",
    "median_util_per_m2",
    "distribution_start",
    "distribution_step",
    "distribution_counts",
    "updated_at",
)


class SampleGroup(NamedTuple):
    city_id: int
    home_type: str
    samples: list[RentSample]


def replace_city_stats(*, groups: Iterable[SampleGroup]) -> int:
    """Store one row per group, delete every other row, and return the number of groups.

    Each batch is computed outside its own short transaction, so readers always find a
    complete row and the write lock is held briefly.
    """
    started_at = timezone.now()
    group_iterator = iter(groups)
    group_count = 0
    while batch := list(islice(group_iterator, WRITE_BATCH_SIZE)):
        _write_batch(batch)
        group_count += len(batch)
    CityStats.objects.filter(updated_at__lt=started_at).delete()
    return group_count


def _write_batch(groups: list[SampleGroup]) -> None:
    rows = []
    size_bands = []
    for city_id, home_type, samples in groups:
        row = compute_city_stats(city_id=city_id, home_type=home_type, samples=samples)
        rows.append(row)
        size_bands += compute_size_bands(city_stats=row, samples=samples)
    with transaction.atomic():
        CityStats.objects.bulk_create(
            rows, update_conflicts=True, unique_fields=KEY_FIELDS, update_fields=VALUE_FIELDS
        )
        SizeBandStats.objects.filter(city_stats__in=rows).delete()
        SizeBandStats.objects.bulk_create(size_bands)
