from django.db.models import Q
from django.shortcuts import get_object_or_404

from bleibe.accounts.models import User
from bleibe.accounts.restrictions import can_contact
from bleibe.applications.models import Application
from bleibe.applications.threads import get_active_viewing, is_thread_active
from bleibe.core.errors import NotFoundError
from bleibe.core.pagination import Page, paginate
from bleibe.replies.models import Message, Viewing

MESSAGE_PAGE_SIZE = 30


def list_messages(*, application: Application, cursor: str | None = None) -> Page[Message]:
    """Return a page of the thread, the newest first."""
    return paginate(
        application.messages.all(), ordering=("-id",), cursor=cursor, page_size=MESSAGE_PAGE_SIZE
    )


def get_message(*, user: User, message_id: int) -> Message:
    """Return a message that `user` has sent or received, or raise a 404."""
    messages = Message.objects.filter(Q(sender=user) | Q(recipient=user))
    return get_object_or_404(messages, pk=message_id)


def can_send_message(*, application: Application, sender: User) -> bool:
    return is_thread_active(application) and can_contact(
        sender=sender, recipient_id=application.get_other_party_id(sender.pk)
    )


def get_viewing(*, application: Application) -> Viewing:
    viewing: Viewing | None = get_active_viewing(application)
    if viewing is None:
        raise NotFoundError
    return viewing
