from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.models import MediaFile
from bleibe.media.services import delete_media_files
from bleibe.media.storage import get_file_path
from bleibe.media.tasks import delete_unattached_files
from bleibe.media.tests.factories import DocumentFileFactory, PhotoFileFactory
from bleibe.media.tests.uploads import create_image, encode_image, upload_file
from bleibe.profiles.models import Document

pytestmark = pytest.mark.django_db(transaction=True)


def run_nightly_job(*, upload_age_hours):
    MediaFile.objects.update(created_at=timezone.now() - timedelta(hours=upload_age_hours))
    delete_unattached_files()


def test_unattached_upload_is_deleted_with_its_files_after_a_day(user_client):
    photo = upload_file(user_client, encode_image(create_image())).json()["photo"]

    run_nightly_job(upload_age_hours=25)

    assert MediaFile.objects.count() == 0
    assert [user_client.get(photo[name]).status_code for name in ("url", "cardUrl")] == [404, 404]


def test_upload_of_the_last_day_is_kept():
    PhotoFileFactory()

    run_nightly_job(upload_age_hours=23)

    assert MediaFile.objects.count() == 1


def test_listing_photo_and_profile_document_are_kept(user):
    ListingFactory(draft=True)
    Document.objects.create(user=user, kind="id", media_file=DocumentFileFactory(owner=user))

    run_nightly_job(upload_age_hours=25)

    assert MediaFile.objects.count() == 2


def test_removed_cover_is_kept_while_an_application_shows_it():
    listing = ApplicationFactory().listing
    listing.photos.all().delete()
    cover_photo, listing.cover_photo = listing.cover_photo, None
    listing.save()

    run_nightly_job(upload_age_hours=25)

    assert MediaFile.objects.contains(cover_photo)


def test_job_deletes_every_batch(user, monkeypatch):
    monkeypatch.setattr("bleibe.media.services.DELETION_BATCH_SIZE", 2)
    PhotoFileFactory.create_batch(5, owner=user)

    run_nightly_job(upload_age_hours=25)

    assert MediaFile.objects.count() == 0


def test_file_survives_a_deletion_that_is_rolled_back():
    document = DocumentFileFactory()

    with transaction.atomic():
        delete_media_files(media_files=MediaFile.objects.all())
        transaction.set_rollback(True)

    assert get_file_path(document).exists()
