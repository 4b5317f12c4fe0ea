from rest_framework import status

from bleibe.core.errors import ApiError


class ListingUnavailableError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "listing_unavailable"
    message = "This listing is no longer available."


class InvalidListingStateError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "invalid_listing_state"
    message = "This is not possible in the listing's current state."


class RevisionConflictError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "listing_changed"
    message = "This listing has changed in the meantime. Load it again."


class PhotoLimitError(ApiError):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    code = "photo_limit_reached"
    message = "More photos in one listing need Bleibe Plus."


class ListingLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "listing_limit_reached"
    message = "You have too many open listings. Close or delete one first."


class SavedListingLimitError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "saved_listing_limit_reached"
    message = "You have too many saved listings. Remove one first."
