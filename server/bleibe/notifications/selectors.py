from dataclasses import dataclass
from typing import Any

from django.db.models import Exists, OuterRef, Q

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import HAS_APPROVED_CONTENT, Listing
from bleibe.notifications.models import Notification


@dataclass(frozen=True)
class NotificationRow:
    notification: Notification
    # A `Listing`, or an application's snapshot of one, whose columns have the same names.
    listing: Any
    applicant_name: str | None


def list_notifications(*, user: User, cursor: str | None = None) -> Page[NotificationRow]:
    """Return a page of the user's notifications, the newest first, in one query."""
    visible_listings = Listing.objects.filter(Q(owner=user) | HAS_APPROVED_CONTENT)
    notifications = user.notifications.select_related(
        "listing__cover_photo",
        "application__applicant",
        "application__listing_snapshot__cover_photo",
    ).annotate(is_listing_visible=Exists(visible_listings.filter(pk=OuterRef("listing_id"))))
    page = paginate(notifications, ordering=("-id",), cursor=cursor)
    rows = [_build_row(row, is_listing_visible=row.is_listing_visible) for row in page["results"]]
    return {"results": rows, "next_cursor": page["next_cursor"]}


def count_unread_notifications(*, user: User) -> int:
    return user.notifications.filter(is_read=False).count()


def _build_row(notification: Notification, *, is_listing_visible: bool) -> NotificationRow:
    application = notification.application
    if application is None:
        listing = notification.listing if is_listing_visible else None
        return NotificationRow(notification, listing=listing, applicant_name=None)
    has_other_applicant = application.seeker_id not in (None, notification.user_id)
    return NotificationRow(
        notification,
        listing=application.listing_snapshot,
        applicant_name=application.applicant.display_name if has_other_applicant else None,
    )
