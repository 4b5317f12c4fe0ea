from typing import Any

from rest_framework import serializers

from bleibe.alerts.models import SavedSearch
from bleibe.city_stats.models import HomeType
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField, OptionalChoiceField
from bleibe.geography.countries import Country
from bleibe.geography.serializers import CitySerializer
from bleibe.listings.serializers.queries import SearchFiltersSerializer


class SavedSearchInputSerializer(SearchFiltersSerializer):
    """The filters of a search, without the user's position, which is never stored."""

    # DRF removes an inherited field that is set to None.
    lat = lng = radiusKm = None  # type: ignore[assignment]


class SavedSearchUpdateSerializer(serializers.Serializer[Any]):
    isMailEnabled = serializers.BooleanField(source="is_mail_enabled")


class SavedSearchSerializer(serializers.Serializer[SavedSearch]):
    id = IdField()
    country = OptionalChoiceField(Country.choices)
    city = CitySerializer(allow_null=True)
    types = serializers.ListField(child=serializers.ChoiceField(HomeType.choices))
    maxWarmRent = serializers.FloatField(source="max_warm_rent", allow_null=True)
    minArea = serializers.FloatField(source="min_area", allow_null=True)
    minRooms = serializers.FloatField(source="min_rooms", allow_null=True)
    availableFrom = serializers.DateField(
        source="current_available_from", allow_null=True, help_text="Null once it has passed."
    )
    registration = serializers.BooleanField()
    isMailEnabled = serializers.BooleanField(source="is_mail_enabled")


class SavedSearchPageSerializer(PageSerializer):
    results = SavedSearchSerializer(many=True)
    maxSearchCount = serializers.IntegerField(source="max_search_count")
