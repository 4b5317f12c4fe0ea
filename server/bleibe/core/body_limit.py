import json

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings

from bleibe.core.errors import BodyTooLargeError


class BodyLimitMiddleware:
    """ASGI middleware that answers an oversized body with 413.

    Django writes the whole body to disk before any of its own limits or authentication apply.
    """

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        max_bytes = settings.MAX_BODY_BYTES_BY_PATH.get(scope["path"], settings.MAX_BODY_BYTES)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_refusal(send, max_bytes)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_bytes
            message = await receive()
            if message["type"] == "http.request":
                received_bytes += len(message.get("body", b""))
                if received_bytes > max_bytes:
                    await _send_refusal(send, max_bytes)
                    return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


async def _send_refusal(send: ASGISendCallable, max_bytes: int) -> None:
    error = BodyTooLargeError(f"The request body exceeds {max_bytes} bytes.")
    await send(
        {
            "type": "http.response.start",
            "status": error.status_code,
            "headers": [(b"content-type", b"application/json")],
            "trailers": False,
        }
    )
    body = json.dumps(error.get_body()).encode()
    await send({"type": "http.response.body", "body": body, "more_body": False})
