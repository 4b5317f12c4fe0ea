"""What account deletion does to applications. Call both functions before deleting the user."""

from django.db import transaction
from django.db.models import QuerySet

from bleibe.accounts.models import User
from bleibe.applications.mail import cancel_queued_mails
from bleibe.applications.models import ApplicantSnapshot, Application, ListingSnapshot, StatusChange
from bleibe.applications.services.closing import decline_open_applications
from bleibe.applications.services.status_changes import end_document_access


@transaction.atomic
def anonymize_seeker_applications(*, seeker: User) -> None:
    """Keep the status and dates of the seeker's applications, and nothing about the person."""
    applications = seeker.applications.all()
    ApplicantSnapshot.objects.filter(application__in=applications).delete()
    Application.shared_documents.through.objects.filter(application__in=applications).delete()
    end_document_access(applications=applications)
    _delete_lister_notes(applications)
    cancel_queued_mails(applications=applications)
    applications.update(seeker=None, letter_de="", priority=False, has_unseen_status_change=False)


@transaction.atomic
def decline_received_applications(*, lister: User) -> None:
    """Decline the open applications to the lister's listings, and erase the lister's own text."""
    applications = Application.objects.filter(listing__owner=lister)
    cancel_queued_mails(applications=applications)
    end_document_access(applications=applications)
    _delete_lister_notes(applications)
    ListingSnapshot.objects.filter(application__in=applications).update(street="")
    # This comes last, because the mail about the decline quotes the snapshot's address.
    decline_open_applications(applications=applications)


def _delete_lister_notes(applications: QuerySet[Application]) -> None:
    """A note can name either party."""
    StatusChange.objects.filter(application__in=applications).update(lister_note="")
    applications.update(lister_note="")
