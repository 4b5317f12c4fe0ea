from datetime import timedelta
from decimal import Decimal
from typing import Self

from django.conf import settings
from django.db import models
from django.utils import timezone

from bleibe.city_stats.models import HomeType
from bleibe.geography.addresses import format_address
from bleibe.geography.countries import Country
from bleibe.geography.places import City, load_place_table
from bleibe.listings.models import MAX_DISTRICT_LENGTH, MAX_STREET_LENGTH, Listing
from bleibe.media.models import MediaFile
from bleibe.profiles.models import ApplicantFields, Currency, Document

MAX_LETTER_LENGTH = 5000
MAX_LISTER_NOTE_LENGTH = 1000
DOCUMENT_ACCESS_PERIOD = timedelta(days=90)


class ApplicationStatus(models.TextChoices):
    SENT = "sent"
    VIEWED = "viewed"
    INVITED = "invited"
    DECLINED = "declined"
    ACCEPTED = "accepted"
    WITHDRAWN = "withdrawn"


class LetterSource(models.TextChoices):
    AI = "ai"
    MANUAL = "manual"


class Application(models.Model):
    # Each becomes NULL when that party deletes their account. The other party keeps the row.
    listing = models.ForeignKey(
        Listing, models.SET_NULL, null=True, related_name="applications", db_index=False
    )
    seeker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="applications"
    )
    status = models.CharField(
        max_length=10, choices=ApplicationStatus.choices, default=ApplicationStatus.SENT
    )
    priority = models.BooleanField(default=False)
    letter_de = models.TextField(max_length=MAX_LETTER_LENGTH, blank=True)
    letter_source = models.CharField(max_length=10, choices=LetterSource.choices)
    lister_note = models.TextField(max_length=MAX_LISTER_NOTE_LENGTH, blank=True)
    shared_documents = models.ManyToManyField(Document, related_name="applications")
    document_access_ends_at = models.DateTimeField()
    has_unseen_status_change = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)
    # The time of the latest status change.
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(name="application_inbox", fields=["listing", "-priority", "id"]),
            models.Index(name="application_listing_status", fields=["listing", "status"]),
        )
        constraints = (
            models.UniqueConstraint(
                name="application_one_active_per_listing",
                fields=["seeker", "listing"],
                condition=~models.Q(status=ApplicationStatus.WITHDRAWN),
            ),
        )

    def get_other_party_id(self, user_id: int) -> int | None:
        return self.lister_id if user_id == self.seeker_id else self.seeker_id

    @property
    def lister_id(self) -> int | None:
        return self.listing.owner_id if self.listing else None

    @property
    def has_document_access(self) -> bool:
        return timezone.now() < self.document_access_ends_at

    @property
    def accessible_documents(self) -> list[Document]:
        """The documents that the lister can read now."""
        return list(self.shared_documents.all()) if self.has_document_access else []


class StatusChange(models.Model):
    """One entry of an application's timeline."""

    application = models.ForeignKey(Application, models.CASCADE, related_name="status_changes")
    status = models.CharField(max_length=10, choices=ApplicationStatus.choices)
    lister_note = models.TextField(max_length=MAX_LISTER_NOTE_LENGTH, blank=True)
    is_caused_by_closing = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        ordering = ("id",)


class ApplicantSnapshot(ApplicantFields):
    """The seeker's profile at sending. Anonymisation deletes it."""

    application = models.OneToOneField(
        Application, models.CASCADE, primary_key=True, related_name="applicant"
    )
    display_name = models.TextField()


class ListingSnapshot(models.Model):
    """The approved listing at sending, so that a later, unreviewed edit reaches no applicant."""

    application = models.OneToOneField(
        Application, models.CASCADE, primary_key=True, related_name="listing_snapshot"
    )
    type = models.CharField(max_length=10, choices=HomeType.choices)
    country = models.CharField(max_length=2, choices=Country.choices)
    city_id = models.IntegerField()
    postcode = models.CharField(max_length=5)
    district = models.CharField(max_length=MAX_DISTRICT_LENGTH, blank=True)
    street = models.CharField(max_length=MAX_STREET_LENGTH, blank=True)
    area_m2 = models.DecimalField(max_digits=5, decimal_places=2)
    rooms = models.DecimalField(max_digits=3, decimal_places=1)
    cold_rent = models.DecimalField(max_digits=9, decimal_places=2)
    utilities = models.DecimalField(max_digits=9, decimal_places=2)
    currency = models.CharField(max_length=3, choices=Currency.choices)
    available_from = models.DateField()
    available_until = models.DateField(null=True)
    cover_photo = models.ForeignKey(
        MediaFile, models.SET_NULL, null=True, related_name="listing_snapshots"
    )

    @classmethod
    def from_listing(cls, listing: Listing) -> Self:
        """Return an unsaved snapshot. Each column has the name of its source on `Listing`."""
        names = [field.attname for field in cls._meta.fields if not field.primary_key]
        return cls(**{name: getattr(listing, name) for name in names})

    @property
    def city(self) -> City:
        return load_place_table().cities_by_id[self.city_id]

    @property
    def address(self) -> str:
        return format_address(street=self.street, postcode=self.postcode, city=self.city)

    @property
    def warm_rent(self) -> Decimal:
        return self.cold_rent + self.utilities
