from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.core.pagination import PageQuerySerializer, paginate
from bleibe.core.serializers import validate_input
from bleibe.listings.selectors.access import get_visible_listing
from bleibe.moderation.views import ModeratorView
from bleibe.safety.selectors.reports import get_decidable_report, list_report_queue
from bleibe.safety.selectors.signals import build_review_signals
from bleibe.safety.serializers import (
    BlockInputSerializer,
    BlockPageSerializer,
    BlockSerializer,
    ReportInputSerializer,
    ReportPageSerializer,
    ReportSerializer,
    ReviewSignalsSerializer,
    SanctionInputSerializer,
)
from bleibe.safety.services.blocks import block_other_party
from bleibe.safety.services.reports import (
    create_report,
    dismiss_report,
    suspend_reported_user,
    take_down_reported_listing,
)


class ReportListView(APIView):
    throttle_scope = "create_report"

    @extend_schema(
        operation_id="createReport",
        request=ReportInputSerializer,
        responses={200: ReportSerializer, 201: ReportSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Answers 200 if the user's report on this subject is still open."""
        values = validate_input(ReportInputSerializer, request.data)
        report, is_created = create_report(reporter=request.user, **values)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(ReportSerializer(report).data, status=status_code)


class BlockListView(APIView):
    @extend_schema(
        operation_id="listBlocks", parameters=[PageQuerySerializer], responses=BlockPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = paginate(request.user.blocks.all(), ordering=["-id"], cursor=query.get("cursor"))
        return Response(BlockPageSerializer(page).data)

    @extend_schema(
        operation_id="createBlock",
        request=BlockInputSerializer,
        responses={200: BlockSerializer, 201: BlockSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(BlockInputSerializer, request.data)
        block, is_created = block_other_party(blocker=request.user, **values)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(BlockSerializer(block).data, status=status_code)


class BlockView(APIView):
    @extend_schema(operation_id="deleteBlock", responses={204: None})
    def delete(self, request: AuthenticatedRequest, block_id: int) -> Response:
        get_object_or_404(request.user.blocks.all(), pk=block_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReviewSignalsView(ModeratorView):
    @extend_schema(operation_id="getReviewSignals", responses=ReviewSignalsSerializer)
    def get(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        listing = get_visible_listing(viewer=request.user, listing_id=listing_id)
        return Response(ReviewSignalsSerializer(build_review_signals(listing=listing)).data)


class ReportQueueView(ModeratorView):
    @extend_schema(
        operation_id="listReportQueue",
        parameters=[PageQuerySerializer],
        responses=ReportPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_report_queue(moderator=request.user, cursor=query.get("cursor"))
        return Response(ReportPageSerializer(page).data)


class DismissalView(ModeratorView):
    @extend_schema(operation_id="dismissReport", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, report_id: int) -> Response:
        report = get_decidable_report(moderator=request.user, report_id=report_id)
        dismiss_report(report=report, moderator=request.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TakedownView(ModeratorView):
    @extend_schema(
        operation_id="takeDownListing", request=SanctionInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, report_id: int) -> Response:
        """Closes the listing, ends its owner's document access and warns its applicants."""
        report = get_decidable_report(moderator=request.user, report_id=report_id)
        values = validate_input(SanctionInputSerializer, request.data)
        take_down_reported_listing(report=report, moderator=request.user, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)


class SuspensionView(ModeratorView):
    @extend_schema(
        operation_id="suspendAccount", request=SanctionInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, report_id: int) -> Response:
        """Takes down the account's listings. It can no longer post, apply or write."""
        report = get_decidable_report(moderator=request.user, report_id=report_id)
        values = validate_input(SanctionInputSerializer, request.data)
        suspend_reported_user(report=report, moderator=request.user, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
