from datetime import timedelta

import pytest
from django.utils import timezone

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.notifications.models import NotificationKind
from bleibe.notifications.services import create_notifications, delete_old_notifications


def notify_user(user, kind=NotificationKind.LISTING_MATCH, **subject):
    create_notifications(user_ids=[user.pk], kind=kind, **subject)
    return user.notifications.latest("pk")


def fetch_notifications(client):
    return client.get("/notifications").json()["results"]


def fetch_unread_count(client):
    return client.get("/badges").json()["unreadNotificationCount"]


def test_event_is_sent_only_after_the_commit(
    user, published_events, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        notify_user(user)
        assert published_events == []

    assert published_events == [(user.pk, {"type": "notification.new", "kind": "listing_match"})]


def test_match_carries_the_public_facts_of_its_listing(user, user_client):
    notify_user(user, listing_id=ListingFactory(cover_photo=None).pk)

    assert fetch_notifications(user_client)[0]["listing"] == {
        "type": "flat",
        "localizedCity": "Berlin",
        "district": "Neukölln",
        "areaM2": 58,
        "rooms": 2,
        "warmRent": 1090,
        "currency": "EUR",
        "coverPhoto": None,
    }


@pytest.mark.parametrize(
    "listing_values", [{"edited": True}, {"closed": True, "taken_down_at": timezone.now()}]
)
def test_unreviewed_or_withdrawn_content_is_hidden(user, user_client, listing_values):
    notify_user(user, listing_id=ListingFactory(**listing_values).pk)

    assert fetch_notifications(user_client)[0]["listing"] is None


def test_owner_sees_their_own_rejected_listing(user, user_client):
    listing = ListingFactory(owner=user, rejected=True)
    notify_user(user, NotificationKind.REVIEW_DECISION, listing_id=listing.pk)

    assert fetch_notifications(user_client)[0]["listing"]["district"] == "Neukölln"


def test_applicant_sees_the_listing_as_it_was_at_sending(create_client):
    application = ApplicationFactory()
    notify_user(application.seeker, NotificationKind.MESSAGE, application_id=application.pk)
    create_client(application.listing.owner).patch(
        f"/listings/{application.listing_id}", {"district": "Unreviewed"}
    )

    [notification] = fetch_notifications(create_client(application.seeker))

    assert (notification["listing"]["district"], notification["applicantName"]) == (
        "Neukölln",
        None,
    )


def test_pages_run_from_newest_to_oldest(user, user_client):
    ids = [str(notify_user(user).pk) for _ in range(21)]

    first_page = user_client.get("/notifications").json()
    second_page = user_client.get("/notifications", {"cursor": first_page["nextCursor"]}).json()

    assert [row["id"] for row in first_page["results"] + second_page["results"]] == ids[::-1]


def test_list_takes_the_same_queries_for_any_length(user, user_client, django_assert_num_queries):
    for _ in range(3):
        notify_user(
            user, listing_id=ApplicationFactory(listing=ListingFactory(owner=user)).listing_id
        )

    with django_assert_num_queries(2):
        assert len(fetch_notifications(user_client)) == 6


def test_reading_one_notification_lowers_the_count(user, user_client):
    notify_user(user)

    user_client.post(f"/notifications/{notify_user(user).pk}/read")

    assert [row["isRead"] for row in fetch_notifications(user_client)] == [True, False]
    assert fetch_unread_count(user_client) == 1


def test_reading_all_leaves_a_later_notification_unread(user, user_client):
    _, newest_seen, _ = (notify_user(user) for _ in range(3))

    user_client.post("/notifications/read", {"newestId": str(newest_seen.pk)})

    assert [row["isRead"] for row in fetch_notifications(user_client)] == [False, True, True]


def test_notification_is_deleted_with_its_listing(user, user_client):
    listing = ListingFactory(owner=user, rejected=True)
    notify_user(user, NotificationKind.REVIEW_DECISION, listing_id=listing.pk)

    user_client.delete(f"/listings/{listing.pk}")

    assert fetch_notifications(user_client) == []


@pytest.mark.parametrize(
    ("age_days", "expected_kinds"),
    [(29, ["listing_match", "report_outcome"]), (31, ["report_outcome"]), (91, [])],
)
def test_pruning_keeps_matches_for_30_days_and_the_rest_for_90(
    user, time_machine, age_days, expected_kinds
):
    notify_user(user)
    notify_user(user, NotificationKind.REPORT_OUTCOME)
    time_machine.move_to(timezone.now() + timedelta(days=age_days))

    delete_old_notifications()

    assert sorted(user.notifications.values_list("kind", flat=True)) == expected_kinds
