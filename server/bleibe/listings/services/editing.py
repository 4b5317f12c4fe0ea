"""Writes a listing's content. `values` is the validated data of `ListingInputSerializer`."""

from collections.abc import Mapping
from typing import Any

from django.db import transaction
from django.utils import timezone

from bleibe.accounts.models import User
from bleibe.accounts.plans import get_photo_limit
from bleibe.accounts.restrictions import require_active_account
from bleibe.accounts.services import lock_account
from bleibe.listings.errors import ListingLimitError, PhotoLimitError
from bleibe.listings.models import Listing, ListingPhoto, ListingState
from bleibe.listings.services.locations import LOCATION_INPUTS, apply_location
from bleibe.listings.services.validation import validate_completeness, validate_date_order
from bleibe.listings.transitions import ListingAction, apply_transition, require_action
from bleibe.media.models import MediaKind
from bleibe.media.selectors import get_owned_files

MAX_OPEN_LISTING_COUNT = 500


@transaction.atomic
def create_listing(*, owner: User, values: Mapping[str, Any]) -> Listing:
    """Values that equal one of the owner's drafts are a retry, which returns that draft."""
    require_active_account(user=owner)
    lock_account(user_id=owner.pk)
    listing = Listing(owner=owner)
    photo_ids = _apply_values(listing, values, current_photo_ids=[])
    for draft in owner.listings.filter(state=ListingState.DRAFT, **listing.get_content()):
        if draft.list_photo_ids() == photo_ids:
            return draft
    if owner.listings.exclude(state=ListingState.CLOSED).count() >= MAX_OPEN_LISTING_COUNT:
        raise ListingLimitError
    listing.save()
    _replace_photos(listing, photo_ids)
    return listing


@transaction.atomic
def update_listing(*, listing: Listing, values: Mapping[str, Any]) -> None:
    """Store a new revision. Values that change nothing leave a published listing published."""
    require_active_account(user=listing.owner)
    require_action(listing, ListingAction.EDIT)
    previous_content = listing.get_content()
    previous_photo_ids = listing.list_photo_ids()
    photo_ids = _apply_values(listing, values, current_photo_ids=previous_photo_ids)
    if listing.get_content() == previous_content and photo_ids == previous_photo_ids:
        return
    if listing.state != ListingState.DRAFT:
        validate_completeness(listing)
    enters_review = listing.state == ListingState.PUBLISHED
    apply_transition(
        listing,
        ListingAction.EDIT,
        **listing.get_content(),
        revision=listing.revision + 1,
        submitted_at=timezone.now() if enters_review else listing.submitted_at,
    )
    _replace_photos(listing, photo_ids)


def _apply_values(
    listing: Listing, values: Mapping[str, Any], *, current_photo_ids: list[int]
) -> list[int]:
    """Set `values` on `listing` without saving it, and return the ordered photo ids."""
    for name in values.keys() - LOCATION_INPUTS - {"photo_refs"}:
        setattr(listing, name, values[name])
    apply_location(listing, values)
    validate_date_order(listing)
    if "photo_refs" not in values:
        return current_photo_ids

    unique_refs = list(dict.fromkeys(values["photo_refs"]))
    photos = get_owned_files(owner=listing.owner, file_refs=unique_refs, media_kind=MediaKind.PHOTO)
    photo_ids = [photo.pk for photo in photos]
    # Photos beyond the limit, left from an expired Plus plan, can be kept and reordered.
    adds_photo = not set(photo_ids) <= set(current_photo_ids)
    if adds_photo and len(photo_ids) > get_photo_limit(listing.owner):
        raise PhotoLimitError
    listing.cover_photo = photos[0] if photos else None
    return photo_ids


def _replace_photos(listing: Listing, photo_ids: list[int]) -> None:
    listing.photos.all().delete()
    ListingPhoto.objects.bulk_create(
        ListingPhoto(listing=listing, file_id=photo_id, position=position)
        for position, photo_id in enumerate(photo_ids)
    )
