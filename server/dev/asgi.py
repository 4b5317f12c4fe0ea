import os

from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, ASGISendEvent, Scope

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")

from config.asgi import application as production_application

CORS_HEADER = (b"access-control-allow-origin", b"*")


async def application(scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
    """Let the browser preview read the 413 that is sent before Django's CORS middleware runs."""

    async def send_with_cors_header(message: ASGISendEvent) -> None:
        if message["type"] == "http.response.start" and CORS_HEADER not in message["headers"]:
            message["headers"] = [*message["headers"], CORS_HEADER]
        await send(message)

    await production_application(scope, receive, send_with_cors_header)
