from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.core.pagination import PageQuerySerializer
from bleibe.core.serializers import validate_input
from bleibe.listings.selectors.saved import list_saved_listings
from bleibe.listings.serializers.outputs import SavedListingPageSerializer
from bleibe.listings.services.saving import save_listing, unsave_listing


class SavedListingListView(APIView):
    @extend_schema(
        operation_id="listSavedListings",
        parameters=[PageQuerySerializer],
        responses=SavedListingPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_saved_listings(user=request.user, cursor=query.get("cursor"))
        return Response(SavedListingPageSerializer(page).data)


class SavedListingView(APIView):
    @extend_schema(operation_id="saveListing", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        save_listing(user=request.user, listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unsaveListing", responses={204: None})
    def delete(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        unsave_listing(user=request.user, listing_id=listing_id)
        return Response(status=status.HTTP_204_NO_CONTENT)
