import pytest
from django.apps import apps

from bleibe.accounts.tests.factories import UserFactory
from bleibe.accounts.tests.sign_in_steps import obtain_code, request_code, verify_code
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.tests.factories import DocumentFileFactory
from bleibe.outbox.services import queue_mail
from bleibe.profiles.tests.factories import SeekerFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def delete_account(create_client, django_capture_on_commit_callbacks):
    def delete(user):
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(user).delete("/account").status_code == 204

    return delete


def get_nonempty_model_labels():
    return {
        model._meta.label
        for model in apps.get_models(include_auto_created=True)
        if model.__module__.startswith("bleibe.") and model.objects.exists()
    }


def dump_database():
    return str([list(model.objects.values_list()) for model in apps.get_models()])


def list_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_deletion_leaves_no_row(create_client, delete_account):
    user = SeekerFactory()
    client = create_client(user)
    client.put(f"/saved-listings/{ListingFactory(owner=user).pk}")
    ListingFactory(owner=user, draft=True)
    queue_mail(user_id=user.pk, subject="Subject", body="Body")
    request_code(client, user.email)

    delete_account(user)

    assert get_nonempty_model_labels() == set()


def test_deletion_removes_only_the_files_of_that_user(settings, delete_account):
    DocumentFileFactory()
    other_files = list_stored_files(settings)
    user = SeekerFactory()
    DocumentFileFactory(owner=user)
    assert len(list_stored_files(settings)) == 4

    delete_account(user)

    assert list_stored_files(settings) == other_files


def test_deletion_revokes_the_sessions_of_other_devices(user, user_client, delete_account):
    delete_account(user)

    assert user_client.get("/account").status_code == 401


def test_signing_in_after_deletion_starts_an_empty_account(api_client, user, delete_account):
    delete_account(user)

    response = verify_code(api_client, obtain_code(api_client, user.email), user.email)

    assert response.json()["user"]["displayName"] is None


def test_lister_keeps_the_status_of_a_deleted_seekers_application(create_client, delete_account):
    application = ApplicationFactory(status="invited")

    delete_account(application.seeker)

    response = create_client(application.listing.owner).get(f"/applications/{application.pk}")
    assert response.json()["status"] == "invited"


def test_no_table_names_a_deleted_seeker(create_client, delete_account):
    seeker = SeekerFactory(display_name="Olena Kovalenko", answers__occupation="Midwife")
    lister = UserFactory(display_name="Jonas Weber")
    application = ApplicationFactory(seeker=seeker, listing=ListingFactory(owner=lister))
    create_client(lister).patch(
        f"/applications/{application.pk}",
        {"status": "invited", "listerNote": "Hallo Frau Kovalenko"},
    )
    personal_values = ["Kovalenko", "Midwife", seeker.email]
    assert all(value in dump_database() for value in personal_values)

    delete_account(seeker)

    assert [value for value in personal_values if value in dump_database()] == []


def test_applicant_keeps_the_application_to_a_deleted_lister_as_declined(
    create_client, delete_account
):
    application = ApplicationFactory()

    delete_account(application.listing.owner)

    response = create_client(application.seeker).get(f"/applications/{application.pk}")
    assert response.json()["status"] == "declined"


def test_no_table_names_a_deleted_lister(create_client, delete_account):
    lister = UserFactory(display_name="Jonas Weber")
    application = ApplicationFactory(listing=ListingFactory(owner=lister, street="Weserstraße 12"))
    create_client(lister).patch(
        f"/applications/{application.pk}", {"status": "invited", "listerNote": "Gruß, J. Weber"}
    )

    delete_account(lister)

    personal_values = ["Weber", "Weserstraße", lister.email]
    assert [value for value in personal_values if value in dump_database()] == []


def test_applicant_of_a_deleted_lister_gets_one_mail_without_the_street(delete_account):
    application = ApplicationFactory()

    delete_account(application.listing.owner)

    assert "the home at 12047 Berlin was closed" in application.seeker.queued_mails.get().body
