"""The contract of the function that the PURCHASE_VERIFIER setting names.

It takes the store's proof of purchase and returns a `VerifiedPurchase`. It raises
`PurchaseRefusedError` if the store rejects the proof, which is final, and
`PurchasesUnavailableError` if the store is unreachable, which the app retries.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from django.conf import settings
from django.utils.module_loading import import_string

from bleibe.billing.errors import PurchasesUnavailableError
from bleibe.billing.models import Period


@dataclass(frozen=True)
class VerifiedPurchase:
    # Unique across stores, and different for each renewal.
    transaction_id: str
    period: Period
    expires_at: datetime


Verifier = Callable[[str], VerifiedPurchase]


def verify_purchase(proof: str) -> VerifiedPurchase:
    if not settings.PURCHASE_VERIFIER:
        raise PurchasesUnavailableError
    verifier: Verifier = import_string(settings.PURCHASE_VERIFIER)
    return verifier(proof)
