from typing import Any

from django.db import transaction

from bleibe.accounts.models import User
from bleibe.accounts.restrictions import require_contact
from bleibe.applications.models import Application
from bleibe.applications.threads import is_thread_active
from bleibe.notifications.models import NotificationKind
from bleibe.notifications.services import (
    create_notifications,
    mark_application_notifications_read,
)
from bleibe.realtime.events import publish_event
from bleibe.replies.errors import MessageLimitError, ThreadClosedError
from bleibe.replies.models import Message

# Bounds how much one party can write to another who does not read the thread.
MAX_UNREAD_MESSAGE_COUNT = 50


@transaction.atomic
def send_message(
    *, application: Application, sender: User, client_id: str, text: str
) -> tuple[Message, bool]:
    """Return the message and whether it is new. A repeated `client_id` returns the first one."""
    application = lock_application(application)
    existing_message = application.messages.filter(sender=sender, client_id=client_id).first()
    if existing_message:
        return existing_message, False
    message = append_message(application=application, sender=sender, client_id=client_id, text=text)
    create_notifications(
        user_ids=[message.recipient_id],
        kind=NotificationKind.MESSAGE,
        application_id=application.pk,
        actor_id=sender.pk,
    )
    return message, True


@transaction.atomic
def mark_messages_read(*, application: Application, user: User, last_message_id: int) -> None:
    """A message after `last_message_id` has not been displayed, so it stays unread."""
    unread_messages = application.messages.filter(recipient=user, is_read=False)
    unread_messages.filter(pk__lte=last_message_id).update(is_read=True)
    if not unread_messages.exists():
        mark_application_notifications_read(
            user_id=user.pk,
            application_id=application.pk,
            kinds=[NotificationKind.MESSAGE, NotificationKind.VIEWING_REPLY],
        )


def lock_application(application: Application) -> Application:
    """Return the current row. Its lock serialises a thread's writes with status changes."""
    applications = Application.objects.select_related("listing", "listing_snapshot")
    return applications.select_for_update(of=["self"]).get(pk=application.pk)


def append_message(*, application: Application, sender: User, **columns: Any) -> Message:
    """Add a message to the thread of `application`, which the caller has locked."""
    recipient_id = application.get_other_party_id(sender.pk)
    if recipient_id is None or not is_thread_active(application):
        raise ThreadClosedError
    require_contact(sender=sender, recipient_id=recipient_id)
    unread_messages = application.messages.filter(recipient_id=recipient_id, is_read=False)
    if unread_messages.count() >= MAX_UNREAD_MESSAGE_COUNT:
        raise MessageLimitError
    message = application.messages.create(sender=sender, recipient_id=recipient_id, **columns)
    publish_event(
        user_ids=[sender.pk, recipient_id],
        event={"type": "message.new", "id": str(message.pk), "applicationId": str(application.pk)},
    )
    return message
