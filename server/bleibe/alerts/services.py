from decimal import Decimal
from typing import Any

from django.db import transaction

from bleibe.accounts.models import User
from bleibe.accounts.services import lock_account
from bleibe.alerts.errors import SavedSearchLimitError
from bleibe.alerts.models import MAX_SAVED_SEARCH_COUNT, TYPE_SEPARATOR, SavedSearch
from bleibe.city_stats.models import HomeType
from bleibe.listings.selectors.filters import SearchFilters


@transaction.atomic
def save_search(*, user: User, filters: SearchFilters) -> tuple[SavedSearch, bool]:
    """Return the user's search with `filters`, and whether this call created it."""
    lock_account(user_id=user.pk)
    columns = build_filter_columns(filters)
    if existing_search := user.saved_searches.filter(filters_key=columns["filters_key"]).first():
        return existing_search, False
    if user.saved_searches.count() >= MAX_SAVED_SEARCH_COUNT:
        raise SavedSearchLimitError
    return user.saved_searches.create(**columns), True


def set_mail_enabled(*, saved_search: SavedSearch, is_mail_enabled: bool) -> None:
    saved_search.is_mail_enabled = is_mail_enabled
    SavedSearch.objects.filter(pk=saved_search.pk).update(is_mail_enabled=is_mail_enabled)


def disable_alert_mail(*, user: User) -> None:
    user.saved_searches.update(is_mail_enabled=False)
    user.queued_mails.filter(is_bulk=True).delete()


def build_filter_columns(filters: SearchFilters) -> dict[str, Any]:
    """Return the columns of a `SavedSearch`, which are equal for equivalent `filters`."""
    types = set(filters.types)
    columns = {
        "country": filters.country or (filters.city.country if filters.city else ""),
        "city_id": filters.city.id if filters.city else None,
        "joined_types": "" if types == set(HomeType) else TYPE_SEPARATOR.join(sorted(types)),
        "max_warm_rent": filters.max_warm_rent,
        "min_area": filters.min_area or None,
        "min_rooms": filters.min_rooms,
        "available_from": filters.available_from,
        "registration": filters.registration,
    }
    key_parts = (
        f"{value:.2f}" if isinstance(value, Decimal) else str(value) for value in columns.values()
    )
    return {**columns, "filters_key": "|".join(key_parts)}
