"""Serializer fields that turn typed or pasted text into its clean form."""

import unicodedata
from typing import Any

from rest_framework import serializers

from bleibe.accounts.models import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, normalize_email
from bleibe.accounts.sign_in import CODE_LENGTH
from bleibe.core.text import convert_digits_to_ascii, remove_format_characters

NAME_PUNCTUATION = " -.,'’"


class EmailAddressField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return normalize_email(remove_format_characters(super().to_internal_value(data)))


class SignInCodeField(serializers.CharField):
    """Six digits of any script, optionally grouped with spaces or hyphens."""

    default_error_messages = {"invalid_format": f"The code has {CODE_LENGTH} digits."}

    def __init__(self) -> None:
        super().__init__(max_length=20)

    def to_internal_value(self, data: Any) -> str:
        text = remove_format_characters(super().to_internal_value(data))
        digits = "".join(text.replace("-", "").split())
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            self.fail("invalid_format")
        return convert_digits_to_ascii(digits)


class LatinNameField(serializers.CharField):
    """The name as on the ID. It signs a German letter, so a lister must be able to read it."""

    default_error_messages = {"name_not_latin": "Write the name in Latin letters, as on the ID."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_DISPLAY_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = remove_format_characters(super().to_internal_value(data))
        name = " ".join(unicodedata.normalize("NFC", text).split())
        # Some accents, as in Yoruba names, have no precomposed form.
        letters = [
            character
            for character in name
            if character not in NAME_PUNCTUATION and not unicodedata.combining(character)
        ]
        if not letters or not all(_is_latin_letter(letter) for letter in letters):
            self.fail("name_not_latin")
        return name


def _is_latin_letter(character: str) -> bool:
    return character.isalpha() and unicodedata.name(character, "").startswith("LATIN ")
