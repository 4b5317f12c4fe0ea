from django.db import models
from django.db.models import F

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.selectors.cards import ListingCard, build_cards, select_card_fields
from bleibe.listings.selectors.filters import SearchFilters, filter_listings

MAX_TOTAL_COUNT = 1000


class SearchSort(models.TextChoices):
    NEWEST = "newest"
    WARM_RENT = "warmRent"
    DISTANCE = "distance"


ORDERINGS: dict[str, tuple[str, str]] = {
    SearchSort.NEWEST: ("-published_at", "-id"),
    SearchSort.WARM_RENT: ("warm_rent_cents", "id"),
    SearchSort.DISTANCE: ("squared_distance", "id"),
}


class SearchPage(Page[ListingCard]):
    total_count: int
    is_total_count_capped: bool


def search_listings(
    *, viewer: User, filters: SearchFilters, sort: str, cursor: str | None
) -> SearchPage:
    """Find one page of ids in a covering index, then load only those rows."""
    # SQLite takes every city to be of average size. It would sort thousands of a large city's
    # affordable listings, where the index by date yields a page after a few rows.
    is_city_by_date = filters.city is not None and sort == SearchSort.NEWEST
    matches = filter_listings(filters, avoids_rent_index=is_city_by_date)
    if sort == SearchSort.DISTANCE:
        matches = matches.annotate(squared_distance=F("squared_distance"))
    ordering = ORDERINGS[sort]
    sort_keys = matches.values(*(term.removeprefix("-") for term in ordering))
    page = paginate(sort_keys, ordering=ordering, cursor=cursor)
    listing_ids = [row["id"] for row in page["results"]]

    if cursor or page["next_cursor"]:
        # The ordering keeps the count in the page's index. Unordered, SQLite picks one by rent or
        # latitude, where the matches can come last. Near an origin, it would only add a sort.
        counted_matches = matches if filters.origin else matches.order_by(*ordering)
        match_count = counted_matches.values("id")[: MAX_TOTAL_COUNT + 1].count()
    else:
        match_count = len(listing_ids)

    return {
        "results": build_cards(
            listings=load_published_listings(listing_ids), viewer=viewer, origin=filters.origin
        ),
        "next_cursor": page["next_cursor"],
        "total_count": min(match_count, MAX_TOTAL_COUNT),
        "is_total_count_capped": match_count > MAX_TOTAL_COUNT,
    }


def load_published_listings(listing_ids: list[int]) -> list[Listing]:
    """Return the listings in the order of `listing_ids`, with the fields of a card."""
    listings = select_card_fields(Listing.objects.filter(pk__in=listing_ids))
    # An edit may have committed since the ids were read, and its content is unreviewed.
    listings_by_id = {
        listing.pk: listing for listing in listings if listing.state == ListingState.PUBLISHED
    }
    return [listings_by_id[pk] for pk in listing_ids if pk in listings_by_id]
