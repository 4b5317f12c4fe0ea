"""Serializer fields for text columns, where the API's null is the column's empty string."""

from typing import Any

from rest_framework import serializers


class BlankAsNullMixin(serializers.Field[Any, Any, Any, Any]):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or ""

    def get_attribute(self, instance: Any) -> Any:
        return super().get_attribute(instance) or None


class OptionalTextField(BlankAsNullMixin, serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, **kwargs)


class OptionalChoiceField(BlankAsNullMixin, serializers.ChoiceField):
    pass
