from django.urls import path

from bleibe.notifications.views import (
    NotificationListReadView,
    NotificationListView,
    NotificationReadView,
)

urlpatterns = [
    path("notifications", NotificationListView.as_view()),
    path("notifications/read", NotificationListReadView.as_view()),
    path("notifications/<id:notification_id>/read", NotificationReadView.as_view()),
]
