from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken
from rest_framework_simplejwt.utils import datetime_from_epoch

from bleibe.accounts.models import Session, User


def create_session(*, user: User) -> str:
    """Store a new session of `user` and return its bearer token."""
    token = AccessToken.for_user(user)
    Session.objects.create(
        user=user, jti=token["jti"], expires_at=datetime_from_epoch(token["exp"])
    )
    return str(token)


def revoke_session(*, jti: str) -> None:
    Session.objects.filter(jti=jti).delete()


def delete_expired_sessions() -> None:
    Session.objects.filter(expires_at__lte=timezone.now()).delete()
