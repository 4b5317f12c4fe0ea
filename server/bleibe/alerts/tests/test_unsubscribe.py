from urllib.parse import urlsplit

import pytest
from django.test import Client

from bleibe.accounts.tests.factories import UserFactory
from bleibe.alerts.mail import queue_alert_mails
from bleibe.alerts.models import SavedSearch
from bleibe.alerts.tests.factories import create_saved_search
from bleibe.alerts.unsubscribe import build_unsubscribe_url
from bleibe.outbox.services import queue_mail


@pytest.fixture
def browser(db):
    return Client(enforce_csrf_checks=True)


def get_unsubscribe_path(user):
    return urlsplit(build_unsubscribe_url(user_id=user.pk)).path


def list_mail_switches():
    return list(SavedSearch.objects.order_by("pk").values_list("is_mail_enabled", flat=True))


def test_opening_the_link_only_asks(browser, user):
    create_saved_search(user)

    response = browser.get(get_unsubscribe_path(user))

    assert "<button>Stop these emails</button>" in response.text
    assert list_mail_switches() == [True]


def test_one_click_request_switches_off_the_mail_of_that_user_only(browser, user):
    create_saved_search(user, country="DE")
    create_saved_search(user, country="AT")
    create_saved_search(UserFactory())

    response = browser.post(get_unsubscribe_path(user), {"List-Unsubscribe": "One-Click"})

    assert "The emails are switched off" in response.text
    assert list_mail_switches() == [False, False, True]


def test_page_has_the_language_and_direction_of_the_user(browser):
    response = browser.get(get_unsubscribe_path(UserFactory(language="ar")))

    assert '<html lang="ar" dir="rtl">' in response.text


def test_signature_of_another_user_is_refused(browser, user):
    other_user = create_saved_search(UserFactory()).user
    signature = get_unsubscribe_path(user).partition(":")[2]

    response = browser.post(f"/unsubscribe/{other_user.pk}:{signature}")

    assert (response.status_code, list_mail_switches()) == (404, [True])


def test_link_of_a_deleted_account_is_explained_in_the_language_of_the_browser(browser, user):
    path = get_unsubscribe_path(user)
    user.delete()

    response = browser.get(path, headers={"Accept-Language": "sv,de-AT;q=0.8,en;q=0.5"})

    assert response.status_code == 404
    assert "Dieser Link funktioniert nicht" in response.text


def test_unsubscribing_cancels_only_the_queued_alert_mail(browser, user, approve_listing):
    create_saved_search(user)
    approve_listing()
    queue_alert_mails()
    queue_mail(user_id=user.pk, subject="Invitation", body="")
    assert user.queued_mails.count() == 2

    browser.post(get_unsubscribe_path(user))

    assert user.queued_mails.get().subject == "Invitation"
