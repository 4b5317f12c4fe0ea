from django.db import transaction

from bleibe.accounts.models import SignInCode, User
from bleibe.accounts.sessions import revoke_session
from bleibe.applications.services.anonymization import (
    anonymize_seeker_applications,
    decline_received_applications,
)
from bleibe.media.services import delete_media_files
from bleibe.realtime.events import close_revoked_sockets
from bleibe.replies.services.viewings import delete_viewings
from bleibe.safety.services.reports import notify_reporters_of_deletion
from bleibe.translations.cache import delete_application_translations


def sign_out(*, user: User, jti: str) -> None:
    revoke_session(jti=jti)
    close_revoked_sockets(user_id=user.pk)


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the rows and files of `user`. Applications remain for the other party."""
    delete_viewings(user=user)
    delete_application_translations(user=user)
    anonymize_seeker_applications(seeker=user)
    decline_received_applications(lister=user)
    notify_reporters_of_deletion(user=user)
    delete_media_files(media_files=user.media_files.all())
    SignInCode.objects.filter(email=user.email).delete()
    close_revoked_sockets(user_id=user.pk)
    user.delete()
