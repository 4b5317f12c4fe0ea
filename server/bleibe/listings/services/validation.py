"""The rules that span several fields of a listing."""

from bleibe.city_stats.models import HomeType
from bleibe.core.errors import FieldError, InvalidFieldError, InvalidInputError
from bleibe.listings.models import Listing

REQUIRED_ERROR = FieldError(code="required", message="This field is required.")
ENDED_ERROR = FieldError(code="date_in_past", message="This date has already passed.")


def validate_date_order(listing: Listing) -> None:
    start, end = listing.available_from, listing.available_until
    if start and end and end <= start:
        raise InvalidFieldError(
            field_name="availableUntil",
            code="end_before_start",
            message="The end date must follow the start date.",
        )


def validate_completeness(listing: Listing) -> None:
    """Report every field that keeps `listing` from being reviewed."""
    required_values = {
        "postcode": listing.postcode or None,
        "city": listing.city_id,
        "street": listing.street or None,
        "areaM2": listing.area_m2,
        "rooms": listing.rooms,
        "coldRent": listing.cold_rent,
        "utilities": listing.utilities,
        "deposit": listing.deposit,
        "availableFrom": listing.available_from,
        "registrationPossible": listing.registration_possible,
        "photoRefs": listing.cover_photo_id,
    }
    if listing.type == HomeType.SUBLET:
        required_values["availableUntil"] = listing.available_until
    errors = {name: REQUIRED_ERROR for name, value in required_values.items() if value is None}
    if listing.has_ended:
        errors["availableUntil"] = ENDED_ERROR
    if errors:
        raise InvalidInputError(field_errors=errors)
