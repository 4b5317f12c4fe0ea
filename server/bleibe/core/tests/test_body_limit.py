import httpx
import pytest
from django.core.handlers.asgi import ASGIHandler

from bleibe.core.body_limit import BodyLimitMiddleware

pytestmark = pytest.mark.django_db(transaction=True)

KIB = 1024
MIB = 1024 * KIB


class ChunkedBody:
    def __init__(self, size_bytes):
        self.size_bytes = size_bytes
        self.sent_bytes = 0

    async def __aiter__(self):
        while self.sent_bytes < self.size_bytes:
            self.sent_bytes += 64 * KIB
            yield bytes(64 * KIB)


async def post_body(path, content, headers=None):
    transport = httpx.ASGITransport(BodyLimitMiddleware(ASGIHandler()))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.post(path, content=content, headers=headers)


@pytest.mark.parametrize(
    ("path", "size_bytes", "expected_code"),
    [
        ("/billing/purchases", 256 * KIB, "unauthenticated"),
        ("/billing/purchases", 256 * KIB + 1, "body_too_large"),
        ("/media", 11 * MIB, "unauthenticated"),
        ("/media", 11 * MIB + 1, "body_too_large"),
    ],
)
async def test_only_a_body_within_the_limit_reaches_django(path, size_bytes, expected_code):
    response = await post_body(path, bytes(size_bytes))

    assert response.json()["code"] == expected_code


async def test_declared_oversized_body_is_refused_unread():
    body = ChunkedBody(1024 * MIB)

    response = await post_body("/media", body, headers={"Content-Length": str(body.size_bytes)})

    assert (response.status_code, body.sent_bytes) == (413, 0)


async def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit():
    body = ChunkedBody(1024 * MIB)

    response = await post_body("/auth/verify", body)

    assert (response.status_code, body.sent_bytes) == (413, 320 * KIB)
