"""Real ids for generated requests, which would otherwise all end in 404."""

import json
from dataclasses import dataclass

from django.db import transaction

from bleibe.accounts.sessions import create_session
from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.commute.tests.factories import CommutePlaceFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.services import create_media_file
from bleibe.media.tests.factories import DocumentFileFactory
from bleibe.media.tests.uploads import create_image, encode_image
from bleibe.profiles.tests.factories import SeekerFactory
from bleibe.replies.tests.factories import MessageFactory, ViewingFactory
from bleibe.safety.tests.factories import ReportFactory


@dataclass
class Seed:
    """The user of `token` is a seeker with Plus, a lister and a moderator at once."""

    token: str
    values_by_name: dict


@transaction.atomic
def create_seed(operation_id):
    user = SeekerFactory(plus=True, is_moderator=True)
    values_by_name = {
        **create_account_values(user),
        **create_listing_values(user, operation_id),
        **create_application_values(user, operation_id),
    }
    return Seed(create_session(user=user), values_by_name)


def create_account_values(user):
    return {
        "proof": json.dumps({"transactionId": "1", "period": "weekly"}),
        "block_id": str(user.blocks.create(blocked=UserFactory(), label="Weserstraße 12").pk),
        "document_id": str(user.documents.first().pk),
        "sharedDocIds": [str(user.documents.first().pk)],
        "fileRef": DocumentFileFactory(owner=user).file_ref,
        "place_id": str(CommutePlaceFactory(user=user).pk),
        "search_id": str(create_saved_search(user, country="DE").pk),
    }


def create_listing_values(user, operation_id):
    other_listing = ListingFactory()
    CityStatsFactory(city_id=other_listing.city_id)
    user.saved_listings.create(listing=other_listing)
    photo = create_media_file(owner=user, media_kind="photo", content=encode_image(create_image()))
    notification = user.notifications.create(kind="listing_match", listing=other_listing)
    pending_listing = ListingFactory(pending=True)
    draft = ListingFactory(owner=user, draft=True)
    listing_by_operation = {
        "approveListing": pending_listing,
        "rejectListing": pending_listing,
        "getReviewSignals": pending_listing,
        "deleteListing": draft,
        "submitListing": draft,
        "getStandardLetter": other_listing,
        "saveListing": other_listing,
    }
    listing = listing_by_operation.get(operation_id) or ListingFactory(owner=user)
    return {
        "listing_id": str(listing.pk),
        "listingId": str(other_listing.pk),
        "sourceId": str(other_listing.pk),
        "subjectId": str(other_listing.pk),
        "cityId": str(other_listing.city_id),
        "postcode": other_listing.postcode,
        "revision": 1,
        "photoRefs": [photo.file_ref],
        "storage_key": photo.storage_key,
        "notification_id": str(notification.pk),
        "newestId": str(notification.pk),
        "report_id": str(ReportFactory(listing=other_listing).pk),
    }


def create_application_values(user, operation_id):
    own_listing = user.listings.filter(state="published").first() or ListingFactory(owner=user)
    received_viewing = ViewingFactory(application__listing=own_listing)
    sent_viewing = ViewingFactory(application__seeker=user)
    is_seeker_operation = operation_id in {"answerViewing", "markApplicationSeen"}
    viewing = sent_viewing if is_seeker_operation else received_viewing
    new_application = ApplicationFactory(listing=own_listing)
    application = new_application if operation_id == "updateApplication" else viewing.application
    return {
        "application_id": str(application.pk),
        "applicationId": str(viewing.application_id),
        "applicationIds": [str(new_application.pk)],
        "lastMessageId": str(MessageFactory(application=viewing.application).pk),
        "startsAt": viewing.starts_at.isoformat(),
        "date": viewing.starts_at.date().isoformat(),
        "time": "17:30",
    }
