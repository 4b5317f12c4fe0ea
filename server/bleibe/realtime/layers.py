from typing import Any

from channels.layers import InMemoryChannelLayer


class InProcessChannelLayer(InMemoryChannelLayer):
    async def group_send(self, group: str, message: dict[str, Any]) -> None:
        """Skip users without a socket, who are most recipients of an alert.

        The base class scans every open channel for expired messages on each call.
        """
        if group in self.groups:
            await super().group_send(group, message)
