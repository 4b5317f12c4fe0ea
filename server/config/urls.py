from django.urls import include, path

urlpatterns = [
    path("", include("bleibe.core.urls")),
    path("", include("bleibe.geography.urls")),
    path("", include("bleibe.accounts.urls")),
    path("", include("bleibe.billing.urls")),
    path("", include("bleibe.media.urls")),
    path("", include("bleibe.profiles.urls")),
    path("", include("bleibe.city_stats.urls")),
    path("", include("bleibe.listings.urls")),
    path("", include("bleibe.applications.urls")),
    path("", include("bleibe.commute.urls")),
    path("", include("bleibe.letters.urls")),
    path("", include("bleibe.replies.urls")),
    path("", include("bleibe.translations.urls")),
    path("", include("bleibe.notifications.urls")),
    path("", include("bleibe.alerts.urls")),
    path("", include("bleibe.moderation.urls")),
    path("", include("bleibe.safety.urls")),
    path("", include("bleibe.account_data.urls")),
]

handler400 = "bleibe.core.error_handlers.handle_bad_request"
handler404 = "bleibe.core.error_handlers.handle_not_found"
handler500 = "bleibe.core.error_handlers.handle_server_error"
