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

    def format_text(self, key: str, /, **values: object) -> str:
        """Fill the `{placeholder}` fields of the template `key`. Values are inserted verbatim."""
        return self.templates[key].format(**values)

    def format_plural(self, key: str, /, *, count: int, **values: object) -> str:
        """Format `<key>_<CLDR plural category of count>`, such as `adults_few`."""
        category = Locale(self.language).plural_form(count)
        return self.format_text(f"{key}_{category}", count=count, **values)


@cache
def load_catalog(app_label: str, language: str) -> Catalog:
    """Return the catalog of `app_label` in `language`, or in English if it has no such file."""
    path = Path(apps.get_app_config(app_label).path, "catalogs", f"{language}.json")
    if language != Language.ENGLISH and not path.exists():
        return load_catalog(app_label, Language.ENGLISH)
    return Catalog(language=str(language), templates=json.loads(path.read_text(encoding="utf-8")))
