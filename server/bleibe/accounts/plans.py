"""The limits of the free and the Plus plan."""

from zoneinfo import ZoneInfo

from django.utils import timezone

from bleibe.accounts.models import User

FREE_LETTERS_PER_MONTH = 3
FREE_PHOTO_LIMIT = 10
PLUS_PHOTO_LIMIT = 30
QUOTA_TIME_ZONE = ZoneInfo("Europe/Berlin")


def get_photo_limit(user: User) -> int:
    return PLUS_PHOTO_LIMIT if user.has_plus else FREE_PHOTO_LIMIT


def get_monthly_letter_limit(user: User) -> int | None:
    return None if user.has_plus else FREE_LETTERS_PER_MONTH


def get_current_month_key() -> str:
    """Return the quota month as YYYY-MM."""
    return timezone.now().astimezone(QUOTA_TIME_ZONE).strftime("%Y-%m")


def get_remaining_letter_count(user: User) -> int | None:
    """Return how many AI letters `user` has left this month, or None if there is no limit."""
    if user.has_plus:
        return None
    if user.letters_month_key != get_current_month_key():
        return FREE_LETTERS_PER_MONTH
    return max(0, FREE_LETTERS_PER_MONTH - user.letters_used_month)
