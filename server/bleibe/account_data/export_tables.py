"""The rows that an export holds. A test requires each model with user data to be listed here."""

from dataclasses import dataclass

from django.db.models import Model

from bleibe.accounts.models import Block, Session, User
from bleibe.alerts.models import PendingAlert, PendingMatch, SavedSearch
from bleibe.applications.models import ApplicantSnapshot, Application, ListingSnapshot, StatusChange
from bleibe.billing.models import Purchase
from bleibe.commute.models import CommutePlace
from bleibe.listings.models import Listing, ListingPhoto, SavedListing
from bleibe.media.models import MediaFile
from bleibe.moderation.models import Decision
from bleibe.notifications.models import Notification
from bleibe.outbox.models import QueuedMail
from bleibe.profiles.models import ApplicantProfile, Document
from bleibe.replies.models import Message, Viewing
from bleibe.safety.models import Report, Sanction
from bleibe.translations.models import Translation


@dataclass(frozen=True)
class ExportTable:
    name: str
    model: type[Model]
    # The ORM lookup from `model` to the exporting user.
    user_lookup: str
    omitted_columns: tuple[str, ...] = ()

    def list_columns(self) -> list[str]:
        """Columns that refer to a user are left out, because some identify a moderator."""
        return [
            field.attname
            for field in self.model._meta.fields
            if field.related_model is not User and field.attname not in self.omitted_columns
        ]


SharedDocument = Application.shared_documents.through

EXPORT_TABLES = (
    ExportTable("account", User, "pk"),
    ExportTable("sessions", Session, "user", omitted_columns=("jti",)),
    ExportTable("purchases", Purchase, "user"),
    ExportTable("profile", ApplicantProfile, "user"),
    ExportTable("documents", Document, "user"),
    ExportTable("files", MediaFile, "owner", omitted_columns=("file_ref", "storage_key")),
    ExportTable("commute_places", CommutePlace, "user"),
    ExportTable("saved_listings", SavedListing, "user"),
    ExportTable("saved_searches", SavedSearch, "user"),
    ExportTable("listings", Listing, "owner"),
    ExportTable("listing_photos", ListingPhoto, "listing__owner"),
    ExportTable("listing_reviews", Decision, "listing__owner"),
    # A lister gets their own replies, and nothing about the applicants.
    ExportTable("listing_replies", StatusChange, "application__listing__owner"),
    ExportTable("listing_viewings", Viewing, "application__listing__owner"),
    ExportTable("applications", Application, "seeker"),
    ExportTable("application_profiles", ApplicantSnapshot, "application__seeker"),
    ExportTable("application_listings", ListingSnapshot, "application__seeker"),
    ExportTable("application_documents", SharedDocument, "application__seeker"),
    ExportTable("application_timelines", StatusChange, "application__seeker"),
    ExportTable("application_viewings", Viewing, "application__seeker"),
    ExportTable("sent_messages", Message, "sender", omitted_columns=("is_read", "is_mailed")),
    ExportTable("received_messages", Message, "recipient"),
    ExportTable("notifications", Notification, "user"),
    # Reports about the user, and blocks of the user, would expose whoever made them.
    # `content` is the reported user's text, such as an applicant's letter.
    ExportTable("reports", Report, "reporter", omitted_columns=("content",)),
    ExportTable("blocks", Block, "blocker"),
    ExportTable("sanctions", Sanction, "user"),
)

# Queues and caches, which hold short-lived copies of exported data.
UNEXPORTED_MODELS = (PendingAlert, PendingMatch, QueuedMail, Translation)
