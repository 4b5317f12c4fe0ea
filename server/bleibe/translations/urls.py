from django.urls import path

from bleibe.translations.views import ReplyTranslationView, TranslationView

urlpatterns = [
    path("translations", TranslationView.as_view()),
    path("applications/<id:application_id>/reply-translation", ReplyTranslationView.as_view()),
]
