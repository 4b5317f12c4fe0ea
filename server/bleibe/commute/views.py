from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.commute.models import MAX_PLACE_COUNT
from bleibe.commute.selectors import list_commutes
from bleibe.commute.serializers import (
    CommutePageSerializer,
    CommutePlaceInputSerializer,
    CommutePlacePageSerializer,
    CommutePlaceSerializer,
)
from bleibe.commute.services import create_commute_place, update_commute_place
from bleibe.core.serializers import validate_input


class CommutePlaceListView(APIView):
    @extend_schema(operation_id="listCommutePlaces", responses=CommutePlacePageSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Lists all of the user's places, in one page. Places outlast a Plus subscription."""
        page = {
            "results": request.user.commute_places.all(),
            "next_cursor": None,
            "max_place_count": MAX_PLACE_COUNT,
        }
        return Response(CommutePlacePageSerializer(page).data)

    @extend_schema(
        operation_id="createCommutePlace",
        request=CommutePlaceInputSerializer,
        responses={201: CommutePlaceSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(CommutePlaceInputSerializer, request.data)
        place = create_commute_place(user=request.user, values=values)
        return Response(CommutePlaceSerializer(place).data, status=status.HTTP_201_CREATED)


class CommutePlaceView(APIView):
    @extend_schema(
        operation_id="updateCommutePlace",
        request=CommutePlaceInputSerializer,
        responses=CommutePlaceSerializer,
    )
    def patch(self, request: AuthenticatedRequest, place_id: int) -> Response:
        place = get_object_or_404(request.user.commute_places.all(), pk=place_id)
        values = validate_input(CommutePlaceInputSerializer, request.data, partial=True)
        update_commute_place(place=place, values=values)
        return Response(CommutePlaceSerializer(place).data)

    @extend_schema(operation_id="deleteCommutePlace", responses={204: None})
    def delete(self, request: AuthenticatedRequest, place_id: int) -> Response:
        get_object_or_404(request.user.commute_places.all(), pk=place_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class CommuteListView(APIView):
    @extend_schema(operation_id="listCommutes", responses=CommutePageSerializer)
    def get(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        """Estimates the commute to each of the user's places. Answers 402 without Plus."""
        commutes = list_commutes(user=request.user, listing_id=listing_id)
        return Response(CommutePageSerializer({"results": commutes, "next_cursor": None}).data)
