"""What a signal is, and the form of the rules that detect one."""

import re

from django.db import models


class TextSignal(models.TextChoices):
    PAYMENT_BEFORE_VIEWING = "payment_before_viewing"
    KEYS_BY_POST = "keys_by_post"
    IRREVERSIBLE_PAYMENT = "irreversible_payment"
    LISTER_ABROAD = "lister_abroad"
    IBAN = "iban"
    DISCRIMINATION = "discrimination"


def compile_words(pattern: str) -> re.Pattern[str]:
    """Match `pattern` as whole words of normalised text: lower case, with ae, oe, ue and ss."""
    return re.compile(rf"\b(?:{pattern})\b")


def allow_words(max_count: int) -> str:
    """Return a pattern for the gap between two words, with up to `max_count` words in it."""
    return rf"(?: \S+){{0,{max_count}}} "


class Rule:
    """Matches a sentence that holds all of `patterns` and not `unless`.

    `patterns` see only the clauses without a negation, unless `includes_negation` is set: for
    wording whose negation is the signal, such as "no viewing without a deposit".
    """

    def __init__(self, *patterns: str, unless: str = "", includes_negation: bool = False) -> None:
        self.patterns = [compile_words(pattern) for pattern in patterns]
        self.exclusion = compile_words(unless) if unless else None
        self.includes_negation = includes_negation

    def matches(self, *, text: str, affirmative_text: str) -> bool:
        searched_text = text if self.includes_negation else affirmative_text
        return all(pattern.search(searched_text) for pattern in self.patterns) and not (
            self.exclusion and self.exclusion.search(text)
        )
