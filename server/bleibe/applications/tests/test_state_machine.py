import pytest

from bleibe.applications.tests.factories import ApplicationFactory
from bleibe.applications.tests.requests import fetch_application, patch_application

TARGET_STATUSES = ("viewed", "invited", "declined", "accepted", "withdrawn")

# The response status for each current status (row) and each of TARGET_STATUSES (column).
LISTER_TABLE = {
    "sent": (200, 200, 200, 200, 403),
    "viewed": (409, 200, 200, 200, 403),
    "invited": (409, 409, 200, 200, 403),
    "declined": (409, 409, 409, 409, 403),
    "accepted": (409, 409, 409, 409, 403),
    "withdrawn": (409, 409, 409, 409, 403),
}
SEEKER_TABLE = {
    "sent": (403, 403, 403, 403, 200),
    "viewed": (403, 403, 403, 403, 200),
    "invited": (403, 403, 403, 403, 409),
    "declined": (403, 403, 403, 403, 409),
    "accepted": (403, 403, 403, 403, 409),
    "withdrawn": (403, 403, 403, 403, 409),
}
TRANSITION_CASES = [
    (role, status, target_status, status_code)
    for role, table in {"lister": LISTER_TABLE, "seeker": SEEKER_TABLE}.items()
    for status, status_codes in table.items()
    for target_status, status_code in zip(TARGET_STATUSES, status_codes, strict=True)
]


@pytest.mark.parametrize(
    ("role", "status", "target_status", "expected_status_code"), TRANSITION_CASES
)
def test_transition(request, listing, seeker, role, status, target_status, expected_status_code):
    application = ApplicationFactory(listing=listing, seeker=seeker, status=status)

    response = patch_application(
        request.getfixturevalue(f"{role}_client"), application, status=target_status
    )

    application.refresh_from_db()
    assert response.status_code == expected_status_code
    assert application.status == (target_status if expected_status_code == 200 else status)


@pytest.mark.parametrize(
    ("status", "expected_lister_actions", "expected_seeker_actions"),
    [
        ("sent", ["view", "invite", "decline", "accept"], ["withdraw", "share_documents"]),
        ("viewed", ["invite", "decline", "accept"], ["withdraw", "share_documents"]),
        ("invited", ["decline", "accept", "propose_viewing"], ["share_documents"]),
        ("accepted", [], ["share_documents"]),
        ("declined", [], []),
        ("withdrawn", [], []),
    ],
)
def test_allowed_actions(
    listing,
    seeker,
    lister_client,
    seeker_client,
    status,
    expected_lister_actions,
    expected_seeker_actions,
):
    application = ApplicationFactory(listing=listing, seeker=seeker, status=status)

    assert (
        fetch_application(lister_client, application)["allowedActions"] == expected_lister_actions
    )
    assert (
        fetch_application(seeker_client, application)["allowedActions"] == expected_seeker_actions
    )


def test_stranger_cannot_read_or_change_an_application(user_client, application):
    assert fetch_application(user_client, application)["code"] == "not_found"
    assert patch_application(user_client, application, status="declined").status_code == 404


def test_timeline_lists_each_status_with_its_note(lister_client, seeker_client, application):
    patch_application(lister_client, application, status="viewed")
    patch_application(lister_client, application, status="invited", listerNote="Montag, 17 Uhr")
    patch_application(lister_client, application, status="accepted")

    timeline = fetch_application(seeker_client, application)["timeline"]

    assert [(entry["status"], entry["listerNote"]) for entry in timeline] == [
        ("sent", None),
        ("viewed", None),
        ("invited", "Montag, 17 Uhr"),
        ("accepted", None),
    ]


def test_seeker_sees_the_note_of_the_reply(lister_client, seeker_client, application):
    patch_application(lister_client, application, status="declined", listerNote="Schon vergeben")

    assert fetch_application(seeker_client, application)["listerNote"] == "Schon vergeben"


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({}, "status"),
        ({"status": "sent"}, "status"),
        ({"status": "withdrawn", "sharedDocIds": []}, "status"),
        ({"status": "withdrawn", "listerNote": "Forged"}, "listerNote"),
        ({"status": "invited", "listerNote": "a" * 1001}, "listerNote"),
    ],
)
def test_invalid_update_names_its_field(seeker_client, application, fields, expected_field_name):
    response = patch_application(seeker_client, application, **fields)

    assert list(response.json()["fieldErrors"]) == [expected_field_name]
