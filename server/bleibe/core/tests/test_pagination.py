from datetime import UTC, datetime

import pytest

from bleibe.accounts.models import User
from bleibe.accounts.tests.factories import UserFactory
from bleibe.core.errors import InvalidCursorError
from bleibe.core.pagination import paginate


@pytest.fixture(autouse=True)
def _create_users(db):
    """Users a to e, with ties in both sort columns and times that differ by microseconds."""
    for name, is_moderator, microsecond in zip(
        "abcde", [False, True, False, True, False], [2, 1, 1, 3, 1], strict=True
    ):
        created_at = datetime(2027, 3, 1, microsecond=microsecond, tzinfo=UTC)
        UserFactory(display_name=name, is_moderator=is_moderator, created_at=created_at)


def get_page(ordering=("id",), cursor=None, page_size=2):
    return paginate(User.objects.all(), ordering=ordering, cursor=cursor, page_size=page_size)


def get_names(page):
    return "".join(user.display_name for user in page["results"])


@pytest.mark.parametrize(
    ("ordering", "expected_pages"),
    [
        (("id",), ["ab", "cd", "e"]),
        (("-created_at", "-id"), ["da", "ec", "b"]),
        (("-is_moderator", "created_at", "id"), ["bd", "ce", "a"]),
    ],
)
def test_pages_hold_every_row_once_and_in_order(ordering, expected_pages):
    pages = [get_page(ordering)]
    while pages[-1]["next_cursor"]:
        pages.append(get_page(ordering, pages[-1]["next_cursor"]))

    assert [get_names(page) for page in pages] == expected_pages


def test_full_last_page_has_no_cursor():
    assert get_page(page_size=5)["next_cursor"] is None


def test_deleting_rows_of_an_earlier_page_skips_nothing():
    cursor = get_page()["next_cursor"]
    User.objects.filter(display_name__in=["a", "b"]).delete()

    assert get_names(get_page(cursor=cursor)) == "cd"


def test_rows_can_be_dictionaries():
    rows = User.objects.values("display_name")
    cursor = paginate(rows, ordering=["display_name"], cursor=None, page_size=4)["next_cursor"]

    page = paginate(rows, ordering=["display_name"], cursor=cursor)

    assert page["results"] == [{"display_name": "e"}]


@pytest.mark.parametrize("cursor", ["abc", "WzFd:forged", "ü:ü"])
def test_cursor_that_the_server_did_not_issue_is_refused(cursor):
    with pytest.raises(InvalidCursorError):
        get_page(cursor=cursor)


def test_cursor_of_another_ordering_is_refused():
    with pytest.raises(InvalidCursorError):
        get_page(("-id",), get_page(("id",))["next_cursor"])
