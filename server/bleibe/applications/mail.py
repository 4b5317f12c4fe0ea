from bleibe.applications.models import StatusChange
from bleibe.applications.state_machine import REPLY_STATUSES
from bleibe.core.catalogs import load_catalog
from bleibe.outbox.services import queue_mail


def queue_status_mail(change: StatusChange) -> None:
    """Tell the seeker of a lister's decision, in the seeker's language."""
    seeker = change.application.seeker
    if seeker is None or change.status not in REPLY_STATUSES:
        return
    catalog = load_catalog("applications", seeker.language)
    key_prefix = "listing_closed" if change.is_caused_by_closing else change.status
    listing = change.application.listing_snapshot
    address = f"{listing.street}, {listing.postcode} {listing.city.name}"

    paragraphs = [
        catalog.format_text("greeting", name=seeker.display_name),
        catalog.format_text(f"{key_prefix}_body", address=address),
    ]
    if change.lister_note:
        paragraphs.append(f"{catalog.format_text('lister_note')}\n{change.lister_note}")
    paragraphs.append(catalog.format_text("footer"))
    queue_mail(
        user_id=seeker.pk,
        subject=catalog.format_text(
            f"{key_prefix}_subject", city=listing.city.get_name(catalog.language)
        ),
        body="\n\n".join(paragraphs),
    )
