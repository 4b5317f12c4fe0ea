"""A whole listing as one user sees it."""

from dataclasses import dataclass, replace

from bleibe.accounts.models import User
from bleibe.city_stats.checks import Offer, OfferChecks, check_offer
from bleibe.listings.models import Listing
from bleibe.listings.selectors.cards import ListingCard, build_cards
from bleibe.listings.transitions import ListingAction, list_allowed_actions
from bleibe.media.models import MediaFile

# The applications app is a higher layer, so its statuses cannot be imported here.
WITHDRAWN_APPLICATION_STATUS = "withdrawn"


@dataclass(frozen=True)
class ApplicationReference:
    id: int
    status: str


@dataclass(frozen=True)
class ListingDetail(ListingCard):
    street: str | None
    is_location_exact: bool
    photos: list[MediaFile]
    photo_refs: list[str] | None
    checks: OfferChecks
    application: ApplicationReference | None
    reject_reason: str | None
    allowed_actions: list[ListingAction]


def build_detail(*, listing: Listing, viewer: User) -> ListingDetail:
    """`listing` must be visible to `viewer`. The address is added for those entitled to it."""
    [card] = build_cards(listings=[listing], viewer=viewer)
    application = _find_active_application(listing=listing, seeker=viewer)
    is_manager = card.is_own or viewer.can_moderate
    shows_address = is_manager or application is not None
    exact_point = listing.exact_point if shows_address else None
    if shows_address:
        card = replace(card, postcode=listing.postcode or None, point=exact_point or card.point)
    photos = [photo.file for photo in listing.photos.select_related("file")]
    return ListingDetail(
        **vars(card),
        street=(listing.street or None) if shows_address else None,
        is_location_exact=exact_point is not None,
        photos=photos,
        photo_refs=[photo.file_ref for photo in photos] if card.is_own else None,
        checks=check_offer(offer=build_offer(listing), includes_insights=viewer.has_plus),
        application=application,
        reject_reason=(listing.reject_reason or None) if is_manager else None,
        allowed_actions=list_allowed_actions(listing=listing, user=viewer),
    )


def _find_active_application(*, listing: Listing, seeker: User) -> ApplicationReference | None:
    row = (
        listing.applications.filter(seeker=seeker)
        .exclude(status=WITHDRAWN_APPLICATION_STATUS)
        .values_list("id", "status")
        .first()
    )
    return ApplicationReference(*row) if row else None


def build_offer(listing: Listing) -> Offer:
    return Offer(
        country=listing.country,
        type=listing.type,
        city_id=listing.city_id,
        area_m2=listing.area_m2,
        cold_rent=listing.cold_rent,
        utilities=listing.utilities,
        deposit=listing.deposit,
    )
