from collections.abc import Mapping
from typing import Any

from django.db import transaction

from bleibe.accounts.models import User
from bleibe.accounts.services import lock_account
from bleibe.commute.errors import CommutePlaceLimitError
from bleibe.commute.models import MAX_PLACE_COUNT, CommutePlace
from bleibe.core.errors import InvalidFieldError
from bleibe.geography.countries import (
    normalize_postcode,
    validate_postcode_field,
)
from bleibe.geography.selectors import get_places


@transaction.atomic
def create_commute_place(*, user: User, values: Mapping[str, Any]) -> CommutePlace:
    lock_account(user_id=user.pk)
    if user.commute_places.count() >= MAX_PLACE_COUNT:
        raise CommutePlaceLimitError
    return user.commute_places.create(**resolve_location(values))


def update_commute_place(*, place: CommutePlace, values: Mapping[str, Any]) -> None:
    changes = resolve_location(values)
    for field_name, value in changes.items():
        setattr(place, field_name, value)
    CommutePlace.objects.filter(pk=place.pk).update(**changes)


def resolve_location(values: Mapping[str, Any]) -> dict[str, Any]:
    """Return `values` with the point of its postcode, or with the postcode cleared for a pin."""
    if "lat" in values:
        return {**values, "country": "", "postcode": ""}
    if "postcode" not in values:
        return dict(values)
    country, postcode = values["country"], normalize_postcode(values["postcode"])
    validate_postcode_field(country, postcode)
    places = get_places(country=country, postcode=postcode)
    if not places:
        raise InvalidFieldError(
            field_name="postcode",
            code="unknown_postcode",
            message="This postcode is unknown. Set the place on the map instead.",
        )
    return {**values, "postcode": postcode, "lat": places[0].point.lat, "lng": places[0].point.lng}
