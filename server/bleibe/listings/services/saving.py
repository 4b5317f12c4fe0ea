from bleibe.accounts.models import User
from bleibe.core.errors import NotFoundError
from bleibe.listings.errors import SavedListingLimitError
from bleibe.listings.models import Listing, SavedListing

MAX_SAVED_LISTING_COUNT = 2000


def save_listing(*, user: User, listing_id: int) -> None:
    """Any once published listing can be saved, so that undoing a removal always works."""
    if not Listing.objects.filter(pk=listing_id, published_at__isnull=False).exists():
        raise NotFoundError
    if user.saved_listings.exclude(listing_id=listing_id).count() >= MAX_SAVED_LISTING_COUNT:
        raise SavedListingLimitError
    SavedListing.objects.get_or_create(user=user, listing_id=listing_id)


def unsave_listing(*, user: User, listing_id: int) -> None:
    user.saved_listings.filter(listing_id=listing_id).delete()
