"""The search filters, shared by the list and the map."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db.models import F, Q, QuerySet
from django.db.models.expressions import CombinedExpression
from django.utils import timezone

from bleibe.geography.places import City
from bleibe.geography.points import KM_PER_DEGREE_LAT, BoundingBox, Point, get_bounding_box
from bleibe.listings.models import Listing, ListingState

DEFAULT_RADIUS_KM = 10
MAX_RADIUS_KM = 100


@dataclass(frozen=True)
class SearchFilters:
    country: str | None = None
    city: City | None = None
    types: Sequence[str] = ()
    max_warm_rent: Decimal | None = None
    min_area: Decimal | None = None
    min_rooms: Decimal | None = None
    available_from: date | None = None
    registration: bool = False
    origin: Point | None = None
    radius_km: float = DEFAULT_RADIUS_KM
    marker_point: Point | None = None


def filter_listings(
    filters: SearchFilters, *, avoids_rent_index: bool = False
) -> QuerySet[Listing]:
    """Return the available listings that match. Every column used here is in `SEARCH_COLUMNS`.

    `avoids_rent_index` compares the rent as an expression, in which no index can seek.
    """
    today = timezone.localdate()
    min_end_date = max(today, filters.available_from or today)
    max_cents = None if filters.max_warm_rent is None else int(filters.max_warm_rent * 100)
    lookups = {
        "state": ListingState.PUBLISHED,
        "country": filters.country,
        "city_id": filters.city.id if filters.city else None,
        "type__in": filters.types or None,
        "compared_rent__lte": max_cents,
        "area_m2__gte": filters.min_area,
        "rooms__gte": filters.min_rooms,
        "available_from__lte": filters.available_from,
        "registration_possible": filters.registration or None,
        "approximate_lat": filters.marker_point.lat if filters.marker_point else None,
        "approximate_lng": filters.marker_point.lng if filters.marker_point else None,
    }
    compared_rent = F("warm_rent_cents") + 0 if avoids_rent_index else F("warm_rent_cents")
    listings = Listing.objects.alias(compared_rent=compared_rent).filter(
        Q(**{lookup: value for lookup, value in lookups.items() if value is not None}),
        Q(available_until__isnull=True) | Q(available_until__gte=min_end_date),
    )
    if filters.origin is None:
        return listings
    return listings.alias(squared_distance=build_squared_distance(filters.origin)).filter(
        build_box_condition(get_bounding_box(filters.origin, filters.radius_km)),
        squared_distance__lte=filters.radius_km**2,
    )


def build_box_condition(box: BoundingBox) -> Q:
    return Q(
        approximate_lat__range=(box.south, box.north), approximate_lng__range=(box.west, box.east)
    )


def build_squared_distance(origin: Point) -> CombinedExpression:
    """Return the squared km from `origin` on a local plane: within 0.5% up to `MAX_RADIUS_KM`.

    SQLite would call Python for each row's trigonometric functions.
    """
    km_per_degree_lng = KM_PER_DEGREE_LAT * math.cos(math.radians(origin.lat))
    north_km = (F("approximate_lat") - origin.lat) * KM_PER_DEGREE_LAT
    east_km = (F("approximate_lng") - origin.lng) * km_per_degree_lng
    return north_km * north_km + east_km * east_km
