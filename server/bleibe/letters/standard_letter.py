"""The letter that needs no model.

It is built from the name, numbers, dates and yes/no answers. Free text is left out because it may
be in any language.
"""

from datetime import date

from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from bleibe.core.catalogs import Catalog, load_catalog
from bleibe.core.languages import Language
from bleibe.geography.countries import Country
from bleibe.letters.facts import ApplicantFacts, Letter, LetterFacts, apply_regional_spelling

# Austria has its own month names, and Switzerland its own number format.
GERMAN_LOCALE_BY_COUNTRY: dict[str, str] = {
    Country.DE: "de_DE",
    Country.AT: "de_AT",
    Country.CH: "de_CH",
}


def build_standard_letter(facts: LetterFacts) -> Letter:
    german_catalog = load_catalog("letters", Language.GERMAN)
    german_text = _render_letter(
        facts, german_catalog, GERMAN_LOCALE_BY_COUNTRY[facts.listing.country]
    )
    translation = None
    if facts.translation_language:
        catalog = load_catalog("letters", facts.translation_language)
        translation = _render_letter(facts, catalog, catalog.locale)
    return apply_regional_spelling(Letter(german_text=german_text, translation=translation), facts)


def _render_letter(facts: LetterFacts, catalog: Catalog, locale: str) -> str:
    listing, applicant = facts.listing, facts.applicant
    interest = catalog.format_text(
        f"interest_{listing.type}",
        rooms=format_decimal(listing.rooms, locale=locale),
        area=format_decimal(listing.area_m2, locale=locale),
        city=listing.city,
    )
    personal_sentences = [
        catalog.format_text("introduction", name=applicant.name),
        *_describe_household(applicant, catalog),
        _describe_income(applicant, catalog, locale),
        *_describe_habits(applicant, catalog),
        *_describe_tenancy(facts, catalog, locale),
    ]
    paragraphs = [
        catalog.format_text("greeting"),
        interest,
        " ".join(personal_sentences),
        catalog.format_text("documents"),
        catalog.format_text("viewing"),
        f"{catalog.format_text('closing')}\n{applicant.name}",
    ]
    return "\n\n".join(paragraphs)


def _describe_household(applicant: ApplicantFacts, catalog: Catalog) -> list[str]:
    if applicant.household_adults > 1:
        sentences = [catalog.format_plural("adults", count=applicant.household_adults)]
    elif applicant.household_children == 0:
        sentences = [catalog.format_text("lives_alone")]
    else:
        sentences = [catalog.format_text("only_adult")]
    if applicant.household_children:
        sentences.append(catalog.format_plural("children", count=applicant.household_children))
    return sentences


def _describe_income(applicant: ApplicantFacts, catalog: Catalog, locale: str) -> str:
    if applicant.net_income_monthly == 0:
        return catalog.format_text("no_income")
    income = format_currency(applicant.net_income_monthly, applicant.currency, locale=locale)
    return catalog.format_text("income", income=income)


def _describe_habits(applicant: ApplicantFacts, catalog: Catalog) -> list[str]:
    sentences = []
    if applicant.smoker is not None:
        sentences.append(catalog.format_text("smoker" if applicant.smoker else "non_smoker"))
    if applicant.pets is not None:
        sentences.append(catalog.format_text("pets" if applicant.pets else "no_pets"))
    return sentences


def _describe_tenancy(facts: LetterFacts, catalog: Catalog, locale: str) -> list[str]:
    def format_sentence(key: str, value: date) -> str:
        return catalog.format_text(key, date=format_date(value, format="long", locale=locale))

    if facts.move_in_date:
        sentences = [format_sentence("move_in_on_date", facts.move_in_date)]
    else:
        sentences = [catalog.format_text("move_in_immediately")]
    if facts.listing.available_until:
        sentences.append(format_sentence("fixed_term", facts.listing.available_until))
    return sentences
