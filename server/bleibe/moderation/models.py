from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q
from django.utils import timezone

from bleibe.listings.models import MAX_REASON_LENGTH, Listing


class Outcome(models.TextChoices):
    APPROVED = "approved"
    REJECTED = "rejected"


class Decision(models.Model):
    listing = models.ForeignKey(Listing, models.CASCADE, related_name="decisions")
    moderator = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="decisions"
    )
    revision = models.PositiveIntegerField()
    outcome = models.CharField(max_length=16, choices=Outcome.choices)
    reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    # What the moderator saw: `Listing.get_content()` and `photo_ids`.
    content = models.JSONField(encoder=DjangoJSONEncoder)
    decided_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="decision_has_reason_unless_approved",
                condition=Q(outcome=Outcome.APPROVED) | ~Q(reason=""),
            ),
        )
