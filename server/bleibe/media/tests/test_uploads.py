import os

import pytest

from bleibe.core.tests.responses import get_refusal
from bleibe.media.errors import UnknownFileRefError
from bleibe.media.models import MediaFile
from bleibe.media.responses import build_document_response
from bleibe.media.selectors import get_owned_files
from bleibe.media.storage import get_file_path
from bleibe.media.tests.factories import PDF_CONTENT, DocumentFileFactory, PhotoFileFactory
from bleibe.media.tests.uploads import create_image, encode_image, upload_file

TEN_MB = 10 * 1024 * 1024
JPEG_CONTENT = encode_image(create_image(), comment="Weserstrasse 12")


def upload_document(client, content):
    return upload_file(client, content, media_kind="document")


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_photo_is_served_without_a_session_and_cached_for_good(user_client, api_client):
    photo = upload_file(user_client, JPEG_CONTENT).json()["photo"]

    response = api_client.get(photo["cardUrl"], headers={"Accept": "image/*"})

    assert response.getvalue().startswith(b"\xff\xd8\xff")
    assert response["Content-Type"] == "image/jpeg"
    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


def test_photo_url_does_not_contain_the_file_ref(user_client):
    upload = upload_file(user_client, JPEG_CONTENT).json()

    assert upload["fileRef"] not in upload["photo"]["url"]


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [(PDF_CONTENT, "application/pdf"), (JPEG_CONTENT, "image/jpeg")],
    ids=["pdf", "jpeg"],
)
def test_document_type_comes_from_the_bytes(user_client, content, expected_mime):
    response = upload_file(
        user_client, content, media_kind="document", name="a.txt", mime="text/plain"
    )

    assert (response.status_code, response.json()["mime"]) == (201, expected_mime)


def test_photographed_document_loses_its_metadata(user_client):
    upload_document(user_client, JPEG_CONTENT)

    assert b"Weserstrasse" not in get_file_path(MediaFile.objects.get()).read_bytes()


def test_photo_route_never_serves_a_document(user_client):
    upload = upload_document(user_client, JPEG_CONTENT).json()

    assert upload["photo"] is None
    assert user_client.get(MediaFile.objects.get().url).status_code == 404


def test_document_response_is_never_cached(db):
    response = build_document_response(DocumentFileFactory())

    assert b"".join(response) == PDF_CONTENT
    assert response["Cache-Control"] == "private, no-store"


def test_document_of_another_type_is_refused(user_client):
    response = upload_document(user_client, b"PK\x03\x04 a word processor file")

    assert get_refusal(response) == (415, "unsupported_file_type")


def test_truncated_pdf_is_refused(user_client):
    assert get_refusal(upload_document(user_client, b"%PDF-1.4\n1 0 obj")) == (
        400,
        "unreadable_file",
    )


def test_file_of_exactly_10_mb_is_accepted(user_client):
    assert upload_document(user_client, PDF_CONTENT.ljust(TEN_MB)).status_code == 201


def test_file_over_10_mb_is_refused(user_client):
    response = upload_document(user_client, PDF_CONTENT.ljust(TEN_MB + 1))

    assert get_refusal(response) == (413, "file_too_large")


def test_empty_file_is_refused(user_client):
    assert upload_file(user_client, b"").json()["fieldErrors"]["file"]["code"] == "empty"


def test_upload_past_the_users_total_is_refused_and_leaves_no_file(user_client, user, settings):
    PhotoFileFactory(owner=user, size_bytes=500 * 1024 * 1024)

    assert get_refusal(upload_file(user_client, JPEG_CONTENT)) == (413, "upload_total_exceeded")
    assert list_stored_files(settings) == []


def test_other_users_uploads_do_not_count_towards_the_total(user_client):
    PhotoFileFactory(size_bytes=500 * 1024 * 1024)

    assert upload_file(user_client, JPEG_CONTENT).status_code == 201


def test_files_and_their_directory_are_flushed_before_the_row_exists(
    user_client, settings, monkeypatch
):
    row_counts_by_inode = {}

    def record_flush(file_descriptor):
        row_counts_by_inode[os.fstat(file_descriptor).st_ino] = MediaFile.objects.count()

    monkeypatch.setattr(os, "fsync", record_flush)

    upload_file(user_client, JPEG_CONTENT)

    paths = list_stored_files(settings)
    assert [row_counts_by_inode[path.stat().st_ino] for path in [*paths, paths[0].parent]] == [
        0,
        0,
        0,
    ]


def test_owned_files_come_in_the_requested_order(user):
    first, second = PhotoFileFactory.create_batch(2, owner=user)

    files = get_owned_files(
        owner=user, file_refs=[second.file_ref, first.file_ref], media_kind="photo"
    )

    assert files == [second, first]


def test_another_users_file_ref_is_unknown(user):
    with pytest.raises(UnknownFileRefError):
        get_owned_files(owner=user, file_refs=[PhotoFileFactory().file_ref], media_kind="photo")


def test_document_ref_is_unknown_as_a_photo(user):
    document = DocumentFileFactory(owner=user)

    with pytest.raises(UnknownFileRefError):
        get_owned_files(owner=user, file_refs=[document.file_ref], media_kind="photo")
