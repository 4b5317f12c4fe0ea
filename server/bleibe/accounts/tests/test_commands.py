from datetime import UTC, datetime

import pytest
from django.core.management import CommandError, call_command

from bleibe.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


def test_set_moderator_sets_the_flag(user, user_client):
    call_command("set_moderator", user.email.upper())

    assert user_client.get("/account").json()["isModerator"] is True


def test_set_moderator_revokes_the_flag():
    user = UserFactory(is_moderator=True)

    call_command("set_moderator", user.email, "--revoke")

    user.refresh_from_db()
    assert user.is_moderator is False


def test_command_names_an_unknown_address():
    with pytest.raises(CommandError, match=r"unknown@example\.test"):
        call_command("set_moderator", "unknown@example.test")


@pytest.mark.parametrize(
    ("current_expiry", "expected_expiry"),
    [
        (None, datetime(2027, 3, 8, tzinfo=UTC)),
        (datetime(2027, 1, 1, tzinfo=UTC), datetime(2027, 3, 8, tzinfo=UTC)),
        (datetime(2027, 3, 10, tzinfo=UTC), datetime(2027, 3, 17, tzinfo=UTC)),
    ],
    ids=["free", "expired", "running"],
)
def test_grant_plus_adds_to_the_remaining_time(time_machine, current_expiry, expected_expiry):
    time_machine.move_to("2027-03-01T00:00:00Z", tick=False)
    user = UserFactory(plus=current_expiry is not None, plan_expires_at=current_expiry)

    call_command("grant_plus", user.email, "--days=7")

    user.refresh_from_db()
    assert (user.has_plus, user.plan_expires_at) == (True, expected_expiry)


@pytest.mark.parametrize("days", [0, -1, 3651])
def test_grant_plus_refuses_days_out_of_range(user, days):
    with pytest.raises(CommandError, match="between 1 and 3650"):
        call_command("grant_plus", user.email, f"--days={days}")
