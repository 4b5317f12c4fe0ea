from typing import Any

from rest_framework import serializers

from bleibe.applications.threads import ViewingStatus


class ViewingSerializer(serializers.Serializer[Any]):
    startsAt = serializers.DateTimeField(source="starts_at")
    endsAt = serializers.DateTimeField(source="ends_at")
    timeZone = serializers.CharField(source="time_zone", help_text="The listing's IANA time zone.")
    status = serializers.ChoiceField(ViewingStatus.choices, help_text="The seeker's answer.")
    isPast = serializers.BooleanField(source="is_past")
