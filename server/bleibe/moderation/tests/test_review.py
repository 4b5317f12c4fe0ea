from datetime import timedelta

import pytest
from django.utils import timezone

from bleibe.core.tests.responses import get_field_error_codes, get_refusal, get_result_ids
from bleibe.listings.tests.factories import ListingFactory
from bleibe.moderation.models import Decision
from bleibe.outbox.models import QueuedMail

QUEUE_URL = "/moderation/listings"


@pytest.fixture
def listing(user):
    return ListingFactory(owner=user, pending=True)


def post_approval(client, listing, revision=1):
    return client.post(f"{QUEUE_URL}/{listing.pk}/approve", {"revision": revision})


def post_rejection(client, listing, reason="Wrong photos."):
    return client.post(f"{QUEUE_URL}/{listing.pk}/reject", {"revision": 1, "reason": reason})


def test_queue_lists_pending_listings_oldest_first(moderator_client, listing):
    older_listing = ListingFactory(edited=True, submitted_at=timezone.now() - timedelta(hours=1))
    ListingFactory()
    ListingFactory(draft=True)

    response = moderator_client.get(QUEUE_URL)

    assert get_result_ids(response) == [older_listing.pk, listing.pk]
    assert [item["isEdit"] for item in response.json()["results"]] == [True, False]


def test_queue_leaves_out_the_own_listings_of_the_moderator(moderator_client, moderator):
    ListingFactory(owner=moderator, pending=True)

    assert moderator_client.get(QUEUE_URL).json()["totalCount"] == 0


@pytest.mark.parametrize("listing_count", [1, 5])
def test_queue_query_count_is_constant(moderator_client, django_assert_num_queries, listing_count):
    ListingFactory.create_batch(listing_count, pending=True)

    with django_assert_num_queries(5):
        moderator_client.get(QUEUE_URL)


def test_listing_appears_in_search_only_after_approval(moderator_client, user_client, listing):
    ids_before_approval = get_result_ids(user_client.get("/listings"))

    post_approval(moderator_client, listing)

    assert ids_before_approval == []
    assert get_result_ids(user_client.get("/listings")) == [listing.pk]


def test_approving_an_edit_keeps_the_first_publication_time(moderator_client):
    listing = ListingFactory(edited=True)
    first_published_at = listing.published_at

    post_approval(moderator_client, listing, revision=2)

    listing.refresh_from_db()
    assert (listing.state, listing.published_at) == ("published", first_published_at)


@pytest.mark.parametrize("post_decision", [post_approval, post_rejection])
def test_decision_on_an_outdated_revision_conflicts(
    moderator_client, user_client, listing, post_decision
):
    user_client.patch(f"/listings/{listing.pk}", {"description": "Geändert."})

    assert get_refusal(post_decision(moderator_client, listing)) == (409, "listing_changed")


@pytest.mark.parametrize("post_decision", [post_approval, post_rejection])
def test_moderator_cannot_decide_on_an_own_listing(moderator_client, moderator, post_decision):
    listing = ListingFactory(owner=moderator, pending=True)

    assert get_refusal(post_decision(moderator_client, listing)) == (403, "own_listing_decision")


@pytest.mark.parametrize("post_decision", [post_approval, post_rejection])
def test_only_moderators_decide(user_client, post_decision):
    assert get_refusal(post_decision(user_client, ListingFactory(pending=True))) == (
        403,
        "forbidden",
    )


@pytest.mark.parametrize("reason", ["", " \n"])
def test_rejection_requires_a_reason(moderator_client, listing, reason):
    assert get_field_error_codes(post_rejection(moderator_client, listing, reason)) == {
        "reason": "blank"
    }


def test_owner_sees_the_reject_reason(moderator_client, user_client, listing):
    post_rejection(moderator_client, listing)

    [result] = user_client.get("/account/listings").json()["results"]

    assert (result["state"], result["rejectReason"]) == ("rejected", "Wrong photos.")


def test_decision_is_recorded_with_the_reviewed_content(moderator_client, moderator, listing):
    post_approval(moderator_client, listing)

    decision = Decision.objects.get()
    assert (decision.moderator, decision.outcome, decision.revision) == (moderator, "approved", 1)
    assert decision.content["cold_rent"] == "880.00"
    assert decision.content["photo_ids"] == [listing.cover_photo_id]


def test_repeated_approval_queues_no_second_mail(moderator_client, listing):
    post_approval(moderator_client, listing)
    post_approval(moderator_client, listing)

    assert QueuedMail.objects.get().subject == "Your listing is published"


def test_rejection_mail_is_in_the_language_of_the_owner(moderator_client):
    listing = ListingFactory(pending=True, owner__language="de")

    post_rejection(moderator_client, listing, reason="Falsche Fotos {address}.")

    mail = QueuedMail.objects.get(user=listing.owner)
    assert mail.subject == "Bitte überarbeiten Sie Ihr Inserat"
    assert "Weserstraße 12, 12047 Berlin\n\nDer Grund:\nFalsche Fotos {address}." in mail.body


def test_owner_gets_the_new_state_as_an_event(
    moderator_client, listing, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_approval(moderator_client, listing)

    assert [event for user_id, event in published_events if user_id == listing.owner_id] == [
        {"type": "notification.new", "kind": "review_decision"},
        {"type": "listing.state", "id": str(listing.pk), "state": "published"},
    ]


def test_queue_row_has_the_street(moderator_client):
    ListingFactory(pending=True, street="Donaustraße 12")

    page = moderator_client.get(QUEUE_URL).json()

    assert page["results"][0]["street"] == "Donaustraße 12"
