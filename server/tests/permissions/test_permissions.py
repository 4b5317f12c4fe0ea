from urllib.parse import urlsplit

import pytest
from django.urls import URLResolver, get_resolver, resolve

from tests.permissions.placeholders import fill_placeholders
from tests.permissions.table import ROLES, TABLE

HTTP_METHODS = ("get", "post", "put", "patch", "delete")


def generate_cases():
    for request_line, statuses, *body in TABLE:
        for role, status in zip(ROLES, statuses, strict=True):
            arguments = (request_line, body[0] if body else None, role, status)
            yield pytest.param(*arguments, id=f"{request_line} as {role}")


def generate_routes(resolver):
    for entry in resolver.url_patterns:
        if isinstance(entry, URLResolver):
            yield from generate_routes(entry)
        else:
            methods = [name for name in HTTP_METHODS if hasattr(entry.callback.view_class, name)]
            yield from (f"{method.upper()} {entry.pattern}" for method in methods)


@pytest.mark.parametrize(("request_line", "body", "role", "expected_status"), [*generate_cases()])
def test_role_gets_its_status(
    request, api_client, create_client, request_line, body, role, expected_status
):
    get_fixture = request.getfixturevalue
    client = api_client if role == "anonymous" else create_client(get_fixture(role))
    method, path = fill_placeholders(request_line, get_fixture).split()
    body_format = "multipart" if path == "/media" else "json"

    response = getattr(client, method.lower())(
        path, fill_placeholders(body, get_fixture), format=body_format
    )

    assert response.status_code == expected_status, getattr(response, "data", None)


def test_every_route_has_a_row(request):
    request_lines = [fill_placeholders(row[0], request.getfixturevalue) for row in TABLE]
    covered_routes = {
        f"{method} {resolve(urlsplit(path).path).route}"
        for method, path in map(str.split, request_lines)
    }

    assert set(generate_routes(get_resolver())) == covered_routes
