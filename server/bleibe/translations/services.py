import logging
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from bleibe.accounts.models import User
from bleibe.applications.models import Application
from bleibe.core.languages import Language
from bleibe.geography.countries import apply_german_spelling
from bleibe.letters.model_client import ModelError, reserve_model_slot
from bleibe.replies.errors import ThreadClosedError
from bleibe.replies.selectors import can_send_message
from bleibe.translations.cache import find_translation, store_translation
from bleibe.translations.errors import TranslationFailedError
from bleibe.translations.sources import SourceText

logger = logging.getLogger(__name__)


class Translator(Protocol):
    """The function that TRANSLATOR names. It fails with a subclass of `ModelError`."""

    def __call__(self, *, text: str, language: str, deadline: float) -> str: ...


def translate_source(*, source: SourceText, language: str) -> str:
    if not settings.TRANSLATOR:
        raise TranslationFailedError
    if cached_text := find_translation(source=source, language=language):
        return cached_text
    translate_text: Translator = import_string(settings.TRANSLATOR)
    try:
        with reserve_model_slot() as deadline:
            text = translate_text(text=source.text, language=language, deadline=deadline)
    except ModelError as error:
        logger.warning("Translation failed: %s", error)
        raise TranslationFailedError from error
    store_translation(source=source, language=language, text=text)
    return text


def translate_reply(*, application: Application, sender: User, text: str) -> str:
    """Return the German form of a reply that `sender` has not yet sent."""
    if not can_send_message(application=application, sender=sender):
        raise ThreadClosedError
    source = SourceText(text, user_id=sender.pk)
    german_text = translate_source(source=source, language=Language.GERMAN)
    return apply_german_spelling(german_text, country=application.listing_snapshot.country)
