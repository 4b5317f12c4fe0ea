from decimal import Decimal

import pytest
from rest_framework.exceptions import ValidationError

from bleibe.core.serializers import IdField, MoneyField


def test_id_is_a_string_in_json_and_an_integer_in_python():
    assert IdField().run_validation("42") == 42
    assert IdField().to_representation(42) == "42"


@pytest.mark.parametrize("value", [42, "", "-1", "4.2", "٤٢", "42\n", "9" * 19, ["42"]])
def test_malformed_id_is_refused(value):
    with pytest.raises(ValidationError, match="1 to 18 digits"):
        IdField().run_validation(value)


def test_json_number_becomes_an_exact_amount():
    assert MoneyField().run_validation(2400.03) == Decimal("2400.03")


@pytest.mark.parametrize(
    ("value", "expected_code"),
    [
        (-1, "min_value"),
        (1_000_001, "max_value"),
        (1.005, "max_decimal_places"),
        ("NaN", "invalid"),
    ],
)
def test_impossible_amount_is_refused(value, expected_code):
    with pytest.raises(ValidationError) as error_info:
        MoneyField().run_validation(value)

    assert error_info.value.get_codes() == [expected_code]
