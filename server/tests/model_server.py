import json
from threading import Event

from anyascii import anyascii
from pytest_httpserver import HTTPServer
from werkzeug import Response

from bleibe.letters.tests.requests import COMPLETIONS_PATH, build_completion
from bleibe.letters.tests.samples import ENGLISH_TRANSLATION, GERMAN_LETTER
from tests.servers import TIMEOUT_SECONDS

# A child process reads the real clock, so a fixed move-in date would one day fail the checks.
UNDATED_LETTER = GERMAN_LETTER.replace("zum 1. März 2027", "so bald wie möglich")
UNDATED_TRANSLATION = ENGLISH_TRANSLATION.replace("on 1 March 2027", "as soon as possible")


class ModelServer(HTTPServer):
    """A chat-completions server on loopback. It holds its replies while `may_reply` is clear."""

    def __init__(self):
        super().__init__(host="127.0.0.1", threaded=True)
        self.may_reply = Event()
        self.expect_request(COMPLETIONS_PATH).respond_with_handler(self._complete)
        self.reset()

    def reset(self):
        self.request_bodies = []
        self.text_by_field = {
            "letterDe": UNDATED_LETTER,
            "letterTranslation": UNDATED_TRANSLATION,
        }
        self.may_reply.set()

    def _complete(self, request):
        body = request.get_json()
        self.request_bodies.append(body)
        self.may_reply.wait(TIMEOUT_SECONDS)
        field_names = body["response_format"]["json_schema"]["schema"]["required"]
        # A translation is accepted only if it keeps the numbers of its source.
        source_text = anyascii(body["messages"][-1]["content"])
        text_by_field = {"translation": source_text, **self.text_by_field}
        content = json.dumps({name: text_by_field[name] for name in field_names})
        return Response(build_completion(content))
