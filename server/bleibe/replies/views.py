from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.applications.selectors import get_application
from bleibe.applications.serializers.applications import ApplicationSerializer
from bleibe.applications.views.applications import build_application_response
from bleibe.core.pagination import PageQuerySerializer
from bleibe.core.serializers import validate_input
from bleibe.core.views import PostThrottledView
from bleibe.geography.countries import TIME_ZONES
from bleibe.replies.ready_replies import list_ready_replies
from bleibe.replies.selectors import can_send_message, list_messages
from bleibe.replies.serializers import (
    MessageInputSerializer,
    MessagePageSerializer,
    MessageSerializer,
    ReadMarkerSerializer,
    ViewingAnswerInputSerializer,
    ViewingInputSerializer,
)
from bleibe.replies.services.messages import mark_messages_read, send_message
from bleibe.replies.services.viewings import answer_viewing, propose_viewing


class MessageListView(PostThrottledView):
    throttle_scope = "create_message"

    @extend_schema(
        operation_id="listMessages",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """The application's thread, the newest first. Has no side effect."""
        user = request.user
        application = get_application(user=user, application_id=application_id)
        query = validate_input(PageQuerySerializer, request.query_params)
        ready_replies = list_ready_replies(status=application.status, language=user.language)
        page = {
            **list_messages(application=application, **query),
            "can_send": can_send_message(application=application, sender=user),
            "time_zone": TIME_ZONES[application.listing_snapshot.country],
            "ready_replies": ready_replies if application.seeker_id == user.pk else [],
        }
        return Response(MessagePageSerializer(page, context={"request": request}).data)

    @extend_schema(
        operation_id="createMessage",
        request=MessageInputSerializer,
        responses={200: MessageSerializer, 201: MessageSerializer},
    )
    def post(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """Send a message. A repeated `clientId` answers 200 with the existing message."""
        application = get_application(user=request.user, application_id=application_id)
        values = validate_input(MessageInputSerializer, request.data)
        message, is_created = send_message(application=application, sender=request.user, **values)
        return Response(
            MessageSerializer(message, context={"request": request}).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class MessagesReadView(APIView):
    @extend_schema(
        operation_id="markMessagesRead", request=ReadMarkerSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, application_id: int) -> Response:
        application = get_application(user=request.user, application_id=application_id)
        values = validate_input(ReadMarkerSerializer, request.data)
        mark_messages_read(application=application, user=request.user, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ViewingView(APIView):
    throttle_scope = "change_viewing"

    @extend_schema(
        operation_id="proposeViewing",
        request=ViewingInputSerializer,
        responses=ApplicationSerializer,
    )
    def put(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """Set the viewing time as the lister. Invites the seeker if not yet invited."""
        application = get_application(user=request.user, application_id=application_id)
        values = validate_input(ViewingInputSerializer, request.data)
        propose_viewing(application=application, lister=request.user, **values)
        return build_application_response(request, application_id)

    @extend_schema(
        operation_id="answerViewing",
        request=ViewingAnswerInputSerializer,
        responses=ApplicationSerializer,
    )
    def post(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """Confirm or decline the viewing time as the seeker."""
        application = get_application(user=request.user, application_id=application_id)
        values = validate_input(ViewingAnswerInputSerializer, request.data)
        answer_viewing(application=application, seeker=request.user, **values)
        return build_application_response(request, application_id)
