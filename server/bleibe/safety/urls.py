from django.urls import path

from bleibe.safety import views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<id:block_id>", views.BlockView.as_view()),
    path("moderation/listings/<id:listing_id>/signals", views.ReviewSignalsView.as_view()),
    path("moderation/reports", views.ReportQueueView.as_view()),
    path("moderation/reports/<id:report_id>/dismiss", views.DismissalView.as_view()),
    path("moderation/reports/<id:report_id>/take-down", views.TakedownView.as_view()),
    path("moderation/reports/<id:report_id>/suspend", views.SuspensionView.as_view()),
]
