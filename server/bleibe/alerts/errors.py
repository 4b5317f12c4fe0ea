from rest_framework import status

from bleibe.alerts.models import MAX_SAVED_SEARCH_COUNT
from bleibe.core.errors import ApiError


class SavedSearchLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "saved_search_limit"
    message = f"An account can have at most {MAX_SAVED_SEARCH_COUNT} saved searches."
