import socket
from datetime import timedelta

import pytest
from django.utils import timezone

from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.tasks import resume_pending_alerts
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.listings.tests.factories import ListingFactory
from bleibe.outbox.models import QueuedMail
from bleibe.profiles.tests.factories import SeekerFactory
from tests.processes import create_test_database_environment
from tests.requests import approve_listing, get_refusal, patch_status, post_application, sign_in
from tests.servers import start_web_process

pytestmark = pytest.mark.usefixtures("transactional_db")


@pytest.fixture(scope="module")
def server(django_db_setup, tmp_path_factory):
    """REDIS_URL names a port that is reserved without a listener, so connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        environment = create_test_database_environment(
            tmp_path_factory.mktemp("data"),
            REDIS_URL=f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}/0",
        )
        with start_web_process(environment) as web_process:
            yield web_process


def test_search_works(server):
    ListingFactory()

    assert sign_in(server, UserFactory()).get("/listings").json()["totalCount"] == 1


def test_throttled_route_is_refused_before_it_writes(server):
    listing = ListingFactory()

    response = post_application(sign_in(server, SeekerFactory()), listing)

    assert get_refusal(response) == (503, "service_unavailable")
    assert listing.applications.count() == 0


def test_acceptance_succeeds_and_keeps_its_notification_and_mail(server):
    application = ApplicationFactory()

    response = patch_status(sign_in(server, application.listing.owner), application, "accepted")

    assert response.status_code == 200
    assert application.seeker.notifications.get().outcome == "accepted"
    assert QueuedMail.objects.filter(user=application.seeker).count() == 1


def test_approval_succeeds_and_its_alerts_follow_with_the_scheduled_job(server, time_machine):
    seeker = UserFactory()
    create_saved_search(seeker, country="DE")
    listing = ListingFactory(pending=True)

    response = approve_listing(sign_in(server, UserFactory(is_moderator=True)), listing)
    time_machine.move_to(timezone.now() + timedelta(minutes=5))
    resume_pending_alerts()

    assert response.status_code == 200
    assert seeker.notifications.get().listing_id == listing.pk
