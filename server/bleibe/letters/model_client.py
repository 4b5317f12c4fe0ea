"""A chat-completions client for the model server that the operator runs.

Error messages describe the failure and never quote the prompt or the reply, so they can be logged.
"""

import asyncio
import json
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from typing import Literal, TypedDict

import httpx
from asgiref.sync import async_to_sync
from django.conf import settings
from django.core.cache import cache
from django.db import connection
from redis import RedisError
from rest_framework.serializers import CharField, ValidationError

# Holds a description of the maximum length in a script that takes a token per two characters.
MAX_OUTPUT_TOKENS = 3072
SLOT_POLL_INTERVAL_SECONDS = 0.1
# A slot outlives its holder's deadline by this margin, and then expires even if the holder crashed.
SLOT_EXPIRY_MARGIN_SECONDS = 5
# Loading the certificate store blocks for milliseconds, which must not happen on the event loop.
SSL_CONTEXT = httpx.create_ssl_context()


class ChatMessage(TypedDict):
    role: Literal["system", "user"]
    content: str


class ModelError(Exception):
    """The model server delivered no usable reply."""


class ModelTimeoutError(ModelError):
    """The deadline passed while waiting for a slot or for the reply."""


class ModelUnavailableError(ModelError):
    """The model server is unreachable or answered with an error status."""


class InvalidModelReplyError(ModelError):
    """The reply is truncated, empty or does not match the schema. A retry may succeed."""


@contextmanager
def reserve_model_slot() -> Iterator[float]:
    """Waits for one of LETTER_MODEL_CONCURRENCY_LIMIT slots, which all processes share.

    Yields the `time.monotonic()` deadline that bounds the wait and all requests in the slot.
    """
    deadline = time.monotonic() + settings.LETTER_MODEL_TIMEOUT_SECONDS
    slot_key = _acquire_slot(deadline)
    try:
        yield deadline
    finally:
        # The slot expires by itself, so a Redis outage must not discard a counted letter.
        with suppress(RedisError):
            cache.delete(slot_key)


def request_text_fields(
    *, messages: Sequence[ChatMessage], field_names: Sequence[str], deadline: float
) -> dict[str, str]:
    """Asks the model for a JSON object that has a non-empty string for each of `field_names`."""
    schema = {
        "type": "object",
        "properties": {name: {"type": "string"} for name in field_names},
        "required": field_names,
        "additionalProperties": False,
    }
    payload = {
        "model": settings.LETTER_MODEL_NAME,
        "messages": messages,
        "max_tokens": MAX_OUTPUT_TOKENS,
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "reply", "schema": schema},
        },
    }
    response = async_to_sync(_post_completion)(payload, deadline - time.monotonic())
    if not response.is_success:
        raise ModelUnavailableError(
            f"The model server answered with status {response.status_code}."
        )
    return _parse_text_fields(response, field_names)


def _acquire_slot(deadline: float) -> str:
    while (remaining_seconds := deadline - time.monotonic()) > 0:
        for index in range(settings.LETTER_MODEL_CONCURRENCY_LIMIT):
            slot_key = f"model-slot:{index}"
            if cache.add(
                slot_key, value=True, timeout=remaining_seconds + SLOT_EXPIRY_MARGIN_SECONDS
            ):
                return slot_key
        # Otherwise a queue behind a slow model would use up PostgreSQL's connections.
        if not connection.in_atomic_block:
            connection.close()
        time.sleep(SLOT_POLL_INTERVAL_SECONDS)
    raise ModelTimeoutError("No model slot became free before the deadline.")


async def _post_completion(payload: object, timeout_seconds: float) -> httpx.Response:
    """Asynchronous because httpx's own timeouts apply to each read, not to the whole exchange."""
    try:
        async with (
            asyncio.timeout(timeout_seconds),
            # trust_env is off so that an HTTP_PROXY variable cannot redirect applicants' data.
            httpx.AsyncClient(
                base_url=settings.LETTER_MODEL_URL,
                timeout=timeout_seconds,
                trust_env=False,
                verify=SSL_CONTEXT,
            ) as client,
        ):
            return await client.post("chat/completions", json=payload)
    except (TimeoutError, httpx.TimeoutException) as error:
        raise ModelTimeoutError("The model server did not reply before the deadline.") from error
    except httpx.HTTPError as error:
        raise ModelUnavailableError(f"The request failed with {type(error).__name__}.") from error


def _parse_text_fields(response: httpx.Response, field_names: Sequence[str]) -> dict[str, str]:
    try:
        choice = response.json()["choices"][0]
        if choice["finish_reason"] != "stop":
            raise InvalidModelReplyError('finish_reason is not "stop".')
        content = json.loads(choice["message"]["content"])
        # CharField refuses blank text, and characters that a response or a row cannot hold.
        return {name: CharField().run_validation(content[name]) for name in field_names}
    except (LookupError, TypeError, ValidationError, ValueError) as error:
        raise InvalidModelReplyError(f"The reply is malformed ({type(error).__name__}).") from error
