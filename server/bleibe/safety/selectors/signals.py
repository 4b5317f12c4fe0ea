"""What the review screen shows beside a listing. It advises the moderator and decides nothing."""

import json
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from bleibe.city_stats.checks import check_offer
from bleibe.city_stats.price_rules import PriceVerdict
from bleibe.geography.addresses import format_address
from bleibe.geography.selectors import get_city
from bleibe.listings.models import Listing, ListingPhoto, ListingState
from bleibe.listings.selectors.details import build_offer
from bleibe.media.models import MediaFile
from bleibe.media.similarity import find_similar_photo_ids
from bleibe.moderation.models import Outcome
from bleibe.text_signals.detection import Finding, find_signals
from bleibe.text_signals.sentences import split_sentences


class ChangedField(models.TextChoices):
    TYPE = "type"
    ADDRESS = "address"
    PIN = "pin"
    AREA_M2 = "area_m2"
    ROOMS = "rooms"
    COLD_RENT = "cold_rent"
    UTILITIES = "utilities"
    DEPOSIT = "deposit"
    AVAILABLE_FROM = "available_from"
    AVAILABLE_UNTIL = "available_until"
    REGISTRATION_POSSIBLE = "registration_possible"
    DESCRIPTION = "description"
    PHOTOS = "photos"


@dataclass(frozen=True)
class Change:
    field: ChangedField
    before: str | None
    after: str | None


@dataclass(frozen=True)
class ReusedPhoto:
    photo: MediaFile
    listing_id: int


@dataclass(frozen=True)
class ReviewSignals:
    revision: int
    findings: list[Finding]
    reused_photos: list[ReusedPhoto]
    low_rent_ratio: Decimal | None
    changes: list[Change]
    added_photos: list[MediaFile]


def build_review_signals(*, listing: Listing) -> ReviewSignals:
    photos = [photo.file for photo in listing.photos.select_related("file")]
    content = listing.get_content() | {"photo_ids": [photo.pk for photo in photos]}
    approval = listing.decisions.filter(outcome=Outcome.APPROVED).order_by("pk").last()
    approved_content = approval.content if approval else content
    return ReviewSignals(
        revision=listing.revision,
        findings=find_signals("\n".join([listing.description, listing.street, listing.district])),
        reused_photos=_find_reused_photos(listing, photos),
        low_rent_ratio=_get_low_rent_ratio(listing),
        changes=_list_changes(approved_content, content),
        added_photos=[photo for photo in photos if photo.pk not in approved_content["photo_ids"]],
    )


def _find_reused_photos(listing: Listing, photos: list[MediaFile]) -> list[ReusedPhoto]:
    """Only the later upload is a signal, so that a copy casts no suspicion on its original."""
    foreign_photos = ListingPhoto.objects.exclude(listing__owner=listing.owner_id).exclude(
        listing__state=ListingState.DRAFT
    )
    reused_photos = []
    for photo in photos:
        earlier_ids = [file_id for file_id in find_similar_photo_ids(photo) if file_id < photo.pk]
        if original := foreign_photos.filter(file__in=earlier_ids).order_by("file_id").first():
            reused_photos.append(ReusedPhoto(photo=photo, listing_id=original.listing_id))
    return reused_photos


def _get_low_rent_ratio(listing: Listing) -> Decimal | None:
    check = check_offer(offer=build_offer(listing), includes_insights=False).fair_price
    return check.ratio if check and check.verdict == PriceVerdict.UNUSUALLY_LOW else None


def _list_changes(approved_content: dict[str, Any], content: dict[str, Any]) -> list[Change]:
    before, after = _format_fields(approved_content), _format_fields(content)
    return [
        _build_change(field, before[field], after[field])
        for field in ChangedField
        if before[field] != after[field]
    ]


def _build_change(field: ChangedField, before: str | None, after: str | None) -> Change:
    """Of a description, keep the sentences that differ: one added sentence is easy to overlook."""
    if field == ChangedField.DESCRIPTION:
        old_sentences, new_sentences = split_sentences(before or ""), split_sentences(after or "")
        removed_text = " ".join(text for text in old_sentences if text not in new_sentences)
        added_text = " ".join(text for text in new_sentences if text not in old_sentences)
        if removed_text or added_text:
            return Change(field, removed_text or None, added_text or None)
    return Change(field, before, after)


def _format_fields(content: dict[str, Any]) -> dict[str, str | None]:
    # A decision stores its content as JSON, so both sides are compared in that form.
    values = json.loads(json.dumps(content, cls=DjangoJSONEncoder))
    city = get_city(values["city_id"])
    address = format_address(street=values["street"], postcode=values["postcode"], city=city)
    values["address"] = ", ".join(filter(None, [address, values["district"]]))
    values["pin"] = values["exact_lat"] and [values["exact_lat"], values["exact_lng"]]
    values["photos"] = values["photo_ids"]
    return {field: _format_value(values[field]) for field in ChangedField}


def _format_value(value: object) -> str | None:
    return value if value is None or isinstance(value, str) else json.dumps(value)
