from dataclasses import dataclass

from django.db import models
from django.db.models import Count, QuerySet
from django.shortcuts import get_object_or_404

from bleibe.accounts.models import User
from bleibe.core.pagination import Page, paginate
from bleibe.listings.selectors.cards import ListingCard, build_cards
from bleibe.safety.models import Report, ReportStatus
from bleibe.text_signals.detection import Finding, find_signals


class ReportAction(models.TextChoices):
    DISMISS = "dismiss"
    TAKE_DOWN = "take_down"
    SUSPEND = "suspend"


@dataclass(frozen=True)
class QueuedReport:
    report: Report
    card: ListingCard | None
    findings: list[Finding]
    reporter_count: int
    allowed_actions: list[ReportAction]


class ReportPage(Page[QueuedReport]):
    total_count: int


def get_decidable_report(*, moderator: User, report_id: int) -> Report:
    return get_object_or_404(_list_decidable_reports(moderator), pk=report_id)


def list_report_queue(*, moderator: User, cursor: str | None) -> ReportPage:
    """Return the open reports that `moderator` may decide on, the oldest first."""
    queue = _list_decidable_reports(moderator).filter(status=ReportStatus.OPEN)
    page = paginate(queue.select_related("listing__cover_photo"), ordering=["id"], cursor=cursor)
    reports = page["results"]
    cards = build_cards(
        listings=[report.listing for report in reports if report.listing], viewer=moderator
    )
    cards_by_id: dict[int | None, ListingCard] = {card.listing.pk: card for card in cards}
    reporter_counts = dict(
        queue.filter(reported_user__in={report.reported_user_id for report in reports})
        .values_list("reported_user")
        .annotate(count=Count("reporter", distinct=True))
    )
    return {
        "results": [
            QueuedReport(
                report=report,
                card=cards_by_id.get(report.listing_id),
                findings=find_signals(report.content),
                reporter_count=reporter_counts.get(report.reported_user_id, 1),
                allowed_actions=_list_allowed_actions(report),
            )
            for report in reports
        ],
        "next_cursor": page["next_cursor"],
        "total_count": queue.count(),
    }


def _list_decidable_reports(moderator: User) -> QuerySet[Report]:
    """A moderator neither decides on a report about themselves nor learns of it."""
    return Report.objects.exclude(reported_user=moderator).select_related("reported_user")


def _list_allowed_actions(report: Report) -> list[ReportAction]:
    listing = report.listing
    can_take_down = listing and listing.published_at and not listing.taken_down_at
    return [action for action in ReportAction if action != ReportAction.TAKE_DOWN or can_take_down]
