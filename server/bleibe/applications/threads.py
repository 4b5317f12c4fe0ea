"""When an application has a thread and a viewing. Their rows belong to the `replies` app."""

from typing import Any

from django.db.models import Count, Exists, OuterRef, QuerySet, Subquery, TextChoices
from django.db.models.functions import Coalesce

from bleibe.applications.models import Application, ApplicationStatus

THREAD_STATUSES = (ApplicationStatus.INVITED, ApplicationStatus.ACCEPTED)


class ViewingStatus(TextChoices):
    PROPOSED = "proposed"
    CONFIRMED = "confirmed"
    DECLINED = "declined"


def is_thread_active(application: Application) -> bool:
    """A thread that is no longer active stays readable."""
    return (
        application.status in THREAD_STATUSES
        and application.seeker_id is not None
        and application.listing is not None
        and application.listing.taken_down_at is None
    )


def get_active_viewing(application: Application) -> Any | None:
    """Return the `replies.Viewing`, unless the application has ended and so cancelled it."""
    return getattr(application, "viewing", None) if is_thread_active(application) else None


def select_thread_fields(
    applications: QuerySet[Application], *, user_id: int
) -> QuerySet[Application]:
    """Add `viewing`, `has_messages` and the `unread_message_count` of `user_id`."""
    row = Application.objects.filter(pk=OuterRef("pk"))
    unread_count = (
        row.filter(messages__recipient=user_id, messages__is_read=False)
        .values("pk")
        .annotate(count=Count("messages"))
        .values("count")
    )
    return applications.select_related("listing", "viewing").annotate(
        has_messages=Exists(row.filter(messages__isnull=False)),
        unread_message_count=Coalesce(Subquery(unread_count), 0),
    )
