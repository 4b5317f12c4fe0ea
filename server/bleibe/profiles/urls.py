from django.urls import path

from bleibe.profiles.views import DocumentListView, DocumentView, ProfileView

urlpatterns = [
    path("profile", ProfileView.as_view()),
    path("documents", DocumentListView.as_view()),
    path("documents/<id:document_id>", DocumentView.as_view()),
]
