import os
from typing import Any

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from bleibe.core.body_limit import Message, Receive, Send
from config.asgi import application as production_application

CORS_HEADER_NAME = b"access-control-allow-origin"


async def application(scope: dict[str, Any], receive: Receive, send: Send) -> None:
    """Let the browser preview read the 413 that is sent before Django's CORS middleware runs."""

    async def send_with_cors_header(message: Message) -> None:
        if message.get("status") == 413 and CORS_HEADER_NAME not in dict(message["headers"]):
            message = {**message, "headers": [*message["headers"], (CORS_HEADER_NAME, b"*")]}
        await send(message)

    await production_application(scope, receive, send_with_cors_header)
