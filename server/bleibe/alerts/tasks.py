from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from bleibe.alerts import mail, matching
from bleibe.alerts.models import PendingAlert
from bleibe.listings.models import Listing

RESUME_DELAY = timedelta(minutes=1)


def schedule_alerts(*, listing: Listing) -> None:
    """Call it inside the transaction that publishes `listing`."""
    PendingAlert.objects.create(listing=listing)
    # `robust` logs a broker failure instead of failing an approval that has committed.
    transaction.on_commit(lambda: alert_matching_users.delay(listing.pk), robust=True)


@shared_task
def alert_matching_users(listing_id: int) -> None:
    with transaction.atomic():
        # Of several runs for one listing, only the one that deletes the row alerts anyone.
        deleted_row_count, _ = PendingAlert.objects.filter(listing_id=listing_id).delete()
        if deleted_row_count:
            matching.alert_matching_users(listing=Listing.objects.get(pk=listing_id))


@shared_task
def resume_pending_alerts() -> None:
    """Run the alerts whose task was lost in a crash or a broker outage."""
    overdue_alerts = PendingAlert.objects.filter(created_at__lt=timezone.now() - RESUME_DELAY)
    for listing_id in overdue_alerts.values_list("listing_id", flat=True):
        alert_matching_users(listing_id)


@shared_task
def queue_alert_mails() -> None:
    mail.queue_alert_mails()
