from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx

from bleibe.accounts.tests.factories import UserFactory
from bleibe.media.models import MediaFile
from bleibe.media.storage import get_file_path
from bleibe.media.tests.factories import PDF_CONTENT
from tests.requests import sign_in, upload_document
from tests.servers import start_web_process, wait_until

WRITER_COUNT = 8
MAX_ROUND_COUNT = 25
ACKNOWLEDGED_COUNT_BEFORE_KILL = 24
# Large enough that the kill is likely to interrupt the writing of a file.
CONTENT = PDF_CONTENT + bytes(500_000)


def write_until_disconnected(client, user, acknowledged_documents):
    """Each round keeps one document and deletes another, so both orders of row and file occur."""
    with suppress(httpx.TransportError):
        for _ in range(MAX_ROUND_COUNT):
            acknowledged_documents.append((user, upload_document(client, CONTENT)))
            client.delete(f"/documents/{upload_document(client, CONTENT)}").raise_for_status()


def kill_under_load(server):
    """Return `(user, document_id)` for each document whose creation the server acknowledged."""
    acknowledged_documents = []
    writers = [(sign_in(server, user), user) for user in UserFactory.create_batch(WRITER_COUNT)]
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [
            executor.submit(write_until_disconnected, client, user, acknowledged_documents)
            for client, user in writers
        ]
        wait_until(lambda: len(acknowledged_documents) >= ACKNOWLEDGED_COUNT_BEFORE_KILL)
        server.process.kill()
    for future in futures:
        future.result()
    assert len(acknowledged_documents) < WRITER_COUNT * MAX_ROUND_COUNT, "The load ended too early."
    return acknowledged_documents


def test_kill_under_load_loses_no_acknowledged_document_and_no_file_of_a_row(environment):
    with start_web_process(environment) as server:
        acknowledged_documents = kill_under_load(server)

    with start_web_process(environment) as server:
        downloads = {
            sign_in(server, user).get(f"/documents/{document_id}/file").content
            for user, document_id in acknowledged_documents
        }

    assert downloads == {CONTENT}
    assert {get_file_path(row).read_bytes() for row in MediaFile.objects.all()} == {CONTENT}
