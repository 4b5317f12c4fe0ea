from typing import Any

from rest_framework import serializers

from bleibe.core.serializers import IdField
from bleibe.replies.models import MAX_MESSAGE_LENGTH
from bleibe.translations.sources import SourceKind

MAX_TIMELINE_INDEX = 100


class TranslationInputSerializer(serializers.Serializer[Any]):
    sourceKind = serializers.ChoiceField(SourceKind.choices, source="source_kind")
    sourceId = IdField(source="source_id", help_text="The id of the object that holds the text.")
    timelineIndex = serializers.IntegerField(
        source="timeline_index",
        min_value=0,
        max_value=MAX_TIMELINE_INDEX,
        required=False,
        help_text="Selects a lister's note from the timeline. The default is the latest entry.",
    )


class ReplyInputSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class TranslationSerializer(serializers.Serializer[Any]):
    translation = serializers.CharField()
