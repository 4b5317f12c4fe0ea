"""Applies the price rules to one offer, saved or not, against its city's statistics."""

from dataclasses import dataclass
from decimal import Decimal

from bleibe.city_stats.computation import get_bin_index
from bleibe.city_stats.models import SAMPLE_WINDOW_DAYS, CityStats, SizeBandStats
from bleibe.city_stats.price_rules import (
    VERDICT_THRESHOLDS,
    DepositCheck,
    PriceVerdict,
    UtilitiesCheck,
    VerdictThresholds,
    check_deposit,
    check_utilities,
    get_price_verdict,
    round_to_hundredths,
)
from bleibe.city_stats.selectors import find_city_stats, find_size_band


@dataclass(frozen=True)
class Offer:
    """The values that the checks read. A check whose values are missing is skipped."""

    country: str
    type: str
    city_id: int | None = None
    area_m2: Decimal | None = None
    cold_rent: Decimal | None = None
    utilities: Decimal | None = None
    deposit: Decimal | None = None


@dataclass(frozen=True)
class DistributionBin:
    min_per_m2: Decimal
    max_per_m2: Decimal
    count: int


@dataclass(frozen=True)
class MarketInsights:
    p25: Decimal
    p75: Decimal
    distribution: list[DistributionBin]
    listing_bin_index: int | None


@dataclass(frozen=True)
class FairPriceCheck:
    verdict: PriceVerdict
    cold_rent_per_m2: Decimal
    sample_size: int
    ratio: Decimal | None = None
    median_cold_per_m2: Decimal | None = None
    similar_size: SizeBandStats | None = None
    market_insights: MarketInsights | None = None
    thresholds: VerdictThresholds = VERDICT_THRESHOLDS
    sample_window_days: int = SAMPLE_WINDOW_DAYS


@dataclass(frozen=True)
class OfferChecks:
    fair_price: FairPriceCheck | None
    deposit_check: DepositCheck | None
    utilities_check: UtilitiesCheck | None


def check_offer(*, offer: Offer, includes_insights: bool) -> OfferChecks:
    city_stats = None
    if offer.city_id is not None:
        city_stats = find_city_stats(city_id=offer.city_id, home_type=offer.type)
    return OfferChecks(
        fair_price=_check_offer_price(offer, city_stats, includes_insights=includes_insights),
        deposit_check=_check_offer_deposit(offer),
        utilities_check=_check_offer_utilities(offer, city_stats),
    )


def build_market_insights(
    city_stats: CityStats, *, rent_per_m2: Decimal | None = None
) -> MarketInsights:
    start, step = city_stats.distribution_start, city_stats.distribution_step
    return MarketInsights(
        p25=city_stats.p25,
        p75=city_stats.p75,
        distribution=[
            DistributionBin(start + index * step, start + (index + 1) * step, count)
            for index, count in enumerate(city_stats.distribution_counts)
        ],
        listing_bin_index=(
            None if rent_per_m2 is None else get_bin_index(rent_per_m2, start=start, step=step)
        ),
    )


def _check_offer_price(
    offer: Offer, city_stats: CityStats | None, *, includes_insights: bool
) -> FairPriceCheck | None:
    if offer.city_id is None or offer.area_m2 is None or offer.cold_rent is None:
        return None
    rent_per_m2 = offer.cold_rent / offer.area_m2
    sample_size = city_stats.sample_size if city_stats else 0
    median = city_stats.reliable_cold_median if city_stats else None
    verdict = get_price_verdict(
        cold_rent=offer.cold_rent, area_m2=offer.area_m2, median_per_m2=median
    )
    if city_stats is None or median is None:
        return FairPriceCheck(verdict, round_to_hundredths(rent_per_m2), sample_size)
    return FairPriceCheck(
        verdict,
        round_to_hundredths(rent_per_m2),
        sample_size,
        ratio=round_to_hundredths(rent_per_m2 / median),
        median_cold_per_m2=median,
        similar_size=find_size_band(city_stats=city_stats, area_m2=offer.area_m2),
        market_insights=(
            build_market_insights(city_stats, rent_per_m2=rent_per_m2)
            if includes_insights
            else None
        ),
    )


def _check_offer_deposit(offer: Offer) -> DepositCheck | None:
    if offer.cold_rent is None or offer.deposit is None:
        return None
    return check_deposit(
        country=offer.country,
        cold_rent=offer.cold_rent,
        utilities=offer.utilities or Decimal(0),
        deposit=offer.deposit,
    )


def _check_offer_utilities(offer: Offer, city_stats: CityStats | None) -> UtilitiesCheck | None:
    if offer.area_m2 is None or offer.utilities is None:
        return None
    median = city_stats.reliable_utilities_median if city_stats else None
    return check_utilities(utilities=offer.utilities, area_m2=offer.area_m2, median_per_m2=median)
