from datetime import datetime
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bleibe.accounts import plans
from bleibe.accounts.fields import EmailAddressField, LatinNameField, SignInCodeField
from bleibe.accounts.models import Plan, User
from bleibe.core.languages import Language
from bleibe.core.serializers import IdField


class AccountSerializer(serializers.Serializer[User]):
    id = IdField()
    email = serializers.CharField()
    displayName = serializers.SerializerMethodField("get_display_name")
    language = serializers.ChoiceField(Language.choices)
    isModerator = serializers.BooleanField(source="can_moderate")
    plan = serializers.SerializerMethodField("get_plan")
    planExpiresAt = serializers.SerializerMethodField("get_plan_expiry")
    remainingQuota = serializers.SerializerMethodField(
        "get_remaining_quota", help_text="AI letters left this month; null if unlimited."
    )
    monthlyQuota = serializers.SerializerMethodField("get_monthly_quota")
    photoLimit = serializers.SerializerMethodField("get_photo_limit")
    isLetterWriterAvailable = serializers.SerializerMethodField("is_letter_writer_available")
    isTranslatorAvailable = serializers.SerializerMethodField("is_translator_available")
    suspensionReason = serializers.SerializerMethodField(
        "get_suspension_reason", help_text="Null unless the account is suspended."
    )
    createdAt = serializers.DateTimeField(source="created_at")

    def get_display_name(self, user: User) -> str | None:
        return user.display_name or None

    @extend_schema_field(serializers.ChoiceField(Plan.choices))
    def get_plan(self, user: User) -> Plan:
        return Plan.PLUS if user.has_plus else Plan.FREE

    def get_suspension_reason(self, user: User) -> str | None:
        return user.suspension_reason if user.is_suspended else None

    def get_plan_expiry(self, user: User) -> datetime | None:
        return user.plan_expires_at if user.has_plus else None

    def get_remaining_quota(self, user: User) -> int | None:
        return plans.get_remaining_letter_count(user)

    def get_monthly_quota(self, user: User) -> int | None:
        return plans.get_monthly_letter_limit(user)

    def get_photo_limit(self, user: User) -> int:
        return plans.get_photo_limit(user)

    def is_letter_writer_available(self, user: User) -> bool:
        return bool(settings.LETTER_WRITER)

    def is_translator_available(self, user: User) -> bool:
        return bool(settings.TRANSLATOR)


class AccountInputSerializer(serializers.Serializer[Any]):
    displayName = LatinNameField(source="display_name")
    language = serializers.ChoiceField(Language.choices)


class CodeInputSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    language = serializers.ChoiceField(Language.choices)


class VerificationInputSerializer(serializers.Serializer[Any]):
    email = EmailAddressField()
    code = SignInCodeField()


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = AccountSerializer()
