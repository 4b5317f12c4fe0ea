"""One uvicorn process with the production settings, a real WebSocket and real SMTP."""

import json
import socket
import subprocess
import sys
import time
from dataclasses import dataclass

import httpx
import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from bleibe.accounts.tests.sign_in_steps import find_code
from bleibe.core.tests.smtp import SmtpServer
from tests.processes import SERVER_DIRECTORY, create_production_environment, run_management_command

TIMEOUT_SECONDS = 60


@dataclass
class Server:
    address: str
    environment: dict
    smtp_server: SmtpServer


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    smtp_server = SmtpServer()
    smtp_server.start()
    environment = create_production_environment(
        tmp_path_factory.mktemp("data"), EMAIL_URL=f"smtp://127.0.0.1:{smtp_server.port}"
    )
    run_management_command("migrate", environment=environment).check_returncode()
    # Connections wait in the listening socket's backlog until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "config.asgi:application", f"--fd={descriptor}"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[descriptor],
        )
        yield Server(f"127.0.0.1:{listener.getsockname()[1]}", environment, smtp_server)
        process.terminate()
        process.wait(TIMEOUT_SECONDS)
    smtp_server.stop()


@pytest.fixture
def http_client(server):
    with httpx.Client(
        base_url=f"http://{server.address}",
        headers={"X-Forwarded-Proto": "https"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


@pytest.fixture
def session(server, http_client):
    """Sign `http_client` in, and return the response of /auth/verify."""
    email = f"user{len(server.smtp_server.messages)}@example.test"
    http_client.post("/auth/request-code", json={"email": email, "language": "en"})
    code = find_code(server.smtp_server.messages[-1].get_content())
    session = http_client.post("/auth/verify", json={"email": email, "code": code}).json()
    http_client.headers["Authorization"] = f"Bearer {session['token']}"
    return session


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate() and time.monotonic() < deadline:
        time.sleep(0.1)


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


def test_oversized_chunked_body_is_refused(http_client):
    response = http_client.post("/auth/verify", content=(bytes(65_536) for _ in range(32)))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_sign_out_closes_the_websocket(server, http_client, session):
    with connect(f"ws://{server.address}/ws", proxy=None) as websocket:
        websocket.send(json.dumps({"type": "auth", "token": session["token"]}))
        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}

        http_client.post("/auth/sign-out")

        with pytest.raises(ConnectionClosed, match="4401"):
            websocket.recv(TIMEOUT_SECONDS)


def test_web_process_sends_queued_mail_by_itself(server, session):
    messages = server.smtp_server.messages
    script = (
        "from bleibe.outbox.services import queue_mail;"
        f"queue_mail(user_id={session['user']['id']}, subject='Queued', body='Text')"
    )

    run_management_command("shell", "--command", script, environment=server.environment)
    wait_until(lambda: messages[-1]["Subject"] == "Queued")

    assert (messages[-1]["Subject"], messages[-1]["To"]) == ("Queued", session["user"]["email"])
