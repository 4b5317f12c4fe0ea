from datetime import timedelta
from functools import partial

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.accounts.services import lock_account
from bleibe.media.errors import FileTooLargeError, UploadTotalExceededError
from bleibe.media.models import MediaFile, MediaKind
from bleibe.media.processing import process_document, process_photo
from bleibe.media.selectors import get_unattached_files, get_upload_total_bytes
from bleibe.media.storage import delete_files, write_files

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UPLOAD_TOTAL_BYTES = 500 * 1024 * 1024

# An upload from a form that is still open must survive the next nightly run.
UNATTACHED_FILE_MIN_AGE = timedelta(hours=24)
DELETION_BATCH_SIZE = 200


def create_media_file(*, owner: User, media_kind: str, content: bytes) -> MediaFile:
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError
    process_file = process_photo if media_kind == MediaKind.PHOTO else process_document
    processed_file = process_file(content)
    media_file = MediaFile(
        owner=owner,
        media_kind=processed_file.media_kind,
        mime=processed_file.mime,
        size_bytes=sum(map(len, processed_file.content_by_variant.values())),
        width=processed_file.width,
        height=processed_file.height,
        blurhash=processed_file.blurhash,
        dhash=processed_file.dhash,
    )
    try:
        # The files come first, so that a committed row always has them.
        write_files(media_file, processed_file.content_by_variant)
        save_within_upload_total(media_file=media_file)
    except Exception:
        delete_files(media_file)
        raise
    return media_file


@transaction.atomic
def save_within_upload_total(*, media_file: MediaFile) -> None:
    lock_account(user_id=media_file.owner_id)
    if (
        get_upload_total_bytes(owner=media_file.owner) + media_file.size_bytes
        > MAX_UPLOAD_TOTAL_BYTES
    ):
        raise UploadTotalExceededError
    media_file.save()


@transaction.atomic
def delete_media_files(*, media_files: QuerySet[MediaFile]) -> None:
    """Delete the rows now, and their files once the enclosing transaction has committed."""
    for media_file in media_files.select_for_update(of=["self"]):
        transaction.on_commit(partial(delete_files, media_file))
    media_files.delete()


def delete_unattached_files() -> None:
    expired_files = get_unattached_files().filter(
        created_at__lt=timezone.now() - UNATTACHED_FILE_MIN_AGE
    )
    file_ids = list(expired_files.values_list("pk", flat=True))
    for start_index in range(0, len(file_ids), DELETION_BATCH_SIZE):
        # Each batch repeats the filter, which spares a file that was attached in the meantime.
        batch_ids = file_ids[start_index : start_index + DELETION_BATCH_SIZE]
        delete_media_files(media_files=expired_files.filter(pk__in=batch_ids))
