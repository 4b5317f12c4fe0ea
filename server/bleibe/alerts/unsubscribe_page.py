from http import HTTPStatus

from babel import Locale
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.decorators import method_decorator
from django.utils.translation.trans_real import parse_accept_lang_header
from django.views import View
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt

from bleibe.alerts.services import disable_alert_mail
from bleibe.alerts.unsubscribe import find_token_user
from bleibe.core.catalogs import load_catalog
from bleibe.core.languages import Language


# The signed token authorises the request, and a mail client's one-click POST has no CSRF token.
@method_decorator([csrf_exempt, never_cache], name="dispatch")
class UnsubscribeView(View):
    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        """Only asks, because mail scanners follow links."""
        if (user := find_token_user(token)) is None:
            return _render_invalid_link(request)
        return _render_page(request, step="confirm", language=user.language)

    def post(self, request: HttpRequest, token: str) -> HttpResponse:
        """Serves the page's button and the one-click request of RFC 8058."""
        if (user := find_token_user(token)) is None:
            return _render_invalid_link(request)
        disable_alert_mail(user=user)
        return _render_page(request, step="done", language=user.language)


def _render_invalid_link(request: HttpRequest) -> HttpResponse:
    """Without a user, the browser's preference selects the language."""
    accepted_tags = parse_accept_lang_header(request.headers.get("Accept-Language", ""))
    accepted_languages = (tag.partition("-")[0] for tag, _ in accepted_tags)
    language = next(
        (language for language in accepted_languages if language in Language.values),
        Language.ENGLISH,
    )
    return _render_page(request, step="invalid", language=language, status=HTTPStatus.NOT_FOUND)


def _render_page(
    request: HttpRequest, *, step: str, language: str, status: int = HTTPStatus.OK
) -> HttpResponse:
    catalog = load_catalog("alerts", language)
    context = {
        "language": catalog.language,
        "direction": Locale(catalog.language).text_direction,
        "title": catalog.format_text(f"page_{step}_title"),
        "text": catalog.format_text(f"page_{step}_text"),
        "button_label": catalog.format_text("page_button") if step == "confirm" else None,
    }
    return render(request, "alerts/unsubscribe.html", context, status=status)
