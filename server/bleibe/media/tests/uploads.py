"""Builds and uploads test files."""

import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, file_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, file_format, **options)
    return buffer.getvalue()


def create_image(size=(300, 200)):
    """Return an image whose left half is red and whose right half is blue."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    return image


def upload_file(client, content, *, media_kind="photo", name="file.jpg", mime="image/jpeg"):
    fields = {"file": SimpleUploadedFile(name, content, mime), "mediaKind": media_kind}
    return client.post("/media", fields, format="multipart")
