from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_GET

from bleibe.accounts.models import normalize_email
from bleibe.core.errors import NotFoundError
from dev.mail import get_last_code


@require_GET
def get_sign_in_code(request: HttpRequest) -> JsonResponse:
    """Return the last code that was mailed to the `email` query parameter."""
    code = get_last_code(normalize_email(request.GET.get("email", "")))
    if code is None:
        return JsonResponse(NotFoundError().get_body(), status=NotFoundError.status_code)
    return JsonResponse({"code": code})
