"""Closing a listing together with its applications."""

from contextlib import suppress

from django.db import transaction
from django.db.models import QuerySet

from bleibe.applications.models import Application, ApplicationStatus
from bleibe.applications.services.status_changes import apply_status
from bleibe.listings.errors import RevisionConflictError
from bleibe.listings.events import publish_state_event
from bleibe.listings.models import Listing
from bleibe.listings.selectors.access import list_ended_listings
from bleibe.listings.services.lifecycle import close_listing


@transaction.atomic
def close_listing_and_decline_applications(*, listing: Listing) -> None:
    close_listing(listing=listing)
    decline_open_applications(applications=listing.applications.all())


def decline_open_applications(*, applications: QuerySet[Application]) -> None:
    """Decline the open ones among `applications`, whose listing no longer exists or is closed."""
    apply_status(
        applications=applications, status=ApplicationStatus.DECLINED, is_caused_by_closing=True
    )


def close_ended_listings() -> None:
    """Close each listing whose `available_until` has passed, one transaction each."""
    for listing in list_ended_listings():
        # The owner edited or closed this listing after it was read.
        with suppress(RevisionConflictError):
            close_listing_and_decline_applications(listing=listing)
            publish_state_event(listing)
