from typing import Any

from rest_framework import serializers

from bleibe.city_stats.models import HomeType
from bleibe.city_stats.price_rules import PriceVerdict
from bleibe.city_stats.serializers import (
    DepositCheckSerializer,
    FairPriceSerializer,
    FairPriceSummarySerializer,
    UtilitiesCheckSerializer,
)
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField
from bleibe.geography.countries import Country
from bleibe.listings.models import ListingState
from bleibe.listings.transitions import ListingAction
from bleibe.media.serializers import PhotoSerializer
from bleibe.profiles.models import Currency


class ListingCardSerializer(serializers.Serializer[Any]):
    """A complete listing in a list. `lat` and `lng` are snapped to a grid of about 500 m."""

    id = IdField(source="listing.id")
    type = serializers.ChoiceField(source="listing.type", choices=HomeType.choices)
    country = serializers.ChoiceField(source="listing.country", choices=Country.choices)
    cityId = IdField(source="listing.city_id")
    city = serializers.CharField()
    localizedCity = serializers.CharField(source="localized_city")
    district = serializers.CharField(allow_null=True)
    postcode = serializers.CharField(
        allow_null=True, help_text="Null if there is a district and the address is hidden."
    )
    lat = serializers.FloatField(source="point.lat")
    lng = serializers.FloatField(source="point.lng")
    distanceKm = serializers.FloatField(source="distance_km", allow_null=True)
    areaM2 = serializers.FloatField(source="listing.area_m2")
    rooms = serializers.FloatField(source="listing.rooms")
    coldRent = serializers.FloatField(source="listing.cold_rent")
    utilities = serializers.FloatField(source="listing.utilities")
    warmRent = serializers.FloatField(source="listing.warm_rent")
    currency = serializers.ChoiceField(source="listing.currency", choices=Currency.choices)
    availableFrom = serializers.DateField(source="listing.available_from")
    availableUntil = serializers.DateField(source="listing.available_until", allow_null=True)
    registrationPossible = serializers.BooleanField(source="listing.registration_possible")
    coverPhoto = PhotoSerializer(source="listing.cover_photo", allow_null=True)
    fairPrice = FairPriceSummarySerializer(source="fair_price")
    isAvailable = serializers.BooleanField(source="listing.is_available")
    isSaved = serializers.BooleanField(source="is_saved")
    isOwn = serializers.BooleanField(source="is_own")


class StatefulCardSerializer(ListingCardSerializer):
    """A card of a listing in any state. The values redeclared here are null only in a draft."""

    cityId = IdField(source="listing.city_id", allow_null=True)
    city = serializers.CharField(allow_null=True)
    localizedCity = serializers.CharField(source="localized_city", allow_null=True)
    lat = serializers.FloatField(source="point.lat", allow_null=True)
    lng = serializers.FloatField(source="point.lng", allow_null=True)
    areaM2 = serializers.FloatField(source="listing.area_m2", allow_null=True)
    rooms = serializers.FloatField(source="listing.rooms", allow_null=True)
    coldRent = serializers.FloatField(source="listing.cold_rent", allow_null=True)
    utilities = serializers.FloatField(source="listing.utilities", allow_null=True)
    warmRent = serializers.FloatField(source="listing.warm_rent", allow_null=True)
    availableFrom = serializers.DateField(source="listing.available_from", allow_null=True)
    registrationPossible = serializers.BooleanField(
        source="listing.registration_possible", allow_null=True
    )
    fairPrice = FairPriceSummarySerializer(source="fair_price", allow_null=True)

    state = serializers.ChoiceField(source="listing.state", choices=ListingState.choices)
    revision = serializers.IntegerField(source="listing.revision")
    submittedAt = serializers.DateTimeField(source="listing.submitted_at", allow_null=True)
    publishedAt = serializers.DateTimeField(source="listing.published_at", allow_null=True)
    takenDownAt = serializers.DateTimeField(source="listing.taken_down_at", allow_null=True)
    rejectReason = serializers.CharField(
        source="reject_reason", allow_null=True, help_text="The reason of a rejection or takedown."
    )
    allowedActions = serializers.ListField(
        source="allowed_actions", child=serializers.ChoiceField(choices=ListingAction.choices)
    )


class OwnListingSerializer(StatefulCardSerializer):
    """A listing in its owner's list. `applicationCount` is the total of its inbox."""

    applicationCount = serializers.IntegerField(source="application_count")
    newApplicationCount = serializers.IntegerField(source="new_application_count")
    unreadMessageCount = serializers.IntegerField(source="unread_message_count")


class ListingSerializer(StatefulCardSerializer):
    """A whole listing. The owner, moderators and applicants also get the address and the pin."""

    street = serializers.CharField(allow_null=True)
    isLocationExact = serializers.BooleanField(
        source="is_location_exact", help_text="Whether `lat` and `lng` are the lister's pin."
    )
    deposit = serializers.FloatField(source="listing.deposit", allow_null=True)
    description = serializers.CharField(source="listing.description")
    photos = PhotoSerializer(many=True)
    photoRefs = serializers.ListField(
        source="photo_refs",
        child=serializers.CharField(),
        allow_null=True,
        help_text="In the order of `photos`. Null for everyone but the owner.",
    )
    fairPrice = FairPriceSerializer(source="checks.fair_price", allow_null=True)
    depositCheck = DepositCheckSerializer(source="checks.deposit_check", allow_null=True)
    utilitiesCheck = UtilitiesCheckSerializer(source="checks.utilities_check", allow_null=True)
    applicationId = IdField(
        source="application.id", allow_null=True, help_text="The viewer's active application."
    )
    applicationStatus = serializers.CharField(source="application.status", allow_null=True)


class ListingPageSerializer(PageSerializer):
    results = ListingCardSerializer(many=True)
    totalCount = serializers.IntegerField(source="total_count", help_text="At most 1,000.")
    isTotalCountCapped = serializers.BooleanField(source="is_total_count_capped")


class ListingStateCountsSerializer(serializers.Serializer[Any]):
    all = serializers.IntegerField()
    draft = serializers.IntegerField()
    pending = serializers.IntegerField()
    published = serializers.IntegerField()
    rejected = serializers.IntegerField()
    closed = serializers.IntegerField()


class OwnListingPageSerializer(PageSerializer):
    results = OwnListingSerializer(many=True)
    counts = ListingStateCountsSerializer()


class SavedListingSerializer(serializers.Serializer[Any]):
    listingId = IdField(source="listing_id")
    savedAt = serializers.DateTimeField(source="saved_at")
    isAvailable = serializers.BooleanField(source="is_available")
    listing = ListingCardSerializer(
        source="card",
        allow_null=True,
        help_text="Null while the content is unreviewed, and after a takedown.",
    )


class SavedListingPageSerializer(PageSerializer):
    results = SavedListingSerializer(many=True)


class MapMarkerSerializer(serializers.Serializer[Any]):
    """The matches that share a point, with the rent and the verdict of the cheapest."""

    lat = serializers.FloatField(source="listing.approximate_lat")
    lng = serializers.FloatField(source="listing.approximate_lng")
    count = serializers.IntegerField()
    listingIds = serializers.ListField(
        source="listing_ids", child=IdField(), help_text="At most 20, the cheapest first."
    )
    warmRent = serializers.FloatField(source="listing.warm_rent")
    currency = serializers.ChoiceField(source="listing.currency", choices=Currency.choices)
    verdict = serializers.ChoiceField(choices=PriceVerdict.choices)


class BoundingBoxSerializer(serializers.Serializer[Any]):
    south = serializers.FloatField()
    west = serializers.FloatField()
    north = serializers.FloatField()
    east = serializers.FloatField()


class MapClusterSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    count = serializers.IntegerField()
    bounds = BoundingBoxSerializer(help_text="The viewport that opens the cluster.")


class ListingMapSerializer(serializers.Serializer[Any]):
    markers = MapMarkerSerializer(many=True)
    clusters = MapClusterSerializer(many=True)
    totalCount = serializers.IntegerField(source="total_count")
