from datetime import date

from django.conf import settings
from django.db import models
from django.utils import timezone

from bleibe.geography.countries import Country
from bleibe.geography.places import City
from bleibe.geography.selectors import get_city
from bleibe.listings.models import Listing

MAX_SAVED_SEARCH_COUNT = 10
TYPE_SEPARATOR = ","


class SavedSearch(models.Model):
    """The storable part of `SearchFilters`. A blank, NULL or false column does not filter."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="saved_searches", db_index=False
    )
    country = models.CharField(max_length=2, choices=Country.choices, blank=True)
    city_id = models.IntegerField(null=True, db_index=True)
    joined_types = models.CharField(max_length=40, blank=True)
    max_warm_rent = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    min_area = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    min_rooms = models.DecimalField(max_digits=3, decimal_places=1, null=True)
    available_from = models.DateField(null=True)
    registration = models.BooleanField(default=False)
    # The filters as one value, because SQLite's unique constraints treat NULLs as distinct.
    filters_key = models.CharField(max_length=120)
    is_mail_enabled = models.BooleanField(default=True)
    last_mailed_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "filters_key"], name="saved_search_unique"),
        )

    @property
    def city(self) -> City | None:
        return None if self.city_id is None else get_city(self.city_id)

    @property
    def current_available_from(self) -> date | None:
        """A move-in date lapses once it has passed, or it would exclude nearly every listing."""
        has_lapsed = self.available_from is not None and self.available_from < timezone.localdate()
        return None if has_lapsed else self.available_from

    @property
    def types(self) -> list[str]:
        return self.joined_types.split(TYPE_SEPARATOR) if self.joined_types else []


class PendingMatch(models.Model):
    """A match that waits for the user's next alert mail."""

    saved_search = models.ForeignKey(SavedSearch, models.CASCADE, related_name="pending_matches")
    listing = models.ForeignKey(Listing, models.CASCADE, related_name="pending_matches")


class PendingAlert(models.Model):
    """A published listing that is yet to be matched. The row outlasts a crash or a lost task."""

    listing = models.OneToOneField(Listing, models.CASCADE, related_name="pending_alert")
    created_at = models.DateTimeField(default=timezone.now)
