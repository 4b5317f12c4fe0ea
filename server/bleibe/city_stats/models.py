from decimal import Decimal

from django.db import models

MIN_SAMPLE_SIZE = 10
SAMPLE_WINDOW_DAYS = 180


def get_reliable_median(median: Decimal | None, sample_size: int) -> Decimal | None:
    """Return `median` if it can serve as a reference: enough samples, and not rounded to 0."""
    return median if median and sample_size >= MIN_SAMPLE_SIZE else None


class HomeType(models.TextChoices):
    FLAT = "flat"
    ROOM = "room"
    SUBLET = "sublet"


class CityStats(models.Model):
    """Monthly asking rents per square metre for one city and home type."""

    city_id = models.IntegerField()
    type = models.CharField(max_length=10, choices=HomeType.choices)
    sample_size = models.PositiveIntegerField()
    median_cold_per_m2 = models.DecimalField(max_digits=9, decimal_places=2)
    p25 = models.DecimalField(max_digits=9, decimal_places=2)
    p75 = models.DecimalField(max_digits=9, decimal_places=2)
    utilities_sample_size = models.PositiveIntegerField()
    median_util_per_m2 = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    distribution_start = models.DecimalField(max_digits=9, decimal_places=2)
    distribution_step = models.DecimalField(max_digits=9, decimal_places=2)
    distribution_counts = models.JSONField(default=list)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["city_id", "type"], name="city_stats_unique_key"),
        )

    @property
    def reliable_cold_median(self) -> Decimal | None:
        return get_reliable_median(self.median_cold_per_m2, self.sample_size)

    @property
    def reliable_utilities_median(self) -> Decimal | None:
        return get_reliable_median(self.median_util_per_m2, self.utilities_sample_size)


class SizeBandStats(models.Model):
    """The median of the homes with `min_area_m2` <= area < `max_area_m2` (NULL: no maximum)."""

    city_stats = models.ForeignKey(CityStats, models.CASCADE, related_name="size_bands")
    min_area_m2 = models.PositiveSmallIntegerField()
    max_area_m2 = models.PositiveSmallIntegerField(null=True)
    sample_size = models.PositiveIntegerField()
    median_cold_per_m2 = models.DecimalField(max_digits=9, decimal_places=2)

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["city_stats", "min_area_m2"], name="size_band_stats_unique_key"
            ),
        )
