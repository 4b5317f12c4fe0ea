"""Applications, made through the real services with the clock set back."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

import time_machine
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.models import ApplicationStatus as Status
from bleibe.applications.models import LetterSource
from bleibe.applications.services.sending import send_application
from bleibe.applications.services.status_changes import change_status
from bleibe.letters.selectors import get_letter_facts
from bleibe.letters.standard_letter import build_standard_letter
from bleibe.listings.models import Listing
from bleibe.profiles.models import DocumentKind
from dev.seed.replies import create_conversation

STATUS_CHANGE_INTERVAL = timedelta(hours=9)
LISTER_NOTES = {
    Status.INVITED: "Gern zeige ich Ihnen die Wohnung. Passt Ihnen der Termin?",
    Status.DECLINED: "Vielen Dank für Ihr Interesse. Wir haben uns leider anders entschieden.",
    Status.ACCEPTED: "Wir würden gern an Sie vermieten. Den Vertrag besprechen wir nächste Woche.",
}


class History(NamedTuple):
    age: timedelta
    status_changes: Sequence[Status] = ()


SEEKER_HISTORIES = (
    History(timedelta(days=9), [Status.WITHDRAWN]),
    History(timedelta(days=8), [Status.VIEWED, Status.DECLINED]),
    History(timedelta(days=6), [Status.VIEWED, Status.INVITED, Status.ACCEPTED]),
    History(timedelta(days=3), [Status.VIEWED, Status.INVITED]),
    History(timedelta(days=1), [Status.VIEWED]),
    History(timedelta(hours=2)),
)
# By the applicant's index. The others are still `sent`.
INBOX_STATUS_CHANGES = {
    0: [Status.VIEWED, Status.INVITED],
    1: [Status.VIEWED, Status.DECLINED],
    2: [Status.VIEWED],
    3: [Status.VIEWED, Status.INVITED],
    4: [Status.WITHDRAWN],
    5: [Status.VIEWED, Status.INVITED],
    6: [Status.VIEWED],
    7: [Status.DECLINED],
    8: [Status.VIEWED],
    9: [Status.VIEWED],
    10: [Status.VIEWED],
}
INBOX_AGE = timedelta(days=5)


def create_application(*, seeker: User, listing: Listing, history: History) -> None:
    letter = build_standard_letter(get_letter_facts(seeker=seeker, listing_id=listing.pk))
    shared_documents = seeker.documents.exclude(kind=DocumentKind.ID)
    with time_machine.travel(timezone.now() - history.age) as clock:
        application, _ = send_application(
            seeker=seeker,
            listing_id=listing.pk,
            letter_de=letter.german_text,
            letter_source=LetterSource.MANUAL,
            shared_document_ids=[document.pk for document in shared_documents],
        )
        for status in history.status_changes:
            clock.shift(STATUS_CHANGE_INTERVAL)
            change_status(
                application=application,
                user=seeker if status == Status.WITHDRAWN else listing.owner,
                status=status,
                lister_note=LISTER_NOTES.get(status, ""),
            )
            application.refresh_from_db()
        if application.status == Status.INVITED:
            create_conversation(application=application, seeker=seeker, lister=listing.owner)


def create_sent_applications(*, seeker: User, listings: Sequence[Listing]) -> None:
    """Give `seeker` one application in each status, for as many statuses as there are listings."""
    for listing, history in zip(listings, SEEKER_HISTORIES[-len(listings) :], strict=True):
        create_application(seeker=seeker, listing=listing, history=history)


def fill_inbox(*, listing: Listing, applicants: Sequence[User]) -> None:
    for index, applicant in enumerate(applicants):
        history = History(
            age=INBOX_AGE * (1 - index / len(applicants)),
            status_changes=INBOX_STATUS_CHANGES.get(index, ()),
        )
        create_application(seeker=applicant, listing=listing, history=history)
