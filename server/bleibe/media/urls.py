from django.urls import path, re_path

from bleibe.media.views import PhotoView, UploadView

urlpatterns = [
    path("media", UploadView.as_view()),
    re_path(
        r"^media/photos/(?P<storage_key>[0-9a-f]{32})/(?P<variant>full|card)\.jpg$",
        PhotoView.as_view(),
    ),
]
