from typing import Any

from rest_framework import serializers

from bleibe.accounts.models import Block
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField, OptionalTextField
from bleibe.listings.models import MAX_REASON_LENGTH
from bleibe.listings.serializers.outputs import ListingCardSerializer
from bleibe.media.serializers import PhotoSerializer
from bleibe.safety.models import MAX_COMMENT_LENGTH, Report, ReportReason, ReportSubjectType
from bleibe.safety.selectors.reports import ReportAction
from bleibe.safety.selectors.signals import ChangedField
from bleibe.text_signals.rules import TextSignal


class ReportInputSerializer(serializers.Serializer[Any]):
    subjectType = serializers.ChoiceField(
        ReportSubjectType.choices,
        source="subject_type",
        help_text="`application` reports the other party of an application.",
    )
    subjectId = IdField(source="subject_id")
    reason = serializers.ChoiceField(ReportReason.choices)
    comment = serializers.CharField(
        max_length=MAX_COMMENT_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Required if `reason` is `other`.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["reason"] == ReportReason.OTHER and not attrs.get("comment"):
            raise serializers.ValidationError({"comment": "Describe the problem."}, code="required")
        return attrs


class ReportSerializer(serializers.Serializer[Report]):
    id = IdField()
    createdAt = serializers.DateTimeField(source="created_at")


class FindingSerializer(serializers.Serializer[Any]):
    signal = serializers.ChoiceField(TextSignal.choices)
    sentence = serializers.CharField()


class QueuedReportSerializer(serializers.Serializer[Any]):
    id = IdField(source="report.id")
    subjectType = serializers.ChoiceField(ReportSubjectType.choices, source="report.subject_type")
    reason = serializers.ChoiceField(ReportReason.choices, source="report.reason")
    comment = OptionalTextField(source="report.comment")
    content = OptionalTextField(source="report.content", help_text="The text when it was reported.")
    findings = FindingSerializer(many=True)
    listing = ListingCardSerializer(
        source="card", allow_null=True, help_text="Null if an applicant is reported."
    )
    reportedUserName = OptionalTextField(source="report.reported_user.display_name")
    reporterCount = serializers.IntegerField(
        source="reporter_count", help_text="The users with an open report about this account."
    )
    createdAt = serializers.DateTimeField(source="report.created_at")
    allowedActions = serializers.ListField(
        source="allowed_actions", child=serializers.ChoiceField(ReportAction.choices)
    )


class ReportPageSerializer(PageSerializer):
    results = QueuedReportSerializer(many=True)
    totalCount = serializers.IntegerField(source="total_count")


class SanctionInputSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH, help_text="The owner reads it.")


class ReusedPhotoSerializer(serializers.Serializer[Any]):
    photo = PhotoSerializer()
    listingId = IdField(source="listing_id", help_text="The other account's listing.")


class ChangeSerializer(serializers.Serializer[Any]):
    """Values are text: a decimal number, an ISO date, `true` or `false`, or the text itself."""

    field = serializers.ChoiceField(ChangedField.choices)
    before = serializers.CharField(allow_null=True)
    after = serializers.CharField(allow_null=True)


class ReviewSignalsSerializer(serializers.Serializer[Any]):
    revision = serializers.IntegerField()
    findings = FindingSerializer(many=True)
    reusedPhotos = ReusedPhotoSerializer(source="reused_photos", many=True)
    lowRentRatio = serializers.FloatField(
        source="low_rent_ratio",
        allow_null=True,
        help_text="The rent per m² over the median, if that is unusually low.",
    )
    changes = ChangeSerializer(many=True, help_text="Since the last approval.")
    addedPhotos = PhotoSerializer(source="added_photos", many=True)


class BlockInputSerializer(serializers.Serializer[Any]):
    applicationId = IdField(source="application_id", help_text="Its other party is blocked.")


class BlockSerializer(serializers.Serializer[Block]):
    id = IdField()
    name = serializers.CharField(
        source="label", help_text="An applicant's name, or the address of a lister's home."
    )
    createdAt = serializers.DateTimeField(source="created_at")


class BlockPageSerializer(PageSerializer):
    results = BlockSerializer(many=True)
