from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from bleibe.realtime.consumers import EventConsumer

# The stubs of `path` describe HTTP views only.
websocket_router = URLRouter(
    [
        path("ws", EventConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        # URLRouter raises an exception for a path without a route.
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
