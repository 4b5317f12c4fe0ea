from django.conf import settings
from django.db import models
from django.utils import timezone


class QueuedMail(models.Model):
    """A mail that is still to be sent. Its row is deleted on delivery."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="queued_mails"
    )
    subject = models.TextField()
    body = models.TextField()
    unsubscribe_url = models.TextField(blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
