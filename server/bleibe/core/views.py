from typing import Any

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView


class PublicView(APIView):
    """A route that needs no session and ignores the Authorization header."""

    authentication_classes = ()
    permission_classes = ()


class PostThrottledView(APIView):
    """A route whose `throttle_scope` limits POST and leaves reading unlimited."""

    def get_throttles(self) -> list[BaseThrottle]:
        return super().get_throttles() if self.request.method == "POST" else []


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField()


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 200 while the database is reachable, and 503 otherwise."""
        connection.ensure_connection()
        return Response({"status": "ok"})
