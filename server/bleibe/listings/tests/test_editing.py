from datetime import date

import pytest

from bleibe.core.tests.responses import get_field_error_codes, get_refusal
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.tests.factories import PhotoFileFactory

CONTENT = {
    "type": "flat",
    "country": "DE",
    "postcode": "81371",
    "city": "München",
    "district": "Sendling",
    "street": "Oberländerstraße 5",
    "areaM2": 76.5,
    "rooms": 2.5,
    "coldRent": 1650.55,
    "utilities": 0,
    "deposit": 0,
    "availableFrom": "2099-03-01",
    "availableUntil": None,
    "registrationPossible": False,
    "description": "Ruhige Wohnung.",
}


def test_complete_listing_is_submitted_with_the_values_as_sent(user_client, user):
    content = CONTENT | {"photoRefs": [PhotoFileFactory(owner=user).file_ref]}
    listing_id = user_client.post("/listings", content).json()["id"]

    listing = user_client.post(f"/listings/{listing_id}/submit").json()

    assert listing["state"] == "pending"
    assert content.items() <= listing.items()


def test_repeated_creation_returns_the_first_draft(user_client, user):
    photo_refs = [photo.file_ref for photo in PhotoFileFactory.create_batch(2, owner=user)]
    content = CONTENT | {"photoRefs": photo_refs, "lat": 48.118234, "lng": 11.545678}
    first_id = user_client.post("/listings", content).json()["id"]

    assert user_client.post("/listings", content).json()["id"] == first_id


def test_creation_with_a_further_photo_adds_a_draft(user_client, user):
    photo_refs = [photo.file_ref for photo in PhotoFileFactory.create_batch(2, owner=user)]
    user_client.post("/listings", CONTENT | {"photoRefs": photo_refs[:1]})

    user_client.post("/listings", CONTENT | {"photoRefs": photo_refs})

    assert user.listings.count() == 2


def test_empty_draft_can_be_created(user_client):
    response = user_client.post("/listings", {})

    assert (response.status_code, response.json()["state"]) == (201, "draft")


def test_submitting_an_empty_draft_names_every_missing_field(user_client):
    listing_id = user_client.post("/listings", {"type": "sublet"}).json()["id"]

    response = user_client.post(f"/listings/{listing_id}/submit")

    missing_names = CONTENT.keys() - {"type", "country", "district", "description"} | {"photoRefs"}
    assert get_field_error_codes(response) == dict.fromkeys(missing_names, "required")


def test_listing_that_has_ended_cannot_be_submitted(user_client, user):
    listing = ListingFactory(owner=user, draft=True, available_until=date(2020, 1, 1))

    response = user_client.post(f"/listings/{listing.pk}/submit")

    assert get_field_error_codes(response) == {"availableUntil": "date_in_past"}


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("areaM2", 4.99, "min_value"),
        ("areaM2", 500.01, "max_value"),
        ("areaM2", 12000, "max_value"),
        ("rooms", 0.5, "min_value"),
        ("rooms", 20.5, "max_value"),
        ("rooms", 2.25, "invalid_step"),
        ("coldRent", 0, "min_value"),
        ("coldRent", 800.001, "max_decimal_places"),
        ("utilities", -1, "min_value"),
        ("deposit", -1, "min_value"),
        ("availableUntil", "2099-03-01", "end_before_start"),
        ("description", "a" * 5001, "max_length"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_value_is_refused_with_its_cause(user_client, name, value, expected_code):
    response = user_client.post("/listings", CONTENT | {name: value})

    assert get_field_error_codes(response) == {name: expected_code}


def test_currency_follows_the_country(user_client):
    response = user_client.post("/listings", {"country": "CH", "currency": "EUR"})

    assert response.json()["currency"] == "CHF"


def test_state_cannot_be_written(user_client):
    assert user_client.post("/listings", {"state": "published"}).json()["state"] == "draft"


def test_edit_changes_only_the_sent_fields_and_the_revision(user_client, user):
    url = f"/listings/{ListingFactory(owner=user, draft=True).pk}"
    previous = user_client.get(url).json()

    user_client.patch(url, {"rooms": 3})

    assert user_client.get(url).json() == previous | {"rooms": 3, "revision": 2}


def test_null_clears_a_text(user_client, user):
    listing = ListingFactory(owner=user, draft=True)

    assert user_client.patch(f"/listings/{listing.pk}", {"street": None}).json()["street"] is None


def test_edit_that_changes_nothing_keeps_the_listing_published(user_client, user):
    listing = ListingFactory(owner=user)

    edited = user_client.patch(f"/listings/{listing.pk}", {"coldRent": 880}).json()

    assert (edited["state"], edited["revision"]) == ("published", 1)


def test_edit_that_makes_a_published_listing_incomplete_changes_nothing(user_client, user):
    url = f"/listings/{ListingFactory(owner=user).pk}"
    previous = user_client.get(url).json()

    response = user_client.patch(url, {"coldRent": None, "photoRefs": []})

    assert get_field_error_codes(response) == {"coldRent": "required", "photoRefs": "required"}
    assert user_client.get(url).json() == previous


def test_resubmitting_clears_the_reject_reason(user_client, user):
    listing = ListingFactory(owner=user, rejected=True)

    assert user_client.post(f"/listings/{listing.pk}/submit").json()["rejectReason"] is None


def test_creating_past_the_limit_is_refused(user_client, user, monkeypatch):
    monkeypatch.setattr("bleibe.listings.services.editing.MAX_OPEN_LISTING_COUNT", 1)
    ListingFactory(owner=user)

    assert get_refusal(user_client.post("/listings", {})) == (409, "listing_limit_reached")
