from django.conf import settings
from django.db import models
from django.utils import timezone


class Period(models.TextChoices):
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Purchase(models.Model):
    """One verified store transaction. Each renewal is a transaction of its own."""

    # Deleting the account releases the transaction, so that a new account can restore it.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="purchases"
    )
    transaction_id = models.CharField(max_length=255, unique=True)
    period = models.CharField(max_length=7, choices=Period.choices)
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=timezone.now)
