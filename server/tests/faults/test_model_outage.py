from concurrent.futures import ThreadPoolExecutor

import pytest

from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory
from tests.requests import get_refusal, post_application, post_letter, sign_in
from tests.servers import wait_until

# More than asyncio's largest default thread pool, which is 32.
WAITING_LETTER_COUNT = 40


@pytest.fixture
def client(server):
    return sign_in(server, SeekerFactory())


@pytest.fixture
def _stop_model_server(model_server):
    model_server.stop()
    yield
    model_server.start()


def test_search_and_writes_finish_while_letters_wait_for_the_model(server, model_server, client):
    listing = ListingFactory()
    plus_client = sign_in(server, SeekerFactory(plus=True))
    model_server.may_reply.clear()

    with ThreadPoolExecutor(WAITING_LETTER_COUNT) as executor:
        futures = [
            executor.submit(post_letter, plus_client, listing) for _ in range(WAITING_LETTER_COUNT)
        ]
        wait_until(lambda: len(model_server.request_bodies) >= 4)
        search_statuses = {client.get("/listings").status_code for _ in range(20)}
        application_status = post_application(client, listing).status_code
        finished_letter_count = sum(future.done() for future in futures)
        model_request_count = len(model_server.request_bodies)
        model_server.may_reply.set()

    assert (search_statuses, application_status) == ({200}, 201)
    assert (finished_letter_count, model_request_count) == (0, 4)
    assert {future.result().status_code for future in futures} == {200}


@pytest.mark.usefixtures("_stop_model_server")
def test_unreachable_model_is_named_and_costs_no_letter(client):
    response = post_letter(client, ListingFactory())

    assert get_refusal(response) == (503, "letter_writer_unavailable")
    assert client.get("/account").json()["remainingQuota"] == 3


@pytest.mark.usefixtures("_stop_model_server")
def test_standard_letter_is_sent_while_the_model_is_unreachable(client):
    listing = ListingFactory()

    letter = client.get(f"/listings/{listing.pk}/standard-letter").json()["letterDe"]

    assert post_application(client, listing, letter).status_code == 201
