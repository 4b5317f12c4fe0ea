from django.urls import path

from bleibe.geography.views import CityListView, PostcodePlaceListView

urlpatterns = [
    path("cities", CityListView.as_view()),
    path("postcodes/<str:country>/<str:postcode>", PostcodePlaceListView.as_view()),
]
