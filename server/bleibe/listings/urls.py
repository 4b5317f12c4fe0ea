from django.urls import path

from bleibe.listings.views import listings, saved

urlpatterns = [
    path("listings", listings.ListingListView.as_view()),
    path("listings/map", listings.ListingMapView.as_view()),
    path("listings/checks", listings.ListingChecksView.as_view()),
    path("listings/<id:listing_id>", listings.ListingView.as_view()),
    path("listings/<id:listing_id>/submit", listings.ListingSubmitView.as_view()),
    path("account/listings", listings.OwnListingListView.as_view()),
    path("saved-listings", saved.SavedListingListView.as_view()),
    path("saved-listings/<id:listing_id>", saved.SavedListingView.as_view()),
]
