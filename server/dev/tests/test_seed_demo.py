"""The seed takes seconds, so this module runs it once, in a transaction that it rolls back."""

from io import StringIO

import pytest
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings

from bleibe.accounts.models import User
from bleibe.applications.models import Application
from bleibe.city_stats.models import CityStats
from bleibe.geography.tests.cities import BERLIN_ID
from bleibe.listings.models import Listing
from bleibe.media.storage import get_file_path

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module", autouse=True)
def media_root(django_db_setup, django_db_blocker, tmp_path_factory):
    directory = tmp_path_factory.mktemp("uploads")
    with django_db_blocker.unblock(), transaction.atomic():
        with override_settings(MEDIA_ROOT=directory):
            call_command("seed_demo", stdout=StringIO())
        yield directory
        transaction.set_rollback(True)


@pytest.fixture
def sign_in(create_client):
    return lambda local_part: create_client(User.objects.get(email=f"{local_part}@bleibe.example"))


def get_first_berlin_page(client):
    return client.get("/listings", {"cityId": BERLIN_ID}).json()["results"]


def test_market_has_602_listings_in_12_cities():
    published_listings = Listing.objects.filter(state="published")

    assert published_listings.count() == 602
    assert published_listings.values("city_id").distinct().count() == 12


def test_second_run_adds_nothing():
    listing_count = Listing.objects.count()

    call_command("seed_demo", stdout=StringIO())

    assert Listing.objects.count() == listing_count


def test_nine_large_cities_have_enough_samples_of_every_type():
    sufficient_stats = CityStats.objects.filter(sample_size__gte=10)

    assert sufficient_stats.filter(type="sublet").count() == 9
    assert sufficient_stats.filter(type="room").count() == 9
    assert sufficient_stats.filter(type="flat").count() >= 9


def test_first_berlin_page_shows_four_verdicts(sign_in):
    verdicts = {card["fairPrice"]["verdict"] for card in get_first_berlin_page(sign_in("new"))}

    assert verdicts == {"unusually_low", "fair", "above_median", "expensive"}


@pytest.mark.parametrize("check_name", ["depositCheck", "utilitiesCheck"])
def test_first_berlin_page_holds_a_flagged_listing(sign_in, check_name):
    client = sign_in("new")

    details = [
        client.get(f"/listings/{card['id']}").json() for card in get_first_berlin_page(client)
    ]

    assert {detail[check_name]["isFlagged"] for detail in details} == {True, False}


def test_photos_exist_on_disk(settings, media_root):
    settings.MEDIA_ROOT = media_root

    assert get_file_path(Listing.objects.latest("pk").cover_photo, "card").stat().st_size < 60_000


@pytest.mark.parametrize(
    ("local_part", "expected_completeness"), [("new", 0), ("seeker", 100), ("plus", 100)]
)
def test_profile_completeness_of_the_logins(sign_in, local_part, expected_completeness):
    assert sign_in(local_part).get("/profile").json()["completeness"] == expected_completeness


def test_seeker_has_an_application_in_every_status(sign_in):
    applications = sign_in("seeker").get("/applications").json()["results"]

    assert {application["status"] for application in applications} == {
        "sent",
        "viewed",
        "invited",
        "declined",
        "accepted",
        "withdrawn",
    }


def test_lister_has_a_listing_in_every_state(sign_in):
    listings = sign_in("lister").get("/account/listings").json()["results"]

    assert {listing["state"] for listing in listings} == {
        "draft",
        "pending",
        "published",
        "rejected",
        "closed",
    }


def test_lister_has_an_inbox_of_24_with_4_priority_applicants():
    inbox = Application.objects.filter(
        listing__owner__email="lister@bleibe.example", listing__type="flat"
    )

    assert (inbox.count(), inbox.filter(priority=True).count()) == (24, 4)


def test_moderator_has_a_queue(sign_in):
    assert len(sign_in("moderator").get("/moderation/listings").json()["results"]) == 7


def test_queue_mixes_clean_and_flagged_listings(sign_in):
    client = sign_in("moderator")

    signals = [
        client.get(f"/moderation/listings/{listing['id']}/signals").json()
        for listing in client.get("/moderation/listings").json()["results"]
    ]

    assert [len(entry["findings"]) for entry in signals] == [0, 4, 0, 1, 0, 0, 0]
    assert [len(entry["reusedPhotos"]) for entry in signals] == [0, 1, 0, 0, 0, 0, 0]
    assert [len(entry["changes"]) for entry in signals] == [0, 0, 0, 0, 0, 0, 2]


def test_moderator_has_3_reports(sign_in):
    assert sign_in("moderator").get("/moderation/reports").json()["totalCount"] == 3
