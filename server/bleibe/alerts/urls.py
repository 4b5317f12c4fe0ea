from django.urls import path

from bleibe.alerts.unsubscribe_page import UnsubscribeView
from bleibe.alerts.views import SavedSearchListView, SavedSearchView

urlpatterns = [
    path("saved-searches", SavedSearchListView.as_view()),
    path("saved-searches/<id:search_id>", SavedSearchView.as_view()),
    path("unsubscribe/<str:token>", UnsubscribeView.as_view(), name="unsubscribe"),
]
