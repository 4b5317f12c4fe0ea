"""Long-running child processes on loopback: uvicorn, and Celery's worker and beat."""

import json
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx
from websockets.sync.client import connect

from tests.processes import SERVER_DIRECTORY

# Only a failing test waits this long.
TIMEOUT_SECONDS = 90
# Shared because each client would otherwise load the certificate store.
SSL_CONTEXT = httpx.create_ssl_context()


@dataclass
class ChildProcess:
    process: subprocess.Popen
    log_path: Path

    def read_log(self):
        return self.log_path.read_text()


@dataclass
class WebProcess(ChildProcess):
    port: int

    @property
    def address(self):
        return f"127.0.0.1:{self.port}"

    def create_client(self, token=None):
        """Return a client whose requests look as if they came through the TLS proxy."""
        authorization = {"Authorization": f"Bearer {token}"} if token else {}
        return httpx.Client(
            base_url=f"http://{self.address}",
            headers={"X-Forwarded-Proto": "https", **authorization},
            # A reused connection could be one that uvicorn is closing as idle.
            limits=httpx.Limits(max_keepalive_connections=0),
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            verify=SSL_CONTEXT,
        )

    @contextmanager
    def open_websocket(self, token):
        with connect(
            f"ws://{self.address}/ws", open_timeout=TIMEOUT_SECONDS, proxy=None
        ) as websocket:
            websocket.send(json.dumps({"type": "auth", "token": token}))
            receive_event(websocket, "ready")
            yield websocket


@contextmanager
def start_module(*arguments, environment, pass_fds=()):
    """Run `python -m *arguments`. Its log is printed on exit, for the report of a failed test."""
    with tempfile.NamedTemporaryFile(prefix="bleibe-log-") as log_file:
        process = subprocess.Popen(
            [sys.executable, "-u", "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=pass_fds,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        child = ChildProcess(process, Path(log_file.name))
        try:
            yield child
        finally:
            process.terminate()
            try:
                process.wait(TIMEOUT_SECONDS)
            finally:
                process.kill()
                print(child.read_log()[-5000:])  # noqa: T201


@contextmanager
def start_web_process(environment):
    """Run the production command, and yield once it answers."""
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        start_module(
            "uvicorn",
            "config.asgi:application",
            f"--fd={listener.fileno()}",
            environment=environment,
            pass_fds=[listener.fileno()],
        ) as child,
    ):
        web_process = WebProcess(child.process, child.log_path, listener.getsockname()[1])
        # uvicorn does not set this on an inherited socket, which delays responses by 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        # With uvicorn as the socket's only holder, its exit refuses connections at once.
        listener.close()
        with web_process.create_client() as client:
            client.get("/health").raise_for_status()
        yield web_process


def receive_event(websocket, event_type):
    """Return the next event of `event_type`, and skip the others."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while True:
        event = json.loads(websocket.recv(deadline - time.monotonic()))
        if event["type"] == event_type:
            return event


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The predicate was still false after {TIMEOUT_SECONDS} seconds.")
        time.sleep(0.05)
