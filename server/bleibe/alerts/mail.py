"""Turns pending matches into one mail per user."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from functools import cache

from babel.numbers import format_currency, format_decimal
from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.alerts.models import PendingMatch, SavedSearch
from bleibe.alerts.unsubscribe import build_unsubscribe_url
from bleibe.applications.models import ListingSnapshot
from bleibe.core.catalogs import load_catalog
from bleibe.listings.models import Listing
from bleibe.outbox.models import QueuedMail
from bleibe.outbox.services import queue_mails

# The first match is mailed at once. Later ones collect until this interval has passed.
MIN_MAIL_INTERVAL = timedelta(minutes=15)
MAX_DESCRIPTION_COUNT = 10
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


def _queue_batch(*, user_ids: Sequence[int]) -> None:
    """Read and render before the transaction, so that approvals get the write lock in between."""
    matches = list(
        PendingMatch.objects.filter(saved_search__user_id__in=user_ids)
        .order_by("-pk")
        .values_list("pk", "saved_search_id", "listing_id")
    )
    searches = SavedSearch.objects.filter(user_id__in=user_ids, is_mail_enabled=True)
    searches_by_id = searches.select_related("user").in_bulk()
    listings_by_id = Listing.objects.in_bulk({listing_id for _, _, listing_id in matches})
    # A listing that was edited since it matched is unavailable, so no unreviewed text is mailed.
    available_ids = {pk for pk, listing in listings_by_id.items() if listing.is_available}

    listings_by_user: dict[User, dict[int, Listing]] = defaultdict(dict)
    for _, search_id, listing_id in matches:
        if search_id in searches_by_id and listing_id in available_ids:
            user = searches_by_id[search_id].user
            listings_by_user[user][listing_id] = listings_by_id[listing_id]
    describe_listing = cache(_describe_listing)
    mails = [
        _render_mail(
            user=user,
            descriptions=[
                describe_listing(listing, user.language) for listing in listings.values()
            ],
        )
        for user, listings in listings_by_user.items()
    ]

    with transaction.atomic():
        deleted_count, _ = PendingMatch.objects.filter(pk__in=[pk for pk, _, _ in matches]).delete()
        if deleted_count < len(matches):
            # Another worker or a deletion came between. The next run takes what is left.
            transaction.set_rollback(True)
            return
        queue_mails(mails)
        searches.filter(user__in=listings_by_user).update(last_mailed_at=timezone.now())


def _render_mail(*, user: User, descriptions: Sequence[str]) -> QueuedMail:
    catalog = load_catalog("alerts", user.language)
    unsubscribe_url = build_unsubscribe_url(user_id=user.pk)
    paragraphs = [
        catalog.format_text("mail_introduction"),
        *descriptions[:MAX_DESCRIPTION_COUNT],
        catalog.format_text("mail_open_app"),
        f"{catalog.format_text('mail_unsubscribe')}\n{unsubscribe_url}",
    ]
    return QueuedMail(
        user_id=user.pk,
        subject=catalog.format_plural("mail_subject", count=len(descriptions)),
        body="\n\n".join(paragraphs),
        unsubscribe_url=unsubscribe_url,
        is_bulk=True,
    )


def _describe_listing(listing: Listing, language: str) -> str:
    catalog = load_catalog("alerts", language)
    locale = catalog.locale
    snapshot = ListingSnapshot.from_listing(listing)
    headline = catalog.format_text(
        f"home_{snapshot.type}",
        rooms=format_decimal(snapshot.rooms, locale=locale),
        location=", ".join(filter(None, [snapshot.district, snapshot.city.get_name(language)])),
    )
    facts = catalog.format_text(
        "home_facts",
        area=format_decimal(snapshot.area_m2, locale=locale),
        rent=format_currency(snapshot.warm_rent, snapshot.currency, locale=locale),
    )
    return f"{headline}\n{facts}"
