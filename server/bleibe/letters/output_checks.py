"""The checks that a model's letter must pass before a seeker sees it."""

import re
from enum import StrEnum

from bleibe.letters.facts import Letter, LetterFacts
from bleibe.letters.figure_checks import find_unsupplied_figures
from bleibe.letters.language_detection import has_non_latin_letters, is_german, split_words

MIN_WORD_COUNT = 120
MAX_WORD_COUNT = 250
MAX_TEXT_LENGTH = 4000
# A greeting or a signature has too few words for language detection.
MIN_DETECTABLE_WORD_COUNT = 20
GREETING = "Sehr geehrte Damen und Herren"

FORMAL_ADDRESS_PATTERN = re.compile(r"\b(Sie|Ihnen|Ihre?[mnrs]?)\b")
INFORMAL_ADDRESS_PATTERN = re.compile(r"\b([Dd](u|ich|ir|eine?[mnrs]?)|[Ee]u(ch|er|re[mnrs]?))\b")
PLACEHOLDER_PATTERN = re.compile(
    r"[\[\]{}<>]|_{2,}|\bX{2,}\b|\bXYZ?\b|Muster(mann|frau|stra|stadt)"
)
GENDERED_SELF_DESCRIPTION_PATTERN = re.compile(
    r"\b(bin|als) (eine? )?(\w+er?,? ){0,2}(Mann|Frau|Mieterin|Bewerberin|(Nichtr|R)aucherin)\b"
)
CREDIT_CLAIM_PATTERN = re.compile(r"schufa|bonität|betreibungs|\bksv|kreditauskunft", re.IGNORECASE)
GERMAN_SKILLS_CLAIM_PATTERN = re.compile(
    r"\bDeutsch\b|Deutschkenntnis|deutschen? Sprach|deutschsprachig"
)

# Word stems by which a seeker raises the topic themselves, in the supported languages.
CREDIT_TOPIC_PATTERN = re.compile(
    r"schufa|шуф|شوفا|bonit|betreibung|ksv|cr[eé]dit|kred[iy]|кредит|ائتمان|اعتبار", re.IGNORECASE
)
GERMAN_SKILLS_TOPIC_PATTERN = re.compile(
    r"deutsch(?!land)|german(?!y|ia)|almanca|немецк|німецьк|لمانية|niemieck|allemand|tedesc|njemačk"
    r"|آلمانی",
    re.IGNORECASE,
)


class Violation(StrEnum):
    """A failed check. The value is the correction that the model receives before its retry."""

    NOT_GERMAN = "Write letterDe entirely in German, in Latin letters."
    NOT_FORMAL = 'Address the reader as "Sie", never as "du" or "ihr".'
    WRONG_LENGTH = f"letterDe must have {MIN_WORD_COUNT} to {MAX_WORD_COUNT} words."
    PLACEHOLDER = "Use no placeholder, bracket or markup."
    UNSUPPLIED_FIGURE = "Use only amounts, numbers and dates from the data, written in digits."
    GUESSED_GENDER = f'Begin with "{GREETING}," and do not state the gender of the applicant.'
    CREDIT_CLAIM = "Do not mention a credit report or creditworthiness."
    GERMAN_SKILLS_CLAIM = "Do not mention German language skills."
    MISSING_SIGNATURE = "End letterDe with applicant.name, exactly as it is spelled in the data."
    MISSING_TRANSLATION = "letterTranslation must be the whole letter in the requested language."


def find_violations(letter: Letter, facts: LetterFacts) -> list[Violation]:
    text = letter.german_text
    # A name such as "Du" or "August" must not be read as a pronoun or a month.
    body = re.sub(rf"(?<!\w){re.escape(facts.applicant.name)}(?!\w)", "", text)
    results = {
        Violation.NOT_GERMAN: not _is_entirely_german(body),
        Violation.NOT_FORMAL: not _is_formal(body),
        Violation.WRONG_LENGTH: not _has_valid_length(text),
        Violation.PLACEHOLDER: PLACEHOLDER_PATTERN.search(body),
        Violation.UNSUPPLIED_FIGURE: find_unsupplied_figures(body, facts),
        Violation.GUESSED_GENDER: GREETING not in body
        or GENDERED_SELF_DESCRIPTION_PATTERN.search(body),
        Violation.CREDIT_CLAIM: CREDIT_CLAIM_PATTERN.search(body)
        and not CREDIT_TOPIC_PATTERN.search(facts.seeker_text),
        Violation.GERMAN_SKILLS_CLAIM: GERMAN_SKILLS_CLAIM_PATTERN.search(body)
        and not GERMAN_SKILLS_TOPIC_PATTERN.search(facts.seeker_text),
        Violation.MISSING_SIGNATURE: not text.endswith(facts.applicant.name),
        Violation.MISSING_TRANSLATION: facts.translation_language and not _is_translated(letter),
    }
    return [violation for violation, is_violated in results.items() if is_violated]


def _is_entirely_german(text: str) -> bool:
    paragraphs = [
        line for line in text.splitlines() if len(split_words(line)) >= MIN_DETECTABLE_WORD_COUNT
    ]
    return not has_non_latin_letters(text) and all(map(is_german, [text, *paragraphs]))


def _is_formal(text: str) -> bool:
    return bool(FORMAL_ADDRESS_PATTERN.search(text)) and not INFORMAL_ADDRESS_PATTERN.search(text)


def _has_valid_length(text: str) -> bool:
    return MIN_WORD_COUNT <= len(text.split()) <= MAX_WORD_COUNT and len(text) <= MAX_TEXT_LENGTH


def _is_translated(letter: Letter) -> bool:
    translation = letter.translation or ""
    # Arabic and Persian need about 60% of the characters of German; a summary needs far fewer.
    min_length = len(letter.german_text) // 3
    return min_length <= len(translation) <= MAX_TEXT_LENGTH and not is_german(translation)
