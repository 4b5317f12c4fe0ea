from bleibe.applications.tests.factories import LETTER


def post_application(client, listing, **fields):
    body = {
        "listingId": str(listing.pk),
        "letterDe": LETTER,
        "letterSource": "manual",
        "sharedDocIds": [],
    }
    return client.post("/applications", body | fields)


def fetch_application(client, application):
    return client.get(f"/applications/{application.pk}").json()


def patch_application(client, application, **fields):
    return client.patch(f"/applications/{application.pk}", fields)
