"""Turns uploaded bytes into the files that are stored. The bytes decide the type, not the name."""

from dataclasses import dataclass

from PIL import Image

from bleibe.media.errors import UnreadableFileError, UnsupportedFileTypeError
from bleibe.media.images import (
    calculate_blurhash,
    calculate_dhash,
    decode_jpeg,
    encode_jpeg,
    scale_down,
)
from bleibe.media.models import MediaKind, Variant

JPEG_MIME = "image/jpeg"
PDF_MIME = "application/pdf"
JPEG_SIGNATURE = b"\xff\xd8\xff"
PDF_SIGNATURE = b"%PDF-"
PDF_END_MARKER = b"%%EOF"

JPEG_QUALITY = 82
GALLERY_MAX_SIDE = 1600
# An A4 page at 200 dpi, which keeps small print legible.
DOCUMENT_MAX_SIDE = 2340

CARD_MAX_BYTES = 60_000
# Pairs of (max_side, quality), tried in order. The last is small enough even for pure noise.
CARD_ENCODINGS = ((900, 76), (900, 62), (720, 60), (560, 50), (320, 40))


@dataclass(frozen=True)
class ProcessedFile:
    media_kind: MediaKind
    mime: str
    content_by_variant: dict[Variant, bytes]
    width: int = 0
    height: int = 0
    blurhash: str = ""
    dhash: str = ""


def process_photo(content: bytes) -> ProcessedFile:
    if not content.startswith(JPEG_SIGNATURE):
        raise UnsupportedFileTypeError
    image = decode_jpeg(content, max_side=GALLERY_MAX_SIDE)
    return ProcessedFile(
        media_kind=MediaKind.PHOTO,
        mime=JPEG_MIME,
        content_by_variant={
            Variant.FULL: encode_jpeg(image, quality=JPEG_QUALITY),
            Variant.CARD: encode_card(image),
        },
        width=image.width,
        height=image.height,
        blurhash=calculate_blurhash(image),
        dhash=calculate_dhash(image),
    )


def encode_card(image: Image.Image) -> bytes:
    for max_side, quality in CARD_ENCODINGS:
        content = encode_jpeg(scale_down(image, max_side=max_side), quality=quality)
        if len(content) < CARD_MAX_BYTES:
            break
    return content


def process_document(content: bytes) -> ProcessedFile:
    if content.startswith(PDF_SIGNATURE):
        if PDF_END_MARKER not in content:
            raise UnreadableFileError
        return ProcessedFile(MediaKind.DOCUMENT, PDF_MIME, {Variant.FULL: content})
    if content.startswith(JPEG_SIGNATURE):
        # Encoding it again removes the metadata, which can hold the seeker's home coordinates.
        image = decode_jpeg(content, max_side=DOCUMENT_MAX_SIDE)
        stored_content = encode_jpeg(image, quality=JPEG_QUALITY)
        return ProcessedFile(MediaKind.DOCUMENT, JPEG_MIME, {Variant.FULL: stored_content})
    raise UnsupportedFileTypeError
