from bleibe.applications.models import Application, ApplicationStatus, StatusChange
from bleibe.notifications.models import NotificationKind, NotificationOutcome
from bleibe.notifications.services import create_notifications


def notify_new_application(application: Application) -> None:
    _notify_lister(application, kind=NotificationKind.NEW_APPLICATION)


def notify_status_change(change: StatusChange) -> None:
    """Notify the party that did not make the change."""
    application, kind = change.application, NotificationKind.APPLICATION_STATUS
    outcome = NotificationOutcome.LISTING_CLOSED if change.is_caused_by_closing else change.status
    if change.status == ApplicationStatus.WITHDRAWN:
        _notify_lister(application, kind=kind, outcome=outcome)
    elif application.seeker_id is not None:
        # It names no lister and has no actor, so it outlasts the lister's account.
        create_notifications(
            user_ids=[application.seeker_id],
            kind=kind,
            outcome=outcome,
            application_id=application.pk,
        )


def _notify_lister(application: Application, *, kind: NotificationKind, outcome: str = "") -> None:
    if application.lister_id is not None:
        create_notifications(
            user_ids=[application.lister_id],
            kind=kind,
            outcome=outcome,
            application_id=application.pk,
            actor_id=application.seeker_id,
        )
