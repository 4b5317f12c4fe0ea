from bleibe.applications.services.anonymization import (
    anonymize_seeker_applications,
    decline_received_applications,
)
from bleibe.applications.tests.requests import fetch_application, patch_application


def test_anonymised_application_keeps_its_status_and_nothing_about_the_seeker(
    seeker, lister_client, application
):
    patch_application(lister_client, application, status="invited", listerNote="Hallo Olena")

    anonymize_seeker_applications(seeker=seeker)

    detail = fetch_application(lister_client, application)
    assert "Olena" not in str(detail)
    assert (
        detail.items()
        >= {
            "status": "invited",
            "applicant": None,
            "letterDe": None,
            "sharedDocuments": [],
            "hasIdOnFile": False,
        }.items()
    )


def test_anonymised_application_stays_in_the_inbox(seeker, lister_client, listing, application):
    anonymize_seeker_applications(seeker=seeker)

    [row] = lister_client.get(f"/listings/{listing.pk}/applications").json()["results"]

    assert (row["applicant"], row["allowedActions"]) == (None, ["view", "decline"])


def test_anonymised_application_can_be_declined_but_not_accepted(
    seeker, lister_client, application
):
    anonymize_seeker_applications(seeker=seeker)

    assert patch_application(lister_client, application, status="accepted").status_code == 409
    assert patch_application(lister_client, application, status="declined").status_code == 200


def test_applicant_keeps_a_declined_application_to_a_deleted_lister(
    seeker_client, listing, application
):
    decline_received_applications(lister=listing.owner)
    listing.owner.delete()

    detail = fetch_application(seeker_client, application)

    assert (detail["status"], detail["listingId"]) == ("declined", None)
    assert (
        detail["listing"].items() >= {"city": "Berlin", "street": None, "coverPhoto": None}.items()
    )
