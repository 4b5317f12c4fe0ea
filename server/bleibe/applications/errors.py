from rest_framework import status

from bleibe.core.errors import ApiError


class OwnListingError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "own_listing"
    message = "You cannot apply to your own listing."


class AlreadyAppliedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "already_applied"
    message = "You have already applied to this listing."


class InvalidApplicationStatusError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "invalid_application_status"
    message = "This is not possible in the application's current status."
