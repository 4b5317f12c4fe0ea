import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.core.tests.responses import get_refusal
from bleibe.listings.models import SavedListing
from bleibe.listings.tests.factories import ListingFactory


def list_saved(client):
    return client.get("/saved-listings").json()["results"]


def test_last_saved_listing_comes_first(user_client):
    first, second = ListingFactory.create_batch(2)
    user_client.put(f"/saved-listings/{second.pk}")
    user_client.put(f"/saved-listings/{first.pk}")

    saved_ids = [int(entry["listing"]["id"]) for entry in list_saved(user_client)]

    assert saved_ids == [first.pk, second.pk]


def test_saving_twice_keeps_one_entry(user_client):
    url = f"/saved-listings/{ListingFactory().pk}"

    assert [user_client.put(url).status_code, user_client.put(url).status_code] == [204, 204]
    assert len(list_saved(user_client)) == 1


def test_card_is_marked_only_for_the_user_who_saved_it(user_client, create_client):
    user_client.put(f"/saved-listings/{ListingFactory().pk}")
    clients = [user_client, create_client(UserFactory())]

    cards = [client.get("/listings").json()["results"][0] for client in clients]

    assert [card["isSaved"] for card in cards] == [True, False]


def test_removal_leaves_the_entries_of_other_users(user_client, user):
    listing, other_user = ListingFactory(), UserFactory()
    listing.saves.create(user=user)
    listing.saves.create(user=other_user)

    user_client.delete(f"/saved-listings/{listing.pk}")

    assert SavedListing.objects.get().user == other_user


def test_closed_listing_keeps_its_card_and_is_unavailable(user_client, user):
    ListingFactory(closed=True).saves.create(user=user)

    [entry] = list_saved(user_client)

    assert (entry["isAvailable"], entry["listing"]["district"]) == (False, "Neukölln")


def test_listing_with_an_edit_in_review_has_no_card(user_client, user):
    ListingFactory(edited=True).saves.create(user=user)

    [entry] = list_saved(user_client)

    assert (entry["isAvailable"], entry["listing"]) == (False, None)


@pytest.mark.parametrize("trait", ["draft", "pending", "rejected"])
def test_never_published_listing_cannot_be_saved(user_client, trait):
    response = user_client.put(f"/saved-listings/{ListingFactory(**{trait: True}).pk}")

    assert get_refusal(response) == (404, "not_found")


def test_saving_past_the_limit_is_refused(user_client, user, monkeypatch):
    monkeypatch.setattr("bleibe.listings.services.saving.MAX_SAVED_LISTING_COUNT", 1)
    ListingFactory().saves.create(user=user)

    response = user_client.put(f"/saved-listings/{ListingFactory().pk}")

    assert get_refusal(response) == (409, "saved_listing_limit_reached")


@pytest.mark.parametrize("listing_count", [1, 5])
def test_query_count_is_constant(user_client, user, django_assert_num_queries, listing_count):
    for listing in ListingFactory.create_batch(listing_count):
        listing.saves.create(user=user)

    with django_assert_num_queries(5):
        list_saved(user_client)
