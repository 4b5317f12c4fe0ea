from django.urls import path

from bleibe.applications.views.applications import (
    ApplicationListView,
    ApplicationSeenView,
    ApplicationView,
    BadgesView,
    DocumentFileView,
)
from bleibe.applications.views.inbox import InboxDeclineView, InboxView, ListingCloseView

urlpatterns = [
    path("applications", ApplicationListView.as_view()),
    path("applications/<id:application_id>", ApplicationView.as_view()),
    path("applications/<id:application_id>/seen", ApplicationSeenView.as_view()),
    path("badges", BadgesView.as_view()),
    path("documents/<id:document_id>/file", DocumentFileView.as_view(), name="document-file"),
    path("listings/<id:listing_id>/applications", InboxView.as_view()),
    path("listings/<id:listing_id>/applications/decline", InboxDeclineView.as_view()),
    path("listings/<id:listing_id>/close", ListingCloseView.as_view()),
]
