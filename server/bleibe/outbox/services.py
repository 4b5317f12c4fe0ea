from bleibe.outbox.models import QueuedMail


def queue_mail(*, user_id: int, subject: str, body: str) -> None:
    """Queue a plain-text mail. Call it inside the transaction of the action that it reports."""
    # `subject` may hold users' text, and a header must not contain a line break.
    QueuedMail.objects.create(user_id=user_id, subject=" ".join(subject.split()), body=body)
