"""Texts for users, from the flat JSON files `bleibe/<app>/catalogs/<language>.json`."""

import json
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from babel import Locale
from django.apps import apps

from bleibe.core.languages import Language


@dataclass(frozen=True)
class Catalog:
    language: str
    templates: dict[str, str]

    @property
    def locale(self) -> str:
        """The Babel locale for numbers and dates. Plain "en" puts the month before the day."""
        return "en_GB" if self.language == Language.ENGLISH else self.language

    def format_text(self, key: str, /, **values: object) -> str:
        """Fill the `{placeholder}` fields of the template `key`. Values are inserted verbatim."""
        return self.templates[key].format(**values)

    def format_plural(self, key: str, /, *, count: int, **values: object) -> str:
        """Format `<key>_<CLDR plural category of count>`, such as `adults_few`."""
        category = Locale(self.language).plural_form(count)
        return self.format_text(f"{key}_{category}", count=count, **values)


@cache
def load_catalog(app_label: str, language: str) -> Catalog:
    path = Path(apps.get_app_config(app_label).path, "catalogs", f"{language}.json")
    return Catalog(language=str(language), templates=json.loads(path.read_text(encoding="utf-8")))
