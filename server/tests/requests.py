"""Requests of an httpx client to a real server."""

from bleibe.accounts.sessions import create_session
from bleibe.applications.tests.factories import LETTER
from bleibe.media.tests.factories import PDF_CONTENT


def sign_in(web_process, user):
    return web_process.create_client(create_session(user=user))


def get_refusal(response):
    return response.status_code, response.json()["code"]


def request_code(client, email):
    return client.post("/auth/request-code", json={"email": email, "language": "en"})


def post_letter(client, listing, **fields):
    return client.post("/letters", json={"listingId": str(listing.pk), **fields})


def post_application(client, listing, letter=LETTER):
    body = {
        "listingId": str(listing.pk),
        "letterDe": letter,
        "letterSource": "manual",
        "sharedDocIds": [],
    }
    return client.post("/applications", json=body)


def patch_status(client, application, status):
    return client.patch(f"/applications/{application.pk}", json={"status": status})


def approve_listing(client, listing):
    return client.post(f"/moderation/listings/{listing.pk}/approve", json={"revision": 1})


def upload_file(client, content=PDF_CONTENT, media_kind="document"):
    return client.post("/media", data={"mediaKind": media_kind}, files={"file": content})


def upload_document(client, content=PDF_CONTENT):
    """Return the id of a new document. Raises unless both requests succeed."""
    file_ref = upload_file(client, content).raise_for_status().json()["fileRef"]
    response = client.post("/documents", json={"kind": "income", "fileRef": file_ref})
    return response.raise_for_status().json()["id"]
