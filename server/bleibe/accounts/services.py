from datetime import datetime
from typing import Any

from django.db.models import Q

from bleibe.accounts.models import Plan, User


def lock_account(*, user_id: int) -> None:
    """Lock the user's row until commit, so that parallel requests cannot pass a limit together."""
    User.objects.select_for_update().get(pk=user_id)


def update_account(*, user: User, changes: dict[str, Any]) -> None:
    """Write only the fields in `changes`, so that a concurrent plan or quota change survives."""
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=changes.keys())


def extend_plus(*, user: User, expires_at: datetime) -> None:
    """Give `user` Plus until `expires_at`, unless the plan already runs longer."""
    User.objects.filter(
        Q(plan_expires_at__isnull=True) | Q(plan_expires_at__lt=expires_at), pk=user.pk
    ).update(plan=Plan.PLUS, plan_expires_at=expires_at)
    user.refresh_from_db(fields=["plan", "plan_expires_at"])
