from dataclasses import dataclass
from datetime import datetime

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import HAS_APPROVED_CONTENT, Listing, SavedListing
from bleibe.listings.selectors.cards import ListingCard, build_cards, select_card_fields


@dataclass(frozen=True)
class SavedListingEntry:
    listing_id: int
    saved_at: datetime
    # None while the listing's content is unreviewed, and after a takedown.
    card: ListingCard | None

    @property
    def is_available(self) -> bool:
        return self.card is not None and self.card.listing.is_available


def list_saved_listings(*, user: User, cursor: str | None) -> Page[SavedListingEntry]:
    page = paginate(SavedListing.objects.filter(user=user), ordering=["-id"], cursor=cursor)
    listings = Listing.objects.filter(
        HAS_APPROVED_CONTENT, pk__in=[saved.listing_id for saved in page["results"]]
    )
    cards = build_cards(listings=list(select_card_fields(listings)), viewer=user)
    cards_by_id = {card.listing.pk: card for card in cards}
    return {
        "results": [
            SavedListingEntry(saved.listing_id, saved.saved_at, cards_by_id.get(saved.listing_id))
            for saved in page["results"]
        ],
        "next_cursor": page["next_cursor"],
    }
