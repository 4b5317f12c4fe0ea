from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from rest_framework.test import APIClient

from bleibe.accounts.tests.factories import UserFactory
from bleibe.accounts.tests.sign_in_steps import EMAIL, get_wrong_code, obtain_code, verify_code


def verify_in_parallel(code, *, request_count):
    def verify(_):
        try:
            return verify_code(APIClient(), code).json().get("code", "signed_in")
        finally:
            connection.close()

    with ThreadPoolExecutor(request_count) as executor:
        return Counter(executor.map(verify, range(request_count)))


def test_first_sign_in_creates_a_free_account_in_the_chosen_language(api_client):
    code = obtain_code(api_client, language="uk")

    account = verify_code(api_client, code).json()["user"]

    assert (account["language"], account["plan"], account["displayName"]) == ("uk", "free", None)


@pytest.mark.parametrize("typed_email", [" Olena@Example.TEST ", "\u200folena@example.test\u200e"])
def test_address_as_typed_reaches_the_existing_account(api_client, typed_email):
    user = UserFactory(email=EMAIL)
    code = obtain_code(api_client, typed_email)

    assert verify_code(api_client, code, typed_email).json()["user"]["id"] == str(user.pk)


def test_sign_in_stores_the_language_that_was_chosen_for_it(api_client):
    UserFactory(email=EMAIL, language="en")
    code = obtain_code(api_client, language="ar")

    assert verify_code(api_client, code).json()["user"]["language"] == "ar"


@pytest.mark.parametrize("typed_code", ["012 345", "012-345", "٠١٢٣٤٥", "۰۱۲۳۴۵", "\u200f012345\n"])
def test_code_is_accepted_as_typed_or_pasted(api_client, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)
    obtain_code(api_client)

    assert verify_code(api_client, typed_code).status_code == 200


@pytest.mark.parametrize("typed_code", ["12345", "1234567", "12345a"])
def test_code_that_is_not_six_digits_is_a_field_error(api_client, typed_code):
    response = verify_code(api_client, typed_code)

    assert response.json()["fieldErrors"]["code"]["code"] == "invalid_format"


def test_wrong_code_is_refused(api_client):
    response = verify_code(api_client, get_wrong_code(obtain_code(api_client)))

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


def test_code_does_not_work_for_another_address(api_client):
    response = verify_code(api_client, obtain_code(api_client), "other@example.test")

    assert response.json()["code"] == "code_expired"


def test_code_works_once(api_client):
    code = obtain_code(api_client)
    verify_code(api_client, code)

    assert verify_code(api_client, code).json()["code"] == "code_expired"


def test_new_code_replaces_the_previous_one(api_client, monkeypatch):
    random_values = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    obtain_code(api_client)
    obtain_code(api_client)

    assert verify_code(api_client, "111111").json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_seconds", "expected_error"), [(599, None), (600, "code_expired")])
def test_code_is_valid_for_ten_minutes(api_client, time_machine, age_seconds, expected_error):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    code = obtain_code(api_client)
    time_machine.shift(timedelta(seconds=age_seconds))

    assert verify_code(api_client, code).json().get("code") == expected_error


@pytest.mark.parametrize(("failure_count", "expected_error"), [(4, None), (5, "too_many_attempts")])
def test_code_allows_five_attempts(api_client, failure_count, expected_error):
    code = obtain_code(api_client)
    for _ in range(failure_count):
        verify_code(api_client, get_wrong_code(code))

    assert verify_code(api_client, code).json().get("code") == expected_error


def test_sixty_first_attempt_of_one_client_is_throttled(api_client):
    for index in range(60):
        verify_code(api_client, "000000", f"{index}@example.test")

    assert verify_code(api_client, "000000").status_code == 429


@pytest.mark.django_db(transaction=True)
def test_parallel_wrong_codes_get_five_attempts_in_total(api_client):
    wrong_code = get_wrong_code(obtain_code(api_client))

    outcomes = verify_in_parallel(wrong_code, request_count=12)

    assert outcomes == {"invalid_code": 5, "too_many_attempts": 7}


@pytest.mark.django_db(transaction=True)
def test_parallel_uses_of_one_code_create_one_session(api_client):
    outcomes = verify_in_parallel(obtain_code(api_client), request_count=5)

    assert outcomes == {"signed_in": 1, "code_expired": 4}
