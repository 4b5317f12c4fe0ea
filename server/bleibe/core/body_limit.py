import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from bleibe.core.errors import BodyTooLargeError

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


class BodyLimitMiddleware:
    """ASGI middleware that answers an oversized body with 413.

    Django writes the whole body to disk before any of its own limits or authentication apply.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = settings.MAX_BODY_BYTES_BY_PATH.get(scope["path"], settings.MAX_BODY_BYTES)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_refusal(send, max_bytes)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await _send_refusal(send, max_bytes)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def _send_refusal(send: Send, max_bytes: int) -> None:
    error = BodyTooLargeError(f"The request body exceeds {max_bytes} bytes.")
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.get_body()).encode()})
