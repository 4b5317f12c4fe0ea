from decimal import Decimal
from typing import Any

from rest_framework import serializers

from bleibe.core.errors import InvalidFieldError
from bleibe.geography.points import Point
from bleibe.listings.models import MAX_AREA_M2, MAX_ROOMS, MIN_AREA_M2, MIN_ROOMS, ROOMS_STEP


class AreaField(serializers.DecimalField):
    def __init__(self, *, min_value: Decimal = MIN_AREA_M2, **kwargs: Any) -> None:
        # With spare digits, 12000 m² is refused as `max_value`, which names the cause.
        super().__init__(
            max_digits=9, decimal_places=2, min_value=min_value, max_value=MAX_AREA_M2, **kwargs
        )


class RoomsField(serializers.DecimalField):
    default_error_messages = {"invalid_step": "Rooms are counted in steps of 0.5."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            max_digits=None, decimal_places=None, min_value=MIN_ROOMS, max_value=MAX_ROOMS, **kwargs
        )

    def run_validators(self, value: Decimal) -> None:
        super().run_validators(value)
        if value % ROOMS_STEP:
            self.fail("invalid_step")


class LatitudeField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(serializers.FloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


def pop_point(values: dict[str, Any], lat_name: str, lng_name: str) -> Point | None:
    """Remove two coordinate fields from `values`. Either both are set or neither."""
    lat, lng = values.pop(lat_name, None), values.pop(lng_name, None)
    if lat is None and lng is None:
        return None
    if lat is None or lng is None:
        raise InvalidFieldError(
            field_name=lat_name if lat is None else lng_name,
            code="required",
            message=f"{lat_name} and {lng_name} are only valid together.",
        )
    return Point(lat, lng)
