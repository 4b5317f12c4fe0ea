"""A letter that passes every check for the default seeker and listing of the factories."""

from dataclasses import replace
from datetime import date
from decimal import Decimal

from bleibe.letters.facts import ApplicantFacts, LetterFacts, ListingFacts

GERMAN_LETTER = """\
Sehr geehrte Damen und Herren,

mit großem Interesse habe ich Ihre Anzeige für die 2-Zimmer-Wohnung mit 58 m² in Neukölln gelesen. \
Die helle Altbauwohnung mit Balkon entspricht genau dem, was ich suche.

Ich arbeite in der Pflege und verdiene monatlich 3.300 Euro netto. Die Warmmiete von 1.090 Euro \
kann ich daher zuverlässig tragen. Ich würde allein einziehen, rauche nicht und habe keine \
Haustiere. Ein gepflegtes Zuhause und ein gutes Verhältnis zur Nachbarschaft sind mir wichtig. \
Gern würde ich zum 1. März 2027 einziehen.

Über eine Einladung zu einer Besichtigung würde ich mich sehr freuen. Dabei stelle ich mich Ihnen \
gern persönlich vor und beantworte alle Ihre Fragen. Vielen Dank, dass Sie sich die Zeit für meine \
Bewerbung nehmen. Ich freue mich auf Ihre Antwort.

Mit freundlichen Grüßen
Olena Kovalenko"""

ENGLISH_TRANSLATION = """\
Dear Sir or Madam,

I read your advert for the 2-room flat of 58 m² in Neukölln with great interest. The bright period \
flat with a balcony is exactly what I am looking for.

I work in nursing and earn 3,300 euros net a month, so I can reliably pay the warm rent of 1,090 \
euros. I would move in alone, do not smoke and have no pets. A well-kept home and good relations \
with the neighbours matter to me. I would like to move in on 1 March 2027.

I would be very pleased to be invited to a viewing, where I can introduce myself and answer all \
your questions. Thank you for taking the time to read my application. I look forward to your reply.

Yours faithfully,
Olena Kovalenko"""

FACTS = LetterFacts(
    listing=ListingFacts(
        type="flat",
        country="DE",
        city="Berlin",
        district="Neukölln",
        rooms=Decimal("2.0"),
        area_m2=Decimal("58.00"),
        cold_rent=Decimal("880.00"),
        warm_rent=Decimal("1090.00"),
        currency="EUR",
        available_until=None,
        description="Helle Altbauwohnung mit Balkon im 4. Stock.",
    ),
    applicant=ApplicantFacts(
        name="Olena Kovalenko",
        occupation="Nurse",
        employer="",
        net_income_monthly=Decimal("3300.00"),
        currency="EUR",
        household_adults=1,
        household_children=0,
        pets=False,
        smoker=False,
        bio="",
        note="",
    ),
    move_in_date=date(2027, 3, 1),
    translation_language="en",
)


def build_facts(*, listing=None, applicant=None, **values):
    """Return FACTS with the given values replaced. `listing` and `applicant` are dictionaries."""
    return replace(
        FACTS,
        listing=replace(FACTS.listing, **(listing or {})),
        applicant=replace(FACTS.applicant, **(applicant or {})),
        **values,
    )
