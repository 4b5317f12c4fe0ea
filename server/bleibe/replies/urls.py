from django.urls import path

from bleibe.replies.views import MessageListView, MessagesReadView, ViewingView

urlpatterns = [
    path("applications/<id:application_id>/messages", MessageListView.as_view()),
    path("applications/<id:application_id>/messages/read", MessagesReadView.as_view()),
    path("applications/<id:application_id>/viewing", ViewingView.as_view()),
]
