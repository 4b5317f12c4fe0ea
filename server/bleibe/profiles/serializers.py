from typing import Any

from django.urls import reverse
from rest_framework import serializers

from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField, MoneyField, OptionalChoiceField, OptionalTextField
from bleibe.profiles.completeness import ProfilePart
from bleibe.profiles.models import (
    MAX_ADULT_COUNT,
    MAX_BIO_LENGTH,
    MAX_CHILD_COUNT,
    MAX_EMPLOYER_LENGTH,
    MAX_OCCUPATION_LENGTH,
    Currency,
    Document,
    DocumentKind,
)


class ProfileFieldsSerializer(serializers.Serializer[Any]):
    """The editable fields. In a request, null clears an answer."""

    occupation = OptionalTextField(max_length=MAX_OCCUPATION_LENGTH)
    employer = OptionalTextField(max_length=MAX_EMPLOYER_LENGTH)
    netIncomeMonthly = MoneyField(source="net_income_monthly", allow_null=True)
    currency = OptionalChoiceField(choices=Currency.choices)
    householdAdults = serializers.IntegerField(
        source="household_adults", min_value=1, max_value=MAX_ADULT_COUNT, allow_null=True
    )
    householdChildren = serializers.IntegerField(
        source="household_children", min_value=0, max_value=MAX_CHILD_COUNT, allow_null=True
    )
    pets = serializers.BooleanField(allow_null=True)
    smoker = serializers.BooleanField(allow_null=True)
    moveInDate = serializers.DateField(source="move_in_date", allow_null=True)
    bio = OptionalTextField(max_length=MAX_BIO_LENGTH)


class ProfileSerializer(ProfileFieldsSerializer):
    completeness = serializers.IntegerField(
        source="completeness.percentage", min_value=0, max_value=100
    )
    missingParts = serializers.ListField(
        source="completeness.missing_parts", child=serializers.ChoiceField(ProfilePart.choices)
    )
    canApply = serializers.BooleanField(
        source="completeness.can_apply", help_text="The meter is at 100 and the account has a name."
    )


class DocumentInputSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(DocumentKind.choices)
    fileRef = serializers.CharField(source="file_ref", max_length=100)


class DocumentSerializer(serializers.Serializer[Any]):
    id = IdField()
    kind = serializers.ChoiceField(DocumentKind.choices)
    mime = serializers.CharField(source="media_file.mime")
    sizeBytes = serializers.IntegerField(source="media_file.size_bytes")
    uploadedAt = serializers.DateTimeField(source="uploaded_at")
    url = serializers.SerializerMethodField(help_text="Needs the session token.")

    def get_url(self, document: Document) -> str:
        return reverse("document-file", args=[document.pk])


class DocumentPageSerializer(PageSerializer):
    results = DocumentSerializer(many=True)
