from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.city_stats.serializers import CityStatsQuerySerializer, CityStatsSerializer
from bleibe.city_stats.summaries import summarize_city_stats
from bleibe.core.serializers import validate_input


class CityStatsView(APIView):
    @extend_schema(
        operation_id="getCityStats",
        parameters=[CityStatsQuerySerializer],
        responses=CityStatsSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = validate_input(CityStatsQuerySerializer, request.query_params)
        summary = summarize_city_stats(
            city_id=query["city"].id,
            home_type=query["type"],
            includes_insights=request.user.has_plus,
        )
        return Response(CityStatsSerializer(summary).data)
