"""The monthly limit on AI letters.

A letter is counted after it has been written, so a failure or a crash leaves nothing to refund.
"""

from django.db.models import Case, F, Q, When

from bleibe.accounts.models import User
from bleibe.accounts.plans import (
    FREE_LETTERS_PER_MONTH,
    get_current_month_key,
    get_remaining_letter_count,
)
from bleibe.letters.errors import LetterQuotaError

QUOTA_FIELDS = ("letters_month_key", "letters_used_month")


def require_letter_quota(*, user: User) -> None:
    user.refresh_from_db(fields=QUOTA_FIELDS)
    if get_remaining_letter_count(user) == 0:
        raise LetterQuotaError


def consume_letter_quota(*, user: User) -> None:
    """Count one letter, or refuse it if parallel requests have used the quota in the meantime."""
    if user.has_plus:
        return
    month_key = get_current_month_key()
    is_current_month = Q(letters_month_key=month_key)
    updated_row_count = User.objects.filter(
        ~is_current_month | Q(letters_used_month__lt=FREE_LETTERS_PER_MONTH), pk=user.pk
    ).update(
        letters_used_month=Case(
            When(is_current_month, then=F("letters_used_month") + 1), default=1
        ),
        letters_month_key=month_key,
    )
    if updated_row_count == 0:
        raise LetterQuotaError
    user.refresh_from_db(fields=QUOTA_FIELDS)
