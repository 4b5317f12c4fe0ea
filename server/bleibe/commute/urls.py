from django.urls import path

from bleibe.commute.views import CommuteListView, CommutePlaceListView, CommutePlaceView

urlpatterns = [
    path("commute-places", CommutePlaceListView.as_view()),
    path("commute-places/<id:place_id>", CommutePlaceView.as_view()),
    path("listings/<id:listing_id>/commute", CommuteListView.as_view()),
]
