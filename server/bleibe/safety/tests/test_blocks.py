import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import post_application
from bleibe.core.tests.responses import get_refusal
from bleibe.listings.tests.factories import ListingFactory
from bleibe.replies.tests.requests import post_message

UNAVAILABLE = (403, "contact_unavailable")


def post_block(client, application):
    return client.post("/blocks", {"applicationId": str(application.pk)})


def list_blocked_names(client):
    return [block["name"] for block in client.get("/blocks").json()["results"]]


@pytest.fixture(params=["seeker_client", "lister_client"])
def block(request, application):
    """A block by either party, which has the same effects."""
    return post_block(request.getfixturevalue(request.param), application)


def test_neither_party_can_write(application, block, seeker_client, lister_client):
    application.listing.applications.update(status="invited")

    assert get_refusal(post_message(seeker_client, application)) == UNAVAILABLE
    assert get_refusal(post_message(lister_client, application)) == UNAVAILABLE


def test_seeker_cannot_apply_to_another_listing(application, block, seeker_client):
    listing = ListingFactory(owner=application.listing.owner)

    assert get_refusal(post_application(seeker_client, listing)) == UNAVAILABLE


@pytest.mark.parametrize("status", ["invited", "accepted"])
def test_lister_cannot_invite_or_accept(application, block, lister_client, status):
    response = lister_client.patch(f"/applications/{application.pk}", {"status": status})

    assert get_refusal(response) == UNAVAILABLE


def test_lister_is_offered_no_invitation_or_acceptance(application, block, lister_client):
    body = lister_client.get(f"/applications/{application.pk}").json()

    assert body["allowedActions"] == ["view", "decline"]


def test_inbox_row_offers_no_acceptance_or_viewing(application, block, lister_client):
    application.listing.applications.update(status="invited")

    page = lister_client.get(f"/listings/{application.listing_id}/applications").json()

    assert page["results"][0]["allowedActions"] == ["decline"]


def test_decline_arrives_without_its_note(application, block, lister_client):
    response = lister_client.patch(
        f"/applications/{application.pk}", {"status": "declined", "listerNote": "Nein."}
    )

    assert (response.json()["status"], response.json()["listerNote"]) == ("declined", None)


def test_bulk_decline_drops_the_note_for_that_seeker_only(application, block, lister_client):
    other_application = ApplicationFactory(listing=application.listing)

    lister_client.post(
        f"/listings/{application.listing_id}/applications/decline",
        {"applicationIds": [str(application.pk), str(other_application.pk)], "listerNote": "Nein."},
    )

    rows = application.listing.applications.order_by("pk").values_list("status", "lister_note")
    assert list(rows) == [("declined", ""), ("declined", "Nein.")]


def test_block_by_the_seeker_unshares_the_documents_with_that_lister_only(
    application, seeker_client, lister_client, create_client
):
    ApplicationFactory(seeker=application.seeker, listing__owner=application.listing.owner)
    other_lister = ApplicationFactory(seeker=application.seeker).listing.owner
    path = f"/documents/{application.shared_documents.get().pk}/file"

    post_block(seeker_client, application)

    assert lister_client.get(path).status_code == 404
    assert create_client(other_lister).get(path).status_code == 200


def test_list_names_an_applicant_and_the_address_of_a_lister(
    application, seeker_client, lister_client
):
    post_block(seeker_client, application)
    post_block(lister_client, application)

    assert list_blocked_names(seeker_client) == ["Weserstraße 12, 12047 Berlin"]
    assert list_blocked_names(lister_client) == ["Olena Kovalenko"]


def test_only_the_blocker_sees_the_block(application, seeker_client, lister_client):
    block_id = post_block(seeker_client, application).json()["id"]

    assert seeker_client.get(f"/applications/{application.pk}").json()["blockId"] == block_id
    assert lister_client.get(f"/applications/{application.pk}").json()["blockId"] is None
    assert list_blocked_names(lister_client) == []


def test_repeated_block_adds_nothing(application, seeker_client):
    post_block(seeker_client, application)

    assert post_block(seeker_client, application).status_code == 200
    assert len(list_blocked_names(seeker_client)) == 1


def test_unblocking_allows_messages_again(application, seeker_client, lister_client):
    application.listing.applications.update(status="invited")
    block_id = post_block(seeker_client, application).json()["id"]

    seeker_client.delete(f"/blocks/{block_id}")

    assert post_message(lister_client, application).status_code == 201


def test_deleted_applicant_cannot_be_blocked(application, seeker_client, lister_client):
    seeker_client.delete("/account")

    assert get_refusal(post_block(lister_client, application)) == (404, "not_found")


def test_list_takes_two_queries(user, user_client, django_assert_num_queries):
    for application in ApplicationFactory.create_batch(3, listing=ListingFactory(owner=user)):
        post_block(user_client, application)

    with django_assert_num_queries(2):
        assert len(list_blocked_names(user_client)) == 3
