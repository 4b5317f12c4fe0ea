from django.conf import settings
from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.account_data.export import build_export_response
from bleibe.account_data.serializers import OperatorLinksSerializer
from bleibe.account_data.services import delete_account, sign_out
from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.accounts.serializers import AccountInputSerializer, AccountSerializer
from bleibe.accounts.services import update_account
from bleibe.core.serializers import validate_input
from bleibe.core.views import PublicView


class AccountView(APIView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(AccountSerializer(request.user).data)

    @extend_schema(
        operation_id="updateAccount", request=AccountInputSerializer, responses=AccountSerializer
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(AccountInputSerializer, request.data, partial=True)
        update_account(user=request.user, changes=changes)
        return Response(AccountSerializer(request.user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Deletes the account with its rows and files, and anonymises its applications."""
        delete_account(user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revokes this session and closes its WebSocket. Other devices stay signed in."""
        sign_out(user=request.user, jti=request.auth["jti"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ExportView(APIView):
    throttle_scope = "export_account"

    @extend_schema(operation_id="exportAccount", responses={(200, "application/zip"): bytes})
    def get(self, request: AuthenticatedRequest) -> StreamingHttpResponse:
        """The user's rows as JSON files, with their photos and documents."""
        return build_export_response(user=request.user)


class OperatorLinksView(PublicView):
    @extend_schema(operation_id="getOperatorLinks", responses=OperatorLinksSerializer)
    def get(self, request: Request) -> Response:
        return Response(OperatorLinksSerializer(settings).data)
