"""Decodes, scales, encodes and hashes JPEG images."""

import io
from contextlib import suppress

import blurhash
import dhash
from PIL import ExifTags, Image, ImageCms

from bleibe.media.errors import ImageTooLargeError, UnreadableFileError

MAX_PIXEL_COUNT = 64_000_000
BLURHASH_SAMPLE_SIDE = 24
DHASH_SAMPLE_SIDE = 9

TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def decode_jpeg(content: bytes, *, max_side: int) -> Image.Image:
    """Return an upright sRGB image without metadata, scaled down to fit `max_side`."""
    try:
        # The JPEG plugin also opens MPO, which phones write.
        source = Image.open(io.BytesIO(content), formats=["JPEG"])
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        # draft() decodes at a reduced scale, but only for a size of the image's own aspect ratio.
        scale = max_side / max(source.size)
        source.draft(None, (max(1, int(source.width * scale)), max(1, int(source.height * scale))))
        image = convert_to_srgb(turn_upright(source))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except OSError as error:
        raise UnreadableFileError from error
    # Pillow would write some of these entries, such as the comment, into the new file.
    image.info.clear()
    return scale_down(image, max_side=max_side)


def turn_upright(image: Image.Image) -> Image.Image:
    """Unlike `ImageOps.exif_transpose`, skip rewriting the EXIF, which fails on any damaged tag."""
    image.load()
    try:
        return image.transpose(
            TRANSPOSITION_BY_ORIENTATION[image.getexif()[ExifTags.Base.Orientation]]
        )
    except LookupError:
        # The orientation is upright, absent or unreadable.
        return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the embedded colour profile, without which Display P3 and CMYK colours are wrong."""
    converted_image = None
    if icc_profile := image.info.get("icc_profile"):
        # Viewers ignore a damaged profile too.
        with suppress(ImageCms.PyCMSError):
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(icc_profile), ImageCms.createProfile("sRGB"), outputMode="RGB"
            )
    return converted_image or image.convert("RGB")


def scale_down(image: Image.Image, *, max_side: int) -> Image.Image:
    scaled_image = image.copy()
    scaled_image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    return scaled_image


def encode_jpeg(image: Image.Image, *, quality: int) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=quality, optimize=True, progressive=True)
    return buffer.getvalue()


def calculate_blurhash(image: Image.Image) -> str:
    sample = image.resize((BLURHASH_SAMPLE_SIDE, BLURHASH_SAMPLE_SIDE), Image.Resampling.BOX)
    pixel_rows = [
        [sample.getpixel((x, y)) for x in range(sample.width)] for y in range(sample.height)
    ]
    return str(blurhash.encode(pixel_rows, components_x=4, components_y=3))


def calculate_dhash(image: Image.Image) -> str:
    # Given an image, dhash reads its pixels through a method that Pillow has deprecated.
    sample = image.convert("L").resize((DHASH_SAMPLE_SIDE,) * 2, Image.Resampling.LANCZOS)
    return str(dhash.format_hex(*dhash.dhash_row_col(list(sample.tobytes()))))
