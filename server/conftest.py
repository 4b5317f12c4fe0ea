import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from bleibe.accounts.sessions import create_session
from bleibe.accounts.tests.factories import UserFactory
from bleibe.core.tests.smtp import SmtpServer


@pytest.fixture(autouse=True)
def _isolate_state(settings, tmp_path):
    """Give each test its own upload directory, throttle history and channel layer."""
    settings.MEDIA_ROOT = tmp_path / "uploads"
    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    cache.clear()


@pytest.fixture
def api_client(db):
    """A client without a session."""
    return APIClient()


@pytest.fixture
def create_client(db):
    """Return a function that signs `user` in with a real session token."""

    def create(user):
        return APIClient(headers={"Authorization": f"Bearer {create_session(user=user)}"})

    return create


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    """A client that is signed in as the `user` fixture."""
    return create_client(user)


@pytest.fixture
def moderator(db):
    return UserFactory(is_moderator=True)


@pytest.fixture
def moderator_client(create_client, moderator):
    return create_client(moderator)


@pytest.fixture
def seeker_client(create_client, application):
    """A client of the seeker of the `application` fixture, which the test package defines."""
    return create_client(application.seeker)


@pytest.fixture
def lister_client(create_client, application):
    return create_client(application.listing.owner)


@pytest.fixture
def published_events(monkeypatch):
    """Record `(user_id, event)` for each event that reaches the channel layer.

    Events are sent on commit, so use `django_capture_on_commit_callbacks(execute=True)`.
    """
    events = []

    async def record_event(channel_layer, group_name, message):
        if "event" in message:
            events.append((int(group_name.removeprefix("user.")), message["event"]))

    monkeypatch.setattr("channels.layers.InMemoryChannelLayer.group_send", record_event)
    return events


@pytest.fixture
def smtp_server(settings):
    """Deliver mail over real SMTP to a server on loopback."""
    server = SmtpServer()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = server.port
    server.start()
    yield server
    server.stop()
