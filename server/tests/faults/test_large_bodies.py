import resource
import socket
import sys
from http.client import HTTPResponse

import pytest

from tests.processes import create_test_database_environment
from tests.requests import get_refusal
from tests.servers import TIMEOUT_SECONDS, start_web_process

MEGABYTE = 1024 * 1024
GIGABYTE = 1024 * MEGABYTE

pytestmark = [
    pytest.mark.skipif(sys.platform != "linux", reason="resource.prlimit exists only on Linux."),
    pytest.mark.usefixtures("transactional_db"),
]


@pytest.fixture(scope="module")
def server(django_db_setup, tmp_path_factory):
    """A web process that can hold the body neither in memory nor in a temporary file."""
    environment = create_test_database_environment(tmp_path_factory.mktemp("data"))
    with start_web_process(environment) as web_process:
        for limit, max_bytes in [(resource.RLIMIT_DATA, 512), (resource.RLIMIT_FSIZE, 32)]:
            resource.prlimit(web_process.process.pid, limit, (max_bytes * MEGABYTE,) * 2)
        yield web_process


def post_incomplete_body(server, *, header, body_start=b""):
    """Return the status of a response that must arrive while the body is still outstanding."""
    request_head = f"POST /media HTTP/1.1\r\nHost: 127.0.0.1\r\n{header}\r\n\r\n"
    with socket.create_connection(("127.0.0.1", server.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(request_head.encode() + body_start)
        with HTTPResponse(connection) as response:
            response.begin()
            return response.status


def test_declared_gigabyte_is_refused_before_its_first_byte(server):
    assert post_incomplete_body(server, header=f"Content-Length: {GIGABYTE}") == 413


def test_chunked_gigabyte_is_refused_within_twelve_megabytes(server):
    body_start = f"{GIGABYTE:x}\r\n".encode() + bytes(12 * MEGABYTE)

    status = post_incomplete_body(
        server, header="Transfer-Encoding: chunked", body_start=body_start
    )

    assert status == 413


@pytest.mark.parametrize(
    "headers", [{"Content-Length": str(GIGABYTE)}, {}], ids=["declared", "chunked"]
)
def test_server_outlasts_a_client_that_sends_the_whole_gigabyte(server, headers):
    client = server.create_client()

    response = client.post("/media", headers=headers, content=iter([bytes(MEGABYTE)] * 1024))

    assert get_refusal(response) == (413, "body_too_large")
    assert client.get("/health").status_code == 200
