from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from bleibe.accounts.serializers import (
    CodeInputSerializer,
    SessionSerializer,
    VerificationInputSerializer,
)
from bleibe.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from bleibe.core.serializers import validate_input
from bleibe.core.views import PublicView


class RequestCodeView(PublicView):
    throttle_scope = "request_sign_in_code"

    @extend_schema(
        operation_id="requestSignInCode", request=CodeInputSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Mails a six-digit code that is valid for 10 minutes."""
        send_sign_in_code(**validate_input(CodeInputSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    throttle_scope = "verify_sign_in_code"

    @extend_schema(
        operation_id="verifySignInCode",
        request=VerificationInputSerializer,
        responses=SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        """Exchanges the code for a session token. The first sign-in creates the account."""
        credentials = validate_input(VerificationInputSerializer, request.data)
        user, token = verify_sign_in_code(**credentials)
        return Response(SessionSerializer({"token": token, "user": user}).data)
