import json
from threading import Event

import pytest
from werkzeug import Response

from bleibe.letters.model_client import reserve_model_slot
from bleibe.letters.tests.requests import (
    COMPLETIONS_PATH,
    VALID_COMPLETION,
    build_completion,
    build_content,
    fetch_remaining_quota,
    get_model_requests,
    post_letter,
    serve_reply,
)
from bleibe.letters.tests.samples import GERMAN_LETTER

INFORMAL_COMPLETION = build_completion(build_content(GERMAN_LETTER.replace("Ihnen", "dir")))
INVALID_COMPLETIONS = {
    "non-JSON body": "<html>OK</html>",
    "no choices": '{"choices": []}',
    "error object with status 200": '{"error": "overloaded"}',
    "null content": build_completion(None),
    "empty content": build_completion(""),
    "prose content": build_completion(GERMAN_LETTER),
    "truncated JSON": build_completion(build_content()[:200]),
    "token limit": build_completion(build_content(), finish_reason="length"),
    "missing field": build_completion(json.dumps({"letterDe": GERMAN_LETTER})),
    "non-string field": build_completion('{"letterDe": 1, "letterTranslation": []}'),
    "blank field": build_completion(build_content(" ")),
    "unpaired surrogate": build_completion(
        build_content(GERMAN_LETTER.replace("Balkon", "\ud83d"))
    ),
    "failed output check": INFORMAL_COMPLETION,
}


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (503, '{"error": {"message": "Loading model"}}'),
        (404, '{"error": "model not found"}'),
        (502, "<html>Bad Gateway</html>"),
    ],
)
def test_error_status_is_reported_and_not_counted(user_client, listing, model_server, status, body):
    serve_reply(model_server, body, status)

    response = post_letter(user_client, listing)

    assert (response.status_code, response.json()["code"]) == (503, "letter_writer_unavailable")
    assert fetch_remaining_quota(user_client) == 3


def test_stopped_model_server_is_reported(user_client, listing, model_server):
    model_server.stop()

    assert post_letter(user_client, listing).json()["code"] == "letter_writer_unavailable"


@pytest.mark.parametrize("body", INVALID_COMPLETIONS.values(), ids=INVALID_COMPLETIONS)
def test_invalid_reply_fails_after_one_retry_and_is_not_counted(
    user_client, listing, model_server, body
):
    serve_reply(model_server, body)

    response = post_letter(user_client, listing)

    assert (response.status_code, response.json()["code"]) == (503, "letter_failed")
    assert (len(model_server.log), fetch_remaining_quota(user_client)) == (2, 3)


def test_retry_names_the_failed_check_and_counts_once(user_client, listing, model_server):
    model_server.expect_oneshot_request(COMPLETIONS_PATH).respond_with_data(INFORMAL_COMPLETION)
    serve_reply(model_server)

    response = post_letter(user_client, listing)

    assert response.json()["remainingQuota"] == 2
    assert 'never as "du"' in get_model_requests(model_server)[1]["messages"][0]["content"]


def test_trickling_reply_ends_at_the_total_timeout(settings, user_client, listing, model_server):
    settings.LETTER_MODEL_TIMEOUT_SECONDS = 0.3
    has_returned = Event()

    def stream_body():
        for _ in range(200):
            if has_returned.wait(0.05):
                return
            yield " "
        yield VALID_COMPLETION

    model_server.expect_request(COMPLETIONS_PATH).respond_with_response(Response(stream_body()))

    response = post_letter(user_client, listing)
    has_returned.set()

    assert (response.json()["code"], fetch_remaining_quota(user_client)) == ("letter_timeout", 3)


def test_request_over_the_concurrency_limit_times_out_without_a_model_call(
    settings, user_client, listing, model_server
):
    settings.LETTER_MODEL_CONCURRENCY_LIMIT = 2
    settings.LETTER_MODEL_TIMEOUT_SECONDS = 0.2

    with reserve_model_slot(), reserve_model_slot():
        response = post_letter(user_client, listing)

    assert (response.json()["code"], model_server.log) == ("letter_timeout", [])


def test_failed_request_releases_its_slot(settings, user_client, listing, model_server):
    settings.LETTER_MODEL_CONCURRENCY_LIMIT = 1
    model_server.expect_oneshot_request(COMPLETIONS_PATH).respond_with_data("", 503)
    serve_reply(model_server)
    post_letter(user_client, listing)

    assert post_letter(user_client, listing).status_code == 200


def test_log_names_the_failure_and_holds_no_letter(user_client, listing, model_server, caplog):
    serve_reply(model_server, INFORMAL_COMPLETION)

    post_letter(user_client, listing, seekerNote="My private note")

    assert "NOT_FORMAL" in caplog.text
    assert "Kovalenko" not in caplog.text
    assert "private note" not in caplog.text
