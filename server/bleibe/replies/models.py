from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.utils import timezone

from bleibe.applications.models import Application
from bleibe.applications.threads import ViewingStatus

MAX_MESSAGE_LENGTH = 2000
MAX_CLIENT_ID_LENGTH = 64
VIEWING_DURATION = timedelta(minutes=30)


class MessageKind(models.TextChoices):
    TEXT = "text"
    VIEWING_PROPOSED = "viewing_proposed"
    VIEWING_CONFIRMED = "viewing_confirmed"
    VIEWING_DECLINED = "viewing_declined"


class Viewing(models.Model):
    """The current viewing time of an application. The thread holds the earlier ones."""

    application = models.OneToOneField(
        Application, models.CASCADE, primary_key=True, related_name="viewing"
    )
    starts_at = models.DateTimeField()
    time_zone = models.CharField(max_length=32)
    status = models.CharField(
        max_length=10, choices=ViewingStatus.choices, default=ViewingStatus.PROPOSED
    )

    @property
    def local_starts_at(self) -> datetime:
        return self.starts_at.astimezone(ZoneInfo(self.time_zone))

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + VIEWING_DURATION

    @property
    def is_past(self) -> bool:
        return self.ends_at <= timezone.now()


class Message(models.Model):
    """An entry of an application's thread: a text, or a step in arranging the viewing."""

    application = models.ForeignKey(
        Application, models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="sent_messages", db_index=False
    )
    recipient = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="received_messages"
    )
    client_id = models.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    kind = models.CharField(max_length=20, choices=MessageKind.choices, default=MessageKind.TEXT)
    text = models.TextField(max_length=MAX_MESSAGE_LENGTH, blank=True)
    viewing_starts_at = models.DateTimeField(null=True)
    is_read = models.BooleanField(default=False)
    is_mailed = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(name="message_thread", fields=["application", "id"]),
            models.Index(
                name="message_unread",
                fields=["recipient", "application"],
                condition=models.Q(is_read=False),
            ),
            models.Index(
                name="message_unmailed",
                fields=["created_at"],
                condition=models.Q(is_read=False, is_mailed=False),
            ),
        )
        constraints = (
            models.UniqueConstraint(
                name="message_unique_client_id", fields=["sender", "application", "client_id"]
            ),
            models.CheckConstraint(
                name="message_has_text_or_viewing_time",
                condition=models.Q(kind=MessageKind.TEXT, viewing_starts_at__isnull=True)
                | models.Q(~models.Q(kind=MessageKind.TEXT), viewing_starts_at__isnull=False),
            ),
        )
