"""Alerts the users whose saved searches find a newly published listing."""

from django.db import transaction
from django.db.models import Q, QuerySet

from bleibe.accounts.models import User
from bleibe.alerts.models import PendingMatch, SavedSearch
from bleibe.listings.models import Listing
from bleibe.notifications.models import NotificationKind
from bleibe.notifications.services import create_notifications

# Each batch is one transaction, so its events leave before the next batch is written.
BATCH_SIZE = 1000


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
        Q(available_from=None) | is_date_in_term,
        Q(registration=False) | Q(registration=listing.registration_possible),
    )


def alert_matching_users(*, listing: Listing) -> None:
    """Notify each user once, however many of their searches match, and then queue for mail."""
    searches = filter_saved_searches(listing).exclude(user_id=listing.owner_id)
    matches = list(searches.values_list("pk", "user_id", "is_mail_enabled"))

    user_ids = list({user_id for _, user_id, _ in matches})
    for batch in _split_into_batches(user_ids):
        _notify_users(user_ids=batch, listing=listing)

    mailed_search_ids = [search_id for search_id, _, is_mail_enabled in matches if is_mail_enabled]
    for batch in _split_into_batches(mailed_search_ids):
        _create_pending_matches(search_ids=batch, listing=listing)


# Both functions read their rows again, because one that was deleted since the match would fail
# the whole batch's foreign key check.


@transaction.atomic
def _notify_users(*, user_ids: list[int], listing: Listing) -> None:
    create_notifications(
        user_ids=list(User.objects.filter(pk__in=user_ids).values_list("pk", flat=True)),
        kind=NotificationKind.LISTING_MATCH,
        listing_id=listing.pk,
    )


@transaction.atomic
def _create_pending_matches(*, search_ids: list[int], listing: Listing) -> None:
    PendingMatch.objects.bulk_create(
        PendingMatch(saved_search_id=search_id, listing_id=listing.pk)
        for search_id in SavedSearch.objects.filter(pk__in=search_ids).values_list("pk", flat=True)
    )


def _split_into_batches(ids: list[int]) -> list[list[int]]:
    return [ids[start : start + BATCH_SIZE] for start in range(0, len(ids), BATCH_SIZE)]
