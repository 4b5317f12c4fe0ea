from datetime import timedelta

import pytest

from bleibe.applications.models import Application
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import fetch_application, patch_application
from bleibe.core.tests.responses import get_refusal
from bleibe.outbox.models import QueuedMail
from bleibe.replies.models import Viewing
from bleibe.replies.tests.requests import answer_viewing, fetch_thread, put_viewing


def fetch_kinds(client, application):
    return [message["kind"] for message in fetch_thread(client, application)["results"]]


def test_viewing_time_invites_the_seeker(application, lister_client):
    Application.objects.update(status="viewed")

    body = put_viewing(lister_client, application, listerNote="Bis dann.").json()

    assert (body["status"], body["listerNote"]) == ("invited", "Bis dann.")
    assert body["viewing"] == {
        "startsAt": "2027-01-21T17:30:00+01:00",
        "endsAt": "2027-01-21T18:00:00+01:00",
        "timeZone": "Europe/Berlin",
        "status": "proposed",
        "isPast": False,
    }


def test_invitation_mail_names_the_local_time(application, lister_client):
    Application.objects.update(status="viewed")

    put_viewing(lister_client, application)

    mail = QueuedMail.objects.get(user=application.seeker)
    assert "Viewing: Thursday, 21 January 2027, at 17:30 local time." in mail.body


def test_swiss_summer_time_is_applied(db, create_client):
    application = ApplicationFactory(listing__country="CH", listing__postcode="8004")

    body = put_viewing(create_client(application.listing.owner), application, "2027-04-01").json()

    assert (body["viewing"]["startsAt"], body["viewing"]["timeZone"]) == (
        "2027-04-01T17:30:00+02:00",
        "Europe/Zurich",
    )


@pytest.mark.parametrize(
    ("date", "time", "field_name", "expected_code"),
    [
        ("2027-01-11", "12:59", "time", "time_in_past"),
        ("0001-01-01", "00:00", "time", "time_in_past"),
        ("2028-02-01", "12:00", "date", "date_too_far"),
        ("9999-12-31", "23:59", "date", "date_too_far"),
        ("2027-01-21", "25:00", "time", "invalid"),
    ],
)
def test_impossible_time_is_refused(
    application, lister_client, date, time, field_name, expected_code
):
    response = put_viewing(lister_client, application, date, time)

    assert response.json()["fieldErrors"][field_name]["code"] == expected_code


def test_declined_application_gets_no_viewing(application, lister_client):
    Application.objects.update(status="declined")

    assert get_refusal(put_viewing(lister_client, application)) == (409, "thread_closed")
    assert not Viewing.objects.exists()


@pytest.mark.parametrize(
    ("status", "expected_outcome"), [("confirmed", "confirmed"), ("declined", "cannot_come")]
)
def test_lister_learns_the_answer(
    application, seeker_client, lister_client, status, expected_outcome
):
    put_viewing(lister_client, application)

    answer_viewing(seeker_client, application, status)

    assert fetch_application(lister_client, application)["viewing"]["status"] == status
    notification = application.listing.owner.notifications.get(kind="viewing_reply")
    assert notification.outcome == expected_outcome


def test_repeated_requests_add_one_step_each(application, seeker_client, lister_client):
    for _ in range(2):
        put_viewing(lister_client, application)
        answer_viewing(seeker_client, application)

    assert fetch_kinds(seeker_client, application) == ["viewing_confirmed", "viewing_proposed"]


def test_new_time_needs_a_new_confirmation(application, seeker_client, lister_client):
    put_viewing(lister_client, application)
    answer_viewing(seeker_client, application)

    response = put_viewing(lister_client, application, time="19:00")

    assert response.json()["viewing"]["status"] == "proposed"


def test_replaced_time_cannot_be_confirmed(application, seeker_client, lister_client):
    put_viewing(lister_client, application)
    put_viewing(lister_client, application, time="19:00")

    assert get_refusal(answer_viewing(seeker_client, application)) == (409, "viewing_changed")


def test_past_time_cannot_be_confirmed(application, seeker_client, lister_client, time_machine):
    put_viewing(lister_client, application)
    time_machine.shift(timedelta(days=11))

    assert get_refusal(answer_viewing(seeker_client, application)) == (409, "viewing_changed")


def test_decline_cancels_the_viewing(application, seeker_client, lister_client):
    put_viewing(lister_client, application)

    patch_application(lister_client, application, status="declined")

    assert fetch_application(seeker_client, application)["viewing"] is None


def test_answer_marks_the_proposal_read(application, seeker_client, lister_client):
    put_viewing(lister_client, application)
    count_before = fetch_application(seeker_client, application)["unreadMessageCount"]

    response = answer_viewing(seeker_client, application)

    assert (count_before, response.json()["unreadMessageCount"]) == (1, 0)
