import pytest

from bleibe.applications.models import ApplicationStatus
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import patch_application


@pytest.mark.parametrize(
    ("status_group", "expected_statuses"),
    [
        ("waiting", {"sent", "viewed"}),
        ("invited", {"invited"}),
        ("decided", {"declined", "accepted", "withdrawn"}),
    ],
)
def test_status_group_filters_the_results_but_not_the_counts(
    seeker, seeker_client, status_group, expected_statuses
):
    for status in ApplicationStatus:
        ApplicationFactory(seeker=seeker, status=status)

    page = seeker_client.get("/applications", {"statusGroup": status_group}).json()

    assert {row["status"] for row in page["results"]} == expected_statuses
    assert page["counts"] == {"all": 6, "waiting": 2, "invited": 1, "decided": 3}


def test_row_names_its_status_group(seeker, seeker_client):
    ApplicationFactory(seeker=seeker, status="viewed")

    rows = seeker_client.get("/applications").json()["results"]

    assert [row["statusGroup"] for row in rows] == ["waiting"]


def test_unknown_status_group_is_refused(seeker_client):
    assert seeker_client.get("/applications", {"statusGroup": "open"}).status_code == 400


def test_most_recently_changed_application_comes_first(
    seeker, seeker_client, lister_client, application
):
    newer_application = ApplicationFactory(seeker=seeker)
    patch_application(lister_client, application, status="invited")

    rows = seeker_client.get("/applications").json()["results"]

    assert [row["id"] for row in rows] == [str(application.pk), str(newer_application.pk)]


def test_list_omits_received_applications(lister_client, application):
    assert lister_client.get("/applications").json()["results"] == []


@pytest.mark.parametrize("application_count", [1, 5])
def test_list_has_a_constant_query_count(
    seeker, seeker_client, django_assert_num_queries, application_count
):
    ApplicationFactory.create_batch(application_count, seeker=seeker)

    with django_assert_num_queries(3):
        seeker_client.get("/applications")
