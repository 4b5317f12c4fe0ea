from datetime import date
from decimal import Decimal

import pytest

from bleibe.core.languages import Language
from bleibe.letters.output_checks import find_violations
from bleibe.letters.standard_letter import build_standard_letter
from bleibe.letters.tests.requests import fetch_remaining_quota
from bleibe.letters.tests.samples import build_facts
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory

SHORTEST_ANSWERS = {"name": "Li", "household_children": 0, "pets": None, "smoker": None}


def fetch_standard_letter(client, listing):
    return client.get(f"/listings/{listing.pk}/standard-letter").json()


def build_german_text(**fact_values):
    return build_standard_letter(build_facts(**fact_values)).german_text


@pytest.mark.parametrize(
    ("language", "free_text"), [("uk", "Медсестра в лікарні"), ("ar", "ممرضة في المستشفى")]
)
def test_german_text_does_not_depend_on_free_text_or_language(
    create_client, user_client, listing, language, free_text
):
    seeker = SeekerFactory(
        language=language,
        answers__occupation=free_text,
        answers__employer=free_text,
        answers__bio=free_text,
    )

    german_text = fetch_standard_letter(create_client(seeker), listing)["letterDe"]

    assert german_text == fetch_standard_letter(user_client, listing)["letterDe"]
    assert {character for character in german_text if not character.isascii()} <= set(
        "äöüÜß²€\u00a0"
    )


@pytest.mark.parametrize(
    ("language", "expected_sentence"),
    [
        ("en", "I could move in from 1 March 2027."),
        ("ar", "يمكنني الانتقال ابتداءً من 1 مارس 2027."),
    ],
)
def test_translation_is_in_the_language_of_the_seeker(
    create_client, listing, language, expected_sentence
):
    letter = fetch_standard_letter(create_client(SeekerFactory(language=language)), listing)

    assert expected_sentence in letter["letterTranslation"]


def test_german_user_gets_no_translation(create_client, listing):
    assert (
        fetch_standard_letter(create_client(SeekerFactory(language="de")), listing)[
            "letterTranslation"
        ]
        is None
    )


def test_letter_uses_no_quota(user_client, listing):
    fetch_standard_letter(user_client, listing)

    assert fetch_remaining_quota(user_client) == 3


def test_unreviewed_listing_is_refused(user_client):
    assert (
        fetch_standard_letter(user_client, ListingFactory(pending=True))["code"]
        == "listing_unavailable"
    )


@pytest.mark.parametrize(
    ("move_in_date", "available_from", "expected_sentence"),
    [
        (date(2027, 4, 15), date(2027, 3, 1), "Einziehen könnte ich ab dem 15. April 2027."),
        (date(2027, 2, 1), date(2027, 3, 1), "Einziehen könnte ich ab dem 1. März 2027."),
        (date(2026, 12, 1), date(2027, 1, 1), "Einziehen könnte ich ab sofort."),
    ],
)
def test_move_in_date_suits_both_parties(
    create_client, move_in_date, available_from, expected_sentence
):
    client = create_client(SeekerFactory(answers__move_in_date=move_in_date))

    assert (
        expected_sentence
        in fetch_standard_letter(client, ListingFactory(available_from=available_from))["letterDe"]
    )


@pytest.mark.parametrize(
    ("adult_count", "child_count", "expected_text"),
    [
        (1, 0, "Ich würde allein einziehen. Mein"),
        (1, None, "Ich bin die einzige erwachsene Person in meinem Haushalt. Mein"),
        (1, 1, "Person in meinem Haushalt. Außerdem würde ein Kind mit einziehen."),
        (2, 0, "Zu meinem Haushalt gehören insgesamt 2 Erwachsene. Mein"),
        (2, 3, "2 Erwachsene. Außerdem würden 3 Kinder mit einziehen."),
    ],
)
def test_household_is_described_grammatically(adult_count, child_count, expected_text):
    assert expected_text in build_german_text(
        applicant={"household_adults": adult_count, "household_children": child_count}
    )


@pytest.mark.parametrize(
    ("listing_values", "expected_text"),
    [
        (
            {"rooms": Decimal("2.5"), "area_m2": Decimal("45.50")},
            "die 2,5-Zimmer-Wohnung mit 45,5 m²",
        ),
        ({"type": "room"}, "das WG-Zimmer mit 58 m² in Berlin"),
        ({"type": "sublet"}, "die Zwischenmiete mit 58 m² in Berlin"),
        ({"available_until": date(2028, 1, 31)}, "bis zum 31. Januar 2028 befristet"),
        (
            {"available_until": date(2028, 1, 31), "country": "AT"},
            "bis zum 31. Jänner 2028 befristet",
        ),
    ],
)
def test_listing_is_described_grammatically(listing_values, expected_text):
    assert expected_text in build_german_text(listing=listing_values)


def test_unanswered_questions_are_not_mentioned():
    german_text = build_german_text(applicant={"pets": None, "smoker": None})

    assert "rauche" not in german_text
    assert "Haustier" not in german_text


def test_income_of_zero_is_not_stated_as_an_amount():
    assert "€" not in build_german_text(applicant={"net_income_monthly": Decimal(0)})


def test_swiss_spelling_spares_the_name():
    german_text = build_german_text(listing={"country": "CH"}, applicant={"name": "Anna Weiß"})

    assert german_text.endswith("Mit freundlichen Grüssen\nAnna Weiß")


@pytest.mark.parametrize("listing_type", ["flat", "room", "sublet"])
@pytest.mark.parametrize("country", ["DE", "AT", "CH"])
def test_shortest_letter_passes_the_checks_for_model_output(listing_type, country):
    facts = build_facts(
        listing={"type": listing_type, "country": country},
        applicant=SHORTEST_ANSWERS,
        move_in_date=None,
    )

    assert find_violations(build_standard_letter(facts), facts) == []


@pytest.mark.parametrize("language", [language for language in Language.values if language != "de"])
def test_every_household_size_has_a_translation(language):
    for count in range(1, 21):
        facts = build_facts(
            applicant={"household_adults": count, "household_children": count},
            translation_language=language,
        )

        assert find_violations(build_standard_letter(facts), facts) == []
