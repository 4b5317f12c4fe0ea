from decimal import Decimal
from typing import Any

from rest_framework import serializers

from bleibe.accounts.plans import PLUS_PHOTO_LIMIT
from bleibe.city_stats.models import HomeType
from bleibe.core.serializers import MoneyField, OptionalTextField
from bleibe.geography.countries import Country, normalize_postcode
from bleibe.geography.serializers import CityIdField
from bleibe.listings.models import (
    MAX_DESCRIPTION_LENGTH,
    MAX_DISTRICT_LENGTH,
    MAX_MONTHLY_AMOUNT,
    MAX_STREET_LENGTH,
)
from bleibe.listings.serializers.fields import (
    AreaField,
    LatitudeField,
    LongitudeField,
    RoomsField,
    pop_point,
)

MIN_COLD_RENT = Decimal("0.01")
OPTIONAL: dict[str, Any] = {"required": False, "allow_null": True}


class OfferValuesSerializer(serializers.Serializer[Any]):
    cityId = CityIdField(source="city", **OPTIONAL)
    areaM2 = AreaField(source="area_m2", **OPTIONAL)
    coldRent = MoneyField(
        source="cold_rent", min_value=MIN_COLD_RENT, max_value=MAX_MONTHLY_AMOUNT, **OPTIONAL
    )
    utilities = MoneyField(max_value=MAX_MONTHLY_AMOUNT, **OPTIONAL)
    deposit = MoneyField(**OPTIONAL)


class OfferInputSerializer(OfferValuesSerializer):
    """The values of a listing form that has not been saved."""

    type = serializers.ChoiceField(choices=HomeType.choices)
    country = serializers.ChoiceField(choices=Country.choices)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        city = attrs.pop("city", None)
        return attrs | {"city_id": city.id if city else None}


class ListingInputSerializer(OfferValuesSerializer):
    """Any subset of a listing's content. Submitting requires the rest.

    The city is `cityId`, or else `city` in any spelling, or else the postcode's only city.
    A new postcode or city resets `district`, `lat` and `lng`, unless they are sent with it.
    """

    type = serializers.ChoiceField(choices=HomeType.choices, required=False)
    country = serializers.ChoiceField(choices=Country.choices, required=False)
    postcode = OptionalTextField(max_length=20, required=False)
    city = OptionalTextField(source="city_name", max_length=100, required=False)
    district = OptionalTextField(max_length=MAX_DISTRICT_LENGTH, required=False)
    street = OptionalTextField(max_length=MAX_STREET_LENGTH, required=False)
    lat = LatitudeField(help_text="The lister's pin. Null removes it.", **OPTIONAL)
    lng = LongitudeField(**OPTIONAL)
    rooms = RoomsField(**OPTIONAL)
    availableFrom = serializers.DateField(source="available_from", **OPTIONAL)
    availableUntil = serializers.DateField(source="available_until", **OPTIONAL)
    registrationPossible = serializers.BooleanField(source="registration_possible", **OPTIONAL)
    description = OptionalTextField(max_length=MAX_DESCRIPTION_LENGTH, required=False)
    photoRefs = serializers.ListField(
        source="photo_refs",
        child=serializers.CharField(max_length=64),
        max_length=PLUS_PHOTO_LIMIT,
        required=False,
        help_text="The first photo is the cover.",
    )

    def validate_postcode(self, postcode: str) -> str:
        return normalize_postcode(postcode)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "lat" in attrs or "lng" in attrs:
            attrs["pin"] = pop_point(attrs, "lat", "lng")
        return attrs
