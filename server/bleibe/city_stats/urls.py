from django.urls import path

from bleibe.city_stats.views import CityStatsView

urlpatterns = [
    path("city-stats", CityStatsView.as_view()),
]
