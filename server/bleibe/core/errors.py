from typing import Any, TypedDict

from rest_framework import status


class FieldError(TypedDict):
    code: str
    message: str


class ApiError(Exception):
    """A refusal that the API reports as `{code, message, fieldErrors?}`.

    The app translates `code`, so a subclass keeps it stable. `field_errors` is keyed by the
    API's field names.
    """

    status_code: int = status.HTTP_400_BAD_REQUEST
    code = "bad_request"
    message = "The request is malformed."

    def __init__(
        self, message: str | None = None, *, field_errors: dict[str, FieldError] | None = None
    ) -> None:
        self.message = message or self.message
        self.field_errors = field_errors
        super().__init__(self.message)

    def get_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.field_errors:
            body["fieldErrors"] = self.field_errors
        return body

    def get_headers(self) -> dict[str, str]:
        return {}


class InvalidInputError(ApiError):
    code = "invalid_input"
    message = "Some fields are invalid."


class InvalidFieldError(InvalidInputError):
    """A rule that a service checks, reported in the shape of a serializer's field error."""

    def __init__(self, *, field_name: str, code: str, message: str) -> None:
        super().__init__(field_errors={field_name: {"code": code, "message": message}})


class InvalidCursorError(ApiError):
    code = "invalid_cursor"
    message = "The cursor does not belong to this list."


class UnauthenticatedError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    code = "unauthenticated"
    message = "The session token is missing, expired or revoked."

    def get_headers(self) -> dict[str, str]:
        return {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "forbidden"
    message = "This account may not perform the action."


class NotFoundError(ApiError):
    status_code = status.HTTP_404_NOT_FOUND
    code = "not_found"
    message = "Not found."


class BodyTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"
    message = "The request body is too large."


class ServerError(ApiError):
    status_code = status.HTTP_500_INTERNAL_SERVER_ERROR
    code = "server_error"
    message = "The server failed to handle the request."


class ServiceUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "The service is temporarily unavailable."
