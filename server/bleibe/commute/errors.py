from rest_framework import status

from bleibe.commute.models import MAX_PLACE_COUNT
from bleibe.core.errors import ApiError


class CommutePlaceLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "commute_place_limit"
    message = f"An account can have at most {MAX_PLACE_COUNT} commute places."
