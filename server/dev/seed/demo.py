from random import Random

from django.db import transaction

from bleibe.accounts.models import User
from bleibe.alerts.services import save_search
from bleibe.commute.models import CommutePlace, TravelMode
from bleibe.listings.models import Listing, SavedListing
from bleibe.listings.selectors.filters import SearchFilters
from bleibe.listings.statistics import recompute_city_stats
from bleibe.notifications.models import Notification
from bleibe.outbox.models import QueuedMail
from dev.seed.accounts import DemoLogins, build_email, create_demo_logins, create_landlords
from dev.seed.applications import create_sent_applications, fill_inbox
from dev.seed.files import create_original_photos
from dev.seed.listing_builder import ListingBuilder
from dev.seed.listings import create_lister_listings, create_market_listings, create_review_queue
from dev.seed.safety import add_review_signals, create_reports
from dev.seed.seekers import (
    PLUS_SEEKER_PERSONA,
    SEEKER_PERSONA,
    create_applicants,
    create_profile_builder,
)

RANDOM_SEED = 1
COMMUTE_PLACES = (
    ("Office", TravelMode.TRANSIT, 52.5219, 13.4132),
    ("Language school", TravelMode.BIKE, 52.4987, 13.3911),
)


def is_seeded() -> bool:
    return User.objects.filter(email=build_email("landlord1")).exists()


@transaction.atomic
def seed_demo_data() -> None:
    """Create the demo market and logins. Dates are relative to today; all else is repeatable."""
    logins = create_demo_logins()
    landlords = create_landlords()

    # Nothing references the original files, so the nightly job deletes them.
    listing_builder = ListingBuilder(
        random=Random(RANDOM_SEED), photos_by_room=create_original_photos(owner=landlords[0])
    )
    market_listings = create_market_listings(builder=listing_builder, landlords=landlords)
    lister_listings = create_lister_listings(builder=listing_builder, lister=logins.lister)
    review_queue = create_review_queue(builder=listing_builder, landlords=landlords)
    add_review_signals(queue=review_queue, moderator=logins.moderator)
    recompute_city_stats()

    profile_builder = create_profile_builder(owner=landlords[0])
    profile_builder.create_profile(logins.seeker, SEEKER_PERSONA)
    profile_builder.create_profile(logins.plus_seeker, PLUS_SEEKER_PERSONA)
    applicants = create_applicants(builder=profile_builder)
    fill_inbox(listing=lister_listings.popular_flat, applicants=applicants)
    fill_inbox(listing=lister_listings.shared_room, applicants=applicants[-3:])
    create_seeker_activity(logins=logins, market_listings=market_listings)
    create_reports(reporters=applicants, listings=market_listings[24::31])

    renumber_notifications()

    # The status mails of the demo applications would flood the console at the first start.
    QueuedMail.objects.all().delete()


def renumber_notifications() -> None:
    """The list is ordered by id, and the demo's events are not created in the order of time."""
    notifications = list(Notification.objects.order_by("created_at", "pk"))
    Notification.objects.all().delete()
    for notification in notifications:
        notification.pk = None
    Notification.objects.bulk_create(notifications)


def create_seeker_activity(*, logins: DemoLogins, market_listings: list[Listing]) -> None:
    # The list starts with Berlin's newest. Those stay free, so that a demo can apply to them.
    create_sent_applications(seeker=logins.seeker, listings=market_listings[33:39])
    create_sent_applications(seeker=logins.plus_seeker, listings=market_listings[44:47])
    SavedListing.objects.bulk_create(
        SavedListing(user=user, listing=listing)
        for user in (logins.seeker, logins.plus_seeker)
        for listing in market_listings[2:17:3]
    )
    save_search(
        user=logins.plus_seeker,
        filters=SearchFilters(city=market_listings[0].city, types=["flat"], registration=True),
    )
    CommutePlace.objects.bulk_create(
        CommutePlace(user=logins.plus_seeker, label=label, mode=mode, lat=lat, lng=lng)
        for label, mode, lat, lng in COMMUTE_PLACES
    )
