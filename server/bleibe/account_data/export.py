"""Writes a user's rows and files as a ZIP archive, in memory that does not grow with them."""

import json
import mimetypes
import tempfile
from collections.abc import AsyncIterator
from contextlib import suppress
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from asgiref.sync import sync_to_async
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.http import StreamingHttpResponse

from bleibe.account_data.export_tables import EXPORT_TABLES, ExportTable
from bleibe.accounts.models import User
from bleibe.media.storage import get_file_path

CHUNK_BYTES = 256 * 1024
ROW_BATCH_SIZE = 200


def build_export_response(*, user: User) -> StreamingHttpResponse:
    # The default temporary directory can be a RAM disk. `_read_chunks` closes the file.
    archive_file = tempfile.TemporaryFile(dir=settings.DATA_DIRECTORY)  # noqa: SIM115
    write_export(user=user, output_file=archive_file)
    return StreamingHttpResponse(
        _read_chunks(archive_file),
        content_type="application/zip",
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": 'attachment; filename="bleibe-export.zip"',
            "Content-Length": str(archive_file.tell()),
        },
    )


def write_export(*, user: User, output_file: IO[bytes]) -> None:
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        for table in EXPORT_TABLES:
            with archive.open(f"{table.name}.json", "w") as table_file:
                _write_rows(table, user, table_file)
        for media_file in user.media_files.iterator(ROW_BATCH_SIZE):
            extension = mimetypes.guess_extension(media_file.mime)
            name = f"{media_file.media_kind}s/{media_file.pk}{extension}"
            # The file can be deleted while the export runs.
            with suppress(FileNotFoundError):
                archive.write(get_file_path(media_file), name, ZIP_STORED)


def _write_rows(table: ExportTable, user: User, output_file: IO[bytes]) -> None:
    rows = table.model._default_manager.filter(**{table.user_lookup: user.pk}).order_by("pk")
    output_file.write(b"[")
    for index, row in enumerate(rows.values(*table.list_columns()).iterator(ROW_BATCH_SIZE)):
        text = json.dumps(row, cls=DjangoJSONEncoder, ensure_ascii=False, indent=2)
        output_file.write(f"{',' if index else ''}\n{text}".encode())
    output_file.write(b"\n]\n")


async def _read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    """Under ASGI, Django would read a synchronous iterator into memory before sending it."""
    with file:
        file.seek(0)
        while chunk := await sync_to_async(file.read)(CHUNK_BYTES):
            yield chunk
