from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.core.pagination import PageQuerySerializer
from bleibe.core.serializers import validate_input
from bleibe.notifications.selectors import list_notifications
from bleibe.notifications.serializers import (
    MarkNotificationsReadSerializer,
    NotificationPageSerializer,
)
from bleibe.notifications.services import mark_notification_read, mark_notifications_read


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[PageQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_notifications(user=request.user, **query)
        return Response(NotificationPageSerializer(page, context={"request": request}).data)


class NotificationListReadView(APIView):
    @extend_schema(
        operation_id="markNotificationsRead",
        request=MarkNotificationsReadSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(MarkNotificationsReadSerializer, request.data)
        mark_notifications_read(user=request.user, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationReadView(APIView):
    @extend_schema(operation_id="markNotificationRead", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, notification_id: int) -> Response:
        mark_notification_read(user=request.user, notification_id=notification_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
