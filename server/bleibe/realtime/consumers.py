import asyncio
import json
from enum import IntEnum
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from rest_framework.exceptions import AuthenticationFailed

from bleibe.accounts.authentication import SessionTokenAuthentication
from bleibe.realtime.events import get_user_group_name

AUTH_TIMEOUT_SECONDS = 10.0
MAX_AUTH_MESSAGE_LENGTH = 1024
# Membership of a channel layer group lapses after 24 hours, so the client must reconnect earlier.
MAX_CONNECTION_SECONDS = 12 * 60 * 60


class CloseCode(IntEnum):
    NORMAL = 1000
    MALFORMED_MESSAGE = 4400
    UNAUTHENTICATED = 4401
    AUTH_TIMEOUT = 4408


class EventConsumer(AsyncWebsocketConsumer):
    """Forwards a user's events. The first message is `{"type": "auth", "token": ...}`."""

    token: str | None = None
    close_timer: asyncio.Task[None] | None = None
    is_closed = False

    async def connect(self) -> None:
        await self.accept()
        self._schedule_close(AUTH_TIMEOUT_SECONDS, CloseCode.AUTH_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.token is not None or self.is_closed:
            return
        self.token = _parse_auth_message(text_data or "")
        if self.token is None:
            await self._close_once(CloseCode.MALFORMED_MESSAGE)
            return
        if user_id := await self._authenticate_or_close():
            # The base class leaves the groups that are listed in `self.groups` on disconnect.
            self.groups = [get_user_group_name(user_id)]
            await self.channel_layer.group_add(self.groups[0], self.channel_name)
            # A revocation that was announced before `group_add` did not reach this socket.
            if await self._authenticate_or_close():
                self._schedule_close(MAX_CONNECTION_SECONDS, CloseCode.NORMAL)
                await self.forward_event({"event": {"type": "ready"}})

    async def disconnect(self, code: int) -> None:
        self._cancel_scheduled_close()

    async def forward_event(self, message: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send(json.dumps(message["event"]))

    async def check_session(self, message: dict[str, Any]) -> None:
        await self._authenticate_or_close()

    async def _authenticate_or_close(self) -> int | None:
        user_id: int | None = await database_sync_to_async(_get_user_id)(self.token or "")
        if user_id is None:
            await self._close_once(CloseCode.UNAUTHENTICATED)
        return user_id

    async def _close_once(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code.value)

    def _schedule_close(self, delay_seconds: float, code: CloseCode) -> None:
        async def close_after_delay() -> None:
            await asyncio.sleep(delay_seconds)
            await self._close_once(code)

        self._cancel_scheduled_close()
        self.close_timer = asyncio.create_task(close_after_delay())

    def _cancel_scheduled_close(self) -> None:
        if self.close_timer is not None:
            self.close_timer.cancel()


def _parse_auth_message(text: str) -> str | None:
    """Return the token, or None if `text` is not an auth message."""
    if len(text) > MAX_AUTH_MESSAGE_LENGTH:
        return None
    try:
        message = json.loads(text)
    except (ValueError, RecursionError):
        return None
    match message:
        case {"type": "auth", "token": str(token)} if token.isascii():
            return token
    return None


def _get_user_id(token: str) -> int | None:
    authentication = SessionTokenAuthentication()
    try:
        return int(authentication.get_user(authentication.get_validated_token(token.encode())).pk)
    except AuthenticationFailed:
        return None
