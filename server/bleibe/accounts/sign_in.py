"""Sign-in by a six-digit code that is mailed to the user."""

import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import Throttled

from bleibe.accounts.errors import (
    CodeExpiredError,
    InvalidCodeError,
    MailUnavailableError,
    TooManyAttemptsError,
)
from bleibe.accounts.models import SignInCode, User
from bleibe.accounts.sessions import create_session
from bleibe.core.catalogs import load_catalog
from bleibe.core.errors import ApiError, InvalidFieldError

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
# The mail's text in catalogs/ states this duration.
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
ADDRESS_THROTTLE_WINDOW = timedelta(hours=1)


def send_sign_in_code(*, email: str, language: str) -> None:
    """Mail a new code, which replaces any earlier one. No account is read, so none is revealed."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    with transaction.atomic():
        _check_address_throttle(email)
        sign_in_code = SignInCode.objects.create(
            email=email, language=language, code_hash=_hash_code(email, code)
        )
    try:
        _mail_code(email=email, language=language, code=code)
    except ApiError:
        # An undelivered code neither replaces the previous one nor counts against the throttle.
        sign_in_code.delete()
        raise


def verify_sign_in_code(*, email: str, code: str) -> tuple[User, str]:
    """Return the account of `email`, created on its first sign-in, and a new session token."""
    sign_in_code = SignInCode.objects.filter(email=email).order_by("id").last()
    if (
        sign_in_code is None
        or sign_in_code.is_used
        or sign_in_code.created_at + CODE_LIFETIME <= timezone.now()
    ):
        raise CodeExpiredError

    # Counting the attempt before the comparison keeps parallel guesses within the limit.
    code_row = SignInCode.objects.filter(pk=sign_in_code.pk)
    if not code_row.filter(attempt_count__lt=MAX_ATTEMPT_COUNT).update(
        attempt_count=F("attempt_count") + 1
    ):
        raise TooManyAttemptsError
    if not constant_time_compare(sign_in_code.code_hash, _hash_code(email, code)):
        raise InvalidCodeError

    with transaction.atomic():
        if not code_row.filter(is_used=False).update(is_used=True):
            raise CodeExpiredError
        user, _ = User.objects.update_or_create(
            email=email, defaults={"language": sign_in_code.language}
        )
        return user, create_session(user=user)


def delete_expired_codes() -> None:
    """Delete the codes that the address throttle no longer counts."""
    SignInCode.objects.filter(created_at__lte=timezone.now() - ADDRESS_THROTTLE_WINDOW).delete()


def _check_address_throttle(email: str) -> None:
    window_start = timezone.now() - ADDRESS_THROTTLE_WINDOW
    recent_codes = SignInCode.objects.filter(email=email, created_at__gt=window_start)
    if recent_codes.count() >= settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR:
        oldest_code = recent_codes.earliest("created_at")
        raise Throttled(wait=(oldest_code.created_at - window_start).total_seconds())


def _hash_code(email: str, code: str) -> str:
    # A keyed hash, because all six-digit values could be tried against a plain one.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _mail_code(*, email: str, language: str, code: str) -> None:
    catalog = load_catalog("accounts", language)
    try:
        send_mail(
            subject=catalog.format_text("sign_in_subject", code=code),
            message=catalog.format_text("sign_in_body", code=code),
            from_email=None,
            recipient_list=[email],
        )
    except SMTPRecipientsRefused:
        raise InvalidFieldError(
            field_name="email", code="undeliverable", message="The mail server refused the address."
        ) from None
    except OSError as error:
        # The error's text can quote the mail, so only its type is logged.
        logger.error("Mailing a sign-in code failed: %s", type(error).__name__)
        raise MailUnavailableError from None
