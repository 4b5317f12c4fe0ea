import gc
import os

from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# This call loads the Django apps, which the imports below require.
django_application = get_asgi_application()

from channels.routing import ProtocolTypeRouter  # noqa: E402

from bleibe.core.body_limit import BodyLimitMiddleware  # noqa: E402
from bleibe.geography.name_index import build_name_index  # noqa: E402
from bleibe.realtime.routing import websocket_router  # noqa: E402
from config.log_redaction import install_log_redaction  # noqa: E402
from config.scheduler import handle_lifespan  # noqa: E402

install_log_redaction()

# Loading the city table takes about a second, which the first request must not wait for.
build_name_index()
# Otherwise each full garbage collection walks that table, and pauses a request for over 100 ms.
gc.freeze()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": websocket_router,
        "lifespan": handle_lifespan,
    }
)
