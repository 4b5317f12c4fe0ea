"""The status that each role gets from each route. A route without a row fails a test.

A row is `(request, (anonymous, stranger, seeker, lister, moderator), optional body)`. The lister
owns the listings, the seeker has applied to `{listing}`, and the stranger is another seeker.
`{name}` in a path, or as a whole string in a body, is the value of that fixture in conftest.py.
"""

ROLES = ("anonymous", "stranger", "seeker", "lister", "moderator")


def allow_everyone(status):
    return (status, status, status, status, status)


def allow_users(status):
    return (401, status, status, status, status)


def allow_seeker(status):
    return (401, 404, status, 404, 404)


def allow_lister(status):
    return (401, 404, 404, status, 404)


def allow_parties(status):
    return (401, 404, status, status, 404)


def allow_moderator(status):
    return (401, 403, 403, 403, status)


def build_source(source_kind, source_id):
    return {"sourceKind": source_kind, "sourceId": source_id}


VIEWING = {"date": "{next_week}", "time": "17:30"}
VIEWING_ANSWER = {"startsAt": "{viewing_start}", "status": "confirmed"}


def build_report(subject_type, subject_id):
    return {"subjectType": subject_type, "subjectId": subject_id, "reason": "scam"}


APPLICATION = {
    "listingId": "{listing}",
    "letterDe": "{letter}",
    "letterSource": "manual",
    "sharedDocIds": [],
}
COMMUTE_PLACE = {"label": "Work", "mode": "bike", "lat": 52.52, "lng": 13.4}

TABLE = [
    ("GET /health", allow_everyone(200)),
    # Accounts
    ("POST /auth/request-code", allow_everyone(204), {"email": "a@example.test", "language": "en"}),
    ("POST /auth/verify", allow_everyone(200), {"email": "{email}", "code": "{sign_in_code}"}),
    ("POST /auth/sign-out", allow_users(204)),
    ("GET /account", allow_users(200)),
    ("PATCH /account", allow_users(200), {"language": "de"}),
    ("DELETE /account", allow_users(204)),
    ("POST /billing/purchases", allow_users(200), {"proof": "{purchase_proof}"}),
    # Geography and statistics
    ("GET /cities?query=Berlin", allow_users(200)),
    ("GET /postcodes/DE/12047", allow_users(200)),
    ("GET /city-stats?cityId={city}&type=flat", allow_users(200)),
    # Media, profiles and documents
    ("POST /media", allow_users(201), {"mediaKind": "document", "file": "{pdf_upload}"}),
    ("GET {photo_url}", allow_everyone(200)),
    ("GET /profile", allow_users(200)),
    ("PATCH /profile", allow_users(200), {"occupation": "Nurse"}),
    ("GET /documents", allow_users(200)),
    ("POST /documents", (401, 400, 201, 400, 400), {"kind": "id", "fileRef": "{seeker_file}"}),
    ("DELETE /documents/{shared_document}", allow_seeker(204)),
    ("GET /documents/{shared_document}/file", (401, 404, 200, 200, 404)),
    ("GET /documents/{unshared_document}/file", allow_seeker(200)),
    # Listings
    ("GET /listings", allow_users(200)),
    ("GET /listings/map?south=52&west=13&north=53&east=14", allow_users(200)),
    ("POST /listings", allow_users(201), {"type": "flat"}),
    ("POST /listings", (401, 400, 400, 201, 400), {"photoRefs": ["{lister_photo}"]}),
    ("POST /listings/checks", allow_users(200), {"type": "flat", "country": "DE"}),
    ("GET /account/listings", allow_users(200)),
    ("GET /listings/{listing}", allow_users(200)),
    ("GET /listings/{draft}", allow_lister(200)),
    ("GET /listings/{pending_listing}", (401, 404, 404, 200, 200)),
    ("PATCH /listings/{listing}", allow_lister(200), {"description": "Hell und ruhig."}),
    ("DELETE /listings/{draft}", allow_lister(204)),
    ("POST /listings/{draft}/submit", allow_lister(200)),
    ("POST /listings/{listing}/close", allow_lister(200)),
    ("GET /saved-listings", allow_users(200)),
    ("PUT /saved-listings/{listing}", allow_users(204)),
    ("DELETE /saved-listings/{listing}", allow_users(204)),
    # Commute. Only the seeker has Plus.
    ("GET /commute-places", allow_users(200)),
    ("POST /commute-places", allow_users(201), COMMUTE_PLACE),
    ("PATCH /commute-places/{commute_place}", allow_seeker(200), {"mode": "walk"}),
    ("DELETE /commute-places/{commute_place}", allow_seeker(204)),
    ("GET /listings/{listing}/commute", (401, 402, 200, 402, 402)),
    # Letters and applications
    ("GET /listings/{listing}/standard-letter", (401, 200, 200, 403, 200)),
    ("POST /letters", (401, 200, 200, 403, 200), {"listingId": "{listing}"}),
    ("GET /applications", allow_users(200)),
    ("POST /applications", (401, 201, 200, 403, 201), APPLICATION),
    ("GET /applications/{application}", (401, 404, 200, 200, 404)),
    ("PATCH /applications/{application}", (401, 404, 403, 200, 404), {"status": "accepted"}),
    ("PATCH /applications/{application}", (401, 404, 200, 403, 404), {"status": "withdrawn"}),
    ("PATCH /applications/{application}", (401, 404, 200, 403, 404), {"sharedDocIds": []}),
    ("POST /applications/{application}/seen", (401, 404, 204, 403, 404)),
    ("GET /badges", allow_users(200)),
    ("GET /listings/{listing}/applications", allow_lister(200)),
    (
        "POST /listings/{listing}/applications/decline",
        allow_lister(200),
        {"applicationIds": ["{application}"]},
    ),
    # Notifications and alerts
    ("GET /notifications", allow_users(200)),
    ("POST /notifications/read", allow_users(204), {"newestId": "{notification}"}),
    ("POST /notifications/{notification}/read", allow_seeker(204)),
    ("GET /saved-searches", allow_users(200)),
    ("POST /saved-searches", allow_users(201), {"country": "AT"}),
    ("PATCH /saved-searches/{saved_search}", allow_seeker(200), {"isMailEnabled": False}),
    ("DELETE /saved-searches/{saved_search}", allow_seeker(204)),
    ("GET {unsubscribe_path}", allow_everyone(200)),
    ("POST {unsubscribe_path}", allow_everyone(200)),
    # Replies and translations
    ("GET /applications/{invitation}/messages", allow_parties(200)),
    (
        "POST /applications/{invitation}/messages",
        allow_parties(201),
        {"clientId": "1", "text": "Ja"},
    ),
    ("POST /applications/{invitation}/messages/read", allow_parties(204), {"lastMessageId": "1"}),
    ("PUT /applications/{invitation}/viewing", (401, 404, 403, 200, 404), VIEWING),
    ("POST /applications/{invitation}/viewing", (401, 404, 200, 403, 404), VIEWING_ANSWER),
    ("POST /applications/{invitation}/reply-translation", allow_parties(200), {"text": "Yes"}),
    ("POST /translations", allow_users(200), build_source("listing_description", "{listing}")),
    ("POST /translations", allow_lister(200), build_source("reject_reason", "{rejected_listing}")),
    ("POST /translations", allow_parties(200), build_source("lister_note", "{invitation}")),
    ("POST /translations", allow_parties(200), build_source("message", "{thread_message}")),
    # Safety
    ("GET /account/export", allow_users(200)),
    ("GET /operator-links", allow_everyone(200)),
    ("POST /reports", (401, 201, 201, 403, 201), build_report("listing", "{listing}")),
    ("POST /reports", (401, 404, 404, 403, 404), build_report("listing", "{draft}")),
    ("POST /reports", (401, 404, 201, 201, 404), build_report("application", "{application}")),
    ("GET /blocks", allow_users(200)),
    ("POST /blocks", (401, 404, 201, 201, 404), {"applicationId": "{application}"}),
    ("DELETE /blocks/{block}", allow_seeker(204)),
    ("GET /moderation/listings/{pending_listing}/signals", allow_moderator(200)),
    ("GET /moderation/reports", allow_moderator(200)),
    ("POST /moderation/reports/{report}/dismiss", allow_moderator(204)),
    ("POST /moderation/reports/{report}/take-down", allow_moderator(204), {"reason": "Scam"}),
    ("POST /moderation/reports/{report}/suspend", allow_moderator(204), {"reason": "Scam"}),
    # Moderation
    ("GET /moderation/listings", allow_moderator(200)),
    ("POST /moderation/listings/{pending_listing}/approve", allow_moderator(200), {"revision": 1}),
    (
        "POST /moderation/listings/{pending_listing}/reject",
        allow_moderator(200),
        {"revision": 1, "reason": "The photos show another flat."},
    ),
]
