from collections.abc import Mapping
from typing import Any

from django.db import transaction

from bleibe.accounts.models import User
from bleibe.accounts.services import lock_account
from bleibe.core.errors import InvalidFieldError
from bleibe.media.models import MediaFile, MediaKind
from bleibe.media.selectors import get_owned_files
from bleibe.media.services import delete_media_files
from bleibe.profiles.errors import DocumentLimitError
from bleibe.profiles.models import MAX_DOCUMENT_COUNT, ApplicantProfile, Document


@transaction.atomic
def update_profile(*, user: User, changes: Mapping[str, Any]) -> ApplicantProfile:
    profile, _ = ApplicantProfile.objects.select_for_update().get_or_create(user=user)
    for field_name, value in changes.items():
        setattr(profile, field_name, value)
    if profile.net_income_monthly is not None and not profile.currency:
        raise InvalidFieldError(
            field_name="currency", code="required", message="An income needs a currency."
        )
    profile.save()
    return profile


@transaction.atomic
def create_document(*, user: User, kind: str, file_ref: str) -> Document:
    """Attach an upload. Repeating the call with the same `file_ref` adds no second document."""
    lock_account(user_id=user.pk)
    [media_file] = get_owned_files(owner=user, file_refs=[file_ref], media_kind=MediaKind.DOCUMENT)
    if user.documents.exclude(media_file=media_file).count() >= MAX_DOCUMENT_COUNT:
        raise DocumentLimitError
    document, _ = user.documents.update_or_create(media_file=media_file, defaults={"kind": kind})
    return document


def delete_document(*, document: Document) -> None:
    """Delete the file. The document and its shares with listers follow by cascade."""
    delete_media_files(media_files=MediaFile.objects.filter(pk=document.media_file_id))
