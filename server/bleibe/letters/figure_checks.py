"""Finds amounts, numbers and dates in a German letter that its facts do not contain."""

import re
from datetime import date
from decimal import Decimal

from babel.dates import get_month_names

from bleibe.letters.facts import LetterFacts

MONTH_NUMBERS = {
    name: number
    for locale in ("de", "de_AT")
    for number, name in get_month_names(locale=locale).items()
}
# The lookbehind skips the exponent in "m2".
NUMBER = r"(?<!m)\d+(?:[.,'’ \u00a0\u202f]\d{3}(?!\d))*(?:[.,]\d{1,2})?"
CURRENCY = r"(?:€|EUR\b|Euro\b|CHF\b|Franken\b|Fr\.)"

NUMBER_PATTERN = re.compile(NUMBER)
AMOUNT_PATTERN = re.compile(rf"({NUMBER})(?:[.,][-–])?\s*{CURRENCY}|{CURRENCY}\s*({NUMBER})")
SPELLED_AMOUNT_PATTERN = re.compile(rf"\w*(?:hundert|tausend)\w*\s+{CURRENCY}", re.IGNORECASE)
DATE_PATTERNS = (
    re.compile(r"\b(?P<year>\d{4})-(?P<month>\d{2})-(?P<day>\d{2})\b"),
    re.compile(r"\b(?P<day>\d{1,2})\.(?P<month>\d{1,2})\.(?P<year>\d{4}|\d{2})?(?!\d)"),
    re.compile(
        rf"\b(?:(?P<day>\d{{1,2}})\.\s*)?(?P<month>{'|'.join(MONTH_NUMBERS)})\b(?:\s+(?P<year>\d{{4}}))?"
    ),
)


def find_unsupplied_figures(german_text: str, facts: LetterFacts) -> list[str]:
    figures = SPELLED_AMOUNT_PATTERN.findall(german_text)

    remaining_text = german_text
    for pattern in DATE_PATTERNS:
        figures += [
            match[0]
            for match in pattern.finditer(remaining_text)
            if not _is_supplied_date(match, facts)
        ]
        remaining_text = pattern.sub("", remaining_text)

    supplied_amounts = _get_supplied_amounts(facts)
    figures += [
        match[0]
        for match in AMOUNT_PATTERN.finditer(remaining_text)
        if _parse_number(match[1] or match[2]) not in supplied_amounts
    ]
    remaining_text = AMOUNT_PATTERN.sub("", remaining_text)

    supplied_numbers = supplied_amounts | _get_supplied_numbers(facts)
    figures += [
        number
        for number in NUMBER_PATTERN.findall(remaining_text)
        if _parse_number(number) not in supplied_numbers
    ]
    return figures


def _parse_number(text: str) -> Decimal:
    """Reads one or two digits after the last separator as decimals, and three as thousands."""
    fraction = re.search(r"[.,](\d{1,2})$", text)
    digits = Decimal(re.sub(r"\D", "", text))
    return digits.scaleb(-len(fraction[1])) if fraction else digits


def _extract_numbers(text: str) -> set[Decimal]:
    """Returns both readings of "15.04": one decimal number, or a day and a month."""
    return {
        _parse_number(number) for number in NUMBER_PATTERN.findall(text) + re.findall(r"\d+", text)
    }


def _get_supplied_dates(facts: LetterFacts) -> list[date]:
    return [value for value in (facts.move_in_date, facts.listing.available_until) if value]


def _get_supplied_amounts(facts: LetterFacts) -> set[Decimal]:
    """The description is excluded, so that a lister's text cannot put an amount into the letter."""
    return {
        facts.applicant.net_income_monthly,
        facts.listing.cold_rent,
        facts.listing.warm_rent,
        *_extract_numbers(facts.seeker_text),
    }


def _get_supplied_numbers(facts: LetterFacts) -> set[Decimal]:
    listing = facts.listing
    adult_count = facts.applicant.household_adults
    child_count = facts.applicant.household_children or 0
    return {
        listing.rooms,
        listing.area_m2,
        *(Decimal(count) for count in (adult_count, child_count, adult_count + child_count)),
        *(Decimal(value.year) for value in _get_supplied_dates(facts)),
        *_extract_numbers(f"{listing.city}\n{listing.district}\n{listing.description}"),
    }


def _is_supplied_date(match: re.Match[str], facts: LetterFacts) -> bool:
    month = MONTH_NUMBERS.get(match["month"]) or int(match["month"])
    day = int(match["day"]) if match["day"] else None
    year = 2000 + int(match["year"]) % 2000 if match["year"] else None
    if any(
        value.month == month and day in (None, value.day) and year in (None, value.year)
        for value in _get_supplied_dates(facts)
    ):
        return True

    # The seeker may name a month in any language, so only the digits can be compared.
    has_seeker_prose = bool(facts.applicant.note or facts.applicant.bio)
    seeker_numbers = _extract_numbers(facts.seeker_text)
    return has_seeker_prose and all(part in seeker_numbers for part in (day, year) if part)
