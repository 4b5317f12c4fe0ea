"""Runs the server's commands in child processes with the production settings."""

import os
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
COMMAND_TIMEOUT_SECONDS = 120


def create_production_environment(data_directory, **overrides):
    return {
        "PATH": os.environ["PATH"],
        "SECRET_KEY": "a-test-key-that-is-long-and-varied-enough-for-check-deploy",
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATA_DIRECTORY": str(data_directory),
        "EMAIL_URL": "dummymail://",
        "DEFAULT_FROM_EMAIL": "Bleibe <hello@bleibe.test>",
        **overrides,
    }


def run_management_command(*arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=COMMAND_TIMEOUT_SECONDS,
        check=False,
    )
