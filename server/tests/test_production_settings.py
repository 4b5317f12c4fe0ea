import pytest

from tests.processes import create_production_environment, run_management_command


@pytest.fixture
def environment(tmp_path):
    return create_production_environment(tmp_path)


def test_deployment_check_reports_no_issue(environment):
    result = run_management_command("check", "--deploy", environment=environment)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "ALLOWED_HOSTS", "DATA_DIRECTORY", "EMAIL_URL", "DEFAULT_FROM_EMAIL"]
)
def test_missing_setting_stops_start_up_with_its_name(environment, name):
    del environment[name]

    result = run_management_command("check", environment=environment)

    assert result.returncode == 1
    assert f"Set the {name} environment variable" in result.stderr


def test_empty_model_name_beside_a_model_url_counts_as_missing(environment):
    environment.update(LETTER_MODEL_URL="http://model.invalid/v1", LETTER_MODEL_NAME="")

    result = run_management_command("check", environment=environment)

    assert "Set the LETTER_MODEL_NAME environment variable" in result.stderr
