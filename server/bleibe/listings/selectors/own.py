from dataclasses import dataclass

from django.db.models import Count, Q

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.selectors.cards import ListingCard, build_cards
from bleibe.listings.selectors.details import NEW_APPLICATION_STATUS, WITHDRAWN_APPLICATION_STATUS
from bleibe.listings.transitions import ListingAction, list_allowed_actions


@dataclass(frozen=True)
class OwnListing(ListingCard):
    reject_reason: str | None
    allowed_actions: list[ListingAction]
    application_count: int
    new_application_count: int


class OwnListingPage(Page[OwnListing]):
    counts: dict[str, int]


def list_own_listings(*, owner: User, state: str | None, cursor: str | None) -> OwnListingPage:
    listings = Listing.objects.filter(owner=owner).select_related("cover_photo")
    page = paginate(
        listings.filter(state=state) if state else listings, ordering=["-id"], cursor=cursor
    )
    application_counts = _count_applications([listing.pk for listing in page["results"]])
    return {
        "results": [
            OwnListing(
                **vars(card),
                reject_reason=card.listing.reject_reason or None,
                allowed_actions=list_allowed_actions(listing=card.listing, user=owner),
                **application_counts[card.listing.pk],
            )
            for card in build_cards(listings=page["results"], viewer=owner)
        ],
        "next_cursor": page["next_cursor"],
        "counts": listings.aggregate(
            all=Count("id"),
            **{value: Count("id", filter=Q(state=value)) for value in ListingState.values},
        ),
    }


def _count_applications(listing_ids: list[int]) -> dict[int, dict[str, int]]:
    rows = (
        Listing.objects.filter(pk__in=listing_ids)
        .values_list("id")
        .annotate(
            Count("applications", filter=~Q(applications__status=WITHDRAWN_APPLICATION_STATUS)),
            new_count=Count("applications", filter=Q(applications__status=NEW_APPLICATION_STATUS)),
        )
    )
    return {
        listing_id: {"application_count": active_count, "new_application_count": new_count}
        for listing_id, active_count, new_count in rows
    }
