from datetime import UTC, date, datetime

import pytest
import time_machine

from bleibe.applications.tasks import close_ended_listings
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import fetch_application
from bleibe.listings.models import Listing
from bleibe.listings.tests.factories import ListingFactory
from bleibe.outbox.models import QueuedMail

# 00:30 on 1 July in Berlin.
JOB_TIME = datetime(2030, 6, 30, 22, 30, tzinfo=UTC)


def close_listing(client, listing):
    return client.post(f"/listings/{listing.pk}/close")


def test_owner_closes_a_listing(lister_client, listing):
    assert close_listing(lister_client, listing).json()["state"] == "closed"


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("sent", "declined"),
        ("viewed", "declined"),
        ("invited", "declined"),
        ("accepted", "accepted"),
        ("withdrawn", "withdrawn"),
    ],
)
def test_closing_declines_open_applications(lister_client, listing, status, expected_status):
    ApplicationFactory(listing=listing, status=status)

    close_listing(lister_client, listing)

    assert listing.applications.get().status == expected_status


def test_timeline_names_the_closing_as_the_cause(
    lister_client, seeker_client, listing, application
):
    close_listing(lister_client, listing)

    assert (
        fetch_application(seeker_client, application)["timeline"][-1]["isCausedByClosing"] is True
    )


def test_only_the_owner_closes_a_listing(seeker_client, listing):
    assert close_listing(seeker_client, listing).status_code == 404


def test_listing_that_was_never_published_cannot_be_closed(user, user_client):
    response = close_listing(user_client, ListingFactory(owner=user, pending=True))

    assert response.json()["code"] == "invalid_listing_state"


@pytest.mark.parametrize(
    ("available_until", "expected_state", "expected_status"),
    [
        (date(2030, 6, 30), "closed", "declined"),
        (date(2030, 7, 1), "published", "sent"),
        (None, "published", "sent"),
    ],
)
def test_nightly_job_closes_a_listing_after_its_last_day(
    listing, application, available_until, expected_state, expected_status
):
    Listing.objects.update(available_until=available_until)

    with time_machine.travel(JOB_TIME):
        close_ended_listings()

    assert (Listing.objects.get().state, listing.applications.get().status) == (
        expected_state,
        expected_status,
    )


def test_nightly_job_tells_the_owner(listing, published_events, django_capture_on_commit_callbacks):
    Listing.objects.update(available_until=date(2030, 6, 30))

    with time_machine.travel(JOB_TIME), django_capture_on_commit_callbacks(execute=True):
        close_ended_listings()

    assert published_events == [
        (listing.owner_id, {"type": "listing.state", "id": str(listing.pk), "state": "closed"})
    ]


def test_nightly_job_is_safe_to_run_twice(application):
    Listing.objects.update(available_until=date(2030, 6, 30))

    with time_machine.travel(JOB_TIME):
        close_ended_listings()
        close_ended_listings()

    assert QueuedMail.objects.count() == 1


@pytest.mark.parametrize("application_count", [1, 4])
def test_closing_has_a_constant_query_count(
    lister_client, listing, django_assert_num_queries, application_count
):
    ApplicationFactory.create_batch(application_count, listing=listing)

    with django_assert_num_queries(20):
        close_listing(lister_client, listing)
