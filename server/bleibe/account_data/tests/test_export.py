import io
import json
import tracemalloc
from zipfile import ZipFile

import pytest
from asgiref.sync import async_to_sync

from bleibe.applications.tests.factories import LETTER, ApplicationFactory
from bleibe.media.tests.factories import PDF_CONTENT, DocumentFileFactory
from bleibe.replies.tests.factories import MessageFactory
from bleibe.safety.tests.factories import ReportFactory
from bleibe.safety.tests.requests import post_report

pytestmark = pytest.mark.django_db


@async_to_sync
async def read_body(response, output_file):
    async for chunk in response:
        output_file.write(chunk)


@pytest.fixture
def download_export(create_client):
    def download(user):
        content = io.BytesIO()
        read_body(create_client(user).get("/account/export"), content)
        archive = ZipFile(content)
        return {name: archive.read(name) for name in archive.namelist()}

    return download


def test_export_holds_the_rows_of_the_user(download_export):
    message = MessageFactory(text="Bitte im Hinterhaus läuten.")

    files = download_export(message.recipient)

    assert json.loads(files["account.json"])[0]["email"] == message.recipient.email
    assert [row["letter_de"] for row in json.loads(files["applications.json"])] == [LETTER]
    assert "Bitte im Hinterhaus läuten." in files["received_messages.json"].decode()
    assert json.loads(files["sent_messages.json"]) == []


def test_export_holds_only_the_files_of_the_user(user, download_export):
    document = DocumentFileFactory(owner=user)
    DocumentFileFactory()

    files = download_export(user)

    assert {name: files[name] for name in files if "/" in name} == {
        f"documents/{document.pk}.pdf": PDF_CONTENT
    }


def test_lister_gets_nothing_about_applicants_and_reporters(download_export):
    application = ApplicationFactory(listing__owner__display_name="Martin Schneider")
    ReportFactory(listing=application.listing, comment="A secret comment")

    content = b"".join(download_export(application.listing.owner).values()).decode()

    assert "Weserstraße 12" in content
    assert [text for text in ("Kovalenko", "secret comment", "%PDF") if text in content] == []


def test_own_report_is_exported_without_the_reported_letter(create_client, download_export):
    application = ApplicationFactory()
    lister = application.listing.owner
    post_report(create_client(lister), application, comment="Forged payslip")

    reports = download_export(lister)["reports.json"].decode()

    assert "Forged payslip" in reports
    assert "Kovalenko" not in reports


def test_export_holds_no_session_id(user, download_export):
    content = b"".join(download_export(user).values()).decode()

    assert user.sessions.get().jti not in content


def test_export_of_40_mb_allocates_less_than_5_mb(user, user_client, tmp_path):
    DocumentFileFactory.create_batch(4, owner=user, content=bytes(10_000_000))
    user_client.get("/account")
    path = tmp_path / "export.zip"

    tracemalloc.start()
    response = user_client.get("/account/export")
    with path.open("wb") as output_file:
        read_body(response, output_file)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert path.stat().st_size == int(response["Content-Length"]) > 40_000_000
    assert peak_bytes < 5_000_000


def test_fourth_export_in_an_hour_is_throttled(user_client):
    statuses = [user_client.get("/account/export").status_code for _ in range(4)]

    assert statuses == [200, 200, 200, 429]
