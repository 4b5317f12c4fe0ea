from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.applications.selectors import get_application
from bleibe.core.serializers import validate_input
from bleibe.translations.serializers import (
    ReplyInputSerializer,
    TranslationInputSerializer,
    TranslationSerializer,
)
from bleibe.translations.services import translate_reply, translate_source
from bleibe.translations.sources import get_source_text


class TranslationView(APIView):
    throttle_scope = "create_translation"

    @extend_schema(
        operation_id="createTranslation",
        request=TranslationInputSerializer,
        responses=TranslationSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Translate a text that the user can read into the account's language."""
        values = validate_input(TranslationInputSerializer, request.data)
        source = get_source_text(user=request.user, **values)
        translation = translate_source(source=source, language=request.user.language)
        return Response(TranslationSerializer({"translation": translation}).data)


class ReplyTranslationView(APIView):
    throttle_scope = "create_translation"

    @extend_schema(
        operation_id="translateReply", request=ReplyInputSerializer, responses=TranslationSerializer
    )
    def post(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """Translate an unsent reply into German. Sends nothing."""
        application = get_application(user=request.user, application_id=application_id)
        values = validate_input(ReplyInputSerializer, request.data)
        translation = translate_reply(application=application, sender=request.user, **values)
        return Response(TranslationSerializer({"translation": translation}).data)
