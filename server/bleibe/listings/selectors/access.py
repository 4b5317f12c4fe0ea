"""Fetches one listing for a user. A listing that the user may not see is a 404."""

from django.db.models import Q, QuerySet
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.core.errors import NotFoundError
from bleibe.listings.errors import ListingUnavailableError
from bleibe.listings.models import HAS_APPROVED_CONTENT, Listing, ListingState
from bleibe.listings.transitions import TRANSITIONS, ListingAction


def get_own_listing(*, owner: User, listing_id: int) -> Listing:
    return _get_listing(listing_id, Q(owner=owner))


def get_visible_listing(*, viewer: User, listing_id: int) -> Listing:
    """Unreviewed content is visible to its owner and, once submitted, to moderators."""
    is_shown = ~Q(state=ListingState.DRAFT) if viewer.can_moderate else HAS_APPROVED_CONTENT
    return _get_listing(listing_id, Q(owner=viewer) | is_shown)


def get_available_listing(*, listing_id: int) -> Listing:
    """Return the listing if seekers can apply to it. The refusal does not reveal its state."""
    listing = Listing.objects.filter(pk=listing_id).first()
    if listing is None or not listing.is_available:
        raise ListingUnavailableError
    return listing


def list_ended_listings() -> QuerySet[Listing]:
    """Return the closable listings whose `available_until` has passed."""
    return Listing.objects.filter(
        state__in=TRANSITIONS[ListingAction.CLOSE],
        published_at__isnull=False,
        available_until__lt=timezone.localdate(),
    )


def _get_listing(listing_id: int, condition: Q) -> Listing:
    listing = Listing.objects.filter(condition, pk=listing_id).first()
    if listing is None:
        raise NotFoundError
    return listing
