"""The WebSocket events of listings and their review."""

from bleibe.accounts.models import User
from bleibe.listings.models import Listing
from bleibe.realtime.events import publish_event


def publish_state_event(listing: Listing) -> None:
    """Tell the owner of a state change that a moderator or a job made."""
    publish_event(
        user_ids=[listing.owner_id],
        event={"type": "listing.state", "id": str(listing.pk), "state": str(listing.state)},
    )


def publish_queue_event() -> None:
    """Tell the moderators that the review queue or the report queue has changed."""
    moderator_ids = User.objects.filter(is_moderator=True).values_list("pk", flat=True)
    publish_event(user_ids=moderator_ids, event={"type": "moderation.queue"})
