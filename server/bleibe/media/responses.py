import mimetypes

from django.http import Http404, HttpResponse

from bleibe.media.models import MediaFile, MediaKind
from bleibe.media.processing import JPEG_MIME
from bleibe.media.storage import get_file_path, get_storage_path


def build_photo_response(*, storage_key: str, variant: str) -> HttpResponse:
    """Serve from the photo directory without a query. A document's key finds nothing there."""
    path = get_storage_path(media_kind=MediaKind.PHOTO, storage_key=storage_key, variant=variant)
    try:
        # Under ASGI a FileResponse is buffered too, at the cost of another thread switch.
        content = path.read_bytes()
    except FileNotFoundError as error:
        raise Http404 from error
    return HttpResponse(
        content,
        content_type=JPEG_MIME,
        headers={"Cache-Control": "public, max-age=31536000, immutable"},
    )


def build_document_response(media_file: MediaFile) -> HttpResponse:
    """Serve a document to a reader whom the caller has authorised. It must not be cached."""
    file_name = f"document{mimetypes.guess_extension(media_file.mime)}"
    return HttpResponse(
        get_file_path(media_file).read_bytes(),
        content_type=media_file.mime,
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )
