from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.account_data.services import delete_account, sign_out
from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.accounts.serializers import AccountInputSerializer, AccountSerializer
from bleibe.accounts.services import update_account
from bleibe.core.serializers import validate_input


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
