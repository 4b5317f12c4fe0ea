from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.applications.selectors import count_inbox_applications, list_inbox_applications
from bleibe.applications.serializers.inbox import DeclineResultSerializer, InboxPageSerializer
from bleibe.applications.serializers.requests import DeclineInputSerializer, InboxQuerySerializer
from bleibe.applications.services.closing import close_listing_and_decline_applications
from bleibe.applications.services.status_changes import decline_applications
from bleibe.core.serializers import validate_input
from bleibe.listings.selectors.access import get_own_listing
from bleibe.listings.serializers.outputs import ListingSerializer
from bleibe.listings.views.listings import build_listing_response


class InboxView(APIView):
    @extend_schema(
        operation_id="listListingApplications",
        parameters=[InboxQuerySerializer],
        responses=InboxPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        """The applications to an own listing: priority first, then the oldest first."""
        listing = get_own_listing(owner=request.user, listing_id=listing_id)
        query = validate_input(InboxQuerySerializer, request.query_params)
        page = {
            **list_inbox_applications(listing=listing, lister=request.user, **query),
            "counts": count_inbox_applications(listing=listing),
        }
        return Response(InboxPageSerializer(page, context={"request": request}).data)


class InboxDeclineView(APIView):
    @extend_schema(
        operation_id="declineApplications",
        request=DeclineInputSerializer,
        responses=DeclineResultSerializer,
    )
    def post(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        """Decline several applications. Ids that are not open in this inbox are skipped."""
        listing = get_own_listing(owner=request.user, listing_id=listing_id)
        values = validate_input(DeclineInputSerializer, request.data)
        declined_ids = decline_applications(listing=listing, **values)
        return Response(DeclineResultSerializer({"declined_ids": declined_ids}).data)


class ListingCloseView(APIView):
    @extend_schema(operation_id="closeListing", request=None, responses=ListingSerializer)
    def post(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        """Close an own listing and decline its open applications."""
        listing = get_own_listing(owner=request.user, listing_id=listing_id)
        close_listing_and_decline_applications(listing=listing)
        return build_listing_response(listing=listing, viewer=request.user)
