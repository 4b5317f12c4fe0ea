from celery import shared_task

from bleibe.alerts import mail, matching
from bleibe.listings.models import Listing


@shared_task
def alert_matching_users(listing_id: int) -> None:
    if listing := Listing.objects.filter(pk=listing_id).first():
        matching.alert_matching_users(listing=listing)


@shared_task
def queue_alert_mails() -> None:
    mail.queue_alert_mails()
