from rest_framework import status

from bleibe.core.errors import ApiError


class OwnListingDecisionError(ApiError):
    status_code = status.HTTP_403_FORBIDDEN
    code = "own_listing_decision"
    message = "Another moderator must review your own listing."
