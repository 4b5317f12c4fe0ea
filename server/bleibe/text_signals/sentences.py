"""Splits German or English text into sentences, and finds the scope of their negations."""

import re
import unicodedata

from bleibe.text_signals.rules import compile_words

TRANSLITERATIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue", "’": "", "'": "", "`": ""})
# A full stop after a day of the month or an abbreviation does not end the sentence.
SENTENCE_END = re.compile(
    r"(?<=[.!?])(?<!\b\d\.)(?<!\b\d\d\.)(?<!\b\w\.)(?<!\bca\.)(?<!\bbzw\.)(?<!\binkl\.)\s+|\n+"
)
CLAUSE_BOUNDARY = re.compile(
    r"[,;()]| [-–—] "
    r"| (?=(?:aber|sondern|daher|deshalb|deswegen|darum|also|weil|denn|da ich"
    r"|but|so|therefore|because|since|as i|just|instead) )"
    r"| (?=(?:und|and) (?:ich|wir|sie|du|bitte|kann|koennen|werde|schicke|sende|es|die|der|das"
    r"|i|we|you|ill|im|please|can|cannot|cant|will|wont|am|the|nicht|kein\w*|not|no|unable) )"
)
NEGATION = compile_words(
    r"kein\w*|nicht|nichts|nie|niemals|niemand\w*|weder|ausgeschlossen|abgelehnt|lehnen? .* ab"
    r"|entfaellt|verzichten?|ohne(?! (?:\w+ )?(?:besichtig|risiko|problem|sie|die|zu)\w*)"
    r"|no(?! (?:problem|risk|worries|later))|not|never|nothing|nobody|none|neither|nor|refuse"
    r"|without(?! (?:\w+ )?(?:view|seeing|visit|risk|delay|problem)\w*)"
    r"|cannot|(?:do|does|did|wo|would|ca|should|must|is|are|need)nt"
)
# "Wir verlangen nie, dass Sie zahlen" and "No cheques, vouchers or Bitcoin" negate both parts.
DEPENDENT_CLAUSE = re.compile(
    r"(?:dass|that|wie|like|such as|auch|noch|schon gar)\b"
    r"|(?!um\b).*\bzu (?:zahlen|bezahlen|ueberweisen|leisten|schicken|senden)\b"
    r"|(?:\S+ ){1,3}(?:oder|or|noch|nor) (?:\S+ ?){1,4}$"
    r"|(?:western union|moneygram|bitcoin|krypto\w*|crypto\w*|gift cards?)\W*$"
)
SCAM_WARNING = compile_words(
    r"betrueger\w*|(?:ist|waere|um) (?:\w+ )?betrug|betrugsmasche|vorsicht (?:vor|bei)|warnen?"
    r"|unserioes\w*|scammers?|fraudsters?|(?:is|its|thats) (?:\w+ )?(?<!not )a scam|beware"
)


def split_sentences(text: str) -> list[str]:
    return [sentence.strip() for sentence in SENTENCE_END.split(text) if sentence.strip()]


def normalize_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold().translate(TRANSLITERATIONS)
    return " ".join(folded_text.split())


def remove_negated_clauses(sentence: str) -> str:
    """Return what the normalised `sentence` affirms. A warning about scams affirms nothing."""
    if SCAM_WARNING.search(sentence):
        return ""
    affirmative_clauses = []
    is_negated = False
    for clause in filter(None, map(str.strip, CLAUSE_BOUNDARY.split(sentence))):
        inherits_negation = is_negated and DEPENDENT_CLAUSE.match(clause) is not None
        is_negated = inherits_negation or NEGATION.search(clause) is not None
        if not is_negated:
            affirmative_clauses.append(clause)
    return " ".join(affirmative_clauses)
