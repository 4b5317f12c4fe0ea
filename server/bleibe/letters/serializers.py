from typing import Any

from rest_framework import serializers

from bleibe.core.serializers import IdField, OptionalTextField

MAX_SEEKER_NOTE_LENGTH = 600


class LetterInputSerializer(serializers.Serializer[Any]):
    listingId = IdField(source="listing_id")
    seekerNote = OptionalTextField(
        source="seeker_note", max_length=MAX_SEEKER_NOTE_LENGTH, required=False
    )


class LetterSerializer(serializers.Serializer[Any]):
    letterDe = serializers.CharField(source="german_text")
    letterTranslation = serializers.CharField(
        source="translation", allow_null=True, help_text="Null if the account's language is German."
    )


class GeneratedLetterSerializer(LetterSerializer):
    remainingQuota = serializers.IntegerField(
        source="remaining_quota", allow_null=True, help_text="Null if there is no limit."
    )
