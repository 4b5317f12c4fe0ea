from rest_framework import status

from bleibe.core.errors import ApiError


class PurchasesUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = "purchases_unavailable"
    message = "Purchases cannot be verified at present."


class PurchaseRefusedError(ApiError):
    code = "purchase_refused"
    message = "The store did not confirm this purchase."


class PurchaseExpiredError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "purchase_expired"
    message = "This subscription period has ended."


class PurchaseAlreadyClaimedError(ApiError):
    status_code = status.HTTP_409_CONFLICT
    code = "purchase_already_claimed"
    message = "This purchase belongs to another account."
