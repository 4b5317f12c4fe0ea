"""The listing state machine."""

from typing import Any

from django.db import models

from bleibe.accounts.models import User
from bleibe.listings.errors import InvalidListingStateError, RevisionConflictError
from bleibe.listings.events import publish_queue_event
from bleibe.listings.models import Listing, ListingState


class ListingAction(models.TextChoices):
    EDIT = "edit"
    SUBMIT = "submit"
    CLOSE = "close"
    DELETE = "delete"
    APPROVE = "approve"
    REJECT = "reject"


OWNER_ACTIONS = (
    ListingAction.EDIT,
    ListingAction.SUBMIT,
    ListingAction.CLOSE,
    ListingAction.DELETE,
)
SUSPENDED_OWNER_ACTIONS = (ListingAction.DELETE,)
MODERATOR_ACTIONS = (ListingAction.APPROVE, ListingAction.REJECT)

# The target state by action and source state. DELETE has no target: see `is_action_allowed`.
TRANSITIONS: dict[ListingAction, dict[str, ListingState]] = {
    ListingAction.EDIT: {
        ListingState.DRAFT: ListingState.DRAFT,
        ListingState.PENDING: ListingState.PENDING,
        ListingState.PUBLISHED: ListingState.PENDING,
        ListingState.REJECTED: ListingState.REJECTED,
    },
    ListingAction.SUBMIT: {
        ListingState.DRAFT: ListingState.PENDING,
        ListingState.REJECTED: ListingState.PENDING,
    },
    ListingAction.CLOSE: {
        ListingState.PENDING: ListingState.CLOSED,
        ListingState.PUBLISHED: ListingState.CLOSED,
        ListingState.REJECTED: ListingState.CLOSED,
    },
    ListingAction.APPROVE: {ListingState.PENDING: ListingState.PUBLISHED},
    ListingAction.REJECT: {ListingState.PENDING: ListingState.REJECTED},
}


def is_action_allowed(listing: Listing, action: ListingAction) -> bool:
    was_published = listing.published_at is not None
    if action == ListingAction.DELETE:
        return not was_published
    if action == ListingAction.CLOSE and not was_published:
        return False
    return listing.state in TRANSITIONS[action]


def list_allowed_actions(*, listing: Listing, user: User) -> list[ListingAction]:
    actions: tuple[ListingAction, ...] = ()
    if listing.owner_id == user.pk:
        actions = SUSPENDED_OWNER_ACTIONS if user.is_suspended else OWNER_ACTIONS
    elif user.can_moderate:
        actions = MODERATOR_ACTIONS
    return [action for action in actions if is_action_allowed(listing, action)]


def require_action(listing: Listing, action: ListingAction) -> None:
    if not is_action_allowed(listing, action):
        raise InvalidListingStateError


def apply_transition(listing: Listing, action: ListingAction, **values: Any) -> None:
    """Write the target state and `values`, unless the row changed since `listing` was read."""
    require_action(listing, action)
    values["state"] = TRANSITIONS[action][listing.state]
    updated_row_count = Listing.objects.filter(
        pk=listing.pk, state=listing.state, revision=listing.revision
    ).update(**values)
    if updated_row_count == 0:
        raise RevisionConflictError
    if ListingState.PENDING in (listing.state, values["state"]):
        publish_queue_event()
    for name, value in values.items():
        setattr(listing, name, value)
