"""Production settings. A required environment variable that is missing stops start-up."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
from celery.schedules import crontab

from config.environment import env, get_optional_link, get_public_url, get_required_value

# Makes Django's and DRF's generic classes subscriptable at run time.
django_stubs_ext.monkeypatch()

SECRET_KEY = get_required_value("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_value("ALLOWED_HOSTS").split(",")]
# The start of links in mail.
PUBLIC_URL = get_public_url(ALLOWED_HOSTS)
DATA_DIRECTORY = Path(get_required_value("DATA_DIRECTORY")).resolve()
REDIS_URL = env.str("REDIS_URL", default="")
LETTER_MODEL_URL = env.str("LETTER_MODEL_URL", default="")
LETTER_MODEL_NAME = get_required_value("LETTER_MODEL_NAME") if LETTER_MODEL_URL else ""
PURCHASE_VERIFIER = env.str("PURCHASE_VERIFIER", default="")
OPERATOR_CONTACT_URL = get_optional_link("OPERATOR_CONTACT_URL")
OPERATOR_TERMS_URL = get_optional_link("OPERATOR_TERMS_URL")
OPERATOR_PRIVACY_URL = get_optional_link("OPERATOR_PRIVACY_URL")

# The dotted path of a `bleibe.letters.services.LetterWriter`. Empty means that there is none.
LETTER_WRITER = "bleibe.letters.model_writer.write_letter" if LETTER_MODEL_URL else ""
# The dotted path of a `bleibe.translations.services.Translator`. Empty means that there is none.
TRANSLATOR = "bleibe.translations.model_translator.translate_text" if LETTER_MODEL_URL else ""
# Bounds the wait for a free slot, the request and its retry together.
LETTER_MODEL_TIMEOUT_SECONDS = 60
LETTER_MODEL_CONCURRENCY_LIMIT = env.int("LETTER_MODEL_CONCURRENCY_LIMIT", default=4)

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    "bleibe.core",
    "bleibe.outbox",
    "bleibe.geography",
    "bleibe.accounts",
    "bleibe.realtime",
    "bleibe.billing",
    "bleibe.media",
    "bleibe.profiles",
    "bleibe.city_stats",
    "bleibe.listings",
    "bleibe.notifications",
    "bleibe.applications",
    "bleibe.commute",
    "bleibe.letters",
    "bleibe.replies",
    "bleibe.translations",
    "bleibe.alerts",
    "bleibe.moderation",
    "bleibe.safety",
    "bleibe.account_data",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
APPEND_SLASH = False
TIME_ZONE = "Europe/Berlin"
# Texts for users come from the JSON catalogs, and the app translates error codes.
USE_I18N = False

# Storage

DATA_DIRECTORY.mkdir(mode=0o700, parents=True, exist_ok=True)
MEDIA_ROOT = DATA_DIRECTORY / "uploads"

DATABASES: dict[str, dict[str, Any]]
if database_url := env.str("DATABASE_URL", default=""):
    DATABASES = {"default": env.db_url_config(database_url)}
else:
    DATABASES = {
        "default": {
            "ENGINE": "django.db.backends.sqlite3",
            "NAME": DATA_DIRECTORY / "bleibe.sqlite3",
            "OPTIONS": {
                # Without `analysis_limit`, ANALYZE holds the write lock while it reads every index.
                "init_command": (
                    "PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA analysis_limit=1000;"
                ),
                # A deferred transaction that starts to write fails without waiting for the lock.
                "transaction_mode": "IMMEDIATE",
                "timeout": 20,
            },
        }
    }
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

CACHES: dict[str, dict[str, Any]]
CHANNEL_LAYERS: dict[str, dict[str, Any]]
if REDIS_URL:
    CACHES = {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": REDIS_URL,
            "OPTIONS": {"socket_connect_timeout": 2, "socket_timeout": 2},
        }
    }
    CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2}]},
        }
    }
else:
    CACHES = {
        "default": {
            "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
            # The default of 300 entries would evict throttle histories.
            "OPTIONS": {"MAX_ENTRIES": 100_000},
        }
    }
    CHANNEL_LAYERS = {"default": {"BACKEND": "bleibe.realtime.layers.InProcessChannelLayer"}}

# Transport security. TLS ends at a proxy that sets X-Forwarded-Proto and X-Forwarded-For.

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

MAX_BODY_BYTES = 256 * 1024
# A 10 MB file and its multipart framing.
MAX_BODY_BYTES_BY_PATH = {"/media": 11 * 1024 * 1024}

# Mail

vars().update(env.email_url_config(get_required_value("EMAIL_URL")))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_value("DEFAULT_FROM_EMAIL")

# Accounts

AUTH_USER_MODEL = "accounts.User"
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=180)}
SIGN_IN_CODES_PER_ADDRESS_PER_HOUR = 5

# API

# A view selects its rate with `throttle_scope`. It counts per user, or per IP address if anonymous.
THROTTLE_RATES = {
    "request_sign_in_code": "30/hour",
    "verify_sign_in_code": "60/hour",
    "report_purchase": "60/hour",
    "create_letter": "60/hour",
    "create_application": "100/hour",
    "create_message": "300/hour",
    "change_viewing": "200/hour",
    "create_translation": "120/hour",
    "upload_media": "300/hour",
    "download_document": "1000/hour",
    "submit_listing": "200/hour",
    "create_report": "20/hour",
    "export_account": "3/hour",
}

REST_FRAMEWORK: dict[str, Any] = {
    "COERCE_DECIMAL_TO_STRING": False,
    "DEFAULT_AUTHENTICATION_CLASSES": ["bleibe.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "bleibe.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PARSER_CLASSES": ["bleibe.core.parsers.JSONParser"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "bleibe.core.schema.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["rest_framework.throttling.ScopedRateThrottle"],
    "DEFAULT_THROTTLE_RATES": THROTTLE_RATES,
    "EXCEPTION_HANDLER": "bleibe.core.error_handlers.handle_exception",
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    # Only the X-Forwarded-For entries that these proxies appended are trusted.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Bleibe API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "LanguageEnum": "bleibe.core.languages.Language",
        "PlanEnum": "bleibe.accounts.models.Plan",
        "ApplicationAction": "bleibe.applications.state_machine.ApplicationAction",
        "ApplicationRole": "bleibe.applications.state_machine.ApplicationRole",
        "ApplicationStatus": "bleibe.applications.models.ApplicationStatus",
        "ApplicationTargetStatus": "bleibe.applications.serializers.requests.TARGET_STATUSES",
        "ViewingStatus": "bleibe.applications.threads.ViewingStatus",
        "ViewingAnswer": "bleibe.replies.serializers.VIEWING_ANSWERS",
        "MessageKind": "bleibe.replies.models.MessageKind",
        "TranslationSource": "bleibe.translations.sources.SourceKind",
        "DocumentKind": "bleibe.profiles.models.DocumentKind",
        "ProfilePart": "bleibe.profiles.completeness.ProfilePart",
        "HomeType": "bleibe.city_stats.models.HomeType",
        "PriceVerdict": "bleibe.city_stats.price_rules.PriceVerdict",
        "DepositRule": "bleibe.city_stats.price_rules.DepositRule",
        "UtilitiesVerdict": "bleibe.city_stats.price_rules.UtilitiesVerdict",
        "ListingState": "bleibe.listings.models.ListingState",
        "MediaKind": "bleibe.media.models.MediaKind",
        "TextSignal": "bleibe.text_signals.rules.TextSignal",
        "ReportReason": "bleibe.safety.models.ReportReason",
        "TravelMode": "bleibe.commute.models.TravelMode",
        "NotificationKind": "bleibe.notifications.models.NotificationKind",
        "NotificationOutcome": "bleibe.notifications.models.NotificationOutcome",
        "ListingAction": "bleibe.listings.transitions.ListingAction",
    },
    "PATH_CONVERTER_OVERRIDES": {"id": str},
    "SERVE_URLCONF": "config.urls",
}

# Jobs. Without a broker, the web process runs the schedule (config/scheduler.py).

CELERY_BROKER_URL = REDIS_URL or "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_RESULT_EXPIRES = None
CELERY_TIMEZONE = TIME_ZONE
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "schedule")
CELERY_BEAT_SYNC_EVERY = 1
CELERY_BEAT_SCHEDULE = {
    "close-ended-listings": {
        "task": "bleibe.applications.tasks.close_ended_listings",
        "schedule": crontab(hour=0, minute=5),
    },
    "delete-unattached-files": {
        "task": "bleibe.media.tasks.delete_unattached_files",
        "schedule": crontab(hour=3, minute=45),
    },
    "queue-alert-mails": {
        "task": "bleibe.alerts.tasks.queue_alert_mails",
        "schedule": timedelta(minutes=1),
    },
    "resume-pending-alerts": {
        "task": "bleibe.alerts.tasks.resume_pending_alerts",
        "schedule": timedelta(minutes=1),
    },
    "send-queued-mail": {
        "task": "bleibe.outbox.tasks.send_queued_mail",
        "schedule": timedelta(seconds=10),
    },
    "delete-old-notifications": {
        "task": "bleibe.notifications.tasks.delete_old_notifications",
        "schedule": crontab(hour=3, minute=15),
    },
    "mail-unread-messages": {
        "task": "bleibe.replies.tasks.mail_unread_messages",
        "schedule": timedelta(minutes=1),
    },
    "delete-expired-translations": {
        "task": "bleibe.translations.tasks.delete_expired_translations",
        "schedule": crontab(hour=3, minute=15),
    },
    "recompute-city-stats": {
        "task": "bleibe.listings.tasks.recompute_city_stats",
        "schedule": crontab(hour=2, minute=30),
    },
    # Hourly, so that a new database does not keep the statistics of its first rows for a day.
    "update-planner-statistics": {
        "task": "bleibe.core.tasks.update_planner_statistics",
        "schedule": crontab(minute=50),
    },
    "delete-expired-credentials": {
        "task": "bleibe.accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=3, minute=0),
    },
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # The access log already lists 4xx responses.
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
