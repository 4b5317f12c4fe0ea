"""Which party may move an application to which status."""

from dataclasses import dataclass

from django.db import models

from bleibe.applications.models import Application, ApplicationStatus

UNANSWERED_STATUSES = (ApplicationStatus.SENT, ApplicationStatus.VIEWED)
OPEN_STATUSES = (*UNANSWERED_STATUSES, ApplicationStatus.INVITED)
# The lister's replies, which can carry a note and are mailed to the seeker.
REPLY_STATUSES = (ApplicationStatus.INVITED, ApplicationStatus.DECLINED, ApplicationStatus.ACCEPTED)


class ApplicationRole(models.TextChoices):
    SEEKER = "seeker"
    LISTER = "lister"


class ApplicationAction(models.TextChoices):
    VIEW = "view"
    INVITE = "invite"
    DECLINE = "decline"
    ACCEPT = "accept"
    WITHDRAW = "withdraw"
    SHARE_DOCUMENTS = "share_documents"
    PROPOSE_VIEWING = "propose_viewing"


@dataclass(frozen=True)
class Transition:
    action: ApplicationAction
    role: ApplicationRole
    source_statuses: tuple[ApplicationStatus, ...]


TRANSITION_BY_TARGET_STATUS: dict[str, Transition] = {
    ApplicationStatus.VIEWED: Transition(
        ApplicationAction.VIEW, ApplicationRole.LISTER, (ApplicationStatus.SENT,)
    ),
    ApplicationStatus.INVITED: Transition(
        ApplicationAction.INVITE, ApplicationRole.LISTER, UNANSWERED_STATUSES
    ),
    ApplicationStatus.DECLINED: Transition(
        ApplicationAction.DECLINE, ApplicationRole.LISTER, OPEN_STATUSES
    ),
    ApplicationStatus.ACCEPTED: Transition(
        ApplicationAction.ACCEPT, ApplicationRole.LISTER, OPEN_STATUSES
    ),
    ApplicationStatus.WITHDRAWN: Transition(
        ApplicationAction.WITHDRAW, ApplicationRole.SEEKER, UNANSWERED_STATUSES
    ),
}

# The lister can clear an anonymised application from the inbox, but has nobody to invite or accept.
ANONYMIZED_ACTIONS = (ApplicationAction.VIEW, ApplicationAction.DECLINE)
# A block or a suspension prevents these.
CONTACT_ACTIONS = (
    ApplicationAction.INVITE,
    ApplicationAction.ACCEPT,
    ApplicationAction.PROPOSE_VIEWING,
)
DOCUMENT_SHARING_STATUSES = (*OPEN_STATUSES, ApplicationStatus.ACCEPTED)


def get_role(application: Application, *, user_id: int) -> ApplicationRole:
    """`user_id` must be one of the application's two parties."""
    return ApplicationRole.SEEKER if application.seeker_id == user_id else ApplicationRole.LISTER


def get_allowed_actions(application: Application, *, user_id: int) -> list[ApplicationAction]:
    role = get_role(application, user_id=user_id)
    actions = [
        transition.action
        for transition in TRANSITION_BY_TARGET_STATUS.values()
        if transition.role == role and application.status in transition.source_statuses
    ]
    if application.seeker_id is None:
        return [action for action in actions if action in ANONYMIZED_ACTIONS]
    if (
        role == ApplicationRole.SEEKER
        and application.status in DOCUMENT_SHARING_STATUSES
        and application.has_document_access
    ):
        actions.append(ApplicationAction.SHARE_DOCUMENTS)
    if role == ApplicationRole.LISTER and application.status == ApplicationStatus.INVITED:
        actions.append(ApplicationAction.PROPOSE_VIEWING)
    return actions
