import json

from bleibe.letters.tests.requests import build_completion, get_model_requests, serve_reply

TRANSLATION = "The rent is 1,090 euros."


def serve_translation(model_server, translation=TRANSLATION):
    serve_reply(model_server, build_completion(json.dumps({"translation": translation})))


def get_source_texts(model_server):
    return [
        json.loads(request["messages"][1]["content"])["text"]
        for request in get_model_requests(model_server)
    ]


def post_translation(client, source, source_kind="message", **fields):
    body = {"sourceKind": source_kind, "sourceId": str(source.pk), **fields}
    return client.post("/translations", body)


def post_reply(client, application, text):
    return client.post(f"/applications/{application.pk}/reply-translation", {"text": text})
