from django.apps import AppConfig
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.utils.module_loading import import_string


class BillingConfig(AppConfig):
    name = "bleibe.billing"

    def ready(self) -> None:
        # A wrong path must stop start-up instead of failing the first purchase.
        if settings.PURCHASE_VERIFIER:
            try:
                import_string(settings.PURCHASE_VERIFIER)
            except ImportError as error:
                raise ImproperlyConfigured(f"PURCHASE_VERIFIER is invalid: {error}") from error
