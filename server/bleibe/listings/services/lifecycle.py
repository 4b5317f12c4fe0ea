"""Changes a listing's state. Higher apps add what follows from it, in the same transaction."""

from django.db import transaction
from django.utils import timezone

from bleibe.accounts.restrictions import require_active_account
from bleibe.listings.errors import InvalidListingStateError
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
    """Close a once published listing, also an already closed one, and withdraw its content."""
    now = timezone.now()
    updated_row_count = Listing.objects.filter(
        pk=listing.pk, published_at__isnull=False, taken_down_at__isnull=True
    ).update(
        state=ListingState.CLOSED,
        closed_at=listing.closed_at or now,
        taken_down_at=now,
        reject_reason=reason,
    )
    if updated_row_count == 0:
        raise InvalidListingStateError
    listing.refresh_from_db()


@transaction.atomic
def delete_listing(*, listing: Listing) -> None:
    """Delete a listing that was never published. The nightly cleanup removes its photos."""
    # delete() reads before it deletes, so the row lock keeps an approval from coming between.
    locked_listing = Listing.objects.select_for_update().filter(pk=listing.pk).first()
    if locked_listing is not None:
        require_action(locked_listing, ListingAction.DELETE)
        locked_listing.delete()
