"""The input and output of a letter writer. Documents and the street are never part of them."""

from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal

from bleibe.geography.countries import apply_german_spelling


@dataclass(frozen=True, kw_only=True)
class ListingFacts:
    type: str
    country: str
    city: str
    district: str
    rooms: Decimal
    area_m2: Decimal
    cold_rent: Decimal
    warm_rent: Decimal
    currency: str
    available_until: date | None
    description: str


@dataclass(frozen=True, kw_only=True)
class ApplicantFacts:
    name: str
    occupation: str
    employer: str
    net_income_monthly: Decimal
    currency: str
    household_adults: int
    household_children: int | None
    pets: bool | None
    smoker: bool | None
    bio: str
    note: str


@dataclass(frozen=True, kw_only=True)
class LetterFacts:
    listing: ListingFacts
    applicant: ApplicantFacts
    # The first day that suits both parties, or None if that day has already passed.
    move_in_date: date | None
    # None for a seeker whose language is German.
    translation_language: str | None

    @property
    def seeker_text(self) -> str:
        """All free text of the seeker, which may be in any language."""
        applicant = self.applicant
        return "\n".join([applicant.occupation, applicant.employer, applicant.bio, applicant.note])


@dataclass(frozen=True, kw_only=True)
class Letter:
    german_text: str
    translation: str | None


def apply_regional_spelling(letter: Letter, facts: LetterFacts) -> Letter:
    """The applicant's name stays as it is on their ID."""
    name, country = facts.applicant.name, facts.listing.country
    parts = [
        apply_german_spelling(part, country=country) for part in letter.german_text.split(name)
    ]
    return replace(letter, german_text=name.join(parts))
