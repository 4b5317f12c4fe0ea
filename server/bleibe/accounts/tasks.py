from celery import shared_task

from bleibe.accounts.sessions import delete_expired_sessions
from bleibe.accounts.sign_in import delete_expired_codes


@shared_task
def delete_expired_credentials() -> None:
    delete_expired_codes()
    delete_expired_sessions()
