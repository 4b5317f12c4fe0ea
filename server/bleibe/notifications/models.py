from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from bleibe.listings.models import Listing


class NotificationKind(models.TextChoices):
    LISTING_MATCH = "listing_match"
    APPLICATION_STATUS = "application_status"
    NEW_APPLICATION = "new_application"
    VIEWING_REPLY = "viewing_reply"
    MESSAGE = "message"
    REVIEW_DECISION = "review_decision"
    LISTING_TAKEN_DOWN = "listing_taken_down"
    TAKEDOWN_WARNING = "takedown_warning"
    REPORT_OUTCOME = "report_outcome"


class NotificationOutcome(models.TextChoices):
    # APPLICATION_STATUS
    VIEWED = "viewed"
    INVITED = "invited"
    DECLINED = "declined"
    ACCEPTED = "accepted"
    WITHDRAWN = "withdrawn"
    LISTING_CLOSED = "listing_closed"
    # VIEWING_REPLY
    CONFIRMED = "confirmed"
    CANNOT_COME = "cannot_come"
    RESCHEDULED = "rescheduled"
    # REVIEW_DECISION
    APPROVED = "approved"
    REJECTED = "rejected"
    # REPORT_OUTCOME
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class Notification(models.Model):
    """Ids and codes only: the app builds the sentence, in the language that it has at the time."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=20, choices=NotificationKind.choices)
    outcome = models.CharField(max_length=20, choices=NotificationOutcome.choices, blank=True)
    listing = models.ForeignKey(Listing, models.CASCADE, null=True, related_name="notifications")
    application = models.ForeignKey(
        "applications.Application", models.CASCADE, null=True, related_name="notifications"
    )
    # The user whose action is reported. The notification is deleted with that account.
    actor = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, null=True, related_name="caused_notifications"
    )
    is_read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        indexes = (
            models.Index(name="notification_newest", fields=["user", "id"]),
            models.Index(name="notification_unread", fields=["user"], condition=Q(is_read=False)),
        )
