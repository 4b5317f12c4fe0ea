"""Gives every error response the body of an `ApiError`."""

import logging
from typing import Any

import redis
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from bleibe.core import errors

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if error := _convert_exception(exception):
        return Response(error.get_body(), status=error.status_code, headers=error.get_headers())
    if isinstance(exception, exceptions.APIException):
        # DRF's remaining errors, such as `throttled` and `parse_error`, keep their own code.
        response = exception_handler(exception, context)
        if response is not None:
            response.data = _get_first_error(exception.detail)
        return response
    return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_response(errors.ApiError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _create_response(errors.NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _create_response(errors.ServerError())


def _create_response(error: errors.ApiError) -> JsonResponse:
    return JsonResponse(error.get_body(), status=error.status_code)


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    match exception:
        case errors.ApiError():
            return exception
        case exceptions.ValidationError(detail=detail):
            details = detail if isinstance(detail, dict) else {"nonFieldErrors": detail}
            return errors.InvalidInputError(
                field_errors={str(name): _get_first_error(value) for name, value in details.items()}
            )
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return errors.UnauthenticatedError()
        case exceptions.PermissionDenied():
            return errors.ForbiddenError()
        case Http404() | exceptions.NotFound():
            return errors.NotFoundError()
        case OperationalError() | redis.RedisError():
            logger.error("The database or Redis failed during a request.", exc_info=exception)
            return errors.ServiceUnavailableError()
    return None


def _get_first_error(detail: Any) -> errors.FieldError:
    """Return the first leaf of `detail`, which lists and nested serializers make a tree."""
    if isinstance(detail, exceptions.ErrorDetail):
        # A message can quote the input, and UTF-8 cannot encode a lone surrogate.
        message = detail.encode(errors="replace").decode()
        return {"code": detail.code or "invalid", "message": message}
    children = detail.values() if isinstance(detail, dict) else detail
    return _get_first_error(next(child for child in children if child))
