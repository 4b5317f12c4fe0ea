from datetime import UTC, datetime

import pytest

from bleibe.accounts.tests.factories import UserFactory

PLAN_FIELDS = ("plan", "planExpiresAt", "remainingQuota", "monthlyQuota", "photoLimit")


def get_plan_fields(client):
    account = client.get("/account").json()
    return tuple(account[field_name] for field_name in PLAN_FIELDS)


def test_free_account_has_the_free_limits(user_client):
    assert get_plan_fields(user_client) == ("free", None, 3, 3, 10)


@pytest.mark.parametrize(
    ("now", "expected_fields"),
    [
        ("2027-03-10T11:59:59Z", ("plus", "2027-03-10T12:00:00Z", None, None, 30)),
        ("2027-03-10T12:00:00Z", ("free", None, 3, 3, 10)),
    ],
)
def test_plus_limits_end_at_the_moment_of_expiry(create_client, time_machine, now, expected_fields):
    time_machine.move_to(now, tick=False)
    user = UserFactory(plus=True, plan_expires_at=datetime(2027, 3, 10, 12, tzinfo=UTC))

    assert get_plan_fields(create_client(user)) == expected_fields


@pytest.mark.parametrize(
    ("now", "expected_quota"), [("2027-01-31T22:59:59Z", 1), ("2027-01-31T23:00:00Z", 3)]
)
def test_letter_quota_resets_at_midnight_in_berlin(
    create_client, time_machine, now, expected_quota
):
    time_machine.move_to(now, tick=False)
    client = create_client(UserFactory(letters_month_key="2027-01", letters_used_month=2))

    assert client.get("/account").json()["remainingQuota"] == expected_quota


@pytest.mark.parametrize(("letter_writer", "expected"), [("", False), ("module.writer", True)])
def test_account_says_whether_a_letter_writer_is_configured(
    user_client, settings, letter_writer, expected
):
    settings.LETTER_WRITER = letter_writer

    assert user_client.get("/account").json()["isLetterWriterAvailable"] is expected


def test_changing_the_language_keeps_the_name(user_client):
    user_client.patch("/account", {"language": "ar"})

    account = user_client.get("/account").json()
    assert (account["language"], account["displayName"]) == ("ar", "Olena Kovalenko")


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [
        ("  Ayşe   Yılmaz ", "Ayşe Yılmaz"),
        ("Łukasz O’Brien-Weiß Jr.", "Łukasz O’Brien-Weiß Jr."),
        ("Nguyễn Thị Đào", "Nguyễn Thị Đào"),
        ("Jose\u0301 Garci\u0301a", "José García"),
        ("\u200fOmar\nHaddad\u200e", "Omar Haddad"),
    ],
)
def test_name_in_latin_letters_is_stored_clean(user_client, typed_name, expected_name):
    user_client.patch("/account", {"displayName": typed_name})

    assert user_client.get("/account").json()["displayName"] == expected_name


@pytest.mark.parametrize(
    ("typed_name", "expected_code"),
    [
        ("Олена Коваленко", "name_not_latin"),
        ("عمر حداد", "name_not_latin"),
        ("Olena 2", "name_not_latin"),
        ("...", "name_not_latin"),
        ("  ", "blank"),
        ("a" * 81, "max_length"),
    ],
)
def test_unusable_name_is_refused_with_its_cause(user_client, typed_name, expected_code):
    response = user_client.patch("/account", {"displayName": typed_name})

    assert response.json()["fieldErrors"]["displayName"]["code"] == expected_code


def test_client_cannot_set_the_plan_the_moderator_flag_or_the_address(user_client):
    original_account = user_client.get("/account").json()

    user_client.patch(
        "/account",
        {
            "plan": "plus",
            "planExpiresAt": "2099-01-01T00:00:00Z",
            "isModerator": True,
            "email": "other@example.test",
        },
    )

    assert user_client.get("/account").json() == original_account


def test_sign_out_revokes_the_session_at_once(user_client):
    assert user_client.post("/auth/sign-out").status_code == 204
    assert user_client.get("/account").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(create_client, user, user_client):
    create_client(user).post("/auth/sign-out")

    assert user_client.get("/account").status_code == 200
