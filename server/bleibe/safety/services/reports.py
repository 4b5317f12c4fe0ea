"""Filing a report, and the three decisions on one."""

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.accounts.restrictions import require_active_account
from bleibe.listings.errors import InvalidListingStateError
from bleibe.listings.events import publish_queue_event
from bleibe.notifications.models import NotificationKind, NotificationOutcome
from bleibe.notifications.services import create_notifications
from bleibe.safety.errors import OwnContentReportError, ReportDecidedError
from bleibe.safety.models import Report, ReportStatus
from bleibe.safety.selectors.subjects import get_subject
from bleibe.safety.services.mail import queue_safety_mail
from bleibe.safety.services.sanctions import impose_suspension, impose_takedown


@transaction.atomic
def create_report(
    *, reporter: User, subject_type: str, subject_id: int, reason: str, comment: str = ""
) -> tuple[Report, bool]:
    """Return the report and whether it is new. A repeat replaces the open report's reason."""
    require_active_account(user=reporter)
    subject = get_subject(viewer=reporter, subject_type=subject_type, subject_id=subject_id)
    if subject.author_id == reporter.pk:
        raise OwnContentReportError
    publish_queue_event()
    statement = {"reason": reason, "comment": comment}
    return Report.objects.update_or_create(
        reporter=reporter,
        subject_type=subject_type,
        subject_id=subject_id,
        status=ReportStatus.OPEN,
        defaults=statement,
        create_defaults={
            **statement,
            "reported_user_id": subject.author_id,
            "listing": subject.listing,
            "application": subject.application,
            "content": subject.content,
        },
    )


@transaction.atomic
def dismiss_report(*, report: Report, moderator: User) -> None:
    _decide_reports(Report.objects.filter(pk=report.pk), report, moderator, ReportStatus.DISMISSED)


@transaction.atomic
def take_down_reported_listing(*, report: Report, moderator: User, reason: str) -> None:
    """Take the listing down, which decides every open report about it."""
    if report.listing is None:
        raise InvalidListingStateError
    reports = report.listing.reports.all()
    _decide_reports(reports, report, moderator, ReportStatus.LISTING_TAKEN_DOWN)
    impose_takedown(listing=report.listing, moderator=moderator, reason=reason)


@transaction.atomic
def suspend_reported_user(*, report: Report, moderator: User, reason: str) -> None:
    """Suspend the account, which decides every open report about it."""
    reports = report.reported_user.received_reports.all()
    _decide_reports(reports, report, moderator, ReportStatus.ACCOUNT_SUSPENDED)
    impose_suspension(user=report.reported_user, moderator=moderator, reason=reason)


def notify_reporters_of_deletion(*, user: User) -> None:
    """Call it before deleting `user`, whose open reports then never get a decision."""
    reports = user.received_reports.filter(status=ReportStatus.OPEN)
    for reporter in User.objects.filter(reports__in=reports).distinct():
        queue_safety_mail(user=reporter, key_prefix="report_account_deleted")


def _decide_reports(
    reports: QuerySet[Report], required_report: Report, moderator: User, status: ReportStatus
) -> None:
    """Decide the open ones of `reports`, unless `required_report` is no longer among them."""
    open_reports = list(
        reports.filter(status=ReportStatus.OPEN)
        .select_related("reporter")
        .select_for_update(of=["self"])
        .order_by("pk")
    )
    if required_report not in open_reports:
        raise ReportDecidedError
    Report.objects.filter(pk__in=[report.pk for report in open_reports]).update(
        status=status, moderator=moderator, decided_at=timezone.now()
    )
    publish_queue_event()
    is_dismissed = status == ReportStatus.DISMISSED
    for report in {report.reporter_id: report for report in open_reports}.values():
        queue_safety_mail(user=report.reporter, key_prefix=f"report_{status}")
        create_notifications(
            user_ids=[report.reporter_id],
            kind=NotificationKind.REPORT_OUTCOME,
            outcome=NotificationOutcome.DISMISSED if is_dismissed else NotificationOutcome.UPHELD,
            listing_id=None if report.application_id else report.listing_id,
            application_id=report.application_id,
        )
