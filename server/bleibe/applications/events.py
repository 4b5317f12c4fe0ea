"""The WebSocket events of an application. Each goes to its two parties only."""

from bleibe.applications.models import Application
from bleibe.realtime.events import publish_event


def publish_new_event(application: Application) -> None:
    _publish_to_parties(application, type="application.new", listingId=str(application.listing_id))


def publish_status_event(application: Application) -> None:
    _publish_to_parties(application, type="application.status", status=str(application.status))


def _publish_to_parties(application: Application, **fields: str) -> None:
    party_ids = (application.seeker_id, application.lister_id)
    publish_event(
        user_ids=[user_id for user_id in party_ids if user_id is not None],
        event={**fields, "id": str(application.pk)},
    )
