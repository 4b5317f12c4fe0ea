"""Keyset pagination: a cursor holds the sort key of the previous page's last row."""

from collections.abc import Mapping, Sequence
from typing import Any, Generic, TypedDict, TypeVar

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers

from bleibe.core.errors import InvalidCursorError

DEFAULT_PAGE_SIZE = 20

Row = TypeVar("Row")


class Page(TypedDict, Generic[Row]):
    results: list[Row]
    next_cursor: str | None


class PageQuerySerializer(serializers.Serializer[Any]):
    """The base class of a list's query parameters."""

    cursor = serializers.CharField(required=False, max_length=500)


class PageSerializer(serializers.Serializer[Any]):
    """The base class of a list's response. A subclass declares `results` and any further key."""

    nextCursor = serializers.CharField(source="next_cursor", allow_null=True)


def paginate(
    queryset: QuerySet[Any, Row],
    *,
    ordering: Sequence[str],
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[Row]:
    """Return the page of `queryset` that follows `cursor`, in one query.

    `ordering` names non-null fields or annotations of the rows, as for `order_by`, and ends in a
    unique one. Rows are model instances, dictionaries or named tuples.
    """
    # The salt rejects a cursor that was issued for another model or ordering.
    salt = ",".join([queryset.model._meta.label, *ordering])
    if cursor:
        queryset = queryset.filter(_build_keyset_filter(ordering, _decode_cursor(cursor, salt)))
    rows = list(queryset.order_by(*ordering)[: page_size + 1])
    if len(rows) <= page_size:
        return {"results": rows, "next_cursor": None}
    sort_key = [_get_sort_value(rows[page_size - 1], term.removeprefix("-")) for term in ordering]
    next_cursor = signing.Signer(salt=salt).sign_object(sort_key)
    return {"results": rows[:page_size], "next_cursor": next_cursor}


def _decode_cursor(cursor: str, salt: str) -> list[Any]:
    try:
        return list(signing.Signer(salt=salt).unsign_object(cursor))
    except signing.BadSignature:
        raise InvalidCursorError from None


def _get_sort_value(row: object, field_name: str) -> int | float | str:
    value = row[field_name] if isinstance(row, Mapping) else getattr(row, field_name)
    return value if isinstance(value, int | float) else str(value)


def _build_keyset_filter(ordering: Sequence[str], sort_key: Sequence[Any]) -> Q:
    field_name = ordering[0].removeprefix("-")
    operator = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q((f"{field_name}__{operator}", sort_key[0]))
    if len(ordering) == 1:
        return is_after
    # The leading inclusive bound lets the database seek in an index, which a bare OR prevents.
    is_not_before = Q((f"{field_name}__{operator}e", sort_key[0]))
    return is_not_before & (is_after | _build_keyset_filter(ordering[1:], sort_key[1:]))
