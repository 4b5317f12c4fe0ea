import pytest

from bleibe.core.catalogs import Catalog


def test_value_with_braces_stays_text():
    catalog = Catalog("en", {"greeting": "Hello {name}"})

    assert catalog.format_text("greeting", name="{name.__class__}") == "Hello {name.__class__}"


@pytest.mark.parametrize(
    ("count", "expected_text"), [(1, "1 pokój"), (22, "22 pokoje"), (12, "12 pokoi")]
)
def test_plural_follows_the_rules_of_the_language(count, expected_text):
    templates = {
        "rooms_one": "{count} pokój",
        "rooms_few": "{count} pokoje",
        "rooms_many": "{count} pokoi",
    }

    assert Catalog("pl", templates).format_plural("rooms", count=count) == expected_text
