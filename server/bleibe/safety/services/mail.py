from bleibe.accounts.models import User
from bleibe.core.catalogs import load_catalog
from bleibe.outbox.services import queue_mail


def queue_safety_mail(*, user: User, key_prefix: str, **values: str) -> None:
    catalog = load_catalog("safety", user.language)
    queue_mail(
        user_id=user.pk,
        subject=catalog.format_text(f"{key_prefix}_subject"),
        body=catalog.format_text(f"{key_prefix}_body", **values),
    )
