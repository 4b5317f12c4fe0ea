from decimal import Decimal
from typing import Any

from rest_framework import serializers

from bleibe.city_stats.models import HomeType
from bleibe.core.errors import InvalidFieldError
from bleibe.core.pagination import PageQuerySerializer
from bleibe.core.serializers import MoneyField
from bleibe.geography.countries import Country
from bleibe.geography.points import BoundingBox
from bleibe.geography.serializers import CityIdField
from bleibe.listings.models import ListingState
from bleibe.listings.selectors.filters import DEFAULT_RADIUS_KM, MAX_RADIUS_KM
from bleibe.listings.selectors.search import SearchSort
from bleibe.listings.serializers.fields import (
    AreaField,
    LatitudeField,
    LongitudeField,
    RoomsField,
    pop_point,
)


class SearchFiltersSerializer(serializers.Serializer[Any]):
    """The validated data holds the keyword arguments of `SearchFilters`."""

    country = serializers.ChoiceField(choices=Country.choices, required=False)
    cityId = CityIdField(source="city", required=False)
    type = serializers.ListField(
        source="types",
        child=serializers.ChoiceField(choices=HomeType.choices),
        max_length=len(HomeType),
        required=False,
        help_text="Repeat the parameter for several types.",
    )
    maxWarmRent = MoneyField(source="max_warm_rent", required=False)
    minArea = AreaField(source="min_area", min_value=Decimal(0), required=False)
    minRooms = RoomsField(source="min_rooms", required=False)
    availableFrom = serializers.DateField(
        source="available_from",
        required=False,
        help_text="Available on or before this date, and not ended by then.",
    )
    registration = serializers.BooleanField(required=False, help_text="False does not filter.")
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    radiusKm = serializers.FloatField(
        source="radius_km",
        min_value=0.1,
        max_value=MAX_RADIUS_KM,
        required=False,
        help_text=f"Around `lat` and `lng`. The default is {DEFAULT_RADIUS_KM}.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs["origin"] = pop_point(attrs, "lat", "lng")
        needs_origin = "radius_km" in attrs or attrs.get("sort") == SearchSort.DISTANCE
        if needs_origin and attrs["origin"] is None:
            raise InvalidFieldError(
                field_name="lat",
                code="required",
                message="radiusKm and the distance sort require lat and lng.",
            )
        return attrs


class SearchQuerySerializer(SearchFiltersSerializer, PageQuerySerializer):
    sort = serializers.ChoiceField(choices=SearchSort.choices, default=SearchSort.NEWEST.value)
    markerLat = LatitudeField(required=False, help_text="Limits the list to one map marker.")
    markerLng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs["marker_point"] = pop_point(attrs, "markerLat", "markerLng")
        return super().validate(attrs)


class MapQuerySerializer(SearchFiltersSerializer):
    south = LatitudeField()
    west = LongitudeField()
    north = LatitudeField()
    east = LongitudeField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        viewport = BoundingBox(*(attrs.pop(edge) for edge in ("south", "west", "north", "east")))
        if viewport.south > viewport.north or viewport.west > viewport.east:
            raise serializers.ValidationError(
                "south must not exceed north, and west must not exceed east.",
                code="invalid_viewport",
            )
        return super().validate(attrs) | {"viewport": viewport}


class OwnListingQuerySerializer(PageQuerySerializer):
    state = serializers.ChoiceField(choices=ListingState.choices, required=False)
