"""An application as its two parties see it. The serializers need `request` in their context."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from bleibe.accounts.models import Block
from bleibe.applications.models import (
    Application,
    ApplicationStatus,
    LetterSource,
    ListingSnapshot,
    StatusChange,
)
from bleibe.applications.selectors import GROUP_BY_STATUS, StatusGroup
from bleibe.applications.serializers.viewings import ViewingSerializer
from bleibe.applications.state_machine import (
    CONTACT_ACTIONS,
    ApplicationAction,
    ApplicationRole,
    get_allowed_actions,
    get_role,
)
from bleibe.applications.threads import get_active_viewing, is_thread_active
from bleibe.city_stats.models import HomeType
from bleibe.core.pagination import PageSerializer
from bleibe.core.serializers import IdField, MoneyField, OptionalTextField
from bleibe.geography.countries import Country
from bleibe.media.serializers import PhotoSerializer
from bleibe.profiles.models import Currency, Document, DocumentKind
from bleibe.profiles.serializers import DocumentSerializer, ProfileFieldsSerializer
from bleibe.text_signals.detection import detect_payment_signals
from bleibe.text_signals.rules import TextSignal


class AppliedListingSerializer(serializers.Serializer[ListingSnapshot]):
    """The listing as it was at sending."""

    type = serializers.ChoiceField(HomeType.choices)
    country = serializers.ChoiceField(Country.choices)
    city = serializers.CharField(source="city.name")
    localizedCity = serializers.SerializerMethodField("get_localized_city")
    postcode = serializers.CharField()
    district = OptionalTextField()
    street = OptionalTextField(help_text="Null once the lister has deleted their account.")
    areaM2 = serializers.FloatField(source="area_m2")
    rooms = serializers.FloatField()
    coldRent = MoneyField(source="cold_rent")
    utilities = MoneyField()
    warmRent = MoneyField(source="warm_rent")
    currency = serializers.ChoiceField(Currency.choices)
    availableFrom = serializers.DateField(source="available_from")
    availableUntil = serializers.DateField(source="available_until", allow_null=True)
    coverPhoto = PhotoSerializer(source="cover_photo", allow_null=True)

    def get_localized_city(self, snapshot: ListingSnapshot) -> str:
        return snapshot.city.get_name(self.context["request"].user.language)


class ApplicantSerializer(ProfileFieldsSerializer):
    """The seeker's profile as it was at sending."""

    displayName = serializers.CharField(source="display_name")


class TimelineEntrySerializer(serializers.Serializer[StatusChange]):
    status = serializers.ChoiceField(ApplicationStatus.choices)
    listerNote = OptionalTextField(source="lister_note")
    isCausedByClosing = serializers.BooleanField(
        source="is_caused_by_closing", help_text="Declined because the listing was closed."
    )
    createdAt = serializers.DateTimeField(source="created_at")


class ApplicationRowSerializer(serializers.Serializer[Application]):
    """The fields that every representation of an application has."""

    id = IdField()
    listingId = IdField(source="listing_id", allow_null=True)
    status = serializers.ChoiceField(ApplicationStatus.choices)
    priority = serializers.BooleanField()
    createdAt = serializers.DateTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(
        source="updated_at", help_text="The latest status change."
    )
    allowedActions = serializers.SerializerMethodField("get_allowed_actions")
    viewing = serializers.SerializerMethodField(help_text="Null once the application has ended.")
    hasThread = serializers.SerializerMethodField("get_has_thread")
    unreadMessageCount = serializers.IntegerField(source="unread_message_count")

    @property
    def user_id(self) -> int:
        return int(self.context["request"].user.pk)

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(ApplicationAction.choices))
    )
    def get_allowed_actions(self, application: Any) -> list[ApplicationAction]:
        actions = get_allowed_actions(application, user_id=self.user_id)
        if application.is_seeker_contactable:
            return actions
        return [action for action in actions if action not in CONTACT_ACTIONS]

    @extend_schema_field(ViewingSerializer(allow_null=True))
    def get_viewing(self, application: Application) -> dict[str, Any] | None:
        viewing = get_active_viewing(application)
        return ViewingSerializer(viewing).data if viewing else None

    def get_has_thread(self, application: Any) -> bool:
        return is_thread_active(application) or application.has_messages


class ApplicationCardSerializer(ApplicationRowSerializer):
    listing = AppliedListingSerializer(source="listing_snapshot")
    listerNote = OptionalTextField(source="lister_note", help_text="The note of the latest change.")
    hasUnseenStatusChange = serializers.SerializerMethodField(
        "get_has_unseen_status_change", help_text="Always false for the lister."
    )
    statusGroup = serializers.SerializerMethodField("get_status_group")

    @extend_schema_field(serializers.ChoiceField(StatusGroup.choices))
    def get_status_group(self, application: Application) -> str:
        return GROUP_BY_STATUS[application.status]

    def get_has_unseen_status_change(self, application: Application) -> bool:
        return application.seeker_id == self.user_id and application.has_unseen_status_change


class ApplicationSerializer(ApplicationCardSerializer):
    role = serializers.SerializerMethodField(help_text="The requesting user's side.")
    applicant = ApplicantSerializer(allow_null=True, help_text="Null once anonymised.")
    letterDe = OptionalTextField(source="letter_de", help_text="Null once anonymised.")
    letterSource = serializers.ChoiceField(LetterSource.choices, source="letter_source")
    isListingAvailable = serializers.SerializerMethodField("get_is_listing_available")
    isListingTakenDown = serializers.SerializerMethodField("get_is_listing_taken_down")
    noteWarnings = serializers.SerializerMethodField(
        "get_note_warnings", help_text="The payment signals in the lister's notes, for the seeker."
    )
    blockId = serializers.SerializerMethodField(
        "get_block_id", help_text="The requesting user's block of the other party."
    )
    timeline = TimelineEntrySerializer(source="status_changes", many=True)
    sharedDocIds = serializers.SerializerMethodField("get_shared_document_ids")
    sharedDocuments = DocumentSerializer(
        source="accessible_documents", many=True, help_text="Empty once the access has ended."
    )
    hasDocumentAccess = serializers.BooleanField(source="has_document_access")
    documentAccessEndsAt = serializers.DateTimeField(source="document_access_ends_at")
    hasIdOnFile = serializers.SerializerMethodField(
        "get_has_id_on_file", help_text="The seeker's profile holds an ID, shared or not."
    )

    @extend_schema_field(serializers.ChoiceField(ApplicationRole.choices))
    def get_role(self, application: Application) -> ApplicationRole:
        return get_role(application, user_id=self.user_id)

    def get_is_listing_available(self, application: Application) -> bool:
        return application.listing is not None and application.listing.is_available

    def get_is_listing_taken_down(self, application: Application) -> bool:
        return application.listing is not None and application.listing.taken_down_at is not None

    @extend_schema_field(serializers.ListField(child=serializers.ChoiceField(TextSignal.choices)))
    def get_note_warnings(self, application: Application) -> list[TextSignal]:
        if application.seeker_id != self.user_id:
            return []
        notes = application.status_changes.values_list("lister_note", flat=True)
        return detect_payment_signals("\n".join(notes))

    def get_block_id(self, application: Application) -> str | None:
        block = Block.objects.filter(
            blocker=self.user_id, blocked=application.get_other_party_id(self.user_id)
        ).first()
        return str(block.pk) if block else None

    def get_shared_document_ids(self, application: Application) -> list[str]:
        return [str(document.pk) for document in application.accessible_documents]

    def get_has_id_on_file(self, application: Application) -> bool:
        return Document.objects.filter(
            user__applications=application, kind=DocumentKind.ID
        ).exists()


class ApplicationCountsSerializer(serializers.Serializer[Any]):
    all = serializers.IntegerField()
    waiting = serializers.IntegerField()
    invited = serializers.IntegerField()
    decided = serializers.IntegerField()


class ApplicationPageSerializer(PageSerializer):
    results = ApplicationCardSerializer(many=True)
    counts = ApplicationCountsSerializer()


class BadgesSerializer(serializers.Serializer[Any]):
    unseenStatusChangeCount = serializers.IntegerField(source="unseen_status_change_count")
    newApplicationCount = serializers.IntegerField(source="new_application_count")
    unreadSeekerMessageCount = serializers.IntegerField(source="unread_seeker_message_count")
    unreadListerMessageCount = serializers.IntegerField(source="unread_lister_message_count")
    unreadNotificationCount = serializers.IntegerField(source="unread_notification_count")
