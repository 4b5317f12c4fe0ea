from typing import Any

from rest_framework import serializers

from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField
from bleibe.geography.countries import Country
from bleibe.geography.places import City, Place
from bleibe.geography.selectors import get_city


class CityIdField(IdField):
    """The id of a city in the table. `validated_data` holds the `City`."""

    default_error_messages = {"unknown_city": "No city has this id."}

    def to_internal_value(self, data: Any) -> Any:
        return get_city(super().to_internal_value(data)) or self.fail("unknown_city")


class CitySerializer(serializers.Serializer[City]):
    """A city. `name` is the local one, and `localizedName` is in the user's language."""

    id = IdField()
    name = serializers.CharField()
    localizedName = serializers.SerializerMethodField("get_localized_name")
    namesByLanguage = serializers.DictField(
        source="names_by_language",
        child=serializers.CharField(),
        help_text="The names that differ from `name`, to show a stored city in another language.",
    )
    country = serializers.ChoiceField(choices=Country.choices)
    region = serializers.CharField()
    lat = serializers.FloatField(source="point.lat")
    lng = serializers.FloatField(source="point.lng")

    def get_localized_name(self, city: City) -> str:
        return city.get_name(self.context["request"].user.language)


class CityQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(default="", allow_blank=True, max_length=100)
    country = serializers.ChoiceField(choices=Country.choices, required=False)


class CityPageSerializer(PageSerializer):
    results = CitySerializer(many=True)


class PlaceSerializer(serializers.Serializer[Place]):
    postcode = serializers.CharField()
    city = CitySerializer()
    district = serializers.CharField(allow_null=True)
    lat = serializers.FloatField(source="point.lat")
    lng = serializers.FloatField(source="point.lng")


class PlacePageSerializer(PageSerializer):
    results = PlaceSerializer(many=True)
