from datetime import UTC, datetime

import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.city_stats.models import CityStats
from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.listings.statistics import recompute_city_stats
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory

PIN = {"exact_lat": 52.487654, "exact_lng": 13.431234}
PAST = datetime(2020, 1, 1, tzinfo=UTC)
UNAPPROVED_LISTINGS = {
    "draft": {"draft": True},
    "pending": {"pending": True},
    "rejected": {"rejected": True},
    "pending edit": {"edited": True},
    "rejected edit": {"state": "rejected", "revision": 2},
    "closed with an unapproved edit": {"closed": True, "revision": 2},
    "taken down": {"closed": True, "taken_down_at": PAST},
}
each_unapproved_listing = pytest.mark.parametrize(
    "values", UNAPPROVED_LISTINGS.values(), ids=UNAPPROVED_LISTINGS
)


def read_all_routes(client, listing):
    """Return the text of every response that can describe `listing` to a seeker."""
    urls = [
        "/listings",
        "/listings?lat=52.5&lng=13.4",
        "/listings/map?south=52.4&west=13.3&north=52.6&east=13.5",
        "/listings/map?south=47&west=5&north=55&east=15",
        f"/listings/{listing.pk}",
        f"/listings/{listing.pk}/standard-letter",
        f"/listings/{listing.pk}/commute",
        "/saved-listings",
        "/applications",
        f"/city-stats?cityId={listing.city_id}&type=flat",
    ]
    return "".join(client.get(url).content.decode() for url in urls)


@pytest.mark.parametrize("secret", ["Weserstraße", '"12047"', "52.487654", "13.431234"])
def test_no_response_holds_the_address_before_applying(create_client, secret):
    listing, seeker = ListingFactory(**PIN), SeekerFactory(plus=True)
    listing.saves.create(user=seeker)

    text = read_all_routes(create_client(seeker), listing)

    assert "Neukölln" in text
    assert secret not in text


def test_postcode_stands_in_for_a_missing_district(user_client):
    listing = ListingFactory(district="")

    detail = user_client.get(f"/listings/{listing.pk}").json()

    assert (detail["district"], detail["postcode"], detail["street"]) == (None, "12047", None)


def test_applicant_gets_the_address_and_the_pin(create_client):
    application = ApplicationFactory(listing=ListingFactory(**PIN))

    detail = create_client(application.seeker).get(f"/listings/{application.listing_id}").json()

    assert (detail["street"], detail["postcode"]) == ("Weserstraße 12", "12047")
    assert (detail["lat"], detail["lng"], detail["isLocationExact"]) == (52.487654, 13.431234, True)


def test_application_of_another_seeker_does_not_reveal_the_street(user_client):
    application = ApplicationFactory()

    assert user_client.get(f"/listings/{application.listing_id}").json()["street"] is None


def test_only_the_owner_gets_the_file_refs(user_client):
    listing = ListingFactory()

    assert listing.cover_photo.file_ref not in read_all_routes(user_client, listing)


@each_unapproved_listing
def test_unapproved_content_reaches_no_seeker(create_client, values):
    listing, seeker = ListingFactory(district="Unreviewed", **values), SeekerFactory()
    listing.saves.create(user=seeker)

    text = read_all_routes(create_client(seeker), listing)

    assert "Unreviewed" not in text
    assert listing.cover_photo.storage_key not in text


def test_edit_in_review_does_not_reach_an_applicant(create_client):
    application = ApplicationFactory()
    listing = application.listing
    edit = {"district": "Unreviewed", "street": "Unreviewed 1", "description": "Unreviewed"}
    create_client(listing.owner).patch(f"/listings/{listing.pk}", edit)

    text = read_all_routes(create_client(application.seeker), listing)

    assert "Neukölln" in text
    assert "Unreviewed" not in text


@each_unapproved_listing
def test_unapproved_content_never_enters_the_statistics(db, values):
    ListingFactory(**values)

    recompute_city_stats()

    assert not CityStats.objects.exists()


@pytest.mark.parametrize(("trait", "expected_status"), [("pending", 200), ("draft", 404)])
def test_moderator_sees_a_listing_once_it_is_submitted(create_client, trait, expected_status):
    client = create_client(UserFactory(is_moderator=True))

    response = client.get(f"/listings/{ListingFactory(**{trait: True}).pk}")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("user_values", "expected"),
    [({}, False), ({"plus": True, "plan_expires_at": PAST}, False), ({"plus": True}, True)],
    ids=["free", "expired", "plus"],
)
def test_only_responses_to_plus_users_hold_paid_fields(create_client, user_values, expected):
    listing, client = ListingFactory(), create_client(UserFactory(**user_values))
    CityStatsFactory()
    offer = {"type": "flat", "country": "DE", "cityId": str(listing.city_id)}

    checks = client.post("/listings/checks", offer | {"areaM2": 50, "coldRent": 700})
    text = read_all_routes(client, listing) + checks.content.decode()

    assert {name in text for name in ("p25", "p75", "distribution")} == {expected}
