from dataclasses import dataclass

from django.db.models import Count, Q

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.selectors.cards import ListingCard, build_cards
from bleibe.listings.transitions import ListingAction, list_allowed_actions

# The applications app is a higher layer, so its statuses cannot be imported here.
NEW_APPLICATION_STATUS = "sent"


@dataclass(frozen=True)
class OwnListing(ListingCard):
    reject_reason: str | None
    allowed_actions: list[ListingAction]
    application_count: int
    new_application_count: int
    unread_message_count: int


class OwnListingPage(Page[OwnListing]):
    counts: dict[str, int]


def list_own_listings(*, owner: User, state: str | None, cursor: str | None) -> OwnListingPage:
    listings = Listing.objects.filter(owner=owner).select_related("cover_photo")
    page = paginate(
        listings.filter(state=state) if state else listings, ordering=["-id"], cursor=cursor
    )
    total_counts = _count_applications(page["results"])
    new_counts = _count_applications(
        page["results"], Q(applications__status=NEW_APPLICATION_STATUS)
    )
    unread_counts = _count_unread_messages(page["results"], owner)
    return {
        "results": [
            OwnListing(
                **vars(card),
                reject_reason=card.listing.reject_reason or None,
                allowed_actions=list_allowed_actions(listing=card.listing, user=owner),
                application_count=total_counts.get(card.listing.pk, 0),
                new_application_count=new_counts.get(card.listing.pk, 0),
                unread_message_count=unread_counts.get(card.listing.pk, 0),
            )
            for card in build_cards(listings=page["results"], viewer=owner)
        ],
        "next_cursor": page["next_cursor"],
        "counts": listings.aggregate(
            all=Count("id"),
            **{value: Count("id", filter=Q(state=value)) for value in ListingState.values},
        ),
    }


def _count_applications(listings: list[Listing], condition: Q | None = None) -> dict[int, int]:
    return dict(
        Listing.objects.filter(pk__in=[listing.pk for listing in listings])
        .values_list("id")
        .annotate(count=Count("applications", filter=condition))
    )


def _count_unread_messages(listings: list[Listing], owner: User) -> dict[int, int]:
    return dict(
        owner.received_messages.filter(is_read=False, application__listing__in=listings)
        .values_list("application__listing")
        .annotate(count=Count("pk"))
    )
