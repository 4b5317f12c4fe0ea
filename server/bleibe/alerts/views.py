from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.alerts.models import MAX_SAVED_SEARCH_COUNT
from bleibe.alerts.serializers import (
    SavedSearchInputSerializer,
    SavedSearchPageSerializer,
    SavedSearchSerializer,
    SavedSearchUpdateSerializer,
)
from bleibe.alerts.services import save_search, set_mail_enabled
from bleibe.core.serializers import validate_input
from bleibe.listings.selectors.filters import SearchFilters


class SavedSearchListView(APIView):
    @extend_schema(operation_id="listSavedSearches", responses=SavedSearchPageSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Lists all of the user's searches in one page, the newest first."""
        page = {
            "results": request.user.saved_searches.order_by("-id"),
            "next_cursor": None,
            "max_search_count": MAX_SAVED_SEARCH_COUNT,
        }
        return Response(SavedSearchPageSerializer(page, context={"request": request}).data)

    @extend_schema(
        operation_id="createSavedSearch",
        request=SavedSearchInputSerializer,
        responses={201: SavedSearchSerializer, 200: SavedSearchSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Answers 200 with the existing search if one has the same filters."""
        filters = SearchFilters(**validate_input(SavedSearchInputSerializer, request.data))
        saved_search, is_created = save_search(user=request.user, filters=filters)
        return Response(
            SavedSearchSerializer(saved_search, context={"request": request}).data,
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )


class SavedSearchView(APIView):
    @extend_schema(
        operation_id="updateSavedSearch",
        request=SavedSearchUpdateSerializer,
        responses=SavedSearchSerializer,
    )
    def patch(self, request: AuthenticatedRequest, search_id: int) -> Response:
        saved_search = get_object_or_404(request.user.saved_searches.all(), pk=search_id)
        values = validate_input(SavedSearchUpdateSerializer, request.data)
        set_mail_enabled(saved_search=saved_search, **values)
        return Response(SavedSearchSerializer(saved_search, context={"request": request}).data)

    @extend_schema(operation_id="deleteSavedSearch", responses={204: None})
    def delete(self, request: AuthenticatedRequest, search_id: int) -> Response:
        get_object_or_404(request.user.saved_searches.all(), pk=search_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
