from rest_framework import status

from bleibe.core.errors import ApiError


class TranslationFailedError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "translation_failed"
    message = "The text cannot be translated at the moment."
