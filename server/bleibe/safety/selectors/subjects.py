"""Resolves what a user reports or blocks. A subject that the user cannot see is a 404."""

from dataclasses import dataclass

from bleibe.accounts.models import User
from bleibe.applications.models import Application
from bleibe.applications.selectors import get_application
from bleibe.core.errors import NotFoundError
from bleibe.listings.models import Listing
from bleibe.listings.selectors.access import get_visible_listing
from bleibe.replies.selectors import get_message
from bleibe.safety.models import ReportSubjectType


@dataclass(frozen=True)
class Subject:
    author_id: int
    content: str
    listing: Listing | None
    application: Application | None = None


def get_subject(*, viewer: User, subject_type: str, subject_id: int) -> Subject:
    if subject_type == ReportSubjectType.LISTING:
        listing = get_visible_listing(viewer=viewer, listing_id=subject_id)
        return Subject(author_id=listing.owner_id, content=listing.description, listing=listing)
    if subject_type == ReportSubjectType.MESSAGE:
        message = get_message(user=viewer, message_id=subject_id)
        return _build_party_subject(message.application, message.sender_id, message.text)
    application = get_application(user=viewer, application_id=subject_id)
    author_id = get_other_party_id(application=application, user=viewer)
    return _build_party_subject(application, author_id, _join_texts(application, author_id))


def get_other_party_id(*, application: Application, user: User) -> int:
    party_id = application.get_other_party_id(user.pk)
    if party_id is None:
        raise NotFoundError
    return party_id


def _build_party_subject(application: Application, author_id: int, content: str) -> Subject:
    listing = application.listing if application.lister_id == author_id else None
    return Subject(author_id=author_id, content=content, listing=listing, application=application)


def _join_texts(application: Application, author_id: int) -> str:
    """Return the author's letter or notes, followed by their five latest messages."""
    if application.seeker_id == author_id:
        texts = [application.letter_de]
    else:
        texts = list(application.status_changes.values_list("lister_note", flat=True))
    messages = application.messages.filter(sender_id=author_id).order_by("-pk")
    texts += reversed(messages.values_list("text", flat=True)[:5])
    return "\n\n".join(dict.fromkeys(filter(None, texts)))
