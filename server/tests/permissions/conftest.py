"""The roles of the permission table, and the values of its placeholders."""

import io
import json
from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from bleibe.accounts.tests.sign_in_steps import EMAIL, obtain_code
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.alerts.unsubscribe import build_unsubscribe_url
from bleibe.applications.tests.factories import LETTER, ApplicationFactory
from bleibe.commute.models import CommutePlace
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.services import create_media_file
from bleibe.media.tests.factories import PDF_CONTENT, DocumentFileFactory, PhotoFileFactory
from bleibe.profiles.tests.factories import SeekerFactory
from bleibe.replies.tests.factories import MessageFactory, ViewingFactory
from bleibe.safety.tests.factories import ReportFactory


@pytest.fixture(autouse=True)
def _configure_fakes(db, settings):
    settings.LETTER_WRITER = "dev.fixed_letter.write_fixed_letter"
    settings.TRANSLATOR = "dev.fixed_translation.translate_from_phrasebook"
    settings.PURCHASE_VERIFIER = "dev.purchases.verify_fake_purchase"


# Every role has a complete profile, so that only its relation to the object decides.


@pytest.fixture
def stranger():
    return SeekerFactory()


@pytest.fixture
def seeker():
    return SeekerFactory(plus=True)


@pytest.fixture
def lister():
    return SeekerFactory()


@pytest.fixture
def moderator():
    return SeekerFactory(is_moderator=True)


@pytest.fixture
def sent_application(seeker, lister):
    return ApplicationFactory(seeker=seeker, listing=ListingFactory(owner=lister))


@pytest.fixture
def application(sent_application):
    return str(sent_application.pk)


@pytest.fixture
def listing(sent_application):
    return str(sent_application.listing_id)


@pytest.fixture
def viewing(seeker, lister):
    return ViewingFactory(
        application__seeker=seeker,
        application__listing=ListingFactory(owner=lister),
        application__lister_note="Bis bald.",
    )


@pytest.fixture
def invitation(viewing):
    return str(viewing.application_id)


@pytest.fixture
def viewing_start(viewing):
    return viewing.starts_at.isoformat()


@pytest.fixture
def next_week():
    return (timezone.localdate() + timedelta(days=7)).isoformat()


@pytest.fixture
def thread_message(viewing):
    return str(MessageFactory(application=viewing.application).pk)


@pytest.fixture
def rejected_listing(lister):
    return str(ListingFactory(owner=lister, rejected=True).pk)


@pytest.fixture
def city(sent_application):
    return str(sent_application.listing.city_id)


@pytest.fixture
def draft(lister):
    return str(ListingFactory(owner=lister, draft=True).pk)


@pytest.fixture
def pending_listing(lister):
    return str(ListingFactory(owner=lister, pending=True).pk)


@pytest.fixture
def shared_document(sent_application):
    return str(sent_application.shared_documents.get().pk)


@pytest.fixture
def unshared_document(sent_application):
    return str(sent_application.seeker.documents.get(kind="id").pk)


@pytest.fixture
def seeker_file(seeker):
    return DocumentFileFactory(owner=seeker).file_ref


@pytest.fixture
def lister_photo(lister):
    return PhotoFileFactory(owner=lister).file_ref


@pytest.fixture
def photo_url(lister):
    content = io.BytesIO()
    Image.new("RGB", (800, 600)).save(content, "JPEG")
    return create_media_file(owner=lister, media_kind="photo", content=content.getvalue()).url


@pytest.fixture
def pdf_upload():
    return SimpleUploadedFile("payslip.pdf", PDF_CONTENT)


@pytest.fixture
def commute_place(seeker):
    place = CommutePlace.objects.create(user=seeker, label="Work", mode="car", lat=52.5, lng=13.4)
    return str(place.pk)


@pytest.fixture
def notification(seeker, listing):
    return str(seeker.notifications.create(kind="listing_match", listing_id=listing).pk)


@pytest.fixture
def saved_search(seeker):
    return str(create_saved_search(seeker).pk)


@pytest.fixture
def unsubscribe_path(seeker):
    return urlsplit(build_unsubscribe_url(user_id=seeker.pk)).path


@pytest.fixture
def letter():
    return LETTER


@pytest.fixture
def email():
    return EMAIL


@pytest.fixture
def sign_in_code(api_client):
    return obtain_code(api_client)


@pytest.fixture
def purchase_proof():
    return json.dumps({"transactionId": "1", "period": "weekly"})


@pytest.fixture
def report(sent_application):
    return str(ReportFactory(listing=sent_application.listing).pk)


@pytest.fixture
def block(seeker, lister):
    return str(seeker.blocks.create(blocked=lister, label="Weserstraße 12").pk)
