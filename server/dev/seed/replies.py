from datetime import time, timedelta

from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.applications.models import Application
from bleibe.replies.services.messages import mark_messages_read, send_message
from bleibe.replies.services.viewings import propose_viewing

VIEWING_LEAD_TIME = timedelta(days=12)
VIEWING_TIME = time(17, 30)
QUESTION = "Darf ich eine Freundin mitbringen, die Deutsch spricht?"
ANSWERS = ("Natürlich, sehr gern. Bis dann!", "Bitte klingeln Sie im Hinterhaus, dritter Stock.")


def create_conversation(*, application: Application, seeker: User, lister: User) -> None:
    """Add an unconfirmed viewing, and a thread whose last messages the seeker has not read."""
    propose_viewing(
        application=application,
        lister=lister,
        local_date=timezone.localdate() + VIEWING_LEAD_TIME,
        local_time=VIEWING_TIME,
    )
    question, _ = send_message(application=application, sender=seeker, client_id="0", text=QUESTION)
    for user in (seeker, lister):
        mark_messages_read(application=application, user=user, last_message_id=question.pk)
    for index, answer in enumerate(ANSWERS):
        send_message(application=application, sender=lister, client_id=str(index), text=answer)
