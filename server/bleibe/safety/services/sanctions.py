"""Takedown and suspension, with everything that follows from them."""

from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.events import publish_status_event
from bleibe.applications.models import ApplicationStatus
from bleibe.applications.services.closing import decline_open_applications
from bleibe.applications.services.status_changes import apply_status, end_document_access
from bleibe.listings.models import Listing, ListingState
from bleibe.listings.services.lifecycle import mark_listing_rejected, take_down_listing
from bleibe.notifications.models import Notification, NotificationKind
from bleibe.notifications.services import create_notifications, store_notifications
from bleibe.outbox.services import queue_mails
from bleibe.realtime.events import publish_event
from bleibe.safety.models import SanctionKind
from bleibe.safety.services.mail import build_safety_mail, queue_safety_mail


@transaction.atomic
def impose_takedown(*, listing: Listing, moderator: User, reason: str) -> None:
    _withdraw_listing(listing, reason)
    owner = listing.owner
    owner.sanctions.create(
        kind=SanctionKind.TAKEDOWN, listing=listing, moderator=moderator, reason=reason
    )
    queue_safety_mail(user=owner, key_prefix="takedown", address=listing.address, reason=reason)
    create_notifications(
        user_ids=[owner.pk], kind=NotificationKind.LISTING_TAKEN_DOWN, listing_id=listing.pk
    )
    publish_event(
        user_ids=[owner.pk],
        event={"type": "listing.state", "id": str(listing.pk), "state": str(listing.state)},
    )


@transaction.atomic
def impose_suspension(*, user: User, moderator: User, reason: str) -> None:
    """Take down the listings of `user`, and withdraw the applications that await an answer."""
    User.objects.filter(pk=user.pk).update(suspended_at=timezone.now(), suspension_reason=reason)
    user.sanctions.create(kind=SanctionKind.SUSPENSION, moderator=moderator, reason=reason)
    # Closed listings are included: their owner can still read the applicants' documents.
    for listing in user.listings.filter(published_at__isnull=False, taken_down_at=None):
        _withdraw_listing(listing, reason)
    for listing in user.listings.filter(state=ListingState.PENDING):
        mark_listing_rejected(listing=listing, reason=reason)
    withdrawn_ids = apply_status(
        applications=user.applications.all(), status=ApplicationStatus.WITHDRAWN
    )
    end_document_access(applications=user.applications.filter(pk__in=withdrawn_ids))
    queue_safety_mail(user=user, key_prefix="suspension", reason=reason)
    publish_event(user_ids=[user.pk], event={"type": "account.suspended"})


@transaction.atomic
def lift_suspension(*, user: User) -> None:
    """The listings that the suspension took down stay down."""
    User.objects.filter(pk=user.pk).update(suspended_at=None, suspension_reason="")
    user.sanctions.filter(kind=SanctionKind.SUSPENSION, lifted_at=None).update(
        lifted_at=timezone.now()
    )


def _withdraw_listing(listing: Listing, reason: str) -> None:
    """Close `listing`, end its owner's document access, and warn everyone who has applied."""
    take_down_listing(listing=listing, reason=reason)
    applications = listing.applications.all()
    decline_open_applications(applications=applications)
    end_document_access(applications=applications)
    latest_by_seeker = {
        application.seeker: application
        for application in applications.select_related("seeker", "listing_snapshot").order_by("pk")
        if application.seeker
    }
    queue_mails(
        [
            build_safety_mail(
                user=seeker,
                key_prefix="takedown_warning",
                address=application.listing_snapshot.address,
            )
            for seeker, application in latest_by_seeker.items()
        ]
    )
    store_notifications(
        [
            Notification(
                user_id=seeker.pk,
                kind=NotificationKind.TAKEDOWN_WARNING,
                application_id=application.pk,
            )
            for seeker, application in latest_by_seeker.items()
        ]
    )
    for application in latest_by_seeker.values():
        publish_status_event(application)
