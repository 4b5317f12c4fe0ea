from decimal import Decimal

import pytest

from bleibe.city_stats.tests.factories import CityStatsFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.media.tests.factories import PhotoFileFactory
from bleibe.replies.tests.factories import MessageFactory

DHASH = "9c3a5e71b2d4f0867a1ce3590d6b48f2"


@pytest.fixture
def get_signals(moderator_client):
    return lambda listing: moderator_client.get(f"/moderation/listings/{listing.pk}/signals").json()


@pytest.fixture
def approved_listing(moderator_client):
    listing = ListingFactory(pending=True)
    moderator_client.post(f"/moderation/listings/{listing.pk}/approve", {"revision": 1})
    return listing


def test_ordinary_listing_has_no_signal(get_signals):
    assert get_signals(ListingFactory(pending=True)) == {
        "revision": 1,
        "findings": [],
        "reusedPhotos": [],
        "lowRentRatio": None,
        "changes": [],
        "addedPhotos": [],
    }


def test_finding_quotes_its_sentence(get_signals):
    listing = ListingFactory(pending=True, description="Schöne Lage. Keine Ausländer.")

    assert get_signals(listing)["findings"] == [
        {"signal": "discrimination", "sentence": "Keine Ausländer."}
    ]


def test_signals_neither_reject_nor_prevent_approval(create_client, moderator_client):
    listing = ListingFactory(draft=True, description="Vorkasse per Western Union.")

    submitted = create_client(listing.owner).post(f"/listings/{listing.pk}/submit").json()
    approved = moderator_client.post(f"/moderation/listings/{listing.pk}/approve", {"revision": 1})

    assert (submitted["state"], approved.json()["state"]) == ("pending", "published")


@pytest.mark.parametrize(("cold_rent", "expected_ratio"), [(450, 0.5), (720, None)])
def test_rent_far_below_the_median_is_a_signal(get_signals, cold_rent, expected_ratio):
    CityStatsFactory(median_cold_per_m2=Decimal(15))
    listing = ListingFactory(pending=True, area_m2=Decimal(60), cold_rent=Decimal(cold_rent))

    assert get_signals(listing)["lowRentRatio"] == expected_ratio


def test_photo_of_another_account_names_its_listing(get_signals):
    original = ListingFactory(cover_photo__dhash=DHASH)
    copy = ListingFactory(pending=True, cover_photo__dhash=DHASH)

    [reused_photo] = get_signals(copy)["reusedPhotos"]

    assert reused_photo["listingId"] == str(original.pk)
    assert reused_photo["photo"]["url"] == copy.cover_photo.url


def test_later_copy_casts_no_suspicion_on_the_original(get_signals):
    original = ListingFactory(pending=True, cover_photo__dhash=DHASH)
    ListingFactory(cover_photo__dhash=DHASH)

    assert get_signals(original)["reusedPhotos"] == []


def test_owner_may_reuse_their_own_photo(get_signals):
    owner = ListingFactory(closed=True, cover_photo__dhash=DHASH).owner
    listing = ListingFactory(pending=True, owner=owner, cover_photo__dhash=DHASH)

    assert get_signals(listing)["reusedPhotos"] == []


def test_private_draft_of_another_account_is_not_revealed(get_signals):
    ListingFactory(draft=True, cover_photo__dhash=DHASH)

    assert get_signals(ListingFactory(pending=True, cover_photo__dhash=DHASH))["reusedPhotos"] == []


def test_edit_lists_what_changed_since_the_approval(create_client, approved_listing, get_signals):
    create_client(approved_listing.owner).patch(
        f"/listings/{approved_listing.pk}", {"coldRent": 500, "registrationPossible": False}
    )

    assert get_signals(approved_listing)["changes"] == [
        {"field": "cold_rent", "before": "880.00", "after": "500.00"},
        {"field": "registration_possible", "before": "true", "after": "false"},
    ]


def test_description_change_holds_only_the_new_sentence(
    create_client, approved_listing, get_signals
):
    create_client(approved_listing.owner).patch(
        f"/listings/{approved_listing.pk}",
        {"description": "Helle Altbauwohnung mit Balkon. Kontakt nur per WhatsApp."},
    )

    assert get_signals(approved_listing)["changes"] == [
        {"field": "description", "before": None, "after": "Kontakt nur per WhatsApp."}
    ]


def test_rejected_edit_is_not_the_baseline(
    create_client, moderator_client, approved_listing, get_signals
):
    path = f"/listings/{approved_listing.pk}"
    create_client(approved_listing.owner).patch(path, {"description": "Neu."})

    moderator_client.post(f"/moderation{path}/reject", {"revision": 2, "reason": "Zu kurz."})

    [change] = get_signals(approved_listing)["changes"]
    assert change["before"] == "Helle Altbauwohnung mit Balkon."


def test_edit_shows_its_added_photo(create_client, approved_listing, get_signals):
    photo = PhotoFileFactory(owner=approved_listing.owner)
    photo_refs = [approved_listing.cover_photo.file_ref, photo.file_ref]

    create_client(approved_listing.owner).patch(
        f"/listings/{approved_listing.pk}", {"photoRefs": photo_refs}
    )

    assert [added["url"] for added in get_signals(approved_listing)["addedPhotos"]] == [photo.url]


def test_payment_request_in_a_note_warns_only_the_seeker(application, seeker_client, lister_client):
    path = f"/applications/{application.pk}"

    response = lister_client.patch(path, {"status": "invited", "listerNote": "Nur mit Vorkasse."})

    assert response.json()["noteWarnings"] == []
    assert seeker_client.get(path).json()["noteWarnings"] == ["payment_before_viewing"]


@pytest.mark.parametrize(
    ("is_from_seeker", "expected_warnings"), [(False, ["lister_abroad"]), (True, [])]
)
def test_being_abroad_is_a_warning_only_about_a_lister(
    create_client, is_from_seeker, expected_warnings
):
    message = MessageFactory(from_seeker=is_from_seeker, text="Ich lebe im Ausland.")

    page = create_client(message.recipient).get(f"/applications/{message.application_id}/messages")

    assert page.json()["results"][0]["warnings"] == expected_warnings
