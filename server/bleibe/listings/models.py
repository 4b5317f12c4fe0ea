from decimal import Decimal
from typing import Any

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.db.models.expressions import CombinedExpression
from django.db.models.functions import Cast, Round
from django.utils import timezone

from bleibe.city_stats.models import HomeType
from bleibe.geography.addresses import format_address
from bleibe.geography.countries import Country
from bleibe.geography.places import City
from bleibe.geography.points import Point
from bleibe.geography.selectors import get_city
from bleibe.media.models import MediaFile
from bleibe.profiles.models import Currency

MIN_AREA_M2 = Decimal(5)
MAX_AREA_M2 = Decimal(500)
MIN_ROOMS = Decimal(1)
MAX_ROOMS = Decimal(20)
ROOMS_STEP = Decimal("0.5")
MAX_MONTHLY_AMOUNT = Decimal(100_000)
MAX_STREET_LENGTH = 120
MAX_DISTRICT_LENGTH = 80
MAX_DESCRIPTION_LENGTH = 5000
MAX_REASON_LENGTH = 1000
# A map tile is about 14 by 9 km.
TILES_PER_DEGREE = 8


class ListingState(models.TextChoices):
    DRAFT = "draft"
    PENDING = "pending"
    PUBLISHED = "published"
    REJECTED = "rejected"
    CLOSED = "closed"


CURRENCY_BY_COUNTRY: dict[str, Currency] = {
    Country.DE: Currency.EUR,
    Country.AT: Currency.EUR,
    Country.CH: Currency.CHF,
}

# The columns that the lister's form determines and a moderator approves.
CONTENT_COLUMNS = (
    "type",
    "country",
    "city_id",
    "postcode",
    "district",
    "street",
    "exact_lat",
    "exact_lng",
    "approximate_lat",
    "approximate_lng",
    "area_m2",
    "rooms",
    "cold_rent",
    "utilities",
    "deposit",
    "available_from",
    "available_until",
    "registration_possible",
    "description",
    "cover_photo_id",
)
# The columns that are NULL only while a listing is a draft.
REQUIRED_COLUMNS = (
    "city_id",
    "approximate_lat",
    "approximate_lng",
    "area_m2",
    "rooms",
    "cold_rent",
    "utilities",
    "deposit",
    "available_from",
    "registration_possible",
)
# `state` is listed because SQLite tests it on each row, in spite of the index's condition.
SEARCH_COLUMNS = (
    "state",
    "country",
    "type",
    "warm_rent_cents",
    "area_m2",
    "rooms",
    "registration_possible",
    "available_until",
    "available_from",
    "approximate_lat",
    "approximate_lng",
    "published_at",
)
# The columns that a map reads from every row. SQLite reaches an index's early columns sooner.
MAP_COLUMNS = ("state", "available_until", "approximate_lat", "approximate_lng", "country")


def build_search_index(name: str, *key_columns: str, **lookups: str) -> models.Index:
    """Index the published listings with `lookups` by `key_columns`, covering every filter."""
    covered_columns = [column for column in SEARCH_COLUMNS if column not in key_columns]
    return models.Index(
        name=name,
        fields=[*key_columns, *covered_columns],
        condition=Q(state=ListingState.PUBLISHED, **lookups),
    )


def build_rounded_column(expression: CombinedExpression) -> models.GeneratedField:
    return models.GeneratedField(
        expression=Cast(Round(expression), models.IntegerField()),
        output_field=models.IntegerField(null=True),
        db_persist=True,
    )


class Listing(models.Model):
    owner = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="listings")
    type = models.CharField(max_length=10, choices=HomeType.choices, default=HomeType.FLAT)
    country = models.CharField(max_length=2, choices=Country.choices, default=Country.DE)
    city_id = models.IntegerField(null=True)
    postcode = models.CharField(max_length=5, blank=True)
    district = models.CharField(max_length=MAX_DISTRICT_LENGTH, blank=True)
    street = models.CharField(max_length=MAX_STREET_LENGTH, blank=True)
    # The lister's pin, as private as `street`. NULL until the lister moves it.
    exact_lat = models.FloatField(null=True)
    exact_lng = models.FloatField(null=True)
    # The public point: the pin or the postcode's centre, snapped to the grid.
    approximate_lat = models.FloatField(null=True)
    approximate_lng = models.FloatField(null=True)
    tile_row = build_rounded_column(F("approximate_lat") * TILES_PER_DEGREE)
    tile_column = build_rounded_column(F("approximate_lng") * TILES_PER_DEGREE)
    area_m2 = models.DecimalField(max_digits=5, decimal_places=2, null=True)
    rooms = models.DecimalField(max_digits=3, decimal_places=1, null=True)
    cold_rent = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    utilities = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    deposit = models.DecimalField(max_digits=9, decimal_places=2, null=True)
    # SQLite adds decimals as floats, so the filter and the sort compare whole cents.
    warm_rent_cents = build_rounded_column((F("cold_rent") + F("utilities")) * 100)
    available_from = models.DateField(null=True)
    available_until = models.DateField(null=True)
    registration_possible = models.BooleanField(null=True)
    # The file of the photo at position 0, so that a page of cards needs one join.
    cover_photo = models.ForeignKey(MediaFile, models.SET_NULL, null=True, related_name="+")
    state = models.CharField(
        max_length=10, choices=ListingState.choices, default=ListingState.DRAFT
    )
    revision = models.PositiveIntegerField(default=1)
    approved_revision = models.PositiveIntegerField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    submitted_at = models.DateTimeField(null=True)
    # The first approval. Later approvals keep it, so an edit does not move a listing up.
    published_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)
    taken_down_at = models.DateTimeField(null=True)
    # Why a moderator rejected the listing or took it down.
    reject_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    description = models.TextField(max_length=MAX_DESCRIPTION_LENGTH, blank=True)

    class Meta:
        indexes = (
            build_search_index("listing_search_newest", "published_at", "id"),
            build_search_index("listing_search_rent", "warm_rent_cents", "id"),
            # Otherwise a search in a small country would skip past Germany's listings.
            build_search_index("listing_search_at_newest", "published_at", "id", country="AT"),
            build_search_index("listing_search_at_rent", "warm_rent_cents", "id", country="AT"),
            build_search_index("listing_search_ch_newest", "published_at", "id", country="CH"),
            build_search_index("listing_search_ch_rent", "warm_rent_cents", "id", country="CH"),
            build_search_index("listing_search_city_newest", "city_id", "published_at", "id"),
            build_search_index("listing_search_city_rent", "city_id", "warm_rent_cents", "id"),
            build_search_index("listing_search_point", "approximate_lat", "approximate_lng"),
            build_search_index("listing_search_tile", "tile_row", "tile_column", *MAP_COLUMNS),
            models.Index(
                name="listing_review_queue",
                fields=["submitted_at", "id"],
                condition=Q(state=ListingState.PENDING),
            ),
        )
        constraints = (
            models.CheckConstraint(
                name="listing_values_in_range",
                condition=Q(
                    area_m2__range=(MIN_AREA_M2, MAX_AREA_M2),
                    rooms__range=(MIN_ROOMS, MAX_ROOMS),
                    cold_rent__gt=0,
                    utilities__gte=0,
                    deposit__gte=0,
                ),
            ),
            models.CheckConstraint(
                name="listing_complete_unless_draft",
                condition=Q(state=ListingState.DRAFT)
                | Q(*[(f"{column}__isnull", False) for column in REQUIRED_COLUMNS]),
            ),
            models.CheckConstraint(
                name="listing_published_revision_approved",
                condition=~Q(state=ListingState.PUBLISHED)
                | Q(
                    approved_revision=F("revision"),
                    approved_revision__isnull=False,
                    published_at__isnull=False,
                ),
            ),
        )

    def get_content(self) -> dict[str, Any]:
        return {column: getattr(self, column) for column in CONTENT_COLUMNS}

    def list_photo_ids(self) -> list[int]:
        return list(self.photos.values_list("file_id", flat=True))

    @property
    def city(self) -> City | None:
        return None if self.city_id is None else get_city(self.city_id)

    @property
    def address(self) -> str:
        return format_address(street=self.street, postcode=self.postcode, city=self.city)

    @property
    def public_postcode(self) -> str | None:
        """The postcode is public only in place of a missing district."""
        return None if self.district else self.postcode or None

    @property
    def currency(self) -> Currency:
        return CURRENCY_BY_COUNTRY[self.country]

    @property
    def warm_rent(self) -> Decimal | None:
        if self.cold_rent is None or self.utilities is None:
            return None
        return self.cold_rent + self.utilities

    @property
    def approximate_point(self) -> Point | None:
        if self.approximate_lat is None or self.approximate_lng is None:
            return None
        return Point(self.approximate_lat, self.approximate_lng)

    @property
    def exact_point(self) -> Point | None:
        if self.exact_lat is None or self.exact_lng is None:
            return None
        return Point(self.exact_lat, self.exact_lng)

    @property
    def has_ended(self) -> bool:
        return self.available_until is not None and self.available_until < timezone.localdate()

    @property
    def is_available(self) -> bool:
        """Whether seekers can find the listing and apply to it."""
        return self.state == ListingState.PUBLISHED and not self.has_ended


# The listings whose current content a moderator approved and did not take down.
HAS_APPROVED_CONTENT = Q(
    state__in=[ListingState.PUBLISHED, ListingState.CLOSED],
    approved_revision=F("revision"),
    taken_down_at__isnull=True,
)


class ListingPhoto(models.Model):
    listing = models.ForeignKey(Listing, models.CASCADE, related_name="photos", db_index=False)
    file = models.ForeignKey(MediaFile, models.CASCADE, related_name="listing_photos")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ("position",)
        constraints = (
            models.UniqueConstraint(
                fields=["listing", "position"], name="listing_photo_unique_position"
            ),
        )


class SavedListing(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="saved_listings", db_index=False
    )
    listing = models.ForeignKey(Listing, models.CASCADE, related_name="saves")
    saved_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "listing"], name="saved_listing_unique"),
        )
