"""Folds the spellings of a city name to one key: München, Muenchen and MUNCHEN give "munchen"."""

import re

from anyascii import anyascii

WORD_PATTERN = re.compile(r"[a-z0-9]+")
UMLAUT_DIGRAPH_PATTERN = re.compile(r"(?<=[aou])e")
WORD_ABBREVIATIONS = {"sankt": "st", "saint": "st"}


def split_name_words(name: str) -> list[str]:
    # Apostrophes are dropped: the transliteration writes one for a Cyrillic soft sign.
    ascii_name = anyascii(name).lower().replace("'", "").replace("`", "")
    return [
        UMLAUT_DIGRAPH_PATTERN.sub("", WORD_ABBREVIATIONS.get(word, word))
        for word in WORD_PATTERN.findall(ascii_name)
    ]


def build_name_key(name: str) -> str:
    return "".join(split_name_words(name))
