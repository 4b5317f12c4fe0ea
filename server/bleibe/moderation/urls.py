from django.urls import path

from bleibe.moderation.views import ApprovalView, RejectionView, ReviewQueueView

urlpatterns = [
    path("moderation/listings", ReviewQueueView.as_view()),
    path("moderation/listings/<id:listing_id>/approve", ApprovalView.as_view()),
    path("moderation/listings/<id:listing_id>/reject", RejectionView.as_view()),
]
