import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import fetch_application
from bleibe.profiles.tests.factories import SeekerFactory


def fetch_inbox(client, listing, **query):
    return client.get(f"/listings/{listing.pk}/applications", query).json()


def decline_applications(client, listing, applications, **fields):
    body = {"applicationIds": [str(application.pk) for application in applications], **fields}
    return client.post(f"/listings/{listing.pk}/applications/decline", body)


def test_priority_comes_first_and_then_the_oldest(lister_client, listing):
    for name, has_plus in [("Anna", False), ("Ben", True), ("Cem", False), ("Dana", True)]:
        ApplicationFactory(listing=listing, seeker=SeekerFactory(display_name=name, plus=has_plus))

    rows = fetch_inbox(lister_client, listing)["results"]

    assert [(row["applicant"]["displayName"], row["priority"]) for row in rows] == [
        ("Ben", True),
        ("Dana", True),
        ("Anna", False),
        ("Cem", False),
    ]


@pytest.mark.parametrize("priority_count", [3, 20, 21])
def test_pages_continue_across_the_priority_boundary(lister_client, listing, priority_count):
    free_applications = ApplicationFactory.create_batch(23 - priority_count, listing=listing)
    priority_applications = ApplicationFactory.create_batch(
        priority_count, listing=listing, priority=True
    )

    first_page = fetch_inbox(lister_client, listing)
    second_page = fetch_inbox(lister_client, listing, cursor=first_page["nextCursor"])

    assert [row["id"] for row in first_page["results"] + second_page["results"]] == [
        str(application.pk) for application in priority_applications + free_applications
    ]


def test_status_filters_the_results_but_not_the_counts(lister_client, listing):
    for status in ("sent", "sent", "invited", "declined"):
        ApplicationFactory(listing=listing, status=status)

    page = fetch_inbox(lister_client, listing, status="sent")

    assert [row["status"] for row in page["results"]] == ["sent", "sent"]
    assert page["counts"] == {
        "all": 4,
        "sent": 2,
        "viewed": 0,
        "invited": 1,
        "declined": 1,
        "accepted": 0,
        "withdrawn": 0,
    }


def test_row_counts_the_shared_documents(lister_client, listing, application):
    assert fetch_inbox(lister_client, listing)["results"][0]["sharedDocumentCount"] == 1


def test_inbox_is_hidden_from_an_applicant(seeker_client, listing, application):
    assert fetch_inbox(seeker_client, listing)["code"] == "not_found"


def test_lister_sees_neither_the_language_nor_the_address_of_a_seeker(lister_client, listing):
    seeker = SeekerFactory(language="uk", email="olena@example.test")
    application = ApplicationFactory(listing=listing, seeker=seeker)

    text = str([fetch_inbox(lister_client, listing), fetch_application(lister_client, application)])

    assert "'uk'" not in text
    assert "olena@example.test" not in text


@pytest.mark.parametrize("application_count", [1, 5])
def test_inbox_has_a_constant_query_count(
    lister_client, listing, django_assert_num_queries, application_count
):
    ApplicationFactory.create_batch(application_count, listing=listing)

    with django_assert_num_queries(5):
        fetch_inbox(lister_client, listing)


def test_several_applications_are_declined_with_one_note(lister_client, listing):
    applications = ApplicationFactory.create_batch(3, listing=listing)

    decline_applications(lister_client, listing, applications[:2], listerNote="Leider nein")

    assert list(listing.applications.order_by("pk").values_list("status", "lister_note")) == [
        ("declined", "Leider nein"),
        ("declined", "Leider nein"),
        ("sent", ""),
    ]


def test_declining_several_skips_final_and_foreign_applications(
    lister_client, listing, application
):
    skipped_applications = [
        ApplicationFactory(listing=listing, status="accepted"),
        ApplicationFactory(),
    ]

    response = decline_applications(lister_client, listing, [application, *skipped_applications])

    assert response.json() == {"declinedIds": [str(application.pk)]}


def test_only_the_owner_declines_several(seeker_client, listing, application):
    assert decline_applications(seeker_client, listing, [application]).status_code == 404
