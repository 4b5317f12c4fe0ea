from django.urls import path

from bleibe.letters.views import LetterView, StandardLetterView

urlpatterns = [
    path("letters", LetterView.as_view()),
    path("listings/<id:listing_id>/standard-letter", StandardLetterView.as_view()),
]
