"""Each test also checks that its requests were logged, so an empty log cannot pass."""

import re
from urllib.parse import urlsplit

import pytest

from bleibe.accounts.tests.sign_in_steps import find_code
from bleibe.alerts.unsubscribe import build_unsubscribe_url
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.tests.factories import PDF_CONTENT
from bleibe.profiles.tests.factories import SeekerFactory
from tests.requests import post_application, post_letter, request_code, sign_in, upload_document

PRIVATE_TEXT = "Vertraulich"


@pytest.fixture
def read_new_log(server):
    log_offset = len(server.read_log())
    return lambda: server.read_log()[log_offset:]


@pytest.fixture
def client(server):
    return sign_in(server, SeekerFactory())


def test_log_holds_no_code_token_or_address(server, mail_server, read_new_log):
    client = server.create_client()
    email = "private@example.test"

    request_code(client, email)
    code = find_code(mail_server.messages[-1].get_content())
    token = client.post("/auth/verify", json={"email": email, "code": code}).json()["token"]
    with server.open_websocket(token):
        server.create_client(token).post("/auth/sign-out")
    server.create_client(token).get("/account")

    log = read_new_log()
    assert '"GET /account HTTP/1.1" 401' in log
    assert re.findall(rf"\b{code}\b|{re.escape(token)}|{email}", log) == []


def test_log_holds_no_note_or_rejected_model_output(client, model_server, read_new_log):
    model_server.text_by_field["letterDe"] = PRIVATE_TEXT

    post_letter(client, ListingFactory(), seekerNote=PRIVATE_TEXT)

    assert "Letter rejected" in read_new_log()
    assert PRIVATE_TEXT not in read_new_log()


def test_log_holds_no_letter(client, read_new_log):
    post_application(client, ListingFactory(), f"{PRIVATE_TEXT}. " * 20)

    assert '"POST /applications HTTP/1.1" 201' in read_new_log()
    assert PRIVATE_TEXT not in read_new_log()


def test_log_holds_no_document(client, read_new_log):
    document_id = upload_document(client, PDF_CONTENT + PRIVATE_TEXT.encode())
    client.get(f"/documents/{document_id}/file")

    assert f'"GET /documents/{document_id}/file HTTP/1.1" 200' in read_new_log()
    assert PRIVATE_TEXT not in read_new_log()


def test_log_holds_no_position_of_a_nearby_search(client, read_new_log):
    client.get("/listings", params={"lat": 52.48731, "lng": 13.42597, "radiusKm": 5})

    assert '"GET /listings HTTP/1.1" 200' in read_new_log()
    assert "52.48731" not in read_new_log()


def test_log_holds_no_unsubscribe_token(server, read_new_log):
    path = urlsplit(build_unsubscribe_url(user_id=SeekerFactory().pk)).path

    server.create_client().get(path)

    assert '"GET /unsubscribe/[redacted] HTTP/1.1" 200' in read_new_log()
    assert path.rpartition(":")[2] not in read_new_log()
