import json
from datetime import timedelta

from django.utils import timezone

from bleibe.billing.errors import PurchaseRefusedError
from bleibe.billing.models import Period
from bleibe.billing.verifier import VerifiedPurchase

PERIOD_DURATIONS = {
    Period.WEEKLY: timedelta(days=7),
    Period.MONTHLY: timedelta(days=30),
    Period.YEARLY: timedelta(days=365),
}


def verify_fake_purchase(proof: str) -> VerifiedPurchase:
    """Accept any `proof` of the form `{"transactionId": "...", "period": "monthly"}`."""
    try:
        claims = json.loads(proof)
        transaction_id, period = str(claims["transactionId"]), Period(claims["period"])
    except (KeyError, TypeError, ValueError):
        raise PurchaseRefusedError from None
    return VerifiedPurchase(
        transaction_id=transaction_id,
        period=period,
        expires_at=timezone.now() + PERIOD_DURATIONS[period],
    )
