import pytest
from websockets.exceptions import ConnectionClosed

from bleibe.accounts.sessions import create_session
from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.outbox.models import QueuedMail
from bleibe.outbox.services import queue_mail
from tests.requests import approve_listing, patch_status, sign_in
from tests.servers import TIMEOUT_SECONDS, receive_event, wait_until


def test_event_of_the_worker_reaches_a_socket_on_a_web_process(cluster):
    seeker = UserFactory()
    create_saved_search(seeker, country="DE")
    moderator_client = sign_in(cluster.first_web, UserFactory(is_moderator=True))

    with cluster.second_web.open_websocket(create_session(user=seeker)) as websocket:
        approve_listing(moderator_client, ListingFactory(pending=True)).raise_for_status()
        event = receive_event(websocket, "notification.new")

    assert event["kind"] == "listing_match"
    assert "alerts.tasks.alert_matching_users" in cluster.worker.read_log().partition("ready.")[2]


def test_event_of_one_web_process_reaches_a_socket_on_the_other(cluster):
    application = ApplicationFactory()
    lister_client = sign_in(cluster.first_web, application.listing.owner)

    with cluster.second_web.open_websocket(create_session(user=application.seeker)) as websocket:
        patch_status(lister_client, application, "accepted")
        event = receive_event(websocket, "application.status")

    assert (event["id"], event["status"]) == (str(application.pk), "accepted")


def test_sign_out_closes_the_socket_on_the_other_web_process(cluster):
    token = create_session(user=UserFactory())

    with cluster.second_web.open_websocket(token) as websocket:
        cluster.first_web.create_client(token).post("/auth/sign-out")

        with pytest.raises(ConnectionClosed, match="4401"):
            websocket.recv(TIMEOUT_SECONDS)


def test_beat_and_the_worker_send_a_queued_mail_once(cluster):
    queue_mail(user_id=UserFactory().pk, subject="Queued", body="Text")

    wait_until(lambda: not QueuedMail.objects.exists())

    assert [message["Subject"] for message in cluster.mail_server.messages].count("Queued") == 1
