from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from bleibe.applications.models import Application
from bleibe.listings.models import MAX_REASON_LENGTH, Listing

MAX_COMMENT_LENGTH = 1000


class ReportSubjectType(models.TextChoices):
    LISTING = "listing"
    MESSAGE = "message"
    # The other party of an application.
    APPLICATION = "application"


class ReportReason(models.TextChoices):
    SCAM = "scam"
    FALSE_INFORMATION = "false_information"
    DISCRIMINATION = "discrimination"
    HARASSMENT = "harassment"
    OTHER = "other"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    LISTING_TAKEN_DOWN = "listing_taken_down"
    ACCOUNT_SUSPENDED = "account_suspended"


class Report(models.Model):
    # `content` can name either user, so the report is deleted with either account.
    reporter = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="reports")
    reported_user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="received_reports"
    )
    subject_type = models.CharField(max_length=12, choices=ReportSubjectType.choices)
    subject_id = models.BigIntegerField()
    # The reported user's listing. NULL if that user is reported as an applicant.
    listing = models.ForeignKey(Listing, models.CASCADE, null=True, related_name="reports")
    application = models.ForeignKey(Application, models.CASCADE, null=True, related_name="reports")
    # The reported text at the time of the report, which a later edit cannot hide.
    content = models.TextField(blank=True)
    reason = models.CharField(max_length=20, choices=ReportReason.choices)
    comment = models.TextField(max_length=MAX_COMMENT_LENGTH, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    status = models.CharField(
        max_length=20, choices=ReportStatus.choices, default=ReportStatus.OPEN
    )
    moderator = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="decided_reports"
    )
    decided_at = models.DateTimeField(null=True)

    class Meta:
        indexes = (
            models.Index(name="report_queue", fields=["id"], condition=Q(status=ReportStatus.OPEN)),
        )
        constraints = (
            models.UniqueConstraint(
                name="report_one_open_per_subject",
                fields=["reporter", "subject_type", "subject_id"],
                condition=Q(status=ReportStatus.OPEN),
            ),
            models.CheckConstraint(
                name="report_decided_unless_open",
                condition=Q(status=ReportStatus.OPEN) | Q(decided_at__isnull=False),
            ),
        )


class SanctionKind(models.TextChoices):
    TAKEDOWN = "takedown"
    SUSPENSION = "suspension"


class Sanction(models.Model):
    """The record of a moderator's decision against `user`. It outlasts the reports behind it."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="sanctions")
    moderator = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="imposed_sanctions"
    )
    kind = models.CharField(max_length=10, choices=SanctionKind.choices)
    listing = models.ForeignKey(Listing, models.CASCADE, null=True, related_name="sanctions")
    reason = models.CharField(max_length=MAX_REASON_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)
    lifted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = (models.CheckConstraint(name="sanction_has_reason", condition=~Q(reason="")),)
