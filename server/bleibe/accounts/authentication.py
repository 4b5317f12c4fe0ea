from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from bleibe.accounts.models import User


class AuthenticatedRequest(Request):
    """The type of `request` in a view that requires a session."""

    user: User
    auth: Token


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a signed token only while its session row exists, so revocation is immediate."""

    def get_user(self, validated_token: Token) -> Any:
        try:
            return User.objects.get(sessions__jti=validated_token["jti"])
        except User.DoesNotExist:
            raise AuthenticationFailed from None


class SessionTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "bleibe.accounts.authentication.SessionTokenAuthentication"
    name = "sessionToken"
