from django.conf import settings
from django.db import models
from django.utils import timezone


class QueuedMail(models.Model):
    """A mail that is still to be sent. Its row is deleted on delivery."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="queued_mails"
    )
    # Set if the mail quotes an application, so that it can be cancelled before it is sent.
    application = models.ForeignKey(
        "applications.Application", models.CASCADE, null=True, related_name="queued_mails"
    )
    # Bulk mail is sent only while no other mail is due.
    is_bulk = models.BooleanField(default=False)
    subject = models.TextField()
    body = models.TextField()
    unsubscribe_url = models.TextField(blank=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (models.Index(name="queued_mail_order", fields=["is_bulk", "next_attempt_at"]),)
