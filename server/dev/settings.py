"""Development settings: plain HTTP, printed mail, fakes and no effective throttles."""

import os
from pathlib import Path

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-that-protects-nothing")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("DATA_DIRECTORY", str(Path(__file__).parent / "data"))
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Bleibe <hello@bleibe.test>")
os.environ.setdefault("PURCHASE_VERIFIER", "dev.purchases.verify_fake_purchase")

from config import settings as production
from config.settings import *  # noqa: F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

EMAIL_BACKEND = "dev.mail.CodeRecordingBackend"
LETTER_WRITER = production.LETTER_WRITER or "dev.fixed_letter.write_fixed_letter"
TRANSLATOR = production.TRANSLATOR or "dev.fixed_translation.translate_from_phrasebook"

SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 10_000
REST_FRAMEWORK = {
    **production.REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(production.THROTTLE_RATES, "10000/min"),
}
