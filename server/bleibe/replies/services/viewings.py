from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.models import Application, ApplicationStatus
from bleibe.applications.selectors import list_party_applications
from bleibe.applications.services.status_changes import change_status
from bleibe.applications.state_machine import UNANSWERED_STATUSES
from bleibe.applications.threads import ViewingStatus
from bleibe.core.errors import ForbiddenError, InvalidFieldError
from bleibe.geography.countries import TIME_ZONES
from bleibe.notifications.models import NotificationKind, NotificationOutcome
from bleibe.notifications.services import create_notifications
from bleibe.replies.errors import ViewingChangedError
from bleibe.replies.models import Message, MessageKind, Viewing
from bleibe.replies.selectors import get_viewing
from bleibe.replies.services.messages import append_message, lock_application

MAX_LEAD_TIME = timedelta(days=365)
MESSAGE_KIND_BY_STATUS: dict[str, str] = {
    ViewingStatus.PROPOSED: MessageKind.VIEWING_PROPOSED,
    ViewingStatus.CONFIRMED: MessageKind.VIEWING_CONFIRMED,
    ViewingStatus.DECLINED: MessageKind.VIEWING_DECLINED,
}
OUTCOME_BY_STATUS: dict[str, NotificationOutcome] = {
    ViewingStatus.PROPOSED: NotificationOutcome.RESCHEDULED,
    ViewingStatus.CONFIRMED: NotificationOutcome.CONFIRMED,
    ViewingStatus.DECLINED: NotificationOutcome.CANNOT_COME,
}


@transaction.atomic
def propose_viewing(
    *,
    application: Application,
    lister: User,
    local_date: date,
    local_time: time,
    lister_note: str = "",
) -> None:
    """Set the viewing time, and invite the seeker with `lister_note` if not yet invited."""
    if application.lister_id != lister.pk:
        raise ForbiddenError
    application = lock_application(application)
    time_zone = TIME_ZONES[application.listing_snapshot.country]
    starts_at = _resolve_start(local_date, local_time, time_zone)
    if Viewing.objects.filter(application=application, starts_at=starts_at).exists():
        return
    # The row comes first, because the invitation's mail names its time.
    viewing, _ = Viewing.objects.update_or_create(
        application=application,
        defaults={"starts_at": starts_at, "time_zone": time_zone, "status": ViewingStatus.PROPOSED},
    )
    if application.status not in UNANSWERED_STATUSES:
        _notify_recipient(_record_step(application, viewing, sender=lister), viewing)
        return
    change_status(
        application=application,
        user=lister,
        status=ApplicationStatus.INVITED,
        lister_note=lister_note,
    )
    application.status = ApplicationStatus.INVITED
    # The status change already notifies the seeker.
    _record_step(application, viewing, sender=lister, is_read=True)


@transaction.atomic
def answer_viewing(
    *, application: Application, seeker: User, starts_at: datetime, status: str
) -> None:
    """`starts_at` is the time that the seeker saw, which the lister may have changed since."""
    if application.seeker_id != seeker.pk:
        raise ForbiddenError
    application = lock_application(application)
    viewing = get_viewing(application=application)
    if viewing.starts_at != starts_at or viewing.is_past:
        raise ViewingChangedError
    if viewing.status == status:
        return
    viewing.status = status
    viewing.save(update_fields=["status"])
    # The seeker can answer without opening the thread.
    application.messages.filter(kind=MessageKind.VIEWING_PROPOSED).update(is_read=True)
    _notify_recipient(_record_step(application, viewing, sender=seeker), viewing)


def delete_viewings(*, user: User) -> None:
    """Call it before account deletion detaches `user` from their applications."""
    Viewing.objects.filter(application__in=list_party_applications(user=user)).delete()


def _resolve_start(local_date: date, local_time: time, time_zone: str) -> datetime:
    start = datetime.combine(local_date, local_time, ZoneInfo(time_zone))
    if start <= timezone.now():
        raise InvalidFieldError(
            field_name="time", code="time_in_past", message="The time must lie in the future."
        )
    if start > timezone.now() + MAX_LEAD_TIME:
        raise InvalidFieldError(
            field_name="date",
            code="date_too_far",
            message=f"The date must lie within {MAX_LEAD_TIME.days} days.",
        )
    return start.astimezone(UTC)


def _record_step(
    application: Application, viewing: Viewing, *, sender: User, is_read: bool = False
) -> Message:
    return append_message(
        application=application,
        sender=sender,
        client_id=uuid4().hex,
        kind=MESSAGE_KIND_BY_STATUS[viewing.status],
        viewing_starts_at=viewing.starts_at,
        is_read=is_read,
    )


def _notify_recipient(message: Message, viewing: Viewing) -> None:
    create_notifications(
        user_ids=[message.recipient_id],
        kind=NotificationKind.VIEWING_REPLY,
        outcome=OUTCOME_BY_STATUS[viewing.status],
        application_id=message.application_id,
        actor_id=message.sender_id,
    )
