from contextlib import contextmanager

from bleibe.accounts.tests.sign_in_steps import find_code
from bleibe.applications.tests.factories import ApplicationFactory
from tests.requests import get_refusal, patch_status, request_code, sign_in
from tests.servers import wait_until

EMAIL = "outage@example.test"


@contextmanager
def stop_temporarily(mail_server):
    mail_server.stop()
    try:
        yield
    finally:
        mail_server.start()


def test_failed_code_mail_is_reported_and_keeps_the_earlier_code_valid(server, mail_server):
    client = server.create_client()
    request_code(client, EMAIL)
    code = find_code(mail_server.messages[-1].get_content())

    with stop_temporarily(mail_server):
        response = request_code(client, EMAIL)

    assert get_refusal(response) == (503, "mail_unavailable")
    assert client.post("/auth/verify", json={"email": EMAIL, "code": code}).status_code == 200


def test_acceptance_succeeds_and_its_mail_arrives_after_the_outage(server, mail_server):
    application = ApplicationFactory(seeker__email=EMAIL)
    log_offset = len(server.read_log())

    with stop_temporarily(mail_server):
        response = patch_status(sign_in(server, application.listing.owner), application, "accepted")
        wait_until(lambda: "mail server failed" in server.read_log()[log_offset:])
    wait_until(lambda: any(message["To"] == EMAIL for message in mail_server.messages))

    assert response.status_code == 200
    assert [message["To"] for message in mail_server.messages].count(EMAIL) == 1
