from datetime import UTC, datetime

import pytest
from django.apps import apps
from django.core.exceptions import ImproperlyConfigured

from bleibe.accounts.tests.factories import UserFactory
from bleibe.billing.errors import PurchaseRefusedError, PurchasesUnavailableError
from bleibe.billing.models import Period, Purchase
from bleibe.billing.verifier import VerifiedPurchase

PURCHASES_BY_PROOF = {
    "february": VerifiedPurchase("1", Period.MONTHLY, datetime(2027, 3, 1, tzinfo=UTC)),
    "march": VerifiedPurchase("2", Period.MONTHLY, datetime(2027, 4, 1, tzinfo=UTC)),
    "april": VerifiedPurchase("3", Period.MONTHLY, datetime(2027, 5, 1, tzinfo=UTC)),
}


def verify_test_purchase(proof):
    if proof == "store-unreachable":
        raise PurchasesUnavailableError
    if proof not in PURCHASES_BY_PROOF:
        raise PurchaseRefusedError
    return PURCHASES_BY_PROOF[proof]


@pytest.fixture(autouse=True)
def _configure_verifier(settings, time_machine):
    settings.PURCHASE_VERIFIER = f"{__name__}.verify_test_purchase"
    time_machine.move_to("2027-03-15T00:00:00Z")


def report_purchase(client, proof):
    return client.post("/billing/purchases", {"proof": proof})


def get_plan(client):
    account = client.get("/account").json()
    return account["plan"], account["planExpiresAt"]


def test_verified_purchase_returns_the_plus_account(user_client):
    account = report_purchase(user_client, "march").json()

    assert (account["plan"], account["planExpiresAt"]) == ("plus", "2027-04-01T00:00:00Z")
    assert account == user_client.get("/account").json()


def test_without_a_verifier_every_purchase_is_refused(user_client, settings):
    settings.PURCHASE_VERIFIER = ""

    response = report_purchase(user_client, '{"transactionId": "1", "period": "yearly"}')

    assert (response.status_code, response.json()["code"]) == (503, "purchases_unavailable")
    assert get_plan(user_client) == ("free", None)


@pytest.mark.parametrize(
    ("proof", "expected_status", "expected_code"),
    [
        ("forged", 400, "purchase_refused"),
        ("february", 409, "purchase_expired"),
        ("store-unreachable", 503, "purchases_unavailable"),
        ("x" * 100_001, 400, "invalid_input"),
    ],
    ids=["refused", "expired", "unverifiable", "oversized"],
)
def test_unusable_purchase_changes_nothing(user_client, proof, expected_status, expected_code):
    response = report_purchase(user_client, proof)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert get_plan(user_client) == ("free", None)
    assert Purchase.objects.count() == 0


def test_expiry_comes_from_the_verifier_and_not_from_the_request(user_client):
    user_client.post(
        "/billing/purchases",
        {"proof": "march", "period": "yearly", "planExpiresAt": "2099-01-01T00:00:00Z"},
    )

    assert get_plan(user_client) == ("plus", "2027-04-01T00:00:00Z")


def test_renewal_extends_the_plan(user_client):
    report_purchase(user_client, "march")
    report_purchase(user_client, "april")

    assert get_plan(user_client) == ("plus", "2027-05-01T00:00:00Z")


def test_earlier_purchase_that_is_reported_late_does_not_shorten_the_plan(user_client):
    report_purchase(user_client, "april")
    report_purchase(user_client, "march")

    assert get_plan(user_client) == ("plus", "2027-05-01T00:00:00Z")


def test_repeated_purchase_succeeds_and_changes_nothing(user_client):
    first_response = report_purchase(user_client, "march")

    second_response = report_purchase(user_client, "march")

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())
    assert Purchase.objects.count() == 1


def test_purchase_replayed_on_a_second_account_is_refused(user_client, create_client):
    report_purchase(user_client, "march")
    second_client = create_client(UserFactory())

    response = report_purchase(second_client, "march")

    assert (response.status_code, response.json()["code"]) == (409, "purchase_already_claimed")
    assert get_plan(second_client) == ("free", None)
    assert get_plan(user_client) == ("plus", "2027-04-01T00:00:00Z")


def test_purchase_of_a_deleted_account_can_be_restored_on_a_new_one(user_client, create_client):
    report_purchase(user_client, "march")
    user_client.delete("/account")

    assert report_purchase(create_client(UserFactory()), "march").json()["plan"] == "plus"


def test_plan_reverts_to_free_at_expiry_without_a_job(user_client, time_machine):
    report_purchase(user_client, "march")
    time_machine.move_to("2027-04-01T00:00:00Z")

    assert get_plan(user_client) == ("free", None)


def test_verifier_path_that_cannot_be_imported_stops_start_up(settings):
    settings.PURCHASE_VERIFIER = "missing_module.verify"

    with pytest.raises(ImproperlyConfigured, match="PURCHASE_VERIFIER"):
        apps.get_app_config("billing").ready()
