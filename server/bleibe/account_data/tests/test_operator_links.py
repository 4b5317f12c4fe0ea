import pytest
from django.core.exceptions import ImproperlyConfigured

from config.environment import get_optional_link


def test_only_configured_links_are_returned(api_client, settings):
    settings.OPERATOR_CONTACT_URL = "mailto:help@example.test"
    settings.OPERATOR_TERMS_URL = ""
    settings.OPERATOR_PRIVACY_URL = "https://example.test/privacy"

    assert api_client.get("/operator-links").json() == {
        "contactUrl": "mailto:help@example.test",
        "termsUrl": None,
        "privacyUrl": "https://example.test/privacy",
    }


def test_link_without_a_scheme_stops_start_up(monkeypatch):
    monkeypatch.setenv("OPERATOR_TERMS_URL", "example.test/terms")

    with pytest.raises(ImproperlyConfigured, match="OPERATOR_TERMS_URL must start with https://"):
        get_optional_link("OPERATOR_TERMS_URL")
