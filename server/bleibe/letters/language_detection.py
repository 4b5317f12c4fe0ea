"""Tells German from the app's other languages by the share of German function words."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W\d_]+")
MIN_FUNCTION_WORD_SHARE = 0.2

# Words that another supported language also uses often ("in", "an", "die", "des") are left out.
GERMAN_FUNCTION_WORDS = frozenset(
    re.findall(
        WORD_PATTERN,
        """
        aber als auch auf aus bei bereits bin bis bitte damit dann das dass dazu dem den denn der
        deshalb diese diesem diesen dieser dieses durch ein eine einem einen einer eines freue für
        gern gerne habe haben ich ihnen ihr ihre ihrem ihren ihrer ist kann kein keine können
        könnte mein meine meinem meinen meiner mich mir mit möchte möchten nach nicht noch nur oder
        ohne schon sehr seit sich sie sind sowie über um und uns unser unsere vom von vor wäre weil
        wenn werde werden wie wir wird würde würden zu zum zur
        """,
    )
)


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(text.lower())


def is_german(text: str) -> bool:
    words = split_words(text)
    function_word_count = sum(word in GERMAN_FUNCTION_WORDS for word in words)
    return function_word_count > len(words) * MIN_FUNCTION_WORD_SHARE


def has_non_latin_letters(text: str) -> bool:
    return any(
        character.isalpha()
        and not unicodedata.name(character, "").startswith(("LATIN", "MODIFIER"))
        for character in text
    )
