from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from django.db import connection

from bleibe.applications.tests.parallel import run_in_parallel
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory
from tests.requests import post_application, post_letter, sign_in
from tests.servers import wait_until


def sign_in_to_both(cluster, user):
    return [sign_in(cluster.first_web, user), sign_in(cluster.second_web, user)]


def count_database_connections():
    with connection.cursor() as cursor:
        cursor.execute("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()")
        return cursor.fetchone()[0]


def test_throttle_counts_the_requests_of_both_web_processes(cluster):
    clients = sign_in_to_both(cluster, SeekerFactory())

    statuses = [client.get("/account/export").status_code for client in clients * 2]

    assert statuses == [200, 200, 200, 429]


def test_parallel_requests_to_both_web_processes_deliver_three_free_letters(cluster):
    clients = sign_in_to_both(cluster, SeekerFactory())
    listing = ListingFactory()

    responses = run_in_parallel([partial(post_letter, client, listing) for client in clients * 10])

    assert Counter(response.status_code for response in responses) == {200: 3, 402: 17}


def test_parallel_sends_to_both_web_processes_create_one_application(cluster):
    clients = sign_in_to_both(cluster, SeekerFactory())
    listing = ListingFactory()

    responses = run_in_parallel(
        [partial(post_application, client, listing) for client in clients * 10]
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 19}


def test_letters_share_four_model_slots_and_wait_without_a_database_connection(cluster):
    clients = sign_in_to_both(cluster, SeekerFactory(plus=True))
    listing = ListingFactory()
    cluster.model_server.may_reply.clear()

    with ThreadPoolExecutor(20) as executor:
        futures = [executor.submit(post_letter, client, listing) for client in clients * 10]
        wait_until(lambda: len(cluster.model_server.request_bodies) >= 4)
        for client in clients * 5:
            client.get("/listings").raise_for_status()
        wait_until(lambda: count_database_connections() <= 10)
        model_request_count = len(cluster.model_server.request_bodies)
        cluster.model_server.may_reply.set()

    assert model_request_count == 4
    assert {future.result().status_code for future in futures} == {200}
