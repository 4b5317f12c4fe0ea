"""One uvicorn process with the production settings, a real WebSocket and real SMTP."""

import json

import pytest
from websockets.exceptions import ConnectionClosed

from bleibe.accounts.tests.sign_in_steps import find_code
from tests.servers import TIMEOUT_SECONDS


@pytest.fixture
def http_client(server):
    return server.create_client()


@pytest.fixture
def session(mail_server, http_client):
    """Sign `http_client` in, and return the response of /auth/verify."""
    email = "production@example.test"
    http_client.post("/auth/request-code", json={"email": email, "language": "en"})
    code = find_code(mail_server.messages[-1].get_content())
    session = http_client.post("/auth/verify", json={"email": email, "code": code}).json()
    http_client.headers["Authorization"] = f"Bearer {session['token']}"
    return session


@pytest.mark.parametrize(("path", "expected_status"), [("/account", 301), ("/health", 200)])
def test_plain_http_serves_only_the_health_check(http_client, path, expected_status):
    response = http_client.get(path, headers={"X-Forwarded-Proto": "http"})

    assert response.status_code == expected_status


def test_development_route_does_not_exist(http_client, session):
    response = http_client.get("/dev/sign-in-code", params={"email": session["user"]["email"]})

    assert response.status_code == 404


@pytest.mark.usefixtures("session")
def test_no_request_makes_a_user_plus(http_client):
    proof = json.dumps({"transactionId": "1", "period": "yearly"})

    http_client.post("/billing/purchases", json={"proof": proof})
    http_client.patch("/account", json={"plan": "plus", "planExpiresAt": "2099-01-01T00:00:00Z"})

    assert http_client.get("/account").json()["plan"] == "free"


def test_sign_out_closes_the_websocket(server, http_client, session):
    with server.open_websocket(session["token"]) as websocket:
        http_client.post("/auth/sign-out")

        with pytest.raises(ConnectionClosed, match="4401"):
            websocket.recv(TIMEOUT_SECONDS)
