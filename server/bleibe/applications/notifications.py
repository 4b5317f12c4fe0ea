from collections.abc import Iterable

from bleibe.applications.models import Application, ApplicationStatus, StatusChange
from bleibe.notifications.models import Notification, NotificationKind, NotificationOutcome
from bleibe.notifications.services import store_notifications


def notify_new_application(application: Application) -> None:
    if notification := _build_lister_notification(application, NotificationKind.NEW_APPLICATION):
        store_notifications([notification])


def notify_status_changes(changes: Iterable[StatusChange]) -> None:
    """Notify the party that did not make each change."""
    store_notifications(list(filter(None, map(_build_status_notification, changes))))


def _build_status_notification(change: StatusChange) -> Notification | None:
    application, kind = change.application, NotificationKind.APPLICATION_STATUS
    outcome = NotificationOutcome.LISTING_CLOSED if change.is_caused_by_closing else change.status
    if change.status == ApplicationStatus.WITHDRAWN:
        return _build_lister_notification(application, kind, outcome)
    if application.seeker_id is None:
        return None
    # It names no lister and has no actor, so it outlasts the lister's account.
    return Notification(
        user_id=application.seeker_id, kind=kind, outcome=outcome, application_id=application.pk
    )


def _build_lister_notification(
    application: Application, kind: NotificationKind, outcome: str = ""
) -> Notification | None:
    if application.lister_id is None:
        return None
    return Notification(
        user_id=application.lister_id,
        kind=kind,
        outcome=outcome,
        application_id=application.pk,
        actor_id=application.seeker_id,
    )
