from collections.abc import Iterable

from babel.dates import format_date
from django.db.models import QuerySet

from bleibe.applications.models import Application, ApplicationStatus, StatusChange
from bleibe.applications.state_machine import REPLY_STATUSES
from bleibe.applications.threads import get_active_viewing
from bleibe.core.catalogs import load_catalog
from bleibe.outbox.models import QueuedMail
from bleibe.outbox.services import queue_mails
from bleibe.text_signals.detection import detect_payment_signals


def queue_status_mails(changes: Iterable[StatusChange]) -> None:
    """Tell each seeker of the lister's decision, in the seeker's language."""
    queue_mails(list(filter(None, map(_build_status_mail, changes))))


def cancel_queued_mails(*, applications: QuerySet[Application]) -> None:
    QueuedMail.objects.filter(application__in=applications).delete()


def _build_status_mail(change: StatusChange) -> QueuedMail | None:
    seeker = change.application.seeker
    if seeker is None or change.status not in REPLY_STATUSES:
        return None
    catalog = load_catalog("applications", seeker.language)
    key_prefix = "listing_closed" if change.is_caused_by_closing else change.status
    listing = change.application.listing_snapshot

    paragraphs = [
        catalog.format_text("greeting", name=seeker.display_name),
        catalog.format_text(f"{key_prefix}_body", address=listing.address),
    ]
    if change.status == ApplicationStatus.INVITED:
        paragraphs += build_viewing_paragraphs(change.application, language=seeker.language)
    # Only the app shows payment warnings, so a note that needs one is not quoted.
    if change.lister_note and not detect_payment_signals(change.lister_note):
        paragraphs.append(f"{catalog.format_text('lister_note')}\n{change.lister_note}")
    paragraphs.append(catalog.format_text("footer"))
    return QueuedMail(
        user_id=seeker.pk,
        application_id=change.application_id,
        subject=catalog.format_text(
            f"{key_prefix}_subject", city=listing.city.get_name(catalog.language)
        ),
        body="\n\n".join(paragraphs),
    )


def build_viewing_paragraphs(application: Application, *, language: str) -> list[str]:
    """Return the sentence that names the upcoming viewing's time, or nothing without one."""
    viewing = get_active_viewing(application)
    if viewing is None or viewing.is_past:
        return []
    catalog = load_catalog("applications", language)
    date = format_date(viewing.local_starts_at.date(), "full", locale=catalog.locale)
    return [catalog.format_text("viewing_time", date=date, time=f"{viewing.local_starts_at:%H:%M}")]
