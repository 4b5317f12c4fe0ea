from collections.abc import Iterable
from datetime import timedelta
from itertools import groupby
from typing import Any

from django.utils import timezone

from bleibe.city_stats.computation import RentSample
from bleibe.city_stats.models import SAMPLE_WINDOW_DAYS
from bleibe.city_stats.services import SampleGroup, replace_city_stats
from bleibe.listings.models import HAS_APPROVED_CONTENT, Listing


def recompute_city_stats() -> int:
    """Rebuild the statistics from approved listings, and return the number of rows."""
    # A constraint keeps these columns from being NULL outside drafts.
    rows: Iterable[tuple[Any, ...]] = (
        Listing.objects.filter(
            HAS_APPROVED_CONTENT,
            published_at__gte=timezone.now() - timedelta(days=SAMPLE_WINDOW_DAYS),
        )
        .order_by("city_id", "type")
        .values_list("city_id", "type", "area_m2", "cold_rent", "utilities")
    )
    return replace_city_stats(
        groups=(
            SampleGroup(city_id, home_type, [RentSample(*row[2:]) for row in group])
            for (city_id, home_type), group in groupby(rows, key=lambda row: row[:2])
        )
    )
