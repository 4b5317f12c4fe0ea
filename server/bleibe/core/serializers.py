import re
from decimal import Decimal
from functools import cache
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


class BlankAsNullMixin(serializers.Field[Any, Any, Any, Any]):
    """For a text column, whose empty string is null in JSON."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or ""

    def get_attribute(self, instance: Any) -> Any:
        return super().get_attribute(instance) or None


class OptionalTextField(BlankAsNullMixin, serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, **kwargs)


class OptionalChoiceField(BlankAsNullMixin, serializers.ChoiceField):
    pass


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
    try:
        return dict(_get_shared_serializer(serializer_class, partial).run_validation(data))
    except serializers.ValidationError as error:
        raise serializers.ValidationError(serializers.as_serializer_error(error)) from None


def serialize_output(
    serializer_class: type[serializers.Serializer[Any]], instance: object
) -> dict[str, Any]:
    """Return `serializer_class(instance).data`, sooner, for a serializer without context."""
    return _get_shared_serializer(serializer_class, False).to_representation(instance)


@cache
def _get_shared_serializer(
    serializer_class: type[serializers.Serializer[Any]], partial: bool
) -> serializers.Serializer[Any]:
    """Each new serializer deep-copies its fields, which costs more than most validations.

    The instance holds no request's data, so threads can share it.
    """
    return serializer_class(partial=partial)
