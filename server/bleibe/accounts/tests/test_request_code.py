from datetime import timedelta

import pytest

from bleibe.accounts.models import SignInCode, User
from bleibe.accounts.tests.factories import UserFactory
from bleibe.accounts.tests.sign_in_steps import (
    EMAIL,
    find_code,
    obtain_code,
    request_code,
    verify_code,
)


def test_code_that_arrives_over_smtp_signs_the_user_in(api_client, smtp_server):
    request_code(api_client)
    (message,) = smtp_server.messages

    token = verify_code(api_client, find_code(message.get_content())).json()["token"]

    assert message["To"] == EMAIL
    account = api_client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()
    assert account["email"] == EMAIL


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "valid for 10 minutes"), ("de", "10 Minuten gültig"), ("ar", "صالح لمدة 10 دقائق")],
)
def test_mail_is_in_the_chosen_language(api_client, smtp_server, language, expected_text):
    request_code(api_client, language=language)

    assert expected_text in smtp_server.messages[0].get_content()


def test_response_does_not_show_whether_an_account_exists(api_client):
    UserFactory(email=EMAIL)

    responses = [request_code(api_client, email) for email in (EMAIL, "unknown@example.test")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_requesting_a_code_creates_no_account(api_client):
    request_code(api_client)

    assert User.objects.count() == 0


def test_code_is_stored_only_as_a_hash(api_client):
    code = obtain_code(api_client)

    code_hash = SignInCode.objects.get().code_hash
    assert len(code_hash) == 64
    assert code not in SignInCode.objects.values_list().get()


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [
        ("", "blank"),
        ("olena", "invalid"),
        ("olena@example.test\nBcc: other@example.test", "invalid"),
        (f"{'a' * 250}@example.test", "max_length"),
    ],
)
def test_malformed_address_is_refused(api_client, mailoutbox, email, expected_code):
    response = request_code(api_client, email)

    assert response.json()["fieldErrors"]["email"]["code"] == expected_code
    assert mailoutbox == []


def test_unsupported_language_is_refused(api_client):
    response = request_code(api_client, language="es")

    assert response.json()["fieldErrors"]["language"]["code"] == "invalid_choice"


def test_revoked_token_does_not_prevent_signing_in_again(api_client):
    response = request_code(api_client, headers={"Authorization": "Bearer revoked"})

    assert response.status_code == 204


def test_unreachable_mail_server_is_reported(api_client, smtp_server):
    smtp_server.stop()

    response = request_code(api_client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_failed_mail_leaves_the_previous_code_valid(api_client, smtp_server):
    request_code(api_client)
    smtp_server.stop()
    request_code(api_client)

    response = verify_code(api_client, find_code(smtp_server.messages[0].get_content()))

    assert response.status_code == 200


def test_address_that_the_mail_server_refuses_is_a_field_error(api_client, smtp_server):
    smtp_server.refused_addresses.add(EMAIL)

    response = request_code(api_client)

    assert response.json()["fieldErrors"]["email"]["code"] == "undeliverable"


def test_sixth_code_for_one_address_is_throttled_across_clients(api_client, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    for index in range(5):
        request_code(api_client, headers={"X-Forwarded-For": f"192.0.2.{index}"})
    time_machine.shift(timedelta(minutes=20))

    response = request_code(api_client, EMAIL.upper(), headers={"X-Forwarded-For": "192.0.2.99"})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert response["Retry-After"] == "2400"


def test_address_throttle_ends_after_an_hour(api_client, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    for _ in range(5):
        request_code(api_client)
    time_machine.shift(timedelta(hours=1))

    assert request_code(api_client).status_code == 204


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"),
    [("192.0.2.1", 429), ("198.51.100.7, 192.0.2.1", 429), ("192.0.2.2", 204)],
    ids=["same client", "same client with a forged entry", "other client behind the proxy"],
)
def test_client_throttle_counts_the_address_that_the_proxy_saw(
    api_client, forwarded_for, expected_status
):
    for index in range(30):
        request_code(api_client, f"{index}@example.test", headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(api_client, headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status
