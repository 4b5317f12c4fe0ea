"""Mail about unread messages. It quotes none, because only the app shows payment warnings."""

from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from bleibe.applications.mail import build_viewing_paragraphs
from bleibe.core.catalogs import load_catalog
from bleibe.outbox.services import queue_mail
from bleibe.replies.models import Message
from bleibe.replies.selectors import can_send_message

# A recipient who has the app open reads a message within this time and needs no mail.
MAIL_DELAY = timedelta(minutes=5)
BATCH_SIZE = 200


def mail_unread_messages() -> None:
    """Queue one mail for a thread's unread messages, and no other until they have been read."""
    due_messages = Message.objects.filter(
        is_read=False, is_mailed=False, created_at__lte=timezone.now() - MAIL_DELAY
    ).select_related("recipient", "application__listing_snapshot")
    for message in due_messages.order_by("created_at")[:BATCH_SIZE]:
        _mail_thread_once(message)


@transaction.atomic
def _mail_thread_once(message: Message) -> None:
    unread_messages = Message.objects.filter(
        application_id=message.application_id, recipient_id=message.recipient_id, is_read=False
    )
    was_mailed = unread_messages.filter(is_mailed=True).exists()
    claimed_row_count = unread_messages.filter(is_mailed=False).update(is_mailed=True)
    if was_mailed or claimed_row_count == 0:
        return
    # The mail asks for a reply, which a decline, a takedown or a block rules out.
    if not can_send_message(application=message.application, sender=message.recipient):
        return
    catalog = load_catalog("replies", message.recipient.language)
    listing = message.application.listing_snapshot
    paragraphs = [
        catalog.format_text("unread_body", address=listing.address),
        *build_viewing_paragraphs(message.application, language=catalog.language),
        catalog.format_text("unread_footer"),
    ]
    queue_mail(
        user_id=message.recipient_id,
        application_id=message.application_id,
        subject=catalog.format_text("unread_subject", city=listing.city.get_name(catalog.language)),
        body="\n\n".join(paragraphs),
    )
