from dataclasses import dataclass

from bleibe.accounts.errors import PlusRequiredError
from bleibe.accounts.models import User
from bleibe.commute.estimates import estimate_minutes
from bleibe.commute.models import CommutePlace
from bleibe.geography.points import Point, calculate_distance_km
from bleibe.listings.selectors.access import get_visible_listing


@dataclass(frozen=True)
class Commute:
    place: CommutePlace
    distance_km: float
    minutes: int | None


def list_commutes(*, user: User, listing_id: int) -> list[Commute]:
    listing = get_visible_listing(viewer=user, listing_id=listing_id)
    if not user.has_plus:
        raise PlusRequiredError
    # Distances from the exact point would let a user locate the home by moving a place around.
    origin = listing.approximate_point
    if origin is None:
        return []
    return [build_commute(origin=origin, place=place) for place in user.commute_places.all()]


def build_commute(*, origin: Point, place: CommutePlace) -> Commute:
    distance_km = calculate_distance_km(origin, place.point)
    return Commute(
        place=place,
        distance_km=round(distance_km, 1),
        minutes=estimate_minutes(mode=place.mode, distance_km=distance_km),
    )
