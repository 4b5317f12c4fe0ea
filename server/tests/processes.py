"""Runs the server's commands in child processes with the production settings."""

import os
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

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


def create_test_database_environment(data_directory, **overrides):
    """Share the test database and key, so that factories and tokens work for the child process."""
    database_name = connection.settings_dict["NAME"]
    if connection.vendor == "sqlite":
        (data_directory / "bleibe.sqlite3").symlink_to(database_name)
    else:
        database_url = urlsplit(os.environ["DATABASE_URL"])._replace(path=f"/{database_name}")
        overrides["DATABASE_URL"] = database_url.geturl()
    return create_production_environment(
        data_directory, SECRET_KEY=settings.SECRET_KEY, **overrides
    )
