from typing import Any

from rest_framework import serializers

from bleibe.applications.models import Application
from bleibe.applications.serializers.applications import (
    ApplicantSerializer,
    ApplicationRowSerializer,
)
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField


class InboxApplicationSerializer(ApplicationRowSerializer):
    applicant = ApplicantSerializer(allow_null=True, help_text="Null once anonymised.")
    sharedDocumentCount = serializers.SerializerMethodField("get_shared_document_count")

    def get_shared_document_count(self, application: Application) -> int:
        return len(application.accessible_documents)


class InboxCountsSerializer(serializers.Serializer[Any]):
    all = serializers.IntegerField()
    sent = serializers.IntegerField()
    viewed = serializers.IntegerField()
    invited = serializers.IntegerField()
    declined = serializers.IntegerField()
    accepted = serializers.IntegerField()
    withdrawn = serializers.IntegerField()


class InboxPageSerializer(PageSerializer):
    results = InboxApplicationSerializer(many=True)
    counts = InboxCountsSerializer()


class DeclineResultSerializer(serializers.Serializer[Any]):
    declinedIds = serializers.ListField(source="declined_ids", child=IdField())
