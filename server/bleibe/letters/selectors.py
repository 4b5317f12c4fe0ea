from decimal import Decimal
from typing import cast

from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.models import ListingSnapshot
from bleibe.applications.selectors import get_listing_open_to_seeker
from bleibe.core.languages import Language
from bleibe.letters.facts import ApplicantFacts, LetterFacts, ListingFacts
from bleibe.profiles.selectors import get_complete_profile


def get_letter_facts(*, seeker: User, listing_id: int, seeker_note: str = "") -> LetterFacts:
    """Load the facts from the database, or raise the reason why `seeker` could not apply."""
    listing = get_listing_open_to_seeker(seeker=seeker, listing_id=listing_id)
    profile = get_complete_profile(user=seeker)
    summary = ListingSnapshot.from_listing(listing)
    move_in_date = max(filter(None, [profile.move_in_date, summary.available_from]))
    return LetterFacts(
        listing=ListingFacts(
            type=summary.type,
            country=summary.country,
            city=summary.city.name,
            district=summary.district,
            rooms=summary.rooms,
            area_m2=summary.area_m2,
            cold_rent=summary.cold_rent,
            warm_rent=summary.warm_rent,
            currency=summary.currency,
            available_until=summary.available_until,
            description=listing.description,
        ),
        applicant=ApplicantFacts(
            name=seeker.display_name,
            occupation=profile.occupation,
            employer=profile.employer,
            # A complete profile has an income and a number of adults.
            net_income_monthly=cast(Decimal, profile.net_income_monthly),
            household_adults=cast(int, profile.household_adults),
            currency=profile.currency,
            household_children=profile.household_children,
            pets=profile.pets,
            smoker=profile.smoker,
            bio=profile.bio,
            note=seeker_note,
        ),
        move_in_date=move_in_date if move_in_date > timezone.localdate() else None,
        translation_language=None if seeker.language == Language.GERMAN else seeker.language,
    )
