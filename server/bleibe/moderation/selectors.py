from dataclasses import dataclass

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.selectors.cards import ListingCard, build_cards


@dataclass(frozen=True)
class ReviewItem(ListingCard):
    owner_name: str | None
    is_edit: bool


class ReviewPage(Page[ReviewItem]):
    total_count: int


def list_review_queue(*, moderator: User, cursor: str | None) -> ReviewPage:
    """Return the pending listings that `moderator` may decide on, the oldest submission first."""
    queue = Listing.objects.filter(state=ListingState.PENDING).exclude(owner=moderator)
    page = paginate(
        queue.select_related("cover_photo", "owner"), ordering=["submitted_at", "id"], cursor=cursor
    )
    return {
        "results": [
            ReviewItem(
                **vars(card),
                owner_name=card.listing.owner.display_name or None,
                is_edit=card.listing.published_at is not None,
            )
            for card in build_cards(listings=page["results"], viewer=moderator)
        ],
        "next_cursor": page["next_cursor"],
        "total_count": queue.count(),
    }
