"""What blocks and suspensions forbid."""

from django.db.models import Q, QuerySet

from bleibe.accounts.errors import AccountSuspendedError, ContactUnavailableError
from bleibe.accounts.models import Block, User


def require_active_account(*, user: User) -> None:
    if user.is_suspended:
        raise AccountSuspendedError


def list_contactable_users(*, sender: User) -> QuerySet[User]:
    """Return the users who are not suspended and have no block with `sender` in either way."""
    if sender.is_suspended:
        return User.objects.none()
    return User.objects.filter(suspended_at=None).exclude(
        Q(pk__in=Block.objects.filter(blocker=sender).values("blocked"))
        | Q(pk__in=Block.objects.filter(blocked=sender).values("blocker"))
    )


def can_contact(*, sender: User, recipient_id: int | None) -> bool:
    if recipient_id is None:
        return False
    return list_contactable_users(sender=sender).filter(pk=recipient_id).exists()


def require_contact(*, sender: User, recipient_id: int | None) -> None:
    """The refusal does not reveal whether the recipient has blocked `sender`."""
    require_active_account(user=sender)
    if not can_contact(sender=sender, recipient_id=recipient_id):
        raise ContactUnavailableError
