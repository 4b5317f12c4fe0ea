from datetime import date

from django.core import mail

from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.matching import alert_matching_users
from bleibe.alerts.models import PendingMatch
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.listings.tests.factories import ListingFactory
from bleibe.notifications.models import Notification

MATCH_EVENT = {"type": "notification.new", "kind": "listing_match"}


def list_alerted_user_ids():
    matches = Notification.objects.filter(kind="listing_match").order_by("user_id")
    return list(matches.values_list("user_id", flat=True))


def test_first_publication_reaches_the_socket_of_a_matching_user(
    user, approve_listing, published_events
):
    create_saved_search(user, country="DE")
    create_saved_search(UserFactory(), country="AT")

    approve_listing()

    assert [user_id for user_id, event in published_events if event == MATCH_EVENT] == [user.pk]


def test_match_names_its_listing(user, user_client, approve_listing):
    create_saved_search(user)

    listing = approve_listing()

    [notification] = user_client.get("/notifications").json()["results"]
    assert (notification["kind"], notification["listingId"]) == ("listing_match", str(listing.pk))


def test_user_with_two_matching_searches_is_alerted_once(user, approve_listing):
    create_saved_search(user, country="DE")
    create_saved_search(user, types=["flat"])

    approve_listing()

    assert list_alerted_user_ids() == [user.pk]


def test_owner_is_not_alerted(user, approve_listing):
    create_saved_search(user)

    approve_listing(ListingFactory(owner=user, pending=True))

    assert list_alerted_user_ids() == []


def test_listing_that_ended_during_its_review_does_not_alert(user):
    create_saved_search(user)
    term = {"available_from": date(2020, 1, 1), "available_until": date(2020, 2, 1)}

    alert_matching_users(listing=ListingFactory(**term))

    assert list_alerted_user_ids() == []


def test_approved_edit_does_not_alert(user, approve_listing):
    create_saved_search(user)

    approve_listing(ListingFactory(edited=True))

    assert list_alerted_user_ids() == []


def test_search_with_mail_switched_off_still_alerts_in_the_app(user, user_client, approve_listing):
    search = create_saved_search(user)
    user_client.patch(f"/saved-searches/{search.pk}", {"isMailEnabled": False})

    approve_listing()

    assert (list_alerted_user_ids(), PendingMatch.objects.count()) == ([user.pk], 0)


def test_every_matching_user_is_alerted(approve_listing):
    user_ids = [create_saved_search(user).user_id for user in UserFactory.create_batch(5)]

    approve_listing()

    assert (list_alerted_user_ids(), PendingMatch.objects.count()) == (user_ids, 5)


def test_approval_neither_writes_nor_sends_an_alert_mail(user, approve_listing):
    create_saved_search(user)

    approve_listing()

    assert (user.queued_mails.count(), mail.outbox) == (0, [])
