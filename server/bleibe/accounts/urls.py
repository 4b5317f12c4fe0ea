from django.urls import path

from bleibe.accounts.views import RequestCodeView, VerifyCodeView

urlpatterns = [
    path("auth/request-code", RequestCodeView.as_view()),
    path("auth/verify", VerifyCodeView.as_view()),
]
