"""The public market, the demo lister's listings and the review queue."""

from dataclasses import dataclass
from datetime import timedelta
from itertools import cycle, islice

from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.city_stats.models import HomeType
from bleibe.listings.models import Listing, ListingState
from dev.seed.listing_builder import ListingBuilder, Pricing
from dev.seed.markets import BERLIN, MARKETS

FLAT, ROOM, SUBLET = HomeType.FLAT, HomeType.ROOM, HomeType.SUBLET
# From 44 listings on, this pattern gives every type the 10 samples that a verdict needs.
HOME_TYPE_PATTERN = (FLAT, ROOM, FLAT, SUBLET, ROOM, FLAT, SUBLET, FLAT, ROOM, SUBLET, FLAT)
MARKET_AGE = timedelta(days=45)

# The median rent ratio is 1. The pattern holds every verdict and both flags.
PRICING_PATTERN = (
    Pricing(1.0),
    Pricing(0.95, deposit_months=2),
    Pricing(1.18),
    Pricing(0.9, deposit_months=2),
    Pricing(1.05, utilities_ratio=0, deposit_months=2),
    Pricing(1.4, deposit_months=4),
    Pricing(0.98),
    Pricing(0.68),
    Pricing(0.86, utilities_ratio=2.1),
    Pricing(1.02, deposit_months=2.5),
    Pricing(1.21),
    Pricing(0.93, deposit_months=2),
    Pricing(1.0),
    Pricing(1.33),
    Pricing(0.97, deposit_months=2),
    Pricing(1.15),
    Pricing(0.88),
)
REVIEW_QUEUE_PRICINGS = (
    Pricing(),
    Pricing(0.55),
    Pricing(1.04, deposit_months=4),
    Pricing(1.45, utilities_ratio=2.1),
    Pricing(0.96),
    Pricing(1.17),
)
REJECT_REASON = "Die Kaution ist höher als drei Kaltmieten. Bitte passen Sie den Betrag an."


@dataclass(frozen=True)
class ListerListings:
    popular_flat: Listing
    shared_room: Listing


def create_market_listings(*, builder: ListingBuilder, landlords: list[User]) -> list[Listing]:
    """Return the published listings, by city and then newest first."""
    listings = []
    for market in MARKETS:
        patterns = zip(cycle(HOME_TYPE_PATTERN), cycle(PRICING_PATTERN))
        for index, (home_type, pricing) in enumerate(islice(patterns, market.listing_count)):
            listing = builder.build_listing(
                owner=builder.random.choice(landlords),
                market=market,
                home_type=home_type,
                pricing=pricing,
                age=MARKET_AGE * (index + builder.random.random()) / market.listing_count,
            )
            listings.append(listing)
    builder.save_listings(listings)
    return listings


def mark_unpublished(listing: Listing, state: ListingState) -> Listing:
    listing.state, listing.approved_revision, listing.published_at = state, None, None
    return listing


def create_lister_listings(*, builder: ListingBuilder, lister: User) -> ListerListings:
    """Create a listing in every state, and return the two that are published."""

    def build_listing(home_type: str, age_days: float, deposit_months: float = 3) -> Listing:
        return builder.build_listing(
            owner=lister,
            market=BERLIN,
            home_type=home_type,
            pricing=Pricing(deposit_months=deposit_months),
            age=timedelta(days=age_days),
        )

    closed = build_listing(FLAT, 60)
    closed.state, closed.closed_at = ListingState.CLOSED, timezone.now() - timedelta(days=35)
    draft = mark_unpublished(build_listing(SUBLET, 12), ListingState.DRAFT)
    draft.submitted_at, draft.deposit, draft.description = None, None, ""
    rejected = mark_unpublished(build_listing(FLAT, 11, deposit_months=4), ListingState.REJECTED)
    rejected.reject_reason = REJECT_REASON
    pending = mark_unpublished(build_listing(FLAT, 0.1), ListingState.PENDING)
    shared_room, popular_flat = build_listing(ROOM, 9), build_listing(FLAT, 6)
    builder.save_listings([closed, draft, rejected, pending, shared_room, popular_flat])
    return ListerListings(popular_flat=popular_flat, shared_room=shared_room)


def create_review_queue(*, builder: ListingBuilder, landlords: list[User]) -> list[Listing]:
    listings = [
        builder.build_listing(
            owner=landlords[index],
            market=MARKETS[index],
            home_type=HOME_TYPE_PATTERN[index],
            pricing=pricing,
            age=timedelta(hours=4 * (len(REVIEW_QUEUE_PRICINGS) - index)),
        )
        for index, pricing in enumerate(REVIEW_QUEUE_PRICINGS)
    ]
    builder.save_listings([mark_unpublished(listing, ListingState.PENDING) for listing in listings])
    return listings
