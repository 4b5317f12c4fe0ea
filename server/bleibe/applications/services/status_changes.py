from collections.abc import Collection

from django.db import transaction
from django.db.models import QuerySet
from django.db.models.functions import Least
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.accounts.restrictions import can_contact, list_contactable_users, require_contact
from bleibe.applications.errors import InvalidApplicationStatusError
from bleibe.applications.events import publish_status_event
from bleibe.applications.mail import queue_status_mails
from bleibe.applications.models import Application, ApplicationStatus, StatusChange
from bleibe.applications.notifications import notify_status_changes
from bleibe.applications.state_machine import (
    CONTACT_ACTIONS,
    TRANSITION_BY_TARGET_STATUS,
    ApplicationRole,
    get_allowed_actions,
    get_role,
)
from bleibe.core.errors import ForbiddenError
from bleibe.listings.models import Listing
from bleibe.notifications.models import NotificationKind
from bleibe.notifications.services import (
    mark_application_notifications_read,
    mark_new_application_notifications_read,
)


@transaction.atomic
def change_status(
    *, application: Application, user: User, status: str, lister_note: str = ""
) -> None:
    """Move `application` to `status` on behalf of `user`, who is one of its two parties."""
    transition = TRANSITION_BY_TARGET_STATUS[status]
    if transition.role != get_role(application, user_id=user.pk):
        raise ForbiddenError
    if transition.action not in get_allowed_actions(application, user_id=user.pk):
        raise InvalidApplicationStatusError
    if transition.action in CONTACT_ACTIONS:
        require_contact(sender=user, recipient_id=application.seeker_id)
    # A block does not prevent a decline, but a note is a message.
    if lister_note and not can_contact(sender=user, recipient_id=application.seeker_id):
        lister_note = ""
    applications = Application.objects.filter(pk=application.pk)
    if not apply_status(applications=applications, status=status, lister_note=lister_note):
        raise InvalidApplicationStatusError


@transaction.atomic
def decline_applications(
    *, listing: Listing, application_ids: Collection[int], lister_note: str = ""
) -> list[int]:
    """Decline the listing's open applications among `application_ids`, and return their ids."""
    applications = listing.applications.filter(pk__in=application_ids)
    ids_with_note = apply_status(
        applications=applications.filter(seeker__in=list_contactable_users(sender=listing.owner)),
        status=ApplicationStatus.DECLINED,
        lister_note=lister_note,
    )
    ids_without_note = apply_status(applications=applications, status=ApplicationStatus.DECLINED)
    return sorted(ids_with_note + ids_without_note)


def mark_status_seen(*, application: Application, user: User) -> None:
    if application.seeker_id != user.pk:
        raise ForbiddenError
    Application.objects.filter(pk=application.pk).update(has_unseen_status_change=False)
    mark_application_notifications_read(
        user_id=user.pk, application_id=application.pk, kinds=[NotificationKind.APPLICATION_STATUS]
    )


def end_document_access(*, applications: QuerySet[Application]) -> None:
    applications.update(document_access_ends_at=Least("document_access_ends_at", timezone.now()))


@transaction.atomic
def apply_status(
    *,
    applications: QuerySet[Application],
    status: str,
    lister_note: str = "",
    is_caused_by_closing: bool = False,
) -> list[int]:
    """Change those of `applications` whose current status allows `status`, and return their ids.

    The rows stay locked from the check to the commit, so one of two parallel changes wins.
    """
    transition = TRANSITION_BY_TARGET_STATUS[status]
    locked_applications = list(
        applications.filter(status__in=transition.source_statuses)
        .select_related("seeker", "listing", "listing_snapshot")
        .select_for_update(of=["self"])
        .order_by("pk")
    )
    if not locked_applications:
        return []
    application_ids = [application.pk for application in locked_applications]
    changed_at = timezone.now()
    Application.objects.filter(pk__in=application_ids).update(
        status=status,
        lister_note=lister_note,
        has_unseen_status_change=transition.role == ApplicationRole.LISTER,
        updated_at=changed_at,
    )
    if status == ApplicationStatus.WITHDRAWN:
        end_document_access(applications=Application.objects.filter(pk__in=application_ids))
    changes = StatusChange.objects.bulk_create(
        StatusChange(
            application=application,
            status=status,
            lister_note=lister_note,
            is_caused_by_closing=is_caused_by_closing,
            created_at=changed_at,
        )
        for application in locked_applications
    )
    for change in changes:
        change.application.status = status
        publish_status_event(change.application)
    mark_new_application_notifications_read(application_ids=application_ids)
    notify_status_changes(changes)
    queue_status_mails(changes)
    return application_ids
