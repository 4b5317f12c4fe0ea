from collections.abc import Mapping, Sequence

from django.db import models
from django.db.models import Count, Exists, OuterRef, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.accounts.restrictions import list_contactable_users, require_contact
from bleibe.applications.errors import OwnListingError
from bleibe.applications.models import Application, ApplicationStatus
from bleibe.applications.state_machine import UNANSWERED_STATUSES
from bleibe.applications.threads import select_thread_fields
from bleibe.core.pagination import Page, paginate
from bleibe.listings.models import Listing
from bleibe.listings.selectors.access import get_available_listing
from bleibe.notifications.selectors import count_unread_notifications
from bleibe.profiles.models import Document


class StatusGroup(models.TextChoices):
    WAITING = "waiting"
    INVITED = "invited"
    DECIDED = "decided"


STATUSES_BY_GROUP: dict[str, Sequence[str]] = {
    StatusGroup.WAITING: UNANSWERED_STATUSES,
    StatusGroup.INVITED: [ApplicationStatus.INVITED],
    StatusGroup.DECIDED: [
        ApplicationStatus.ACCEPTED,
        ApplicationStatus.DECLINED,
        ApplicationStatus.WITHDRAWN,
    ],
}
GROUP_BY_STATUS = {
    status: group for group, statuses in STATUSES_BY_GROUP.items() for status in statuses
}


def get_listing_open_to_seeker(*, seeker: User, listing_id: int) -> Listing:
    listing = get_available_listing(listing_id=listing_id)
    if listing.owner_id == seeker.pk:
        raise OwnListingError
    require_contact(sender=seeker, recipient_id=listing.owner_id)
    return listing


def list_party_applications(*, user: User) -> QuerySet[Application]:
    return Application.objects.filter(Q(seeker=user) | Q(listing__owner=user))


def get_application(*, user: User, application_id: int) -> Application:
    """Return an application of which `user` is the seeker or the lister, or raise a 404."""
    return get_object_or_404(
        _select_row_fields(list_party_applications(user=user), user=user)
        .select_related("applicant", "listing_snapshot__cover_photo")
        .prefetch_related(
            Prefetch("shared_documents", Document.objects.select_related("media_file"))
        ),
        pk=application_id,
    )


def list_sent_applications(
    *, seeker: User, status_group: str | None = None, cursor: str | None = None
) -> Page[Application]:
    """Return a page of the seeker's applications, the most recently changed first."""
    applications = seeker.applications.select_related("listing_snapshot__cover_photo")
    if status_group:
        applications = applications.filter(status__in=STATUSES_BY_GROUP[status_group])
    applications = _select_row_fields(applications, user=seeker)
    return paginate(applications, ordering=("-updated_at", "-id"), cursor=cursor)


def list_inbox_applications(
    *, listing: Listing, lister: User, status: str | None = None, cursor: str | None = None
) -> Page[Application]:
    """Return a page of the listing's applications: priority first, then the oldest first."""
    applications = listing.applications.select_related("applicant").prefetch_related(
        "shared_documents"
    )
    if status:
        applications = applications.filter(status=status)
    applications = _select_row_fields(applications, user=lister)
    return paginate(applications, ordering=("-priority", "id"), cursor=cursor)


def count_sent_applications(*, seeker: User) -> dict[str, int]:
    return _count_by_statuses(seeker.applications.all(), STATUSES_BY_GROUP)


def count_inbox_applications(*, listing: Listing) -> dict[str, int]:
    return _count_by_statuses(
        listing.applications.all(), {status: [status] for status in ApplicationStatus.values}
    )


def get_badge_counts(*, user: User) -> dict[str, int]:
    unseen_changes = user.applications.filter(has_unseen_status_change=True)
    new_applications = Application.objects.filter(
        listing__owner=user, status=ApplicationStatus.SENT
    )
    unread_messages = user.received_messages.filter(is_read=False)
    return {
        "unseen_status_change_count": unseen_changes.count(),
        "new_application_count": new_applications.count(),
        **unread_messages.aggregate(
            unread_seeker_message_count=Count("pk", filter=Q(application__seeker=user)),
            unread_lister_message_count=Count("pk", filter=~Q(application__seeker=user)),
        ),
        "unread_notification_count": count_unread_notifications(user=user),
    }


def get_readable_document(*, user: User, document_id: int) -> Document:
    """Return a document that `user` owns or has current access to as a lister, or raise a 404."""
    shared_document_ids = Application.objects.filter(
        shared_documents=document_id,
        listing__owner=user,
        document_access_ends_at__gt=timezone.now(),
    ).values("shared_documents")
    documents = Document.objects.filter(Q(user=user) | Q(pk__in=shared_document_ids))
    return get_object_or_404(documents.select_related("media_file"), pk=document_id)


def _select_row_fields(applications: QuerySet[Application], *, user: User) -> QuerySet[Application]:
    """Add the thread's fields, and `is_seeker_contactable` by `user`."""
    contactable_seeker = list_contactable_users(sender=user).filter(pk=OuterRef("seeker_id"))
    return select_thread_fields(applications, user_id=user.pk).annotate(
        is_seeker_contactable=Exists(contactable_seeker)
    )


def _count_by_statuses(
    applications: QuerySet[Application], statuses_by_name: Mapping[str, Sequence[str]]
) -> dict[str, int]:
    counts = {
        str(name): Count("pk", filter=Q(status__in=statuses))
        for name, statuses in statuses_by_name.items()
    }
    return applications.aggregate(all=Count("pk"), **counts)
