"""German replies that need no model. Their texts have no "ß", so they also suit Switzerland."""

from dataclasses import dataclass

from django.db import models

from bleibe.applications.models import ApplicationStatus
from bleibe.core.catalogs import load_catalog
from bleibe.core.languages import Language


class ReadyReplyTopic(models.TextChoices):
    CONFIRM = "confirm"
    RESCHEDULE = "reschedule"
    THANK = "thank"


@dataclass(frozen=True)
class ReadyReply:
    topic: ReadyReplyTopic
    german_text: str
    meaning: str | None


def list_ready_replies(*, status: str, language: str) -> list[ReadyReply]:
    """The replies about a viewing time suit only the `status` invited."""
    is_invited = status == ApplicationStatus.INVITED
    return [
        ReadyReply(
            topic=topic,
            german_text=_format_reply(topic, Language.GERMAN),
            meaning=None if language == Language.GERMAN else _format_reply(topic, language),
        )
        for topic in ReadyReplyTopic
        if is_invited or topic == ReadyReplyTopic.THANK
    ]


def _format_reply(topic: ReadyReplyTopic, language: str) -> str:
    return load_catalog("replies", language).format_text(f"ready_{topic}")
