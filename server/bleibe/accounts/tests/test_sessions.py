from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import AccessToken

from bleibe.accounts.models import Session, SignInCode
from bleibe.accounts.sessions import create_session
from bleibe.accounts.tasks import delete_expired_credentials
from bleibe.accounts.tests.sign_in_steps import request_code


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Bearer ä", "Basic YTpi"])
def test_request_without_a_valid_token_is_unauthenticated(api_client, authorization):
    response = api_client.get("/account", headers={"Authorization": authorization})

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


def test_signed_token_without_a_session_row_is_refused(api_client, user):
    token = AccessToken.for_user(user)

    response = api_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 200), (181, 401)])
def test_session_lasts_180_days(user_client, time_machine, age_days, expected_status):
    time_machine.shift(timedelta(days=age_days))

    assert user_client.get("/account").status_code == expected_status


def test_authentication_takes_one_query(user_client, django_assert_num_queries):
    with django_assert_num_queries(1):
        user_client.get("/account")


def test_nightly_job_deletes_only_expired_sessions(user, time_machine):
    create_session(user=user)
    time_machine.shift(timedelta(days=181))
    current_token = AccessToken(create_session(user=user))

    delete_expired_credentials()

    assert Session.objects.get().jti == current_token["jti"]


def test_nightly_job_deletes_only_expired_codes(api_client, time_machine):
    request_code(api_client, "expired@example.test")
    time_machine.shift(timedelta(minutes=61))
    request_code(api_client, "current@example.test")

    delete_expired_credentials()

    assert SignInCode.objects.get().email == "current@example.test"
