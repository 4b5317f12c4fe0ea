from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import post_application
from bleibe.core.tests.responses import get_refusal
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory
from bleibe.replies.tests.requests import post_message
from bleibe.safety.tests.factories import ReportFactory
from bleibe.safety.tests.requests import REASON, list_mail_subjects, post_decision, post_report

SUSPENDED = (403, "account_suspended")


def translate_to_upper_case(*, text, language, deadline):
    return text.upper()


@pytest.fixture
def user(db):
    return SeekerFactory()


@pytest.fixture
def suspend_user(user, moderator_client):
    report = ReportFactory(listing=ListingFactory(owner=user))
    return lambda: post_decision(moderator_client, report, "suspend")


def test_owner_sees_the_reason(user, user_client, suspend_user):
    assert user_client.get("/account").json()["suspensionReason"] is None

    suspend_user()

    assert user_client.get("/account").json()["suspensionReason"] == REASON
    assert list_mail_subjects(user) == ["Your Bleibe account is suspended"]


def test_owner_gets_the_reason_translated(user, user_client, suspend_user, settings):
    settings.TRANSLATOR = f"{__name__}.translate_to_upper_case"
    suspend_user()

    response = user_client.post(
        "/translations", {"sourceKind": "suspension_reason", "sourceId": str(user.pk)}
    )

    assert response.json() == {"translation": REASON.upper()}


def test_reason_is_not_translated_for_another_user(user, suspend_user, create_client):
    suspend_user()

    response = create_client(SeekerFactory()).post(
        "/translations", {"sourceKind": "suspension_reason", "sourceId": str(user.pk)}
    )

    assert response.status_code == 404


def test_draft_can_only_be_deleted(user, user_client, suspend_user):
    draft = ListingFactory(owner=user, draft=True)

    suspend_user()

    assert user_client.get(f"/listings/{draft.pk}").json()["allowedActions"] == ["delete"]


def test_open_app_is_told(user, suspend_user, published_events, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        suspend_user()

    assert (user.pk, {"type": "account.suspended"}) in published_events


def test_listings_leave_the_search_and_the_review_queue(user, suspend_user, moderator_client):
    ListingFactory(owner=user, pending=True)
    ListingFactory(owner=user, edited=True)

    suspend_user()

    assert moderator_client.get("/listings").json()["results"] == []
    assert moderator_client.get("/moderation/listings").json()["results"] == []


def test_document_access_through_a_closed_listing_ends(user, user_client, suspend_user):
    application = ApplicationFactory(listing=ListingFactory(owner=user))
    user_client.post(f"/listings/{application.listing_id}/close")

    suspend_user()

    document_id = application.shared_documents.get().pk
    assert user_client.get(f"/documents/{document_id}/file").status_code == 404


def test_unanswered_application_is_withdrawn(user, suspend_user):
    application = ApplicationFactory(seeker=user)

    suspend_user()

    application.refresh_from_db()
    assert (application.status, application.has_document_access) == ("withdrawn", False)


def test_suspended_user_cannot_post(user, user_client, suspend_user):
    path = f"/listings/{ListingFactory(owner=user, draft=True).pk}"

    suspend_user()

    assert get_refusal(user_client.post("/listings", {"type": "flat"})) == SUSPENDED
    assert get_refusal(user_client.patch(path, {"rooms": 3})) == SUSPENDED
    assert get_refusal(user_client.post(f"{path}/submit")) == SUSPENDED


def test_suspended_user_cannot_apply(user_client, suspend_user):
    suspend_user()

    assert get_refusal(post_application(user_client, ListingFactory())) == SUSPENDED


def test_suspended_user_cannot_write(user, user_client, suspend_user):
    application = ApplicationFactory(seeker=user, status="invited")

    suspend_user()

    assert get_refusal(post_message(user_client, application)) == SUSPENDED


def test_suspended_user_cannot_report(user_client, suspend_user):
    suspend_user()

    assert get_refusal(post_report(user_client, ListingFactory())) == SUSPENDED


def test_suspended_moderator_cannot_moderate(user, user_client, suspend_user):
    call_command("set_moderator", user.email, stdout=StringIO())

    suspend_user()

    assert user_client.get("/moderation/reports").status_code == 403


def test_suspended_moderator_sees_no_unreviewed_listing(user, user_client, suspend_user):
    call_command("set_moderator", user.email, stdout=StringIO())

    suspend_user()

    assert user_client.get(f"/listings/{ListingFactory(pending=True).pk}").status_code == 404


def test_suspended_moderator_sees_no_street(user, user_client, suspend_user):
    call_command("set_moderator", user.email, stdout=StringIO())

    suspend_user()

    assert user_client.get(f"/listings/{ListingFactory().pk}").json()["street"] is None


def test_suspended_user_can_export_and_delete_the_account(user_client, suspend_user):
    suspend_user()

    assert user_client.get("/account/export").status_code == 200
    assert user_client.delete("/account").status_code == 204


def test_lifted_suspension_allows_posting_and_stays_recorded(user, user_client, suspend_user):
    suspend_user()

    call_command("lift_suspension", user.email, stdout=StringIO())

    assert user_client.post("/listings", {"type": "flat"}).status_code == 201
    assert user.sanctions.get(lifted_at__isnull=False).reason == REASON


def test_lifting_refuses_an_active_account(user):
    with pytest.raises(CommandError, match="is not suspended"):
        call_command("lift_suspension", user.email)
