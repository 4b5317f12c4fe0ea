import pytest

from bleibe.accounts.tests.sign_in_steps import EMAIL, find_code, request_code


@pytest.fixture
def _use_dev_mail(settings, smtp_server, monkeypatch):
    monkeypatch.setenv("EMAIL_URL", f"smtp://127.0.0.1:{smtp_server.port}")
    settings.EMAIL_BACKEND = "dev.mail.CodeRecordingBackend"
    settings.ROOT_URLCONF = "dev.urls"


@pytest.mark.usefixtures("_use_dev_mail")
def test_route_returns_the_last_code_that_was_sent_through_email_url(api_client, smtp_server):
    request_code(api_client)
    request_code(api_client, language="ar")

    response = api_client.get("/dev/sign-in-code", {"email": EMAIL.upper()})

    assert response.json() == {"code": find_code(smtp_server.messages[1].get_content())}


@pytest.mark.usefixtures("_use_dev_mail")
def test_address_without_a_code_is_not_found(api_client):
    assert api_client.get("/dev/sign-in-code", {"email": EMAIL}).status_code == 404
