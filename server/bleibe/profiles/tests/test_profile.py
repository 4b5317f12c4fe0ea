import pytest

from bleibe.accounts.tests.factories import UserFactory
from bleibe.profiles.tests.factories import DocumentFactory, ProfileFactory, SeekerFactory


def test_new_account_has_no_answers_and_a_meter_at_zero(user_client):
    assert user_client.get("/profile").json() == {
        "occupation": None,
        "employer": None,
        "netIncomeMonthly": None,
        "currency": None,
        "householdAdults": None,
        "householdChildren": None,
        "pets": None,
        "smoker": None,
        "moveInDate": None,
        "bio": None,
        "completeness": 0,
        "missingParts": [
            "occupation",
            "income",
            "household",
            "move_in_date",
            "id_document",
            "income_document",
        ],
        "canApply": False,
    }


def test_edit_stores_every_answer(user_client):
    answers = {
        "occupation": "Медсестра",
        "employer": "Charité",
        "netIncomeMonthly": 3300.5,
        "currency": "EUR",
        "householdAdults": 2,
        "householdChildren": 0,
        "pets": True,
        "smoker": False,
        "moveInDate": "2027-03-01",
        "bio": "أحب الطبخ",
    }

    user_client.patch("/profile", answers)

    assert answers.items() <= user_client.get("/profile").json().items()


def test_edit_keeps_the_answers_that_it_omits(user, user_client):
    ProfileFactory(user=user)

    profile = user_client.patch("/profile", {"pets": True}).json()

    assert (profile["occupation"], profile["smoker"], profile["pets"]) == ("Nurse", False, True)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("occupation", None), ("occupation", "  "), ("netIncomeMonthly", None), ("smoker", None)],
)
def test_null_or_blank_clears_an_answer(user, user_client, field_name, value):
    ProfileFactory(user=user)

    assert user_client.patch("/profile", {field_name: value}).json()[field_name] is None


@pytest.mark.parametrize(
    ("answers", "expected_completeness"),
    [
        ({"occupation": "Nurse"}, 17),
        ({"netIncomeMonthly": 0, "currency": "EUR"}, 17),
        ({"householdAdults": 1, "moveInDate": "2027-03-01"}, 33),
        ({"employer": "Charité", "pets": False, "smoker": False, "bio": "Hello"}, 0),
    ],
)
def test_meter_counts_six_equal_parts(user_client, answers, expected_completeness):
    assert user_client.patch("/profile", answers).json()["completeness"] == expected_completeness


def test_optional_documents_do_not_replace_the_proof_of_income(user, user_client):
    ProfileFactory(user=user)
    for kind in ("id", "credit", "reference"):
        DocumentFactory(user=user, kind=kind)

    profile = user_client.get("/profile").json()

    assert (profile["completeness"], profile["missingParts"]) == (83, ["income_document"])


@pytest.mark.parametrize(("display_name", "expected_can_apply"), [("Olena", True), ("", False)])
def test_name_is_outside_the_meter_but_required_to_apply(
    create_client, display_name, expected_can_apply
):
    profile = create_client(SeekerFactory(display_name=display_name)).get("/profile").json()

    assert (profile["completeness"], profile["canApply"]) == (100, expected_can_apply)


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("bio", "a" * 601, "max_length"),
        ("occupation", "a" * 101, "max_length"),
        ("netIncomeMonthly", -5, "min_value"),
        ("netIncomeMonthly", 1_000_001, "max_value"),
        ("currency", "USD", "invalid_choice"),
        ("householdAdults", 0, "min_value"),
        ("householdChildren", 21, "max_value"),
        ("moveInDate", "2027-02-30", "invalid"),
    ],
)
def test_invalid_answer_is_refused_with_its_cause(user_client, field_name, value, expected_code):
    response = user_client.patch("/profile", {field_name: value})

    assert response.status_code == 400
    assert response.json()["fieldErrors"][field_name]["code"] == expected_code


def test_income_without_a_currency_is_refused(user_client):
    response = user_client.patch("/profile", {"netIncomeMonthly": 3300})

    assert response.json()["fieldErrors"]["currency"]["code"] == "required"


def test_edit_does_not_change_the_profile_of_another_user(user_client, create_client):
    user_client.patch("/profile", {"occupation": "Nurse"})

    assert create_client(UserFactory()).get("/profile").json()["occupation"] is None
