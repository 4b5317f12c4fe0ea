"""Test settings: the production settings over plain HTTP, in a temporary data directory."""

import os
import tempfile

# One directory per process, which is deleted at exit.
_data_directory = tempfile.TemporaryDirectory(prefix="bleibe-test-")

os.environ.update(
    SECRET_KEY="test-only-secret-key-that-protects-nothing-at-all",
    ALLOWED_HOSTS="testserver,localhost,127.0.0.1",
    PUBLIC_URL="",
    DATA_DIRECTORY=_data_directory.name,
    EMAIL_URL="memorymail://",
    DEFAULT_FROM_EMAIL="Bleibe <hello@bleibe.test>",
    LETTER_MODEL_URL="",
    PURCHASE_VERIFIER="",
    # Parallel test processes must not share a cache or a channel layer.
    REDIS_URL="",
)

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "dev"]
SECURE_SSL_REDIRECT = False
CELERY_TASK_EAGER_PROPAGATES = True

if not production.database_url:
    # Unlike an in-memory database, a file locks between threads as it does in production.
    production.DATABASES["default"]["TEST"] = {"NAME": f"{_data_directory.name}/test.sqlite3"}
