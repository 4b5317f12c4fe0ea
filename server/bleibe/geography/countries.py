import re

from django.db import models

from bleibe.core.errors import InvalidFieldError
from bleibe.core.text import convert_digits_to_ascii, remove_format_characters
from bleibe.geography.errors import InvalidPostcodeError


class Country(models.TextChoices):
    DE = "DE"
    AT = "AT"
    CH = "CH"


POSTCODE_LENGTHS: dict[str, int] = {Country.DE: 5, Country.AT: 4, Country.CH: 4}
TIME_ZONES: dict[str, str] = {
    Country.DE: "Europe/Berlin",
    Country.AT: "Europe/Vienna",
    Country.CH: "Europe/Zurich",
}

# "D-10437", "A 1070" and "CH-8004" are common on letterheads.
COUNTRY_PREFIX_PATTERN = re.compile(r"^(?:DE?|AT?|CH)-?(?=\d)", re.IGNORECASE)


def normalize_postcode(text: str) -> str:
    """Return `text` with ASCII digits and without spaces, direction marks or a country prefix."""
    visible_text = "".join(remove_format_characters(text).split())
    return COUNTRY_PREFIX_PATTERN.sub("", convert_digits_to_ascii(visible_text))


def is_well_formed_postcode(country: str, postcode: str) -> bool:
    return len(postcode) == POSTCODE_LENGTHS[country] and postcode.isascii() and postcode.isdigit()


def validate_postcode_field(country: str, postcode: str) -> None:
    if not is_well_formed_postcode(country, postcode):
        raise InvalidFieldError(
            field_name="postcode",
            code=InvalidPostcodeError.code,
            message=InvalidPostcodeError.message,
        )


def apply_german_spelling(text: str, *, country: str) -> str:
    """Swiss Standard German has no "ß"."""
    return text.replace("ß", "ss") if country == Country.CH else text
