from django.db import transaction

from bleibe.accounts.models import Block, User
from bleibe.applications.events import publish_status_event
from bleibe.applications.models import Application
from bleibe.applications.selectors import get_application
from bleibe.safety.selectors.subjects import get_other_party_id


@transaction.atomic
def block_other_party(*, blocker: User, application_id: int) -> tuple[Block, bool]:
    """Return the block of the application's other party, and whether this call created it."""
    application = get_application(user=blocker, application_id=application_id)
    blocked_id = get_other_party_id(application=application, user=blocker)
    is_seeker = application.seeker_id == blocker.pk
    label = (
        application.listing_snapshot.address if is_seeker else application.applicant.display_name
    )
    block, is_created = Block.objects.get_or_create(
        blocker=blocker, blocked_id=blocked_id, defaults={"label": label}
    )
    # An invited or declined seeker cannot withdraw, which would end the access to the documents.
    Application.shared_documents.through.objects.filter(
        application__seeker=blocker, application__listing__owner=blocked_id
    ).delete()
    # The event makes an open thread fetch its state again.
    publish_status_event(application)
    return block, is_created
