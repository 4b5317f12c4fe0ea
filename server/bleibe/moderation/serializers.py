from typing import Any

from rest_framework import serializers

from bleibe.core.pagination import PageSerializer
from bleibe.listings.models import MAX_REASON_LENGTH
from bleibe.listings.serializers.outputs import ListingCardSerializer

MAX_REVISION = 2**31 - 1


class ApprovalSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField(
        min_value=1, max_value=MAX_REVISION, help_text="The revision that the moderator saw."
    )


class RejectionSerializer(ApprovalSerializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)


class ReviewItemSerializer(ListingCardSerializer):
    """A pending listing in the review queue."""

    revision = serializers.IntegerField(source="listing.revision")
    street = serializers.CharField(source="listing.street")
    submittedAt = serializers.DateTimeField(source="listing.submitted_at")
    ownerName = serializers.CharField(source="owner_name", allow_null=True)
    isEdit = serializers.BooleanField(source="is_edit", help_text="It was published before.")


class ReviewPageSerializer(PageSerializer):
    results = ReviewItemSerializer(many=True)
    totalCount = serializers.IntegerField(source="total_count")
