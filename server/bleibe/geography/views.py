from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.core.errors import NotFoundError
from bleibe.core.serializers import validate_input
from bleibe.geography.countries import Country, is_well_formed_postcode, normalize_postcode
from bleibe.geography.errors import InvalidPostcodeError
from bleibe.geography.selectors import get_places, search_cities
from bleibe.geography.serializers import (
    CityPageSerializer,
    CityQuerySerializer,
    PlacePageSerializer,
)


class CityListView(APIView):
    @extend_schema(
        operation_id="listCities", parameters=[CityQuerySerializer], responses=CityPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Lists the 20 best matches for a name or postcode, or the largest cities for no query."""
        cities = search_cities(**validate_input(CityQuerySerializer, request.query_params))
        page = {"results": cities, "next_cursor": None}
        return Response(CityPageSerializer(page, context={"request": request}).data)


class PostcodePlaceListView(APIView):
    @extend_schema(
        operation_id="listPostcodePlaces",
        parameters=[OpenApiParameter("country", str, OpenApiParameter.PATH, enum=Country.values)],
        responses=PlacePageSerializer,
    )
    def get(self, request: Request, country: str, postcode: str) -> Response:
        """Lists a postcode's cities, the largest first. An unknown postcode has none."""
        if country not in Country.values:
            raise NotFoundError
        postcode = normalize_postcode(postcode)
        if not is_well_formed_postcode(country, postcode):
            raise InvalidPostcodeError
        page = {"results": get_places(country=country, postcode=postcode), "next_cursor": None}
        return Response(PlacePageSerializer(page, context={"request": request}).data)
