"""A letter writer for development: the standard letter with one fixed, personal paragraph."""

import json
from pathlib import Path

from bleibe.letters.facts import Letter, LetterFacts, apply_regional_spelling
from bleibe.letters.standard_letter import build_standard_letter

# The greeting and the paragraph about the listing come first.
PERSONAL_PARAGRAPH_INDEX = 2
PERSONAL_PARAGRAPH_BY_LANGUAGE = json.loads(Path(__file__).with_suffix(".json").read_bytes())


def write_fixed_letter(*, facts: LetterFacts, deadline: float) -> Letter:
    standard_letter = build_standard_letter(facts)
    district = facts.listing.district or facts.listing.city
    german_text = insert_personal_paragraph(standard_letter.german_text, "de", district)
    translation = None
    if standard_letter.translation and facts.translation_language:
        translation = insert_personal_paragraph(
            standard_letter.translation, facts.translation_language, district
        )
    return apply_regional_spelling(Letter(german_text=german_text, translation=translation), facts)


def insert_personal_paragraph(text: str, language: str, district: str) -> str:
    paragraphs = text.split("\n\n")
    paragraphs.insert(
        PERSONAL_PARAGRAPH_INDEX, PERSONAL_PARAGRAPH_BY_LANGUAGE[language].format(district=district)
    )
    return "\n\n".join(paragraphs)
