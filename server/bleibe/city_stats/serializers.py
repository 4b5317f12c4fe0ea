from typing import Any

from rest_framework import serializers

from bleibe.city_stats.models import HomeType
from bleibe.city_stats.price_rules import DepositRule, PriceVerdict, UtilitiesVerdict
from bleibe.core.serializers import IdField
from bleibe.geography.serializers import CityIdField


class DistributionBinSerializer(serializers.Serializer[Any]):
    minPerM2 = serializers.FloatField(source="min_per_m2")
    maxPerM2 = serializers.FloatField(source="max_per_m2")
    count = serializers.IntegerField(help_text="The first and the last bin include the outliers.")


class MarketInsightsSerializer(serializers.Serializer[Any]):
    p25 = serializers.FloatField()
    p75 = serializers.FloatField()
    distribution = DistributionBinSerializer(many=True)
    listingBinIndex = serializers.IntegerField(source="listing_bin_index", allow_null=True)


class SizeBandSerializer(serializers.Serializer[Any]):
    minAreaM2 = serializers.IntegerField(source="min_area_m2")
    maxAreaM2 = serializers.IntegerField(source="max_area_m2", allow_null=True)
    sampleSize = serializers.IntegerField(source="sample_size")
    medianColdPerM2 = serializers.FloatField(source="median_cold_per_m2")


class VerdictThresholdsSerializer(serializers.Serializer[Any]):
    """The ratios at which the verdict changes."""

    fairMin = serializers.FloatField(source="fair_min")
    fairMax = serializers.FloatField(source="fair_max")
    aboveMedianMax = serializers.FloatField(source="above_median_max")


class FairPriceSummarySerializer(serializers.Serializer[Any]):
    verdict = serializers.ChoiceField(choices=PriceVerdict.choices)


class FairPriceSerializer(FairPriceSummarySerializer):
    ratio = serializers.FloatField(allow_null=True)
    coldRentPerM2 = serializers.FloatField(source="cold_rent_per_m2")
    medianColdPerM2 = serializers.FloatField(source="median_cold_per_m2", allow_null=True)
    sampleSize = serializers.IntegerField(source="sample_size")
    sampleWindowDays = serializers.IntegerField(source="sample_window_days")
    thresholds = VerdictThresholdsSerializer()
    similarSize = SizeBandSerializer(source="similar_size", allow_null=True)
    marketInsights = MarketInsightsSerializer(
        source="market_insights",
        allow_null=True,
        help_text="Null without Plus, and if the verdict is `not_enough_data`.",
    )


class DepositCheckSerializer(serializers.Serializer[Any]):
    rule = serializers.ChoiceField(choices=DepositRule.choices)
    isFlagged = serializers.BooleanField(source="is_flagged")
    limit = serializers.FloatField(
        allow_null=True, help_text="Three cold rents in DE, three warm rents in CH, null in AT."
    )
    coldRentMonths = serializers.FloatField(source="cold_rent_months")


class UtilitiesCheckSerializer(serializers.Serializer[Any]):
    verdict = serializers.ChoiceField(choices=UtilitiesVerdict.choices)
    isFlagged = serializers.BooleanField(source="is_flagged")
    utilitiesPerM2 = serializers.FloatField(source="utilities_per_m2")
    medianUtilPerM2 = serializers.FloatField(source="median_per_m2", allow_null=True)


class OfferChecksSerializer(serializers.Serializer[Any]):
    """A check is null while a value that it needs is missing."""

    fairPrice = FairPriceSerializer(source="fair_price", allow_null=True)
    depositCheck = DepositCheckSerializer(source="deposit_check", allow_null=True)
    utilitiesCheck = UtilitiesCheckSerializer(source="utilities_check", allow_null=True)


class CityStatsQuerySerializer(serializers.Serializer[Any]):
    cityId = CityIdField(source="city")
    type = serializers.ChoiceField(choices=HomeType.choices)


class CityStatsSerializer(serializers.Serializer[Any]):
    """A median is null while it has fewer than 10 samples."""

    cityId = IdField(source="city_id")
    type = serializers.ChoiceField(choices=HomeType.choices)
    sampleSize = serializers.IntegerField(source="sample_size")
    medianColdPerM2 = serializers.FloatField(source="median_cold_per_m2", allow_null=True)
    medianUtilPerM2 = serializers.FloatField(source="median_util_per_m2", allow_null=True)
    sizeBands = SizeBandSerializer(source="size_bands", many=True)
    marketInsights = MarketInsightsSerializer(source="market_insights", allow_null=True)
    updatedAt = serializers.DateTimeField(source="updated_at", allow_null=True)
