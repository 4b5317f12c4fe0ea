import pytest

from bleibe.media.storage import get_file_path
from bleibe.media.tests.factories import DocumentFileFactory, PhotoFileFactory
from bleibe.profiles.models import Document
from bleibe.profiles.tests.factories import DocumentFactory


def attach_file(client, media_file, kind="income"):
    return client.post("/documents", {"kind": kind, "fileRef": media_file.file_ref})


def test_attached_upload_is_listed(user, user_client):
    response = attach_file(user_client, DocumentFileFactory(owner=user), kind="id")

    assert response.status_code == 201
    assert (response.json()["kind"], response.json()["mime"]) == ("id", "application/pdf")
    assert user_client.get("/documents").json() == {
        "results": [response.json()],
        "nextCursor": None,
    }


def test_kind_holds_several_files(user, user_client):
    for media_file in DocumentFileFactory.create_batch(3, owner=user):
        attach_file(user_client, media_file)

    assert len(user_client.get("/documents").json()["results"]) == 3


def test_repeated_attachment_adds_no_second_document(user, user_client):
    media_file = DocumentFileFactory(owner=user)

    first_response = attach_file(user_client, media_file)
    second_response = attach_file(user_client, media_file)

    assert second_response.json()["id"] == first_response.json()["id"]


def test_file_of_another_user_cannot_be_attached(user_client):
    assert attach_file(user_client, DocumentFileFactory()).json()["code"] == "unknown_file_ref"


def test_photo_cannot_be_attached_as_a_document(user, user_client):
    assert (
        attach_file(user_client, PhotoFileFactory(owner=user)).json()["code"] == "unknown_file_ref"
    )


def test_thirty_first_document_is_refused(user, user_client):
    DocumentFactory.create_batch(30, user=user)

    response = attach_file(user_client, DocumentFileFactory(owner=user))

    assert (response.status_code, response.json()["code"]) == (409, "document_limit_reached")


def test_list_omits_documents_of_other_users(user_client):
    DocumentFactory()

    assert user_client.get("/documents").json()["results"] == []


@pytest.mark.parametrize("document_count", [1, 5])
def test_list_has_a_constant_query_count(
    user, user_client, django_assert_num_queries, document_count
):
    DocumentFactory.create_batch(document_count, user=user)

    with django_assert_num_queries(2):
        user_client.get("/documents")


def test_deletion_removes_the_row_and_the_file(
    user, user_client, django_capture_on_commit_callbacks
):
    document = DocumentFactory(user=user)

    with django_capture_on_commit_callbacks(execute=True):
        response = user_client.delete(f"/documents/{document.pk}")

    assert response.status_code == 204
    assert not Document.objects.exists()
    assert not get_file_path(document.media_file).exists()


def test_document_of_another_user_cannot_be_deleted(user_client):
    assert user_client.delete(f"/documents/{DocumentFactory().pk}").status_code == 404
