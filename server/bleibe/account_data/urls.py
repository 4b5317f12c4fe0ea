from django.urls import path

from bleibe.account_data.views import AccountView, ExportView, OperatorLinksView, SignOutView

urlpatterns = [
    path("account", AccountView.as_view()),
    path("account/export", ExportView.as_view()),
    path("operator-links", OperatorLinksView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
]
