"""Stored translations, one for each source text and target language."""

import hashlib
import json
from dataclasses import astuple
from datetime import timedelta

from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.selectors import list_party_applications
from bleibe.core.bulk import delete_in_batches
from bleibe.translations.models import Translation
from bleibe.translations.sources import SourceText

LIFETIME = timedelta(days=30)


def find_translation(*, source: SourceText, language: str) -> str | None:
    translations = Translation.objects.filter(
        cache_key=_build_cache_key(source, language), expires_at__gt=timezone.now()
    )
    return translations.values_list("text", flat=True).first()


def store_translation(*, source: SourceText, language: str, text: str) -> None:
    Translation.objects.update_or_create(
        cache_key=_build_cache_key(source, language),
        defaults={
            "text": text,
            "listing_id": source.listing_id,
            "application_id": source.application_id,
            "user_id": source.user_id,
            "expires_at": timezone.now() + LIFETIME,
        },
    )


def delete_application_translations(*, user: User) -> None:
    """Call it before account deletion detaches `user` from their applications."""
    Translation.objects.filter(application__in=list_party_applications(user=user)).delete()


def delete_expired_translations() -> None:
    expired = Translation.objects.filter(expires_at__lte=timezone.now())
    delete_in_batches(expired)


def _build_cache_key(source: SourceText, language: str) -> str:
    """The key includes the owning row, so a cache hit reveals nothing about other users' texts."""
    return hashlib.sha256(json.dumps([language, *astuple(source)]).encode()).hexdigest()
