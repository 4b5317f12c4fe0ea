from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.accounts.serializers import AccountSerializer
from bleibe.billing.serializers import PurchaseInputSerializer
from bleibe.billing.services import record_purchase
from bleibe.core.serializers import validate_input


class PurchasesView(APIView):
    throttle_scope = "report_purchase"

    @extend_schema(
        operation_id="reportPurchase", request=PurchaseInputSerializer, responses=AccountSerializer
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Records a purchase, a renewal or a restored purchase. It is safe to repeat."""
        record_purchase(user=request.user, **validate_input(PurchaseInputSerializer, request.data))
        return Response(AccountSerializer(request.user).data)
