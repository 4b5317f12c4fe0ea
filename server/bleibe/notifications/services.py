from collections.abc import Collection, Iterable, Sequence
from datetime import timedelta

from django.db.models import F, Q, QuerySet, Value
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.core.bulk import delete_in_batches, insert_from_query
from bleibe.core.errors import NotFoundError
from bleibe.notifications.models import Notification, NotificationKind
from bleibe.realtime.events import publish_event

RETENTION_PERIOD = timedelta(days=90)
# A listing that matched a month ago is let, and matches are most of the rows.
MATCH_RETENTION_PERIOD = timedelta(days=30)


def create_notifications(
    *,
    user_ids: Collection[int],
    kind: NotificationKind,
    outcome: str = "",
    listing_id: int | None = None,
    application_id: int | None = None,
    actor_id: int | None = None,
) -> None:
    store_notifications(
        [
            Notification(
                user_id=user_id,
                kind=kind,
                outcome=outcome,
                listing_id=listing_id,
                application_id=application_id,
                actor_id=actor_id,
            )
            for user_id in user_ids
        ]
    )


def store_notifications(notifications: Sequence[Notification]) -> None:
    """Call it inside the transaction of the action that `notifications` report.

    Each replaces the user's earlier one of the same kind and application, so a thread or an
    application has one row with its latest state.
    """
    keys = {(row.user_id, row.kind, row.application_id) for row in notifications}
    earlier_rows = Notification.objects.filter(
        application_id__in={row.application_id for row in notifications if row.application_id}
    ).values_list("pk", "user_id", "kind", "application_id")
    Notification.objects.filter(pk__in=[row[0] for row in earlier_rows if row[1:] in keys]).delete()
    Notification.objects.bulk_create(notifications)
    for kind in {row.kind for row in notifications}:
        user_ids = [row.user_id for row in notifications if row.kind == kind]
        _publish_new_event(user_ids=user_ids, kind=kind)


def create_match_notifications(*, users: QuerySet[User], listing_id: int) -> None:
    """Notify `users`, who can be thousands, of a listing that was published for the first time."""
    kind = NotificationKind.LISTING_MATCH
    insert_from_query(
        Notification,
        users,
        user_id=F("pk"),
        kind=Value(kind.value),
        outcome=Value(""),
        listing_id=Value(listing_id),
        is_read=Value(False),
        created_at=Value(timezone.now()),
    )
    notifications = Notification.objects.filter(listing_id=listing_id, kind=kind)
    _publish_new_event(user_ids=notifications.values_list("user_id", flat=True), kind=kind)


def _publish_new_event(*, user_ids: Iterable[int], kind: str) -> None:
    publish_event(user_ids=user_ids, event={"type": "notification.new", "kind": str(kind)})


def mark_notification_read(*, user: User, notification_id: int) -> None:
    if user.notifications.filter(pk=notification_id).update(is_read=True) == 0:
        raise NotFoundError


def mark_notifications_read(*, user: User, newest_id: int) -> None:
    """Mark those up to `newest_id`, so that one which arrives meanwhile stays unread."""
    user.notifications.filter(is_read=False, pk__lte=newest_id).update(is_read=True)


def mark_application_notifications_read(
    *, user_id: int, application_id: int, kinds: Collection[NotificationKind]
) -> None:
    """Call it when the user has seen the subject without opening its notification."""
    Notification.objects.filter(
        user_id=user_id, application_id=application_id, kind__in=kinds, is_read=False
    ).update(is_read=True)


def mark_new_application_notifications_read(*, application_ids: Collection[int]) -> None:
    Notification.objects.filter(
        application_id__in=application_ids, kind=NotificationKind.NEW_APPLICATION
    ).update(is_read=True)


def delete_old_notifications() -> None:
    now = timezone.now()
    old_notifications = Notification.objects.filter(
        Q(created_at__lt=now - RETENTION_PERIOD)
        | Q(kind=NotificationKind.LISTING_MATCH, created_at__lt=now - MATCH_RETENTION_PERIOD)
    )
    delete_in_batches(old_notifications)
