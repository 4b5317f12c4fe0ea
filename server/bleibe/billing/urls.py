from django.urls import path

from bleibe.billing.views import PurchasesView

urlpatterns = [path("billing/purchases", PurchasesView.as_view())]
