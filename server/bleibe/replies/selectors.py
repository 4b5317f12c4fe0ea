from bleibe.accounts.models import User
from bleibe.accounts.restrictions import can_contact
from bleibe.applications.models import Application
from bleibe.applications.threads import get_active_viewing, is_thread_active
from bleibe.core.errors import NotFoundError
from bleibe.core.pagination import Page, paginate
from bleibe.replies.errors import ThreadClosedError
from bleibe.replies.models import Message, Viewing

MESSAGE_PAGE_SIZE = 30


def list_messages(*, application: Application, cursor: str | None = None) -> Page[Message]:
    """Return a page of the thread, the newest first."""
    return paginate(
        application.messages.all(), ordering=("-id",), cursor=cursor, page_size=MESSAGE_PAGE_SIZE
    )


def get_recipient_id(*, application: Application, sender: User) -> int:
    recipient_id = (
        application.lister_id if sender.pk == application.seeker_id else application.seeker_id
    )
    if recipient_id is None:
        raise ThreadClosedError
    return recipient_id


def can_send_message(*, application: Application, sender: User) -> bool:
    return is_thread_active(application) and can_contact(
        sender=sender, recipient_id=get_recipient_id(application=application, sender=sender)
    )


def get_viewing(*, application: Application) -> Viewing:
    viewing: Viewing | None = get_active_viewing(application)
    if viewing is None:
        raise NotFoundError
    return viewing
