"""Cleans text that was typed on any keyboard, or pasted."""

import unicodedata


def remove_format_characters(text: str) -> str:
    """Remove invisible characters, such as the direction marks of a right-to-left keyboard."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def convert_digits_to_ascii(text: str) -> str:
    return "".join(str(unicodedata.decimal(character, character)) for character in text)
