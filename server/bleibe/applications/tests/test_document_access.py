from datetime import timedelta

import pytest
import time_machine

from bleibe.accounts.tests.factories import UserFactory
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import (
    fetch_application,
    patch_application,
    post_application,
)


@pytest.fixture
def shared_document(application):
    return application.shared_documents.get()


@pytest.fixture
def id_document(seeker):
    return seeker.documents.get(kind="id")


def download_document(client, document):
    return client.get(f"/documents/{document.pk}/file")


def test_owner_reads_an_unshared_document(seeker_client, id_document):
    assert download_document(seeker_client, id_document).getvalue().startswith(b"%PDF")


def test_lister_reads_a_shared_document_at_its_url(lister_client, application):
    [document] = fetch_application(lister_client, application)["sharedDocuments"]

    response = lister_client.get(document["url"])

    assert response.getvalue().startswith(b"%PDF")
    assert response["Cache-Control"] == "private, no-store"


def test_unshared_document_is_refused_to_the_lister(lister_client, application, id_document):
    assert download_document(lister_client, id_document).status_code == 404


def test_lister_sees_that_an_unshared_id_is_on_file(lister_client, application):
    detail = fetch_application(lister_client, application)

    assert detail["hasIdOnFile"] is True
    assert [document["kind"] for document in detail["sharedDocuments"]] == ["income"]


@pytest.mark.parametrize("is_moderator", [False, True])
def test_document_is_refused_to_a_stranger_and_a_moderator(
    create_client, shared_document, is_moderator
):
    client = create_client(UserFactory(is_moderator=is_moderator))

    assert download_document(client, shared_document).status_code == 404


def test_document_is_refused_without_a_session(api_client, shared_document):
    assert download_document(api_client, shared_document).status_code == 401


def test_share_with_one_lister_does_not_open_the_document_to_another(
    seeker, seeker_client, lister_client, listing
):
    document = ApplicationFactory(seeker=seeker).shared_documents.get()
    post_application(seeker_client, listing, sharedDocIds=[])

    assert download_document(lister_client, document).status_code == 404


@pytest.mark.parametrize(
    ("elapsed_time", "expected_status_code"),
    [(timedelta(days=89, hours=23), 200), (timedelta(days=90), 404), (timedelta(days=91), 404)],
)
def test_access_ends_90_days_after_sending(
    lister_client, application, shared_document, elapsed_time, expected_status_code
):
    with time_machine.travel(application.created_at + elapsed_time):
        assert download_document(lister_client, shared_document).status_code == expected_status_code


def test_access_ends_on_withdrawal(seeker_client, lister_client, application, shared_document):
    patch_application(seeker_client, application, status="withdrawn")

    assert download_document(lister_client, shared_document).status_code == 404
    assert fetch_application(lister_client, application)["sharedDocuments"] == []


def test_access_ends_on_document_deletion(seeker_client, lister_client, shared_document):
    seeker_client.delete(f"/documents/{shared_document.pk}")

    assert download_document(lister_client, shared_document).status_code == 404


def test_seeker_shares_a_further_document(
    seeker_client, lister_client, application, shared_document, id_document
):
    document_ids = [str(id_document.pk), str(shared_document.pk)]

    response = patch_application(seeker_client, application, sharedDocIds=document_ids)

    assert response.json()["sharedDocIds"] == document_ids
    assert download_document(lister_client, id_document).status_code == 200


def test_document_left_out_of_the_list_is_no_longer_shared(
    seeker_client, lister_client, application, shared_document
):
    patch_application(seeker_client, application, sharedDocIds=[])

    assert download_document(lister_client, shared_document).status_code == 404


def test_lister_cannot_change_the_shared_documents(lister_client, application, id_document):
    response = patch_application(lister_client, application, sharedDocIds=[str(id_document.pk)])

    assert response.status_code == 403


def test_nothing_can_be_shared_after_access_has_ended(seeker_client, application, id_document):
    with time_machine.travel(application.created_at + timedelta(days=91)):
        response = patch_application(seeker_client, application, sharedDocIds=[str(id_document.pk)])

    assert response.json()["code"] == "invalid_application_status"
