from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
from django.utils import timezone

from bleibe.applications.tests.parallel import run_in_parallel
from bleibe.letters.tests.requests import fetch_remaining_quota, post_letter, serve_reply
from bleibe.profiles.tests.factories import SeekerFactory

USED_QUOTA = {"letters_month_key": "2027-01", "letters_used_month": 3}


@pytest.fixture(autouse=True)
def _serve_valid_letter(model_server):
    serve_reply(model_server)


def test_regenerations_count_against_the_quota(user_client, listing):
    responses = [post_letter(user_client, listing) for _ in range(3)]

    assert [response.json()["remainingQuota"] for response in responses] == [2, 1, 0]


def test_fourth_letter_is_refused_without_a_model_call(create_client, listing, model_server):
    response = post_letter(create_client(SeekerFactory(**USED_QUOTA)), listing)

    assert (response.status_code, response.json()["code"]) == (402, "letter_quota_exceeded")
    assert model_server.log == []


@pytest.mark.parametrize(
    ("utc_hour", "expected_status_code", "expected_remaining_quota"), [(22, 402, 0), (23, 200, 2)]
)
def test_quota_resets_at_midnight_in_berlin(
    create_client, listing, time_machine, utc_hour, expected_status_code, expected_remaining_quota
):
    time_machine.move_to(datetime(2027, 1, 31, utc_hour, 30, tzinfo=UTC))
    client = create_client(SeekerFactory(**USED_QUOTA))

    assert post_letter(client, listing).status_code == expected_status_code
    assert fetch_remaining_quota(client) == expected_remaining_quota


def test_plus_has_no_limit(create_client, listing):
    response = post_letter(create_client(SeekerFactory(plus=True, **USED_QUOTA)), listing)

    assert (response.status_code, response.json()["remainingQuota"]) == (200, None)


def test_expired_plus_has_the_free_limit(create_client, listing):
    expired_at = timezone.now() - timedelta(seconds=1)
    client = create_client(SeekerFactory(plan="plus", plan_expires_at=expired_at, **USED_QUOTA))

    assert post_letter(client, listing).status_code == 402


def test_crash_of_the_writer_is_not_counted(user_client, listing, monkeypatch):
    def exit_process(**arguments):
        raise SystemExit

    monkeypatch.setattr("bleibe.letters.model_writer.write_letter", exit_process)

    with pytest.raises(SystemExit):
        post_letter(user_client, listing)

    assert fetch_remaining_quota(user_client) == 3


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("concurrency_limit", [1, 20])
def test_twenty_parallel_requests_deliver_three_letters(
    settings, create_client, user, listing, concurrency_limit
):
    settings.LETTER_MODEL_CONCURRENCY_LIMIT = concurrency_limit

    responses = run_in_parallel(
        [partial(post_letter, create_client(user), listing) for _ in range(20)]
    )

    assert sorted(response.status_code for response in responses) == [200] * 3 + [402] * 17
