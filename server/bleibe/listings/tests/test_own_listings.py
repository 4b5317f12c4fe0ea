import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.core.tests.responses import get_result_ids
from bleibe.listings.tests.factories import ListingFactory

URL = "/account/listings"


def test_list_holds_only_own_listings_newest_first(user_client, user):
    published = ListingFactory(owner=user)
    ListingFactory()
    empty_draft_id = int(user_client.post("/listings", {}).json()["id"])

    assert get_result_ids(user_client.get(URL)) == [empty_draft_id, published.pk]


def test_state_filter_keeps_the_counts_of_all_states(user_client, user):
    ListingFactory.create_batch(2, owner=user)
    rejected = ListingFactory(owner=user, rejected=True)

    response = user_client.get(f"{URL}?state=rejected")

    assert get_result_ids(response) == [rejected.pk]
    assert response.json()["counts"] == {
        "all": 3,
        "draft": 0,
        "pending": 0,
        "published": 2,
        "rejected": 1,
        "closed": 0,
    }


def test_application_counts_equal_those_of_the_inbox(user_client, user):
    listing = ListingFactory(owner=user)
    for status in ("sent", "sent", "viewed", "withdrawn"):
        ApplicationFactory(listing=listing, status=status)

    [result] = user_client.get(URL).json()["results"]

    inbox_counts = user_client.get(f"/listings/{listing.pk}/applications").json()["counts"]
    assert result["applicationCount"] == inbox_counts["all"] == 4
    assert result["newApplicationCount"] == inbox_counts["sent"] == 2


@pytest.mark.parametrize("listing_count", [1, 5])
def test_query_count_is_constant(user_client, user, django_assert_num_queries, listing_count):
    ListingFactory.create_batch(listing_count, owner=user)

    with django_assert_num_queries(8):
        user_client.get(URL)
