from rest_framework import status

from bleibe.core.errors import ApiError


class LetterQuotaError(ApiError):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    code = "letter_quota_exceeded"
    message = "You have used this month's free letters."


class LetterWriterUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "letter_writer_unavailable"
    message = "The AI writer is unavailable. You can still write the letter yourself."


class LetterTimeoutError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "letter_timeout"
    message = "The AI writer took too long. This attempt was not counted."


class LetterFailedError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "letter_failed"
    message = "The AI writer produced no usable letter. This attempt was not counted."
