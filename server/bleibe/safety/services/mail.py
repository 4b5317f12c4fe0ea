from bleibe.accounts.models import User
from bleibe.core.catalogs import load_catalog
from bleibe.outbox.models import QueuedMail
from bleibe.outbox.services import queue_mails


def queue_safety_mail(*, user: User, key_prefix: str, **values: str) -> None:
    queue_mails([build_safety_mail(user=user, key_prefix=key_prefix, **values)])


def build_safety_mail(*, user: User, key_prefix: str, **values: str) -> QueuedMail:
    catalog = load_catalog("safety", user.language)
    return QueuedMail(
        user_id=user.pk,
        subject=catalog.format_text(f"{key_prefix}_subject"),
        body=catalog.format_text(f"{key_prefix}_body", **values),
    )
