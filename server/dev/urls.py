from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.views import get_sign_in_code

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/sign-in-code", get_sign_in_code),
    path("", include("config.urls")),
]
