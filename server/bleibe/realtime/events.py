"""Messages to open WebSockets. Each is sent after the current transaction commits."""

from collections.abc import Iterable, Mapping
from typing import Any

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_user_group_name(user_id: int) -> str:
    return f"user.{user_id}"


def publish_event(*, user_ids: Iterable[int], event: Mapping[str, Any]) -> None:
    """Send the JSON object `event` to every WebSocket of `user_ids`."""
    _send_on_commit(user_ids=user_ids, message={"type": "forward.event", "event": dict(event)})


def close_revoked_sockets(*, user_id: int) -> None:
    """Close each WebSocket of `user_id` whose session no longer exists."""
    _send_on_commit(user_ids=[user_id], message={"type": "check.session"})


def _send_on_commit(*, user_ids: Iterable[int], message: dict[str, Any]) -> None:
    group_names = {get_user_group_name(user_id) for user_id in user_ids}

    async def send_to_groups() -> None:
        for group_name in group_names:
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group_name, message)

    def send_message() -> None:
        async_to_sync(send_to_groups)()

    # `robust` logs a channel layer failure instead of failing an action that has committed.
    transaction.on_commit(send_message, robust=True)
