from functools import partial

from bleibe.applications.models import Application
from bleibe.applications.tests.parallel import run_in_parallel
from bleibe.listings.tests.factories import ListingFactory
from bleibe.profiles.tests.factories import SeekerFactory
from tests.requests import post_application, sign_in, upload_file

WRITER_COUNT = 32


def send_writes(client, listings):
    responses = [upload_file(client), client.post("/listings", json={"type": "flat"})]
    for listing in listings:
        responses += [
            client.put(f"/saved-listings/{listing.pk}"),
            client.patch("/profile", json={"bio": f"Interested in {listing.pk}"}),
            post_application(client, listing),
        ]
    return [response.status_code for response in responses]


def test_every_write_of_32_parallel_clients_succeeds(server):
    listings = ListingFactory.create_batch(2)
    clients = [sign_in(server, seeker) for seeker in SeekerFactory.create_batch(WRITER_COUNT)]

    statuses = run_in_parallel([partial(send_writes, client, listings) for client in clients])

    assert statuses == [[201, 201, 204, 200, 201, 204, 200, 201]] * WRITER_COUNT
    assert Application.objects.count() == 64
    assert "database is locked" not in server.read_log()
