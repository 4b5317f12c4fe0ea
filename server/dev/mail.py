import re
from collections.abc import Sequence

from django.core.cache import cache
from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend

from config.environment import env

CODE_PATTERN = re.compile(r"^[0-9]{6}$", re.MULTILINE)
CODE_CACHE_SECONDS = 600


class CodeRecordingBackend(BaseEmailBackend):
    """Delivers through the backend that EMAIL_URL names, and records each sign-in code."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            if match := CODE_PATTERN.search(str(message.body)):
                cache.set(_get_cache_key(message.to[0]), match.group(), CODE_CACHE_SECONDS)
        connection = get_connection(env.email_url("EMAIL_URL")["EMAIL_BACKEND"])
        return int(connection.send_messages(email_messages))


def get_last_code(email: str) -> str | None:
    code: str | None = cache.get(_get_cache_key(email))
    return code


def _get_cache_key(email: str) -> str:
    return f"dev:sign-in-code:{email}"
