"""Takedown and suspension, with everything that follows from them."""

from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.events import publish_status_event
from bleibe.applications.mail import cancel_queued_mails
from bleibe.applications.models import Application, ApplicationStatus
from bleibe.applications.services.closing import decline_open_applications
from bleibe.applications.services.status_changes import apply_status, end_document_access
from bleibe.listings.events import publish_state_event
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.services.lifecycle import (
    mark_listing_rejected,
    take_down_listing,
    take_down_listings,
)
from bleibe.notifications.models import Notification, NotificationKind
from bleibe.notifications.services import create_notifications, store_notifications
from bleibe.outbox.services import queue_mails
from bleibe.realtime.events import publish_event
from bleibe.safety.models import SanctionKind
from bleibe.safety.services.mail import build_safety_mail, queue_safety_mail


@transaction.atomic
def impose_takedown(*, listing: Listing, moderator: User, reason: str) -> None:
    take_down_listing(listing=listing, reason=reason)
    _protect_applicants(listing_ids=[listing.pk])
    owner = listing.owner
    owner.sanctions.create(
        kind=SanctionKind.TAKEDOWN, listing=listing, moderator=moderator, reason=reason
    )
    queue_safety_mail(user=owner, key_prefix="takedown", address=listing.address, reason=reason)
    create_notifications(
        user_ids=[owner.pk], kind=NotificationKind.LISTING_TAKEN_DOWN, listing_id=listing.pk
    )
    publish_state_event(listing)


@transaction.atomic
def impose_suspension(*, user: User, moderator: User, reason: str) -> None:
    """Take down the listings of `user`, and withdraw the applications that await an answer."""
    User.objects.filter(pk=user.pk).update(suspended_at=timezone.now(), suspension_reason=reason)
    user.sanctions.create(kind=SanctionKind.SUSPENSION, moderator=moderator, reason=reason)
    # Closed listings are included: their owner can still read the applicants' documents.
    _protect_applicants(listing_ids=take_down_listings(listings=user.listings.all(), reason=reason))
    for listing in user.listings.filter(state=ListingState.PENDING):
        mark_listing_rejected(listing=listing, reason=reason)
    apply_status(applications=user.applications.all(), status=ApplicationStatus.WITHDRAWN)
    queue_safety_mail(user=user, key_prefix="suspension", reason=reason)
    publish_event(user_ids=[user.pk], event={"type": "account.suspended"})


@transaction.atomic
def lift_suspension(*, user: User) -> None:
    """The listings that the suspension took down stay down."""
    User.objects.filter(pk=user.pk).update(suspended_at=None, suspension_reason="")
    user.sanctions.filter(kind=SanctionKind.SUSPENSION, lifted_at=None).update(
        lifted_at=timezone.now()
    )


def _protect_applicants(*, listing_ids: list[int]) -> None:
    """End the applications and document access of taken-down listings, and warn each applicant."""
    applications = Application.objects.filter(listing_id__in=listing_ids)
    decline_open_applications(applications=applications)
    end_document_access(applications=applications)
    # The warning replaces the mail about the decline, and an invitation that is not yet sent.
    cancel_queued_mails(applications=applications)
    rows = applications.select_related("seeker", "listing", "listing_snapshot").order_by("pk")
    latest_applications = {(row.seeker, row.listing_id): row for row in rows if row.seeker}
    mails, notifications = [], []
    for (seeker, _), application in latest_applications.items():
        address = application.listing_snapshot.address
        mails.append(build_safety_mail(user=seeker, key_prefix="takedown_warning", address=address))
        notifications.append(
            Notification(
                user=seeker, kind=NotificationKind.TAKEDOWN_WARNING, application=application
            )
        )
        publish_status_event(application)
    queue_mails(mails)
    store_notifications(notifications)
