from typing import Any

from rest_framework import serializers

from bleibe.applications.models import (
    MAX_LETTER_LENGTH,
    MAX_LISTER_NOTE_LENGTH,
    ApplicationStatus,
    LetterSource,
)
from bleibe.applications.selectors import StatusGroup
from bleibe.applications.state_machine import REPLY_STATUSES, TRANSITION_BY_TARGET_STATUS
from bleibe.core.pagination import PageQuerySerializer
from bleibe.core.serializers import IdField, OptionalTextField
from bleibe.profiles.models import MAX_DOCUMENT_COUNT

MAX_DECLINE_BATCH_SIZE = 500
TARGET_STATUSES = [str(status) for status in TRANSITION_BY_TARGET_STATUS]


class ApplicationQuerySerializer(PageQuerySerializer):
    statusGroup = serializers.ChoiceField(
        StatusGroup.choices, source="status_group", required=False
    )


class InboxQuerySerializer(PageQuerySerializer):
    status = serializers.ChoiceField(ApplicationStatus.choices, required=False)


class ApplicationInputSerializer(serializers.Serializer[Any]):
    listingId = IdField(source="listing_id")
    letterDe = serializers.CharField(source="letter_de", max_length=MAX_LETTER_LENGTH)
    letterSource = serializers.ChoiceField(LetterSource.choices, source="letter_source")
    sharedDocIds = serializers.ListField(
        source="shared_document_ids", child=IdField(), max_length=MAX_DOCUMENT_COUNT
    )


class ApplicationUpdateSerializer(serializers.Serializer[Any]):
    """Either `status`, with an optional `listerNote`, or the seeker's complete `sharedDocIds`."""

    status = serializers.ChoiceField(TARGET_STATUSES, required=False)
    listerNote = OptionalTextField(
        source="lister_note", max_length=MAX_LISTER_NOTE_LENGTH, required=False
    )
    sharedDocIds = serializers.ListField(
        source="document_ids", child=IdField(), max_length=MAX_DOCUMENT_COUNT, required=False
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("status" in attrs) == ("document_ids" in attrs):
            raise serializers.ValidationError(
                {"status": "Send either status or sharedDocIds."}, code="invalid"
            )
        if attrs.get("lister_note") and attrs.get("status") not in REPLY_STATUSES:
            raise serializers.ValidationError(
                {"listerNote": "A note goes with an invitation, a decline or an acceptance."},
                code="invalid",
            )
        return attrs


class DeclineInputSerializer(serializers.Serializer[Any]):
    applicationIds = serializers.ListField(
        source="application_ids", child=IdField(), min_length=1, max_length=MAX_DECLINE_BATCH_SIZE
    )
    listerNote = OptionalTextField(
        source="lister_note", max_length=MAX_LISTER_NOTE_LENGTH, required=False
    )
