from dataclasses import asdict

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from bleibe.accounts.authentication import AuthenticatedRequest
from bleibe.accounts.plans import get_remaining_letter_count
from bleibe.core.serializers import validate_input
from bleibe.letters.selectors import get_letter_facts
from bleibe.letters.serializers import (
    GeneratedLetterSerializer,
    LetterInputSerializer,
    LetterSerializer,
)
from bleibe.letters.services import generate_letter
from bleibe.letters.standard_letter import build_standard_letter


class LetterView(APIView):
    throttle_scope = "create_letter"

    @extend_schema(
        operation_id="createLetter",
        request=LetterInputSerializer,
        responses=GeneratedLetterSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Write a personal letter with the model. Answers 402 if the quota is used up."""
        values = validate_input(LetterInputSerializer, request.data)
        letter = generate_letter(seeker=request.user, **values)
        result = {**asdict(letter), "remaining_quota": get_remaining_letter_count(request.user)}
        return Response(GeneratedLetterSerializer(result).data)


class StandardLetterView(APIView):
    @extend_schema(operation_id="getStandardLetter", responses=LetterSerializer)
    def get(self, request: AuthenticatedRequest, listing_id: int) -> Response:
        facts = get_letter_facts(seeker=request.user, listing_id=listing_id)
        return Response(LetterSerializer(build_standard_letter(facts)).data)
