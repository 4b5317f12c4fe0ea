"""Loads the text to translate, with the access check of the route that shows it."""

from dataclasses import dataclass

from django.db import models

from bleibe.accounts.models import User
from bleibe.applications.selectors import get_application
from bleibe.core.errors import NotFoundError
from bleibe.listings.selectors.access import get_own_listing, get_visible_listing
from bleibe.replies.selectors import get_message


class SourceKind(models.TextChoices):
    LISTING_DESCRIPTION = "listing_description"
    REJECT_REASON = "reject_reason"
    LISTER_NOTE = "lister_note"
    MESSAGE = "message"
    SUSPENSION_REASON = "suspension_reason"


@dataclass(frozen=True)
class SourceText:
    """A text, and the one row with which its cached translations are deleted."""

    text: str
    listing_id: int | None = None
    application_id: int | None = None
    user_id: int | None = None


def get_source_text(
    *, user: User, source_kind: str, source_id: int, timeline_index: int | None = None
) -> SourceText:
    """Return the text if it is not empty and `user` may read it, or raise a 404."""
    match source_kind:
        case SourceKind.LISTING_DESCRIPTION:
            listing = get_visible_listing(viewer=user, listing_id=source_id)
            source = SourceText(listing.description, listing_id=listing.pk)
        case SourceKind.REJECT_REASON:
            listing = get_own_listing(owner=user, listing_id=source_id)
            source = SourceText(listing.reject_reason, listing_id=listing.pk)
        case SourceKind.LISTER_NOTE:
            source = _get_lister_note(user, source_id, timeline_index)
        case SourceKind.SUSPENSION_REASON:
            reason = user.suspension_reason if source_id == user.pk else ""
            source = SourceText(reason, user_id=user.pk)
        case _:
            message = get_message(user=user, message_id=source_id)
            source = SourceText(message.text, application_id=message.application_id)
    if not source.text:
        raise NotFoundError
    return source


def _get_lister_note(user: User, application_id: int, timeline_index: int | None) -> SourceText:
    application = get_application(user=user, application_id=application_id)
    if timeline_index is None:
        return SourceText(application.lister_note, application_id=application.pk)
    notes = list(application.status_changes.values_list("lister_note", flat=True))
    if timeline_index >= len(notes):
        raise NotFoundError
    return SourceText(notes[timeline_index], application_id=application.pk)
