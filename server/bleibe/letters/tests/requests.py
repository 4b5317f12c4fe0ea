import json

from bleibe.letters.tests.samples import ENGLISH_TRANSLATION, GERMAN_LETTER

COMPLETIONS_PATH = "/v1/chat/completions"


def build_content(german_text=GERMAN_LETTER):
    return json.dumps({"letterDe": german_text, "letterTranslation": ENGLISH_TRANSLATION})


def build_completion(content, finish_reason="stop"):
    return json.dumps(
        {"choices": [{"finish_reason": finish_reason, "message": {"content": content}}]}
    )


VALID_COMPLETION = build_completion(build_content())


def serve_reply(model_server, body=VALID_COMPLETION, status=200):
    model_server.expect_request(COMPLETIONS_PATH, method="POST").respond_with_data(body, status)


def get_model_requests(model_server):
    return [request.get_json() for request, _ in model_server.log]


def post_letter(client, listing, **fields):
    return client.post("/letters", {"listingId": str(listing.pk), **fields})


def fetch_remaining_quota(client):
    return client.get("/account").json()["remainingQuota"]
