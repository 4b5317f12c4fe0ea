from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.accounts.services import extend_plus
from bleibe.billing.errors import PurchaseAlreadyClaimedError, PurchaseExpiredError
from bleibe.billing.models import Purchase
from bleibe.billing.verifier import verify_purchase


def record_purchase(*, user: User, proof: str) -> None:
    """Give `user` Plus for the period that `proof` pays for. A repeated call changes nothing."""
    verified_purchase = verify_purchase(proof)
    with transaction.atomic():
        purchase, _ = Purchase.objects.get_or_create(
            transaction_id=verified_purchase.transaction_id,
            defaults={
                "user": user,
                "period": verified_purchase.period,
                "expires_at": verified_purchase.expires_at,
            },
        )
        if purchase.user_id != user.pk:
            raise PurchaseAlreadyClaimedError
        if purchase.expires_at <= timezone.now():
            raise PurchaseExpiredError
        extend_plus(user=user, expires_at=purchase.expires_at)
