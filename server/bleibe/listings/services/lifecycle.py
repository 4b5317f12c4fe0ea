"""Changes a listing's state. Higher apps add what follows from it, in the same transaction."""

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Coalesce
from django.utils import timezone

from bleibe.accounts.restrictions import require_active_account
from bleibe.listings.errors import InvalidListingStateError
from bleibe.listings.events import publish_queue_event
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.services.validation import validate_completeness
from bleibe.listings.transitions import ListingAction, apply_transition, require_action


def submit_listing(*, listing: Listing) -> None:
    require_active_account(user=listing.owner)
    require_action(listing, ListingAction.SUBMIT)
    validate_completeness(listing)
    apply_transition(listing, ListingAction.SUBMIT, submitted_at=timezone.now(), reject_reason="")


def mark_listing_published(*, listing: Listing) -> None:
    apply_transition(
        listing,
        ListingAction.APPROVE,
        approved_revision=listing.revision,
        published_at=listing.published_at or timezone.now(),
    )


def mark_listing_rejected(*, listing: Listing, reason: str) -> None:
    apply_transition(listing, ListingAction.REJECT, reject_reason=reason)


def close_listing(*, listing: Listing) -> None:
    apply_transition(listing, ListingAction.CLOSE, closed_at=timezone.now(), reject_reason="")


def take_down_listing(*, listing: Listing, reason: str) -> None:
    if not take_down_listings(listings=Listing.objects.filter(pk=listing.pk), reason=reason):
        raise InvalidListingStateError
    listing.refresh_from_db()


@transaction.atomic
def take_down_listings(*, listings: QuerySet[Listing], reason: str) -> list[int]:
    """Close the once published `listings`, also closed ones, and withdraw their content.

    Return the ids of those that had not been taken down before.
    """
    eligible_listings = listings.filter(published_at__isnull=False, taken_down_at__isnull=True)
    listing_ids = list(eligible_listings.select_for_update().values_list("pk", flat=True))
    now = timezone.now()
    Listing.objects.filter(pk__in=listing_ids).update(
        state=ListingState.CLOSED,
        closed_at=Coalesce("closed_at", now),
        taken_down_at=now,
        reject_reason=reason,
    )
    return listing_ids


@transaction.atomic
def delete_listing(*, listing: Listing) -> None:
    """Delete a listing that was never published. The nightly cleanup removes its photos."""
    # delete() reads before it deletes, so the row lock keeps an approval from coming between.
    locked_listing = Listing.objects.select_for_update().filter(pk=listing.pk).first()
    if locked_listing is not None:
        require_action(locked_listing, ListingAction.DELETE)
        locked_listing.delete()
        if locked_listing.state == ListingState.PENDING:
            publish_queue_event()
