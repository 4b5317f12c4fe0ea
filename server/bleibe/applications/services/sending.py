from collections.abc import Collection

from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.errors import AlreadyAppliedError, InvalidApplicationStatusError
from bleibe.applications.events import publish_new_event, publish_status_event
from bleibe.applications.models import (
    DOCUMENT_ACCESS_PERIOD,
    ApplicantSnapshot,
    Application,
    ApplicationStatus,
    ListingSnapshot,
)
from bleibe.applications.notifications import notify_new_application
from bleibe.applications.selectors import get_listing_open_to_seeker
from bleibe.applications.state_machine import ApplicationAction, get_allowed_actions
from bleibe.core.errors import ForbiddenError, InvalidFieldError
from bleibe.listings.models import Listing
from bleibe.profiles.models import Document
from bleibe.profiles.selectors import get_complete_profile


@transaction.atomic
def send_application(
    *,
    seeker: User,
    listing_id: int,
    letter_de: str,
    letter_source: str,
    shared_document_ids: Collection[int],
) -> tuple[Application, bool]:
    """Return the application and whether this call created it.

    A repeat of an active application's letter is a retry after a lost reply, and succeeds.
    """
    # The lock on the listing's row orders this call with a parallel repeat, edit or closing.
    Listing.objects.select_for_update().filter(pk=listing_id).first()
    active_applications = seeker.applications.exclude(status=ApplicationStatus.WITHDRAWN)
    if active_application := active_applications.filter(listing_id=listing_id).first():
        if active_application.letter_de != letter_de:
            raise AlreadyAppliedError
        return active_application, False

    listing = get_listing_open_to_seeker(seeker=seeker, listing_id=listing_id)
    profile = get_complete_profile(user=seeker)
    documents = _get_own_documents(seeker, shared_document_ids)
    sent_at = timezone.now()
    application = Application.objects.create(
        listing=listing,
        seeker=seeker,
        priority=seeker.has_plus,
        letter_de=letter_de,
        letter_source=letter_source,
        document_access_ends_at=sent_at + DOCUMENT_ACCESS_PERIOD,
        created_at=sent_at,
        updated_at=sent_at,
    )
    application.shared_documents.add(*documents)
    application.status_changes.create(status=ApplicationStatus.SENT, created_at=sent_at)
    ApplicantSnapshot.objects.create(
        application=application, display_name=seeker.display_name, **profile.get_answers()
    )
    listing_snapshot = ListingSnapshot.from_listing(listing)
    listing_snapshot.application = application
    listing_snapshot.save(force_insert=True)
    publish_new_event(application)
    notify_new_application(application)
    return application, True


@transaction.atomic
def set_shared_documents(
    *, application: Application, user: User, document_ids: Collection[int]
) -> None:
    """Replace the shared documents. The access period still runs from the sending."""
    if application.seeker_id != user.pk:
        raise ForbiddenError
    if ApplicationAction.SHARE_DOCUMENTS not in get_allowed_actions(application, user_id=user.pk):
        raise InvalidApplicationStatusError
    application.shared_documents.set(_get_own_documents(user, document_ids))
    # The event makes the lister's app fetch the application again.
    publish_status_event(application)


def _get_own_documents(seeker: User, document_ids: Collection[int]) -> list[Document]:
    documents = list(seeker.documents.filter(pk__in=document_ids))
    if len(documents) != len(set(document_ids)):
        raise InvalidFieldError(
            field_name="sharedDocIds",
            code="unknown_document",
            message="One of the documents is no longer in your profile.",
        )
    return documents
