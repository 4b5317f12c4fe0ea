from rest_framework import status

from bleibe.core.errors import ApiError


class NameRequiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "name_required"
    message = "Add your name to your profile first."


class ProfileIncompleteError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "profile_incomplete"
    message = "Complete your profile first."


class DocumentLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "document_limit_reached"
    message = "You have too many documents. Delete one first."
