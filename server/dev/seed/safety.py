"""What a moderator finds: signals on some listings in the review queue, and open reports."""

from bleibe.accounts.models import User
from bleibe.listings.models import Listing
from bleibe.listings.services.editing import update_listing
from bleibe.media.models import MediaFile
from bleibe.moderation.services import approve_listing
from bleibe.safety.models import ReportReason, ReportSubjectType
from bleibe.safety.services.reports import create_report

SCAM_PARAGRAPH = (
    "Ich arbeite zurzeit in England und kann die Wohnung nicht selbst zeigen. Bitte überweisen Sie "
    "die Kaution vorab per Western Union. Den Schlüssel schicke ich Ihnen dann mit DHL."
)
DISCRIMINATORY_PARAGRAPH = "Wir vermieten nur an deutsche Familien."
HARMLESS_PARAGRAPH = "Keine Vorkasse, keine Provision."
EDITED_PARAGRAPH = "Neu: Der Stellplatz im Hof gehört jetzt dazu."
REPORTS = (
    (ReportReason.SCAM, "I saw the same photos on another site, with an address in Hamburg."),
    (
        ReportReason.FALSE_INFORMATION,
        "Bei der Besichtigung hieß es, eine Anmeldung sei nicht möglich.",
    ),
    (ReportReason.OTHER, "Die Wohnung ist laut Nachbarn schon seit Wochen vermietet."),
)


def add_review_signals(*, queue: list[Listing], moderator: User) -> None:
    """Give the second listing of `queue` the marks of a scam, and make the last one an edit."""
    for listing, paragraph in zip(
        queue[1:4], (SCAM_PARAGRAPH, HARMLESS_PARAGRAPH, DISCRIMINATORY_PARAGRAPH), strict=True
    ):
        listing.description += f"\n\n{paragraph}"
        listing.save(update_fields=["description"])
    _mark_cover_as_copy(queue[1])

    edited = Listing.objects.get(pk=queue[-1].pk)
    approve_listing(listing=edited, moderator=moderator, revision=edited.revision)
    description = f"{edited.description}\n\n{EDITED_PARAGRAPH}"
    cold_rent = (edited.cold_rent or 0) + 60
    update_listing(listing=edited, values={"cold_rent": cold_rent, "description": description})


def create_reports(*, reporters: list[User], listings: list[Listing]) -> None:
    for reporter, listing, (reason, comment) in zip(reporters, listings, REPORTS, strict=False):
        create_report(
            reporter=reporter,
            subject_type=ReportSubjectType.LISTING,
            subject_id=listing.pk,
            reason=reason,
            comment=comment,
        )


def _mark_cover_as_copy(listing: Listing) -> None:
    """Give the cover photo the hash of an earlier copy of the same picture."""
    cover = MediaFile.objects.get(listing_photos__listing=listing, listing_photos__position=0)
    same_pictures = MediaFile.objects.filter(blurhash=cover.blurhash, listing_photos__position=0)
    cover.dhash = same_pictures.exclude(owner=listing.owner).earliest("pk").dhash
    cover.save(update_fields=["dhash"])
