from django.db import transaction

from bleibe.accounts.models import User
from bleibe.alerts.tasks import schedule_alerts
from bleibe.core.catalogs import load_catalog
from bleibe.listings.errors import RevisionConflictError
from bleibe.listings.events import publish_state_event
from bleibe.listings.models import Listing
from bleibe.listings.services.lifecycle import mark_listing_published, mark_listing_rejected
from bleibe.moderation.errors import OwnListingDecisionError
from bleibe.moderation.models import Decision, Outcome
from bleibe.notifications.models import NotificationKind
from bleibe.notifications.services import create_notifications
from bleibe.outbox.services import queue_mail


@transaction.atomic
def approve_listing(*, listing: Listing, moderator: User, revision: int) -> None:
    _require_decidable(listing=listing, moderator=moderator, revision=revision)
    is_first_publication = listing.published_at is None
    mark_listing_published(listing=listing)
    _notify_owner(_record_decision(listing=listing, moderator=moderator, outcome=Outcome.APPROVED))
    if is_first_publication:
        schedule_alerts(listing=listing)


@transaction.atomic
def reject_listing(*, listing: Listing, moderator: User, revision: int, reason: str) -> None:
    _require_decidable(listing=listing, moderator=moderator, revision=revision)
    mark_listing_rejected(listing=listing, reason=reason)
    _notify_owner(_record_decision(listing=listing, moderator=moderator, outcome=Outcome.REJECTED))


def _require_decidable(*, listing: Listing, moderator: User, revision: int) -> None:
    if listing.owner_id == moderator.pk:
        raise OwnListingDecisionError
    if listing.revision != revision:
        raise RevisionConflictError


def _record_decision(*, listing: Listing, moderator: User, outcome: Outcome) -> Decision:
    return Decision.objects.create(
        listing=listing,
        moderator=moderator,
        revision=listing.revision,
        outcome=outcome,
        reason=listing.reject_reason,
        content=listing.get_content() | {"photo_ids": listing.list_photo_ids()},
    )


def _notify_owner(decision: Decision) -> None:
    listing = decision.listing
    catalog = load_catalog("moderation", listing.owner.language)
    values = {"address": listing.address, "reason": decision.reason}
    queue_mail(
        user_id=listing.owner_id,
        subject=catalog.format_text(f"{decision.outcome}_subject"),
        body=catalog.format_text(f"{decision.outcome}_body", **values),
    )
    create_notifications(
        user_ids=[listing.owner_id],
        kind=NotificationKind.REVIEW_DECISION,
        outcome=decision.outcome,
        listing_id=listing.pk,
    )
    publish_state_event(listing)
