from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.accounts.models import User
from bleibe.city_stats.checks import Offer, check_offer
from bleibe.city_stats.serializers import OfferChecksSerializer
from bleibe.core.serializers import serialize_output, validate_input
from bleibe.listings.models import Listing
from bleibe.listings.selectors.access import get_own_listing, get_visible_listing
from bleibe.listings.selectors.details import build_detail
from bleibe.listings.selectors.filters import SearchFilters
from bleibe.listings.selectors.map import build_map
from bleibe.listings.selectors.own import list_own_listings
from bleibe.listings.selectors.search import search_listings
from bleibe.listings.serializers.inputs import ListingInputSerializer, OfferInputSerializer
from bleibe.listings.serializers.outputs import (
    ListingMapSerializer,
    ListingPageSerializer,
    ListingSerializer,
    OwnListingPageSerializer,
)
from bleibe.listings.serializers.queries import (
    MapQuerySerializer,
    OwnListingQuerySerializer,
    SearchQuerySerializer,
)
from bleibe.listings.services.editing import create_listing, update_listing
from bleibe.listings.services.lifecycle import delete_listing, submit_listing


def build_listing_response(
    *, listing: Listing, viewer: User, status_code: int = status.HTTP_200_OK
) -> Response:
    detail = build_detail(listing=listing, viewer=viewer)
    return Response(serialize_output(ListingSerializer, detail), status=status_code)


class ListingListView(APIView):
    @extend_schema(
        operation_id="listListings",
        parameters=[SearchQuerySerializer],
        responses=ListingPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(SearchQuerySerializer, request.query_params)
        sort, cursor = query.pop("sort"), query.pop("cursor", None)
        page = search_listings(
            viewer=request.user, filters=SearchFilters(**query), sort=sort, cursor=cursor
        )
        return Response(serialize_output(ListingPageSerializer, page))

    @extend_schema(
        operation_id="createListing",
        request=ListingInputSerializer,
        responses={201: ListingSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Creates a draft. A repeat with the same content answers with the existing draft."""
        values = validate_input(ListingInputSerializer, request.data)
        listing = create_listing(owner=request.user, values=values)
        return build_listing_response(
            listing=listing, viewer=request.user, status_code=status.HTTP_201_CREATED
        )


class ListingView(APIView):
    @extend_schema(operation_id="getListing", responses=ListingSerializer)
    def get(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        listing = get_visible_listing(viewer=request.user, listing_id=listing_id)
        return build_listing_response(listing=listing, viewer=request.user)

    @extend_schema(
        operation_id="updateListing", request=ListingInputSerializer, responses=ListingSerializer
    )
    def patch(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        """A change to a published listing sends it back to review."""
        listing = get_own_listing(owner=request.user, listing_id=listing_id)
        update_listing(listing=listing, values=validate_input(ListingInputSerializer, request.data))
        return build_listing_response(listing=listing, viewer=request.user)

    @extend_schema(operation_id="deleteListing", responses={204: None})
    def delete(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        delete_listing(listing=get_own_listing(owner=request.user, listing_id=listing_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ListingSubmitView(APIView):
    throttle_scope = "submit_listing"

    @extend_schema(operation_id="submitListing", request=None, responses=ListingSerializer)
    def post(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        listing = get_own_listing(owner=request.user, listing_id=listing_id)
        submit_listing(listing=listing)
        return build_listing_response(listing=listing, viewer=request.user)


class ListingChecksView(APIView):
    @extend_schema(
        operation_id="checkListing", request=OfferInputSerializer, responses=OfferChecksSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        offer = Offer(**validate_input(OfferInputSerializer, request.data))
        checks = check_offer(offer=offer, includes_insights=request.user.has_plus)
        return Response(OfferChecksSerializer(checks).data)


class ListingMapView(APIView):
    @extend_schema(
        operation_id="getListingMap",
        parameters=[MapQuerySerializer],
        responses=ListingMapSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(MapQuerySerializer, request.query_params)
        viewport = query.pop("viewport")
        content = build_map(filters=SearchFilters(**query), viewport=viewport)
        return Response(serialize_output(ListingMapSerializer, content))


class OwnListingListView(APIView):
    @extend_schema(
        operation_id="listOwnListings",
        parameters=[OwnListingQuerySerializer],
        responses=OwnListingPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(OwnListingQuerySerializer, request.query_params)
        page = list_own_listings(
            owner=request.user, state=query.get("state"), cursor=query.get("cursor")
        )
        return Response(OwnListingPageSerializer(page).data)
