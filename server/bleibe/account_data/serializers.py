from typing import Any

from rest_framework import serializers

from bleibe.core.serializers import OptionalTextField


class OperatorLinksSerializer(serializers.Serializer[Any]):
    """The operator's pages. Each is null unless it is configured."""

    contactUrl = OptionalTextField(source="OPERATOR_CONTACT_URL")
    termsUrl = OptionalTextField(source="OPERATOR_TERMS_URL")
    privacyUrl = OptionalTextField(source="OPERATOR_PRIVACY_URL")
