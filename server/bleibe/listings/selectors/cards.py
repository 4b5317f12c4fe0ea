"""A listing as one user sees it in a list."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db.models import QuerySet

from bleibe.accounts.models import User
from bleibe.city_stats.price_rules import PriceVerdict, get_price_verdict
from bleibe.city_stats.selectors import get_reliable_medians
from bleibe.geography.points import Point, calculate_distance_km
from bleibe.listings.models import Listing, SavedListing

CARD_FIELDS = (
    "owner_id",
    "type",
    "country",
    "city_id",
    "postcode",
    "district",
    "approximate_lat",
    "approximate_lng",
    "area_m2",
    "rooms",
    "cold_rent",
    "utilities",
    "available_from",
    "available_until",
    "registration_possible",
    "state",
    "cover_photo__storage_key",
    "cover_photo__blurhash",
    "cover_photo__width",
    "cover_photo__height",
)


@dataclass(frozen=True)
class FairPriceSummary:
    verdict: PriceVerdict


@dataclass(frozen=True)
class ListingCard:
    listing: Listing
    city: str | None
    localized_city: str | None
    district: str | None
    postcode: str | None
    point: Point | None
    fair_price: FairPriceSummary | None
    distance_km: float | None
    is_saved: bool
    is_own: bool


def select_card_fields(listings: QuerySet[Listing], *extra_fields: str) -> QuerySet[Listing]:
    return listings.select_related("cover_photo").only(*CARD_FIELDS, *extra_fields)


def build_cards(
    *, listings: Sequence[Listing], viewer: User, origin: Point | None = None
) -> list[ListingCard]:
    """Return a card for each listing, in two queries. A card never holds the address."""
    verdicts = get_price_verdicts(listings)
    saved_ids = set(
        SavedListing.objects.filter(
            user=viewer, listing_id__in=[listing.pk for listing in listings]
        ).values_list("listing_id", flat=True)
    )
    cards = []
    for listing in listings:
        city, point = listing.city, listing.approximate_point
        verdict = verdicts.get(listing.pk)
        cards.append(
            ListingCard(
                listing=listing,
                city=city.name if city else None,
                localized_city=city.get_name(viewer.language) if city else None,
                district=listing.district or None,
                postcode=listing.public_postcode,
                point=point,
                fair_price=FairPriceSummary(verdict) if verdict else None,
                distance_km=(
                    round(calculate_distance_km(origin, point), 1) if origin and point else None
                ),
                is_saved=listing.pk in saved_ids,
                is_own=listing.owner_id == viewer.pk,
            )
        )
    return cards


def get_price_verdicts(listings: Sequence[Listing]) -> dict[int, PriceVerdict]:
    """Return the verdict by listing id. A draft without city, area or rent has none."""
    medians = get_reliable_medians(
        city_ids={listing.city_id for listing in listings if listing.city_id}
    )
    return {
        listing.pk: get_price_verdict(
            cold_rent=listing.cold_rent,
            area_m2=listing.area_m2,
            median_per_m2=medians.get((listing.city_id, listing.type)),
        )
        for listing in listings
        if listing.city_id and listing.area_m2 and listing.cold_rent
    }
