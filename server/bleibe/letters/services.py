import logging
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from bleibe.accounts.models import User
from bleibe.letters.errors import (
    LetterFailedError,
    LetterTimeoutError,
    LetterWriterUnavailableError,
)
from bleibe.letters.facts import Letter, LetterFacts
from bleibe.letters.model_client import (
    InvalidModelReplyError,
    ModelError,
    ModelTimeoutError,
    ModelUnavailableError,
    reserve_model_slot,
)
from bleibe.letters.quota import consume_letter_quota, require_letter_quota
from bleibe.letters.selectors import get_letter_facts

logger = logging.getLogger(__name__)

API_ERROR_BY_MODEL_ERROR = {
    InvalidModelReplyError: LetterFailedError,
    ModelTimeoutError: LetterTimeoutError,
    ModelUnavailableError: LetterWriterUnavailableError,
}


class LetterWriter(Protocol):
    """The function that LETTER_WRITER names. It fails with a subclass of `ModelError`."""

    def __call__(self, *, facts: LetterFacts, deadline: float) -> Letter: ...


def generate_letter(*, seeker: User, listing_id: int, seeker_note: str = "") -> Letter:
    facts = get_letter_facts(seeker=seeker, listing_id=listing_id, seeker_note=seeker_note)
    require_letter_quota(user=seeker)
    if not settings.LETTER_WRITER:
        raise LetterWriterUnavailableError
    write_letter: LetterWriter = import_string(settings.LETTER_WRITER)
    try:
        with reserve_model_slot() as deadline:
            # Parallel requests may have used the quota while this one waited for its slot.
            require_letter_quota(user=seeker)
            letter = write_letter(facts=facts, deadline=deadline)
            consume_letter_quota(user=seeker)
    except ModelError as error:
        logger.warning("Letter generation failed: %s", error)
        raise API_ERROR_BY_MODEL_ERROR[type(error)] from error
    return letter
