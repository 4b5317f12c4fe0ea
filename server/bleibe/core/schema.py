from typing import Any

from drf_spectacular import openapi

from bleibe.core.serializers import ErrorSerializer


class AutoSchema(openapi.AutoSchema):
    """Declares the shared error body on every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ErrorSerializer(), "response")
            operation["responses"]["default"] = {
                "description": "A refusal or a failure.",
                "content": {"application/json": {"schema": component.ref}},
            }
        return operation
