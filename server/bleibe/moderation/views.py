from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.accounts.permissions import IsModerator
from bleibe.core.pagination import PageQuerySerializer
from bleibe.core.serializers import validate_input
from bleibe.listings.selectors.access import get_visible_listing
from bleibe.listings.serializers.outputs import ListingSerializer
from bleibe.listings.views.listings import build_listing_response
from bleibe.moderation.selectors import list_review_queue
from bleibe.moderation.serializers import (
    ApprovalSerializer,
    RejectionSerializer,
    ReviewPageSerializer,
)
from bleibe.moderation.services import approve_listing, reject_listing


class ModeratorView(APIView):
    permission_classes = [IsModerator]


class ReviewQueueView(ModeratorView):
    @extend_schema(
        operation_id="listReviewQueue",
        parameters=[PageQuerySerializer],
        responses=ReviewPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_review_queue(moderator=request.user, cursor=query.get("cursor"))
        return Response(ReviewPageSerializer(page).data)


class ApprovalView(ModeratorView):
    @extend_schema(
        operation_id="approveListing", request=ApprovalSerializer, responses=ListingSerializer
    )
    def post(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        listing = get_visible_listing(viewer=request.user, listing_id=listing_id)
        values = validate_input(ApprovalSerializer, request.data)
        approve_listing(listing=listing, moderator=request.user, **values)
        return build_listing_response(listing=listing, viewer=request.user)


class RejectionView(ModeratorView):
    @extend_schema(
        operation_id="rejectListing", request=RejectionSerializer, responses=ListingSerializer
    )
    def post(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        listing = get_visible_listing(viewer=request.user, listing_id=listing_id)
        values = validate_input(RejectionSerializer, request.data)
        reject_listing(listing=listing, moderator=request.user, **values)
        return build_listing_response(listing=listing, viewer=request.user)
