"""Advisory signals in German and English text. Spelling and grammar are never a signal."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from bleibe.text_signals.discrimination_rules import DISCRIMINATION_RULES
from bleibe.text_signals.payment_rules import PAYMENT_RULES
from bleibe.text_signals.rules import Rule, TextSignal
from bleibe.text_signals.sentences import normalize_text, remove_negated_clauses, split_sentences

ALL_RULES = {**PAYMENT_RULES, TextSignal.DISCRIMINATION: DISCRIMINATION_RULES}


@dataclass(frozen=True)
class Finding:
    signal: TextSignal
    sentence: str


def find_signals(
    text: str, *, rules_by_signal: Mapping[TextSignal, Sequence[Rule]] = ALL_RULES
) -> list[Finding]:
    """Return each signal of `text` once, with the first sentence that shows it."""
    findings: dict[TextSignal, Finding] = {}
    for sentence in split_sentences(text):
        normalized_text = normalize_text(sentence)
        affirmative_text = remove_negated_clauses(normalized_text)
        for signal, rules in rules_by_signal.items():
            if signal not in findings and any(
                rule.matches(text=normalized_text, affirmative_text=affirmative_text)
                for rule in rules
            ):
                findings[signal] = Finding(signal, sentence)
    return [findings[signal] for signal in rules_by_signal if signal in findings]


def detect_payment_signals(text: str) -> list[TextSignal]:
    """Return the signals that warn the reader of a message."""
    return [finding.signal for finding in find_signals(text, rules_by_signal=PAYMENT_RULES)]
