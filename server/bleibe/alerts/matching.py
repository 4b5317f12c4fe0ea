"""Alerts the users whose saved searches find a newly published listing."""

from django.db import transaction
from django.db.models import F, Q, QuerySet, Value
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.alerts.models import PendingMatch, SavedSearch
from bleibe.core.bulk import insert_from_query
from bleibe.listings.models import Listing
from bleibe.notifications.services import create_match_notifications


def filter_saved_searches(listing: Listing) -> QuerySet[SavedSearch]:
    """Return the searches for which `filter_listings` contains `listing`."""
    if not listing.is_available:
        return SavedSearch.objects.none()
    is_date_in_term = Q(available_from__gte=listing.available_from)
    if listing.available_until is not None:
        is_date_in_term &= Q(available_from__lte=listing.available_until)
    return SavedSearch.objects.filter(
        Q(city_id=None) | Q(city_id=listing.city_id),
        Q(country="") | Q(country=listing.country),
        Q(joined_types="") | Q(joined_types__contains=listing.type),
        Q(max_warm_rent=None) | Q(max_warm_rent__gte=listing.warm_rent),
        Q(min_area=None) | Q(min_area__lte=listing.area_m2),
        Q(min_rooms=None) | Q(min_rooms__lte=listing.rooms),
        Q(available_from=None) | Q(available_from__lt=timezone.localdate()) | is_date_in_term,
        Q(registration=False) | Q(registration=listing.registration_possible),
    )


@transaction.atomic
def alert_matching_users(*, listing: Listing) -> None:
    """Notify each user once, however many of their searches match, and queue the match for mail."""
    if not listing.is_available:
        return
    searches = filter_saved_searches(listing).exclude(user_id=listing.owner_id)
    create_match_notifications(
        users=User.objects.filter(pk__in=searches.values("user_id")), listing_id=listing.pk
    )
    insert_from_query(
        PendingMatch,
        searches.filter(is_mail_enabled=True),
        saved_search_id=F("pk"),
        listing_id=Value(listing.pk),
    )
