from collections import Counter
from functools import partial

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.parallel import run_in_parallel
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory
from tests.requests import patch_status, post_application, post_letter, sign_in


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_twenty_parallel_requests_deliver_three_free_letters(server):
    client = sign_in(server, SeekerFactory())

    responses = run_in_parallel([partial(post_letter, client, ListingFactory())] * 20)

    assert count_statuses(responses) == {200: 3, 402: 17}
    assert client.get("/account").json()["remainingQuota"] == 0


def test_twenty_parallel_sends_create_one_application(server):
    client = sign_in(server, SeekerFactory())
    listing = ListingFactory()

    responses = run_in_parallel([partial(post_application, client, listing)] * 20)

    assert count_statuses(responses) == {201: 1, 200: 19}
    assert {response.json()["id"] for response in responses} == {str(listing.applications.get().pk)}


def test_twenty_parallel_withdrawals_and_acceptances_have_one_winner(server):
    application = ApplicationFactory()
    seeker_client = sign_in(server, application.seeker)
    lister_client = sign_in(server, application.listing.owner)
    withdraw = partial(patch_status, seeker_client, application, "withdrawn")
    accept = partial(patch_status, lister_client, application, "accepted")

    responses = run_in_parallel([withdraw, accept] * 10)

    application.refresh_from_db()
    reported_statuses = {response.json()["status"] for response in responses if response.is_success}
    assert reported_statuses == {application.status}
    assert set(count_statuses(responses)) == {200, 409}
    assert application.status_changes.exclude(status="sent").count() == 1
