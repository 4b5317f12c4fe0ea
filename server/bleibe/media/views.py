from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.core.serializers import validate_input
from bleibe.core.views import PublicView
from bleibe.media.processing import JPEG_MIME
from bleibe.media.responses import build_photo_response
from bleibe.media.serializers import MediaFileSerializer, UploadSerializer
from bleibe.media.services import create_media_file


class UploadView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_scope = "upload_media"

    @extend_schema(
        operation_id="createMedia", request=UploadSerializer, responses={201: MediaFileSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Stores a photo or document. One that nothing references is deleted after a day."""
        upload = validate_input(UploadSerializer, request.data)
        media_file = create_media_file(
            owner=request.user, media_kind=upload["media_kind"], content=upload["file"].read()
        )
        return Response(MediaFileSerializer(media_file).data, status=status.HTTP_201_CREATED)


class PhotoView(PublicView):
    @extend_schema(operation_id="getPhoto", responses={(200, JPEG_MIME): OpenApiTypes.BINARY})
    def get(self, request: Request, storage_key: str, variant: str) -> HttpResponse:
        """Serves a photo to whoever has its unguessable URL."""
        return build_photo_response(storage_key=storage_key, variant=variant)
