import re
import unicodedata

from django.db import models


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
    visible_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )
    return COUNTRY_PREFIX_PATTERN.sub("", visible_text)


def is_well_formed_postcode(country: str, postcode: str) -> bool:
    return len(postcode) == POSTCODE_LENGTHS[country] and postcode.isascii() and postcode.isdigit()
