from django.urls import path

from bleibe.account_data.views import AccountView, SignOutView

urlpatterns = [
    path("account", AccountView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
