"""The files under MEDIA_ROOT. Each media kind has its own directory."""

import os
from collections.abc import Mapping
from pathlib import Path

from django.conf import settings

from bleibe.media.models import MediaFile, Variant


def get_storage_path(*, media_kind: str, storage_key: str, variant: str = Variant.FULL) -> Path:
    # The key's first two characters spread the files over 256 directories.
    return Path(settings.MEDIA_ROOT, media_kind, storage_key[:2], f"{storage_key}-{variant}")


def get_file_path(media_file: MediaFile, variant: str = Variant.FULL) -> Path:
    return get_storage_path(
        media_kind=media_file.media_kind, storage_key=media_file.storage_key, variant=variant
    )


def write_files(media_file: MediaFile, content_by_variant: Mapping[Variant, bytes]) -> None:
    """Return once the files would survive a power loss, which Django's storage does not ensure."""
    directory = get_file_path(media_file).parent
    directory.mkdir(parents=True, exist_ok=True)
    for variant, content in content_by_variant.items():
        path = get_file_path(media_file, variant)
        path.write_bytes(content)
        flush_to_disk(path)
    # A new file or directory is durable only after the directory that lists it is flushed.
    for parent_directory in (directory, directory.parent, directory.parent.parent):
        flush_to_disk(parent_directory)


def flush_to_disk(path: Path) -> None:
    file_descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)


def delete_files(media_file: MediaFile) -> None:
    for variant in Variant:
        get_file_path(media_file, variant).unlink(missing_ok=True)
