import json

import pytest


@pytest.fixture(autouse=True)
def _use_fake_verifier(settings, time_machine):
    settings.PURCHASE_VERIFIER = "dev.purchases.verify_fake_purchase"
    time_machine.move_to("2027-03-01T00:00:00Z", tick=False)


@pytest.mark.parametrize(
    ("period", "expected_expiry"),
    [("weekly", "2027-03-08"), ("monthly", "2027-03-31"), ("yearly", "2028-02-29")],
)
def test_fake_purchase_lasts_for_its_period(user_client, period, expected_expiry):
    proof = json.dumps({"transactionId": "1", "period": period})

    account = user_client.post("/billing/purchases", {"proof": proof}).json()

    assert account["planExpiresAt"] == f"{expected_expiry}T00:00:00Z"


def test_restoring_a_fake_purchase_does_not_extend_it(user_client, time_machine):
    body = {"proof": json.dumps({"transactionId": "1", "period": "weekly"})}
    user_client.post("/billing/purchases", body)
    time_machine.move_to("2027-03-05T00:00:00Z")

    account = user_client.post("/billing/purchases", body).json()

    assert account["planExpiresAt"] == "2027-03-08T00:00:00Z"


@pytest.mark.parametrize("proof", ["text", "[]", "{}", '{"transactionId": "1", "period": "daily"}'])
def test_malformed_fake_proof_is_refused(user_client, proof):
    response = user_client.post("/billing/purchases", {"proof": proof})

    assert response.json()["code"] == "purchase_refused"
