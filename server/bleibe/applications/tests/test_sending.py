from datetime import date, timedelta

import pytest
from django.utils import timezone

from bleibe.applications.models import Application
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import fetch_application, post_application
from bleibe.listings.models import Listing
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import DocumentFactory, SeekerFactory


def test_application_is_stored_as_sent_with_its_letter(seeker_client, listing):
    response = post_application(seeker_client, listing, letterDe="Guten Tag", letterSource="ai")

    assert response.status_code == 201
    assert (
        response.json().items()
        >= {
            "status": "sent",
            "letterDe": "Guten Tag",
            "letterSource": "ai",
            "priority": False,
            "role": "seeker",
            "listerNote": None,
        }.items()
    )


def test_application_reveals_the_street(seeker_client, listing):
    assert post_application(seeker_client, listing).json()["listing"]["street"] == "Weserstraße 12"


def test_repeated_send_returns_the_existing_application(seeker_client, listing):
    first_response = post_application(seeker_client, listing)
    second_response = post_application(seeker_client, listing)

    assert second_response.status_code == 200
    assert second_response.json()["id"] == first_response.json()["id"]


def test_repeated_send_succeeds_after_the_listing_went_back_to_review(
    seeker_client, listing, application
):
    Listing.objects.update(state="pending")

    assert post_application(seeker_client, listing).status_code == 200


@pytest.mark.parametrize("status", ["sent", "viewed", "invited", "declined", "accepted"])
def test_second_letter_is_refused_while_an_application_is_active(
    seeker, seeker_client, listing, status
):
    ApplicationFactory(listing=listing, seeker=seeker, status=status)

    response = post_application(seeker_client, listing, letterDe="Ein anderer Brief")

    assert (response.status_code, response.json()["code"]) == (409, "already_applied")


def test_seeker_can_apply_again_after_withdrawing(seeker, seeker_client, listing):
    ApplicationFactory(listing=listing, seeker=seeker, status="withdrawn")

    assert post_application(seeker_client, listing).status_code == 201


@pytest.mark.parametrize(
    "listing_values",
    [
        {"draft": True},
        {"pending": True},
        {"rejected": True},
        {"edited": True},
        {"closed": True},
        {"available_from": date(2020, 1, 1), "available_until": date(2020, 6, 1)},
    ],
)
def test_unavailable_listing_is_refused(seeker_client, listing_values):
    response = post_application(seeker_client, ListingFactory(**listing_values))

    assert response.status_code == 409
    assert response.json() == {
        "code": "listing_unavailable",
        "message": "This listing is no longer available.",
    }


def test_own_listing_is_refused(seeker, seeker_client):
    assert (
        post_application(seeker_client, ListingFactory(owner=seeker)).json()["code"]
        == "own_listing"
    )


def test_incomplete_profile_is_refused(create_client, listing):
    client = create_client(SeekerFactory(answers__move_in_date=None))

    assert post_application(client, listing).json()["code"] == "profile_incomplete"


def test_missing_name_is_refused(create_client, listing):
    client = create_client(SeekerFactory(display_name=""))

    assert post_application(client, listing).json()["code"] == "name_required"


@pytest.mark.parametrize(
    ("letter", "expected_code"), [(" \n", "blank"), ("a" * 5001, "max_length")]
)
def test_invalid_letter_is_refused(seeker_client, listing, letter, expected_code):
    response = post_application(seeker_client, listing, letterDe=letter)

    assert response.json()["fieldErrors"]["letterDe"]["code"] == expected_code


def test_document_of_another_user_cannot_be_shared(seeker_client, listing):
    response = post_application(seeker_client, listing, sharedDocIds=[str(DocumentFactory().pk)])

    assert response.json()["fieldErrors"]["sharedDocIds"]["code"] == "unknown_document"
    assert not Application.objects.exists()


@pytest.mark.parametrize(("remaining_days", "expected_priority"), [(1, True), (-1, False)])
def test_priority_needs_an_unexpired_plus_plan(
    create_client, listing, remaining_days, expected_priority
):
    expires_at = timezone.now() + timedelta(days=remaining_days)
    client = create_client(SeekerFactory(plan="plus", plan_expires_at=expires_at))

    assert post_application(client, listing).json()["priority"] is expected_priority


def test_client_cannot_set_priority(seeker_client, listing):
    assert post_application(seeker_client, listing, priority=True).json()["priority"] is False


def test_application_keeps_the_profile_as_it_was_at_sending(
    seeker_client, lister_client, application
):
    seeker_client.patch("/profile", {"occupation": "Chef"})

    assert fetch_application(lister_client, application)["applicant"] == {
        "displayName": "Olena Kovalenko",
        "occupation": "Nurse",
        "employer": None,
        "netIncomeMonthly": 3300,
        "currency": "EUR",
        "householdAdults": 1,
        "householdChildren": 0,
        "pets": False,
        "smoker": False,
        "moveInDate": "2027-03-01",
        "bio": None,
    }


def test_unreviewed_edit_does_not_reach_the_application(seeker_client, application):
    Listing.objects.update(state="pending", revision=2, cold_rent=2000, district="Unreviewed")

    detail = fetch_application(seeker_client, application)

    assert (detail["listing"]["warmRent"], detail["listing"]["district"]) == (1090, "Neukölln")
    assert detail["isListingAvailable"] is False
