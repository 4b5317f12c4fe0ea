import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction
from rest_framework.test import APIClient

from bleibe.accounts.sessions import create_session
from bleibe.accounts.tests.factories import UserFactory
from bleibe.realtime import consumers
from bleibe.realtime.events import publish_event
from bleibe.realtime.routing import websocket_router

pytestmark = pytest.mark.django_db(transaction=True)

EVENT = {"type": "application.status", "id": "1", "status": "viewed"}
RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture
def token(user):
    return create_session(user=user)


@pytest.fixture
async def open_socket():
    """Return a function that connects to /ws and, given a token, authenticates."""
    sockets = []

    async def connect(token=None):
        socket = WebsocketCommunicator(websocket_router, "/ws")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        if token is not None:
            await socket.send_json_to({"type": "auth", "token": token})
            assert await receive_event(socket) == {"type": "ready"}
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


async def receive_event(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


@database_sync_to_async
def publish_test_event(user, event=EVENT):
    publish_event(user_ids=[user.pk], event=event)


@database_sync_to_async
def send_request(token, method, path):
    APIClient().generic(method, path, headers={"Authorization": f"Bearer {token}"})


async def test_event_reaches_every_socket_of_its_user(open_socket, user, token):
    sockets = [await open_socket(token), await open_socket(token)]

    await publish_test_event(user)

    assert [await receive_event(socket) for socket in sockets] == [EVENT, EVENT]


async def test_event_does_not_reach_another_user(open_socket, token):
    socket = await open_socket(token)

    await publish_test_event(await database_sync_to_async(UserFactory)())

    assert await socket.receive_nothing()


async def test_event_does_not_reach_an_unauthenticated_socket(open_socket, user):
    socket = await open_socket()

    await publish_test_event(user)

    assert await socket.receive_nothing()


async def test_event_of_a_rolled_back_transaction_is_not_sent(open_socket, user, token):
    socket = await open_socket(token)

    @database_sync_to_async
    @transaction.atomic
    def publish_and_roll_back():
        publish_event(user_ids=[user.pk], event=EVENT)
        transaction.set_rollback(True)

    await publish_and_roll_back()

    assert await socket.receive_nothing()


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        ({"text_data": '{"type": "auth", "token": "a.b.c"}'}, 4401),
        ({"text_data": '{"type": "auth", "token": 1}'}, 4400),
        ({"text_data": '{"type": "subscribe"}'}, 4400),
        ({"text_data": "not JSON"}, 4400),
        ({"text_data": "[" * 1024}, 4400),
        ({"bytes_data": b"\x00"}, 4400),
    ],
)
async def test_bad_first_message_closes_the_socket(open_socket, message, expected_code):
    socket = await open_socket()

    await socket.send_to(**message)

    assert await receive_close_code(socket) == expected_code


async def test_socket_without_an_auth_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTH_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408


async def test_socket_closes_normally_at_its_maximum_age(open_socket, token, monkeypatch):
    monkeypatch.setattr(consumers, "MAX_CONNECTION_SECONDS", 0.05)

    assert await receive_close_code(await open_socket(token)) == 1000


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account")])
async def test_ending_the_session_closes_its_socket(open_socket, token, method, path):
    socket = await open_socket(token)

    await send_request(token, method, path)

    assert await receive_close_code(socket) == 4401


async def test_sign_out_keeps_the_socket_of_another_device(open_socket, user, token):
    other_socket = await open_socket(await database_sync_to_async(create_session)(user=user))
    await send_request(token, "POST", "/auth/sign-out")

    await publish_test_event(user)

    assert await receive_event(other_socket) == EVENT


async def test_unknown_path_is_denied():
    socket = WebsocketCommunicator(websocket_router, "/other")

    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert is_connected is False
    await socket.disconnect()


def test_channel_layer_failure_does_not_fail_the_action(user_client, monkeypatch):
    async def fail_to_send(*_):
        raise ConnectionError

    monkeypatch.setattr("channels.layers.InMemoryChannelLayer.group_send", fail_to_send)

    assert user_client.post("/auth/sign-out").status_code == 204
