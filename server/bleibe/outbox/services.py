import logging
from collections.abc import Sequence
from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPResponseException

from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.utils import timezone

from bleibe.outbox.models import QueuedMail

logger = logging.getLogger(__name__)

BATCH_SIZE = 200
# With a slow mail server, a batch of bulk mail would delay the mail that is queued meanwhile.
MAX_BATCH_DURATION = timedelta(seconds=10)
FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles after each attempt, so the last one is made after about 34 hours.
MAX_ATTEMPT_COUNT = 12


def queue_mail(*, user_id: int, subject: str, body: str, application_id: int | None = None) -> None:
    queue_mails(
        [QueuedMail(user_id=user_id, subject=subject, body=body, application_id=application_id)]
    )


def queue_mails(mails: Sequence[QueuedMail]) -> None:
    """Queue plain-text mails. Call it inside the transaction of the action that they report."""
    for mail in mails:
        # `subject` may hold users' text, and a header must not contain a line break.
        mail.subject = " ".join(mail.subject.split())
    QueuedMail.objects.bulk_create(mails)


def send_due_mail() -> None:
    """Send one batch. An unreachable mail server uses up no mail's attempts."""
    started_at = timezone.now()
    due_mails = QueuedMail.objects.filter(next_attempt_at__lte=started_at).select_related("user")
    mails = list(due_mails.order_by("is_bulk", "next_attempt_at", "id")[:BATCH_SIZE])
    if not mails:
        return
    try:
        with get_connection() as connection:
            for mail in mails:
                if _claim_attempt(mail):
                    _send_mail(mail, connection)
                if timezone.now() - started_at > MAX_BATCH_DURATION:
                    break
    except OSError as error:
        logger.warning("The connection to the mail server failed: %r", error)


def _claim_attempt(mail: QueuedMail) -> bool:
    """Schedule the retry before sending, so that a crash loses no mail and workers share none."""
    retry_delay = FIRST_RETRY_DELAY * 2**mail.attempt_count
    updated_row_count = QueuedMail.objects.filter(
        pk=mail.pk, attempt_count=mail.attempt_count
    ).update(attempt_count=mail.attempt_count + 1, next_attempt_at=timezone.now() + retry_delay)
    return updated_row_count == 1


def _send_mail(mail: QueuedMail, connection: BaseEmailBackend) -> None:
    message = EmailMessage(mail.subject, mail.body, to=[mail.user.email], connection=connection)
    if mail.unsubscribe_url:
        # One-click unsubscription, RFC 8058.
        message.extra_headers["List-Unsubscribe"] = f"<{mail.unsubscribe_url}>"
        message.extra_headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    try:
        message.send()
    except (SMTPRecipientsRefused, SMTPResponseException) as error:
        attempt_number = mail.attempt_count + 1
        # The error's text can quote the address or the mail, so only its type is logged.
        logger.warning(
            "Attempt %d of %d to send mail %d was refused: %s",
            attempt_number,
            MAX_ATTEMPT_COUNT,
            mail.pk,
            type(error).__name__,
        )
        if attempt_number < MAX_ATTEMPT_COUNT:
            return
    mail.delete()
