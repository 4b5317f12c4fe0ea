from typing import Any

from rest_framework import serializers

MAX_PROOF_LENGTH = 100_000


class PurchaseInputSerializer(serializers.Serializer[Any]):
    proof = serializers.CharField(
        max_length=MAX_PROOF_LENGTH, help_text="The store's proof of purchase, unchanged."
    )
