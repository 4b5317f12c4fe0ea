import pytest
from django.db import OperationalError
from rest_framework import serializers

from bleibe.core.error_handlers import handle_exception


def test_health_needs_no_session(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("failure", "expected_status", "expected_code"),
    [(OperationalError, 503, "service_unavailable"), (RuntimeError, 500, "server_error")],
)
def test_failure_is_reported_without_its_details(
    api_client, monkeypatch, failure, expected_status, expected_code
):
    def raise_failure(*_):
        raise failure("internal detail")

    monkeypatch.setattr("bleibe.core.views.HealthView.get", raise_failure)
    api_client.raise_request_exception = False

    response = api_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert "internal detail" not in response.text


@pytest.mark.parametrize("path", ["/unknown", "/account/"])
def test_unknown_route_is_a_json_404(api_client, path):
    response = api_client.get(path)

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not found."}


def test_unknown_host_is_a_json_400(api_client):
    response = api_client.get("/health", headers={"Host": "other.example"})

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


def test_unsupported_method_is_refused(api_client):
    assert api_client.put("/health").json()["code"] == "method_not_allowed"


def test_accept_header_is_ignored(api_client):
    assert api_client.get("/health", headers={"Accept": "image/*"}).status_code == 200


@pytest.mark.parametrize(
    ("body", "content_type", "expected_code"),
    [
        (b"{", "application/json", "parse_error"),
        (b"\xff", "application/json", "parse_error"),
        (b"[" * 100_000, "application/json", "parse_error"),
        (b"[]", "application/json", "invalid_input"),
        (b"null", "application/json", "invalid_input"),
        (b"language=de", "text/plain", "unsupported_media_type"),
    ],
    ids=["truncated", "not UTF-8", "deeply nested", "array", "null", "not JSON"],
)
def test_malformed_body_is_refused(user_client, body, content_type, expected_code):
    response = user_client.patch("/account", body, content_type=content_type)

    assert response.json()["code"] == expected_code


def test_each_invalid_field_gets_one_error():
    class ExampleSerializer(serializers.Serializer):
        name = serializers.CharField()
        counts = serializers.ListField(child=serializers.IntegerField(min_value=1))

    serializer = ExampleSerializer(data={"counts": [1, 0, "x"]})
    serializer.is_valid()

    body = handle_exception(serializers.ValidationError(serializer.errors), {}).data

    assert body["code"] == "invalid_input"
    assert {name: error["code"] for name, error in body["fieldErrors"].items()} == {
        "name": "required",
        "counts": "min_value",
    }


def test_lone_surrogate_as_a_choice_is_a_field_error(user_client):
    body = r'{"language": "\ud800"}'

    response = user_client.patch("/account", body, content_type="application/json")

    assert response.json()["fieldErrors"]["language"]["code"] == "invalid_choice"
