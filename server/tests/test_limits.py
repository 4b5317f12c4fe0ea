"""Every input field and every costly route has a stated limit."""

import pytest
import yaml
from rest_framework.throttling import ScopedRateThrottle

from bleibe.core.converters import ID_PATTERN
from tests.processes import SERVER_DIRECTORY

DOCUMENT = yaml.safe_load((SERVER_DIRECTORY / "openapi.yaml").read_text())
LIMIT_KEYWORDS_BY_TYPE = {
    "array": {"maxItems"},
    "integer": {"minimum", "maximum"},
    "number": {"minimum", "maximum"},
    "string": {"maxLength"},
}
# The size of a file is limited by the upload service.
BOUNDED_FORMATS = {"binary", "date", "date-time", "time"}

# Each sends mail, calls another service, handles a file or gives another person work.
COSTLY_ROUTES = [
    "POST /auth/request-code",
    "POST /auth/verify",
    "POST /billing/purchases",
    "POST /media",
    "GET /documents/1/file",
    "POST /listings/1/submit",
    "POST /letters",
    "POST /applications",
    "POST /applications/1/messages",
    "PUT /applications/1/viewing",
    "POST /applications/1/reply-translation",
    "POST /translations",
    "POST /reports",
    "GET /account/export",
]


def list_input_schemas():
    """Yield `(name, schema)`. Path parameters are left out: the URL patterns bound them."""
    for operations in DOCUMENT["paths"].values():
        for operation in operations.values():
            for parameter in operation.get("parameters", []):
                if parameter["in"] != "path":
                    yield f"{operation['operationId']}.{parameter['name']}", parameter["schema"]
            for content in operation.get("requestBody", {}).get("content", {}).values():
                yield operation["operationId"], content["schema"]


def find_unlimited_fields(name, schema):
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if not has_limit(schema):
        yield name
    for property_name, property_schema in schema.get("properties", {}).items():
        yield from find_unlimited_fields(f"{name}.{property_name}", property_schema)
    for member_schema in schema.get("allOf", []) + schema.get("oneOf", []):
        yield from find_unlimited_fields(name, member_schema)
    if "items" in schema:
        yield from find_unlimited_fields(f"{name}[]", schema["items"])


def has_limit(schema):
    return (
        "enum" in schema
        or schema.get("format") in BOUNDED_FORMATS
        or schema.get("pattern") == f"^{ID_PATTERN}$"
        or LIMIT_KEYWORDS_BY_TYPE.get(schema.get("type"), set()) <= schema.keys()
    )


def test_every_text_list_and_number_of_a_request_has_a_limit():
    unlimited_fields = [
        field
        for name, schema in list_input_schemas()
        for field in find_unlimited_fields(name, schema)
    ]

    assert unlimited_fields == []


def test_audit_finds_a_nested_text_without_a_limit():
    tags_schema = {"type": "array", "maxItems": 3, "items": {"type": "string"}}

    fields = find_unlimited_fields("body", {"type": "object", "properties": {"tags": tags_schema}})

    assert list(fields) == ["body.tags[]"]


@pytest.mark.parametrize("route", COSTLY_ROUTES)
def test_costly_route_is_throttled(user_client, settings, monkeypatch, route):
    rates = dict.fromkeys(settings.THROTTLE_RATES, "1/hour")
    monkeypatch.setattr(ScopedRateThrottle, "THROTTLE_RATES", rates)

    user_client.generic(*route.split())
    response = user_client.generic(*route.split())

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
