"""Turns pending matches into one mail per user."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from babel.numbers import format_currency, format_decimal
from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.alerts.models import PendingMatch, SavedSearch
from bleibe.alerts.unsubscribe import build_unsubscribe_url
from bleibe.core.catalogs import Catalog, load_catalog
from bleibe.listings.models import Listing
from bleibe.outbox.services import queue_mail

# The first match is mailed at once. Later ones collect until this interval has passed.
MIN_MAIL_INTERVAL = timedelta(minutes=15)
MAX_LISTED_HOME_COUNT = 10
USER_BATCH_SIZE = 100


def queue_alert_mails() -> None:
    recently_mailed_user_ids = SavedSearch.objects.filter(
        last_mailed_at__gt=timezone.now() - MIN_MAIL_INTERVAL
    ).values("user_id")
    due_user_ids = list(
        PendingMatch.objects.exclude(saved_search__user_id__in=recently_mailed_user_ids)
        .values_list("saved_search__user_id", flat=True)
        .distinct()
    )
    for start in range(0, len(due_user_ids), USER_BATCH_SIZE):
        _queue_batch(user_ids=due_user_ids[start : start + USER_BATCH_SIZE])


@transaction.atomic
def _queue_batch(*, user_ids: Sequence[int]) -> None:
    # The row locks keep two workers from mailing the same match.
    matches = list(
        PendingMatch.objects.filter(saved_search__user_id__in=user_ids)
        .select_related("saved_search__user")
        .prefetch_related("listing")
        .select_for_update(of=["self"])
        .order_by("-pk")
    )
    PendingMatch.objects.filter(pk__in=[match.pk for match in matches]).delete()

    # A listing that was edited since it matched is unavailable, so no unreviewed text is mailed.
    mailed_matches = [
        match
        for match in matches
        if match.saved_search.is_mail_enabled and match.listing.is_available
    ]
    listings_by_user: dict[User, list[Listing]] = defaultdict(list)
    for match in mailed_matches:
        listings_by_user[match.saved_search.user].append(match.listing)
    for user, listings in listings_by_user.items():
        _queue_alert_mail(user=user, listings=list(dict.fromkeys(listings)))
    SavedSearch.objects.filter(pk__in={match.saved_search_id for match in mailed_matches}).update(
        last_mailed_at=timezone.now()
    )


def _queue_alert_mail(*, user: User, listings: Sequence[Listing]) -> None:
    catalog = load_catalog("alerts", user.language)
    unsubscribe_url = build_unsubscribe_url(user_id=user.pk)
    paragraphs = [
        catalog.format_text("mail_introduction"),
        *(_describe_listing(listing, catalog) for listing in listings[:MAX_LISTED_HOME_COUNT]),
        catalog.format_text("mail_open_app"),
        f"{catalog.format_text('mail_unsubscribe')}\n{unsubscribe_url}",
    ]
    queue_mail(
        user_id=user.pk,
        subject=catalog.format_plural("mail_subject", count=len(listings)),
        body="\n\n".join(paragraphs),
        unsubscribe_url=unsubscribe_url,
    )


def _describe_listing(listing: Listing, catalog: Catalog) -> str:
    locale = catalog.language
    city_name = listing.city.get_name(locale) if listing.city else ""
    headline = catalog.format_text(
        f"home_{listing.type}",
        rooms=format_decimal(listing.rooms, locale=locale),
        location=", ".join(filter(None, [listing.district, city_name])),
    )
    facts = catalog.format_text(
        "home_facts",
        area=format_decimal(listing.area_m2, locale=locale),
        rent=format_currency(listing.warm_rent, listing.currency, locale=locale),
    )
    return f"{headline}\n{facts}"
