from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.applications.selectors import (
    count_sent_applications,
    get_application,
    get_badge_counts,
    get_readable_document,
    list_sent_applications,
)
from bleibe.applications.serializers.applications import (
    ApplicationPageSerializer,
    ApplicationSerializer,
    BadgesSerializer,
)
from bleibe.applications.serializers.requests import (
    ApplicationInputSerializer,
    ApplicationQuerySerializer,
    ApplicationUpdateSerializer,
)
from bleibe.applications.services.sending import send_application, set_shared_documents
from bleibe.applications.services.status_changes import change_status, mark_status_seen
from bleibe.core.serializers import validate_input
from bleibe.core.views import PostThrottledView
from bleibe.media.responses import build_document_response


def build_application_response(
    request: AuthenticatedRequest, application_id: int, status_code: int = status.HTTP_200_OK
) -> Response:
    application = get_application(user=request.user, application_id=application_id)
    serializer = ApplicationSerializer(application, context={"request": request})
    return Response(serializer.data, status=status_code)


class ApplicationListView(PostThrottledView):
    throttle_scope = "create_application"

    @extend_schema(
        operation_id="listApplications",
        parameters=[ApplicationQuerySerializer],
        responses=ApplicationPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """The user's own applications, the most recently changed first."""
        query = validate_input(ApplicationQuerySerializer, request.query_params)
        page = {
            **list_sent_applications(seeker=request.user, **query),
            "counts": count_sent_applications(seeker=request.user),
        }
        return Response(ApplicationPageSerializer(page, context={"request": request}).data)

    @extend_schema(
        operation_id="createApplication",
        request=ApplicationInputSerializer,
        responses={200: ApplicationSerializer, 201: ApplicationSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Send an application. A repeat with the same letter answers 200 with the existing one."""
        values = validate_input(ApplicationInputSerializer, request.data)
        application, is_created = send_application(seeker=request.user, **values)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return build_application_response(request, application.pk, status_code)


class ApplicationView(APIView):
    @extend_schema(operation_id="getApplication", responses=ApplicationSerializer)
    def get(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """Has no side effect: the lister's app sends the status `viewed` on opening it."""
        return build_application_response(request, application_id)

    @extend_schema(
        operation_id="updateApplication",
        request=ApplicationUpdateSerializer,
        responses=ApplicationSerializer,
    )
    def patch(self, request: AuthenticatedRequest, application_id: int) -> Response:
        application = get_application(user=request.user, application_id=application_id)
        values = validate_input(ApplicationUpdateSerializer, request.data)
        if "status" in values:
            change_status(application=application, user=request.user, **values)
        else:
            set_shared_documents(
                application=application, user=request.user, document_ids=values["document_ids"]
            )
        return build_application_response(request, application_id)


class ApplicationSeenView(APIView):
    @extend_schema(operation_id="markApplicationSeen", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, application_id: int) -> Response:
        """Clear the seeker's `hasUnseenStatusChange`."""
        application = get_application(user=request.user, application_id=application_id)
        mark_status_seen(application=application, user=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BadgesView(APIView):
    @extend_schema(operation_id="getBadges", responses=BadgesSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(BadgesSerializer(get_badge_counts(user=request.user)).data)


class DocumentFileView(APIView):
    throttle_scope = "download_document"

    @extend_schema(
        operation_id="getDocumentFile",
        responses={(200, "application/pdf", "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: AuthenticatedRequest, document_id: int) -> HttpResponse:
        """Serves a document to its owner, and to a lister whose access has not ended."""
        document = get_readable_document(user=request.user, document_id=document_id)
        return build_document_response(document.media_file)
