"""Schemathesis sends valid and invalid requests to every operation in openapi.yaml."""

from functools import cache

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.environment import env
from tests.faults.seeded_values import create_seed
from tests.processes import SERVER_DIRECTORY, create_test_database_environment
from tests.servers import TIMEOUT_SECONDS, start_web_process

EXAMPLE_COUNT = env.int("SCHEMATHESIS_EXAMPLE_COUNT", default=10)
# The coverage phase adds over 3,000 boundary cases, so only .ci/scale-out enables it.
HAS_COVERAGE_PHASE = env.bool("SCHEMATHESIS_COVERAGE", default=False)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
CONFIG = {
    "seed": 1,
    "generation": {"deterministic": True, "with-security-parameters": False},
    "phases": {"coverage": {"enabled": HAS_COVERAGE_PHASE, "unexpected-methods": []}},
}

schema = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.yaml", config=schemathesis.Config.from_dict(CONFIG)
)


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="module")
def server(django_db_setup, data_directory, shared_model_server):
    """The development settings accept purchases, and no throttle hides a view from the cases."""
    environment = create_test_database_environment(
        data_directory,
        DJANGO_SETTINGS_MODULE="dev.settings",
        LETTER_MODEL_URL=shared_model_server.url_for("/v1"),
        LETTER_MODEL_NAME="test-model",
    )
    with start_web_process(environment) as web_process:
        yield web_process


@pytest.fixture
def send_case(transactional_db, settings, data_directory, server):
    """Return a function that sends a case as the seeded user, and checks the response."""
    settings.MEDIA_ROOT = data_directory / "uploads"
    create_seed_once = cache(create_seed)
    statuses = set()

    def send(case):
        seed = create_seed_once(case.operation.definition.raw["operationId"])
        insert_seeded_values(case, seed.values_by_name)
        response = case.call_and_validate(
            base_url=f"http://{server.address}",
            session=session,
            headers={"Authorization": f"Bearer {seed.token}"},
            checks=CHECKS,
            timeout=TIMEOUT_SECONDS,
        )
        statuses.add(response.status_code)

    with requests.Session() as session:
        session.trust_env = False
        yield send
    assert statuses - {401, 403, 404}, "No case reached the view: add its id to seeded_values.py."


def insert_seeded_values(case, values_by_name):
    """An invalid case keeps its values, except for the id in its path."""
    is_valid = case.meta.generation.mode.is_positive
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            for name in values.keys() & values_by_name.keys():
                if is_valid or name.endswith("_id"):
                    values[name] = values_by_name[name]


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_no_request_causes_a_server_error_or_a_schema_mismatch(case, send_case):
    send_case(case)
