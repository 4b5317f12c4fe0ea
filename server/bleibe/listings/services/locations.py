"""Derives a listing's city, district and public point from the postcode table."""

from collections.abc import Mapping, Sequence
from typing import Any

from bleibe.core.errors import InvalidFieldError
from bleibe.geography.countries import (
    validate_postcode_field,
)
from bleibe.geography.places import City, Place
from bleibe.geography.points import calculate_distance_km, snap_to_grid
from bleibe.geography.selectors import find_city, get_places
from bleibe.listings.models import Listing

MAX_PIN_DISTANCE_FROM_POSTCODE_KM = 10
MAX_PIN_DISTANCE_FROM_CITY_KM = 25
LOCATION_INPUTS = frozenset({"country", "postcode", "city", "city_name", "district", "pin"})


def apply_location(listing: Listing, values: Mapping[str, Any]) -> None:
    """Set the location columns of `listing` from the `LOCATION_INPUTS` in `values`.

    A new country, postcode or city resets the district and the pin, unless `values` has them.
    """
    previous_address = (listing.country, listing.postcode, listing.city_id)
    listing.country = values.get("country", listing.country)
    listing.postcode = values.get("postcode", listing.postcode)
    if listing.postcode:
        validate_postcode_field(listing.country, listing.postcode)
    places = get_places(country=listing.country, postcode=listing.postcode)
    city = _choose_city(listing, values, places)
    listing.city_id = city.id if city else None
    place = next((place for place in places if place.city == city), None)

    if (listing.country, listing.postcode, listing.city_id) != previous_address:
        listing.district = (place.district or "") if place else ""
        listing.exact_lat = listing.exact_lng = None
    listing.district = values.get("district", listing.district)
    if "pin" in values:
        pin = values["pin"]
        listing.exact_lat, listing.exact_lng = (pin.lat, pin.lng) if pin else (None, None)
    _apply_approximate_point(listing, city=city, place=place)


def _choose_city(
    listing: Listing, values: Mapping[str, Any], places: Sequence[Place]
) -> City | None:
    """Return the requested city, else the current one if it fits, else the postcode's only one."""
    requested_city = values.get("city") or _find_named_city(listing, values.get("city_name"))
    city = requested_city or listing.city
    if city and city.country == listing.country and _is_city_of_postcode(city, places):
        return city
    if requested_city:
        raise InvalidFieldError(
            field_name="city",
            code="city_mismatch",
            message="The city does not match the country and the postcode.",
        )
    return places[0].city if len(places) == 1 else None


def _is_city_of_postcode(city: City, places: Sequence[Place]) -> bool:
    return not places or any(place.city == city for place in places)


def _find_named_city(listing: Listing, name: str | None) -> City | None:
    if not name:
        return None
    city = find_city(country=listing.country, name=name, postcode=listing.postcode)
    if city is None:
        raise InvalidFieldError(
            field_name="city",
            code="unknown_city",
            message=f"No city in {listing.country} has this name.",
        )
    return city


def _apply_approximate_point(listing: Listing, *, city: City | None, place: Place | None) -> None:
    if city is None:
        listing.approximate_lat = listing.approximate_lng = None
        return
    center = place.point if place else city.point
    max_km = MAX_PIN_DISTANCE_FROM_POSTCODE_KM if place else MAX_PIN_DISTANCE_FROM_CITY_KM
    pin = listing.exact_point
    if pin and calculate_distance_km(center, pin) > max_km:
        raise InvalidFieldError(
            field_name="lat",
            code="pin_too_far",
            message=f"The pin must be within {max_km} km of the postcode.",
        )
    point = snap_to_grid(pin or center)
    listing.approximate_lat, listing.approximate_lng = point.lat, point.lng
