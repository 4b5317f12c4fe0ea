"""The fair-price, deposit and utilities rules.

Every comparison multiplies instead of dividing, so it is exact in decimal arithmetic.
Rounded values are for display only.
"""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from django.db import models

from bleibe.geography.countries import Country


class VerdictThresholds(NamedTuple):
    fair_min: Decimal
    fair_max: Decimal
    above_median_max: Decimal


VERDICT_THRESHOLDS = VerdictThresholds(Decimal("0.80"), Decimal("1.10"), Decimal("1.25"))
UTILITIES_MAX_RATIO = Decimal("1.5")
DEPOSIT_MAX_MONTHS = 3
HUNDREDTH = Decimal("0.01")


class PriceVerdict(models.TextChoices):
    UNUSUALLY_LOW = "unusually_low"
    FAIR = "fair"
    ABOVE_MEDIAN = "above_median"
    EXPENSIVE = "expensive"
    NOT_ENOUGH_DATA = "not_enough_data"


class DepositRule(models.TextChoices):
    GERMAN_LIMIT = "german_limit"
    SWISS_LIMIT = "swiss_limit"
    AUSTRIAN_CUSTOM = "austrian_custom"


class UtilitiesVerdict(models.TextChoices):
    NORMAL = "normal"
    HIGH = "high"
    NOT_STATED = "not_stated"
    NOT_ENOUGH_DATA = "not_enough_data"


@dataclass(frozen=True)
class DepositCheck:
    rule: DepositRule
    is_flagged: bool
    limit: Decimal | None
    cold_rent_months: Decimal


@dataclass(frozen=True)
class UtilitiesCheck:
    verdict: UtilitiesVerdict
    utilities_per_m2: Decimal
    median_per_m2: Decimal | None

    @property
    def is_flagged(self) -> bool:
        return self.verdict == UtilitiesVerdict.HIGH


def round_to_hundredths(value: Decimal) -> Decimal:
    return value.quantize(HUNDREDTH, rounding=ROUND_HALF_UP)


def get_price_verdict(
    *, cold_rent: Decimal, area_m2: Decimal, median_per_m2: Decimal | None
) -> PriceVerdict:
    if median_per_m2 is None:
        return PriceVerdict.NOT_ENOUGH_DATA
    median_rent = median_per_m2 * area_m2
    if cold_rent < VERDICT_THRESHOLDS.fair_min * median_rent:
        return PriceVerdict.UNUSUALLY_LOW
    if cold_rent <= VERDICT_THRESHOLDS.fair_max * median_rent:
        return PriceVerdict.FAIR
    if cold_rent <= VERDICT_THRESHOLDS.above_median_max * median_rent:
        return PriceVerdict.ABOVE_MEDIAN
    return PriceVerdict.EXPENSIVE


def check_deposit(
    *, country: str, cold_rent: Decimal, utilities: Decimal, deposit: Decimal
) -> DepositCheck:
    """Apply § 551 BGB (cold rent) or Art. 257e OR (warm rent). Austria has no fixed limit."""
    limit: Decimal | None
    if country == Country.DE:
        rule, limit = DepositRule.GERMAN_LIMIT, DEPOSIT_MAX_MONTHS * cold_rent
    elif country == Country.CH:
        rule, limit = DepositRule.SWISS_LIMIT, DEPOSIT_MAX_MONTHS * (cold_rent + utilities)
    else:
        rule, limit = DepositRule.AUSTRIAN_CUSTOM, None
    return DepositCheck(
        rule=rule,
        is_flagged=limit is not None and deposit > limit,
        limit=limit,
        cold_rent_months=round_to_hundredths(deposit / cold_rent),
    )


def check_utilities(
    *, utilities: Decimal, area_m2: Decimal, median_per_m2: Decimal | None
) -> UtilitiesCheck:
    if utilities == 0:
        verdict = UtilitiesVerdict.NOT_STATED
    elif median_per_m2 is None:
        verdict = UtilitiesVerdict.NOT_ENOUGH_DATA
    elif utilities > UTILITIES_MAX_RATIO * median_per_m2 * area_m2:
        verdict = UtilitiesVerdict.HIGH
    else:
        verdict = UtilitiesVerdict.NORMAL
    return UtilitiesCheck(
        verdict=verdict,
        utilities_per_m2=round_to_hundredths(utilities / area_m2),
        median_per_m2=median_per_m2,
    )
