"""The letter writer that LETTER_WRITER names when LETTER_MODEL_URL is set."""

import logging

from bleibe.letters.facts import Letter, LetterFacts, apply_regional_spelling
from bleibe.letters.model_client import InvalidModelReplyError, request_text_fields
from bleibe.letters.output_checks import Violation, find_violations
from bleibe.letters.prompt import GERMAN_FIELD, TRANSLATION_FIELD, build_messages, get_reply_fields

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 2


def write_letter(*, facts: LetterFacts, deadline: float) -> Letter:
    violations: list[Violation] = []
    for _ in range(MAX_ATTEMPT_COUNT):
        try:
            letter = _request_letter(facts, violations, deadline)
        except InvalidModelReplyError as error:
            logger.warning("Model reply rejected: %s", error)
            continue
        violations = find_violations(letter, facts)
        if not violations:
            return apply_regional_spelling(letter, facts)
        logger.warning("Letter rejected: %s", ", ".join(violation.name for violation in violations))
    raise InvalidModelReplyError(f"No valid letter after {MAX_ATTEMPT_COUNT} attempts.")


def _request_letter(facts: LetterFacts, violations: list[Violation], deadline: float) -> Letter:
    fields = request_text_fields(
        messages=build_messages(facts, violations=violations),
        field_names=get_reply_fields(facts),
        deadline=deadline,
    )
    return Letter(german_text=fields[GERMAN_FIELD], translation=fields.get(TRANSLATION_FIELD))
