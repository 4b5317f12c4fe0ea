from django.urls import path

from bleibe.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
