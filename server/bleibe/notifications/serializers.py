"""The serializers of a notification need `request` in their context."""

from typing import Any

from rest_framework import serializers

from bleibe.city_stats.models import HomeType
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField, OptionalChoiceField, OptionalTextField
from bleibe.media.serializers import PhotoSerializer
from bleibe.notifications.models import NotificationKind, NotificationOutcome
from bleibe.notifications.selectors import NotificationRow
from bleibe.profiles.models import Currency


class NotifiedListingSerializer(serializers.Serializer[Any]):
    """The nullable numbers are null only in the recipient's own incomplete listing."""

    type = serializers.ChoiceField(HomeType.choices)
    localizedCity = serializers.SerializerMethodField("get_localized_city")
    district = OptionalTextField()
    areaM2 = serializers.FloatField(source="area_m2", allow_null=True)
    rooms = serializers.FloatField(allow_null=True)
    warmRent = serializers.FloatField(source="warm_rent", allow_null=True)
    currency = serializers.ChoiceField(Currency.choices)
    coverPhoto = PhotoSerializer(source="cover_photo", allow_null=True)

    def get_localized_city(self, listing: Any) -> str | None:
        language = self.context["request"].user.language
        return listing.city.get_name(language) if listing.city else None


class NotificationSerializer(serializers.Serializer[NotificationRow]):
    id = IdField(source="notification.id")
    kind = serializers.ChoiceField(NotificationKind.choices, source="notification.kind")
    outcome = OptionalChoiceField(NotificationOutcome.choices, source="notification.outcome")
    listingId = IdField(source="notification.listing_id", allow_null=True)
    applicationId = IdField(source="notification.application_id", allow_null=True)
    listing = NotifiedListingSerializer(
        allow_null=True, help_text="Null while the listing's content is hidden from the recipient."
    )
    applicantName = serializers.CharField(
        source="applicant_name", allow_null=True, help_text="Set if the recipient is the lister."
    )
    isRead = serializers.BooleanField(source="notification.is_read")
    createdAt = serializers.DateTimeField(source="notification.created_at")


class NotificationPageSerializer(PageSerializer):
    results = NotificationSerializer(many=True)


class MarkNotificationsReadSerializer(serializers.Serializer[Any]):
    newestId = IdField(source="newest_id", help_text="The newest notification that the user saw.")
