"""The signed link in an alert mail. It never expires, and can only switch those mails off."""

from django.conf import settings
from django.core import signing
from django.urls import reverse

from bleibe.accounts.models import User

SIGNING_SALT = "alerts.unsubscribe"


def build_unsubscribe_url(*, user_id: int) -> str:
    token = signing.Signer(salt=SIGNING_SALT).sign(str(user_id))
    return f"{settings.PUBLIC_URL}{reverse('unsubscribe', args=[token])}"


def find_token_user(token: str) -> User | None:
    """Return None if `token` is not ours or its account was deleted."""
    try:
        user_id = signing.Signer(salt=SIGNING_SALT).unsign(token)
    except signing.BadSignature:
        return None
    return User.objects.filter(pk=user_id).first()
