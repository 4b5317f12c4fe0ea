"""Keeps the private parts of a URL out of the logs."""

import logging
import re

# These loggers pass the request's path as an argument. uvicorn.error lists WebSocket requests.
LOGGER_NAMES = ("uvicorn.access", "uvicorn.error", "django.request")
# Whoever knows the next path segment can unsubscribe the user, or see an unreviewed photo.
SECRET_SEGMENT_PATTERN = re.compile(r"^(/unsubscribe/|/media/photos/)[^/]+")


def install_log_redaction() -> None:
    """Not part of LOGGING, where naming uvicorn's loggers would remove their handlers."""
    for logger_name in LOGGER_NAMES:
        logging.getLogger(logger_name).addFilter(redact_record)


def redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(map(_redact_argument, record.args))
    return True


def _redact_argument(argument: object) -> object:
    if not isinstance(argument, str) or not argument.startswith("/"):
        return argument
    # A query string can hold the user's position.
    path = argument.partition("?")[0]
    return SECRET_SEGMENT_PATTERN.sub(r"\1[redacted]", path)
