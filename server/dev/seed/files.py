"""The demo photos and documents. Each is processed once, and its copies are hard links."""

import io
import secrets
from pathlib import Path

from PIL import Image, ImageDraw

from bleibe.accounts.models import User
from bleibe.media.models import DHASH_LENGTH, MediaFile, MediaKind, Variant
from bleibe.media.services import create_media_file
from bleibe.media.storage import get_file_path

PHOTO_DIRECTORY = Path(__file__).parent / "photos"
A4_SIZE_AT_100_DPI = (827, 1169)


def create_original_photos(*, owner: User) -> dict[str, list[MediaFile]]:
    """Return the photos by the room that they show, such as "kitchen"."""
    photos_by_room: dict[str, list[MediaFile]] = {}
    for path in sorted(PHOTO_DIRECTORY.glob("*.jpg")):
        photo = create_media_file(
            owner=owner, media_kind=MediaKind.PHOTO, content=path.read_bytes()
        )
        photos_by_room.setdefault(path.stem.rpartition("_")[0], []).append(photo)
    return photos_by_room


def create_original_document(*, owner: User, title: str, file_format: str) -> MediaFile:
    page = Image.new("RGB", A4_SIZE_AT_100_DPI, "white")
    drawing = ImageDraw.Draw(page)
    drawing.text((80, 90), title, fill="black", font_size=44)
    drawing.text((80, 160), "MUSTER - kein echtes Dokument", fill="firebrick", font_size=26)
    for line_index in range(14):
        top = 260 + line_index * 52
        drawing.rectangle((80, top, 740 - line_index % 4 * 90, top + 14), fill="gainsboro")
    buffer = io.BytesIO()
    page.save(buffer, file_format)
    return create_media_file(owner=owner, media_kind=MediaKind.DOCUMENT, content=buffer.getvalue())


def copy_media_file(original: MediaFile, *, owner: User) -> MediaFile:
    """Return an unsaved row with its own keys, which can be deleted without affecting others."""
    copy = MediaFile(
        owner=owner,
        media_kind=original.media_kind,
        mime=original.mime,
        size_bytes=original.size_bytes,
        width=original.width,
        height=original.height,
        blurhash=original.blurhash,
        # Each copy stands for a photo of another home, so it must not count as reused.
        dhash=original.dhash and secrets.token_hex(DHASH_LENGTH // 2),
    )
    get_file_path(copy).parent.mkdir(exist_ok=True)
    for variant in Variant if original.media_kind == MediaKind.PHOTO else [Variant.FULL]:
        get_file_path(copy, variant).hardlink_to(get_file_path(original, variant))
    return copy
