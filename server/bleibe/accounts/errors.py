from rest_framework import status

from bleibe.core.errors import ApiError


class InvalidCodeError(ApiError):
    code = "invalid_code"
    message = "The code is not correct."


class CodeExpiredError(ApiError):
    code = "code_expired"
    message = "The code has expired or was already used. Request a new one."


class TooManyAttemptsError(ApiError):
    code = "too_many_attempts"
    message = "The code was entered incorrectly too often. Request a new one."


class MailUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "mail_unavailable"
    message = "The code could not be mailed. Try again shortly."


class PlusRequiredError(ApiError):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    code = "plus_required"
    message = "This feature is part of Bleibe Plus."


class AccountSuspendedError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "account_suspended"
    message = "This account is suspended."


class ContactUnavailableError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "contact_unavailable"
    message = "You cannot contact this person."
