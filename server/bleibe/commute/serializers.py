from typing import Any

from rest_framework import serializers

from bleibe.commute.models import MAX_LABEL_LENGTH, CommutePlace, TravelMode
from bleibe.commute.selectors import Commute
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField, OptionalChoiceField, OptionalTextField
from bleibe.geography.countries import Country
from bleibe.listings.serializers.fields import LatitudeField, LongitudeField

REQUIRED_PARTNER_FIELDS = {"lat": "lng", "lng": "lat", "postcode": "country", "country": "postcode"}


class CommutePlaceInputSerializer(serializers.Serializer[Any]):
    """The location is `country` with `postcode`, or `lat` with `lng`. A point takes precedence."""

    label = serializers.CharField(max_length=MAX_LABEL_LENGTH)  # type: ignore[assignment]
    mode = serializers.ChoiceField(choices=TravelMode.choices)
    country = serializers.ChoiceField(choices=Country.choices, required=False)
    postcode = serializers.CharField(max_length=20, required=False)
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        missing_fields = [
            partner
            for field_name, partner in REQUIRED_PARTNER_FIELDS.items()
            if field_name in attrs and partner not in attrs
        ]
        if not self.partial and attrs.keys().isdisjoint(REQUIRED_PARTNER_FIELDS):
            missing_fields = ["postcode"]
        if missing_fields:
            raise serializers.ValidationError(
                dict.fromkeys(missing_fields, "This field is required."), code="required"
            )
        return attrs


class CommutePlaceSerializer(serializers.Serializer[CommutePlace]):
    """`country` and `postcode` are null for a place that was set with a map pin."""

    id = IdField()
    label = serializers.CharField()  # type: ignore[assignment]
    mode = serializers.ChoiceField(choices=TravelMode.choices)
    country = OptionalChoiceField(choices=Country.choices)
    postcode = OptionalTextField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class CommutePlacePageSerializer(PageSerializer):
    results = CommutePlaceSerializer(many=True)
    maxPlaceCount = serializers.IntegerField(source="max_place_count")


class CommuteSerializer(serializers.Serializer[Commute]):
    place = CommutePlaceSerializer()
    distanceKm = serializers.FloatField(source="distance_km", help_text="In a straight line.")
    minutes = serializers.IntegerField(allow_null=True, help_text="An estimate; null beyond 40 km.")


class CommutePageSerializer(PageSerializer):
    results = CommuteSerializer(many=True)
