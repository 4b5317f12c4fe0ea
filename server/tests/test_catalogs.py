"""Every language has a catalog with the keys and placeholders of the app's English one."""

import json
import re
from pathlib import Path

import pytest
from babel import Locale

from bleibe.core.languages import Language

CATALOG_PATHS = [
    directory / f"{language}.json"
    for directory in sorted(Path(__file__).parent.parent.glob("bleibe/*/catalogs"))
    for language in Language.values
]
PLURAL_SUFFIX = re.compile(r"_(zero|one|two|few|many|other)$")

pytestmark = pytest.mark.parametrize(
    "path", CATALOG_PATHS, ids=lambda path: f"{path.parent.parent.name}/{path.stem}"
)


def read_templates(path):
    return json.loads(path.read_text(encoding="utf-8"))


def get_placeholders_by_key(path):
    """A plural form may spell its number out, so `count` is not compared."""
    placeholders = {}
    for key, template in read_templates(path).items():
        names = set(re.findall(r"{(\w+)}", template)) - {"count"}
        placeholders.setdefault(PLURAL_SUFFIX.sub("", key), set()).update(names)
    return placeholders


def test_catalog_has_the_english_keys_and_placeholders(path):
    assert get_placeholders_by_key(path) == get_placeholders_by_key(path.with_stem("en"))


def test_plural_has_every_form_that_a_whole_number_needs(path):
    keys = set(read_templates(path))
    categories = {Locale(path.stem).plural_form(count) for count in range(200)}
    plural_keys = {PLURAL_SUFFIX.sub("", key) for key in keys if PLURAL_SUFFIX.search(key)}

    assert {f"{key}_{category}" for key in plural_keys for category in categories} - keys == set()
