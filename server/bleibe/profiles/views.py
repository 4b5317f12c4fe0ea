from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.core.serializers import validate_input
from bleibe.profiles.completeness import get_completeness
from bleibe.profiles.models import ApplicantProfile
from bleibe.profiles.selectors import get_documents, get_profile
from bleibe.profiles.serializers import (
    DocumentInputSerializer,
    DocumentPageSerializer,
    DocumentSerializer,
    ProfileFieldsSerializer,
    ProfileSerializer,
)
from bleibe.profiles.services import create_document, delete_document, update_profile


def build_profile_response(profile: ApplicantProfile) -> Response:
    values = {**profile.get_answers(), "completeness": get_completeness(profile)}
    return Response(ProfileSerializer(values).data)


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return build_profile_response(get_profile(user=request.user))

    @extend_schema(
        operation_id="updateProfile", request=ProfileFieldsSerializer, responses=ProfileSerializer
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = validate_input(ProfileFieldsSerializer, request.data, partial=True)
        return build_profile_response(update_profile(user=request.user, changes=changes))


class DocumentListView(APIView):
    @extend_schema(operation_id="listDocuments", responses=DocumentPageSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """All of the user's documents, in one page."""
        page = {"results": get_documents(user=request.user), "next_cursor": None}
        return Response(DocumentPageSerializer(page).data)

    @extend_schema(
        operation_id="createDocument",
        request=DocumentInputSerializer,
        responses={201: DocumentSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(DocumentInputSerializer, request.data)
        document = create_document(user=request.user, **values)
        return Response(DocumentSerializer(document).data, status=status.HTTP_201_CREATED)


class DocumentView(APIView):
    @extend_schema(operation_id="deleteDocument", responses={204: None})
    def delete(self, request: AuthenticatedRequest, document_id: int) -> Response:
        document = get_object_or_404(get_documents(user=request.user), pk=document_id)
        delete_document(document=document)
        return Response(status=status.HTTP_204_NO_CONTENT)
