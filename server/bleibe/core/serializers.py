import re
from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bleibe.core.converters import ID_PATTERN

MAX_MONEY = Decimal(1_000_000)


@extend_schema_field({"type": "string", "pattern": f"^{ID_PATTERN}$"})
class IdField(serializers.Field[int, Any, str, Any]):
    """A primary key: a string in JSON and an integer in `validated_data`."""

    default_error_messages = {"invalid": "An id is a string of 1 to 18 digits."}

    def to_internal_value(self, data: Any) -> int:
        if not isinstance(data, str) or not re.fullmatch(ID_PATTERN, data):
            self.fail("invalid")
        return int(data)

    def to_representation(self, value: int) -> str:
        return str(value)


class MoneyField(serializers.DecimalField):
    """Euros or francs: a number in JSON and an exact Decimal in `validated_data`."""

    def __init__(
        self, *, min_value: Decimal = Decimal(0), max_value: Decimal = MAX_MONEY, **kwargs: Any
    ) -> None:
        super().__init__(
            max_digits=9, decimal_places=2, min_value=min_value, max_value=max_value, **kwargs
        )


class OptionalChoiceField(serializers.ChoiceField):
    """An output field for a column with choices, whose blank value is null in JSON."""

    def __init__(self, choices: Any, **kwargs: Any) -> None:
        super().__init__(choices, allow_null=True, **kwargs)

    def to_representation(self, value: str) -> Any:
        return value or None


class FieldErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    fieldErrors = serializers.DictField(child=FieldErrorSerializer(), required=False)


def validate_input(
    serializer_class: type[serializers.Serializer[Any]],
    data: object,
    *,
    partial: bool = False,
) -> dict[str, Any]:
    """Return the validated `data`, keyed by each field's `source`, or raise a 400."""
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
