import pytest
from django.core.exceptions import ImproperlyConfigured

from config.environment import get_public_url


def test_default_is_the_first_exact_host_over_https():
    assert get_public_url([".example.test", "api.example.test"]) == "https://api.example.test"


def test_variable_overrides_the_default(monkeypatch):
    monkeypatch.setenv("PUBLIC_URL", "https://example.test:8443/")

    assert get_public_url(["api.example.test"]) == "https://example.test:8443"


def test_variable_is_required_beside_wildcard_hosts():
    with pytest.raises(ImproperlyConfigured, match="PUBLIC_URL"):
        get_public_url(["*"])
