"""Seeded property tests. `Fraction` is the exact reference for the rules' ratios."""

from decimal import Decimal
from fractions import Fraction

from hypothesis import given, settings
from hypothesis import strategies as st

from bleibe.city_stats.computation import RentSample, compute_city_stats
from bleibe.city_stats.price_rules import check_deposit, check_utilities, get_price_verdict

CENT = Decimal("0.01")
VERDICTS_BY_PRICE = ["unusually_low", "fair", "above_median", "expensive"]

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=200)
rents = st.decimals(min_value=CENT, max_value=100_000, places=2)
areas = st.decimals(min_value=5, max_value=500, places=2)
medians = st.decimals(min_value=1, max_value=200, places=2)
cent_offsets = st.integers(-2, 2).map(lambda cent_count: cent_count * CENT)
samples = st.lists(st.builds(RentSample, areas, rents, rents), min_size=1, max_size=20)


def compute_stats(rent_samples):
    return compute_city_stats(city_id=1, home_type="flat", samples=rent_samples)


@seeded
@given(areas, medians, st.sampled_from(["0.8", "1.1", "1.25"]), cent_offsets)
def test_verdict_near_a_threshold_follows_the_exact_ratio(area, median, threshold, offset):
    cold_rent = (Decimal(threshold) * median * area).quantize(CENT) + offset
    ratio = Fraction(cold_rent) / Fraction(area) / Fraction(median)
    passed_threshold_count = sum(
        [ratio >= Fraction("0.8"), ratio > Fraction("1.1"), ratio > Fraction("1.25")]
    )

    verdict = get_price_verdict(cold_rent=cold_rent, area_m2=area, median_per_m2=median)

    assert verdict == VERDICTS_BY_PRICE[passed_threshold_count]


@seeded
@given(rents, rents, areas, medians)
def test_higher_rent_never_gets_a_cheaper_verdict(rent, increase, area, median):
    lower, higher = (
        get_price_verdict(cold_rent=cold_rent, area_m2=area, median_per_m2=median)
        for cold_rent in (rent, rent + increase)
    )

    assert VERDICTS_BY_PRICE.index(lower) <= VERDICTS_BY_PRICE.index(higher)


@seeded
@given(rents, rents, cent_offsets)
def test_german_deposit_is_flagged_from_the_first_cent_above_the_limit(rent, utilities, offset):
    result = check_deposit(
        country="DE", cold_rent=rent, utilities=utilities, deposit=rent + rent + rent + offset
    )

    assert result.is_flagged == (offset > 0)


@seeded
@given(areas, medians, cent_offsets)
def test_utilities_flag_follows_the_exact_ratio(area, median, offset):
    utilities = (Decimal("1.5") * median * area).quantize(CENT) + offset
    ratio = Fraction(utilities) / Fraction(area) / Fraction(median)

    result = check_utilities(utilities=utilities, area_m2=area, median_per_m2=median)

    assert result.is_flagged == (ratio > Fraction("1.5"))


@seeded
@given(samples)
def test_median_lies_between_the_quartiles(rent_samples):
    stats = compute_stats(rent_samples)

    assert stats.p25 <= stats.median_cold_per_m2 <= stats.p75


@seeded
@given(samples)
def test_distribution_counts_every_sample_once(rent_samples):
    assert sum(compute_stats(rent_samples).distribution_counts) == len(rent_samples)
