from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "anymail",
    "drf_spectacular",
    "rest_framework",
    "creasebook.common",
    "creasebook.accounts",
    "creasebook.sharing",
    "creasebook.notifications",
    "creasebook.achievements",
    "creasebook.games",
    "creasebook.exports",
    "creasebook.sync",
]

MIDDLEWARE = [
    "creasebook.common.middleware.NoStoreMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

# Database

DATABASE_URL = env.str("DATABASE_URL", default="postgres://localhost:5432/creasebook")
DATABASES = {"default": env.db_url_config(DATABASE_URL)}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # The default timeouts would block each request for 30 seconds during an outage.
    "timeout": 3,
    "reconnect_timeout": 3,
}
# On a long career, JIT compilation of the badge query takes far longer than its execution.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c jit=off")

# HTTP API

DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["creasebook.accounts.authentication.CredentialAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["creasebook.common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["creasebook.common.renderers.ORJSONRenderer"],
    "DEFAULT_PAGINATION_CLASS": "creasebook.common.pagination.ResultsPagination",
    "DEFAULT_SCHEMA_CLASS": "creasebook.common.schema.ErrorAwareAutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "creasebook.common.exception_handler.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(hours=1)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Creasebook API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ExportStatus": "creasebook.exports.models.ExportStatus",
        "GameResult": "creasebook.games.choices.GameResult",
        "GameStatus": "creasebook.games.choices.GameStatus",
        "RecordType": "creasebook.games.choices.RecordType",
        "DeletionType": "creasebook.sync.serializers.DELETION_TYPES",
        "RejectionCode": "creasebook.games.rejections.RejectionCode",
        "CatchingHand": "creasebook.accounts.models.CatchingHand",
        "Role": "creasebook.accounts.models.Role",
        "ShareLinkStatus": "creasebook.sharing.models.ShareLinkStatus",
    },
}

# Limits

MAX_SHARE_LINKS_PER_ACCOUNT = 50

# Scope: (maximum count, window).
RATE_LIMITS = {
    "accounts_per_ip": (60, timedelta(hours=1)),
    "exports_per_account": (10, timedelta(hours=1)),
    "failed_redemptions_per_account": (10, timedelta(hours=1)),
    "failed_redemptions_per_ip": (50, timedelta(hours=1)),
    "mails_per_ip": (20, timedelta(hours=1)),
    "mails_per_recipient": (5, timedelta(hours=1)),
    "wrong_codes_per_recipient": (10, timedelta(days=1)),
}

# Live updates and background jobs. Without REDIS_URL both run inside the one server process.

REDIS_URL = env.str("REDIS_URL", default="")

CHANNEL_LAYERS: dict[str, dict[str, Any]] = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
if REDIS_URL:
    # Unlike the core layer, the pub/sub layer restores its subscriptions after Redis restarts.
    CHANNEL_LAYERS["default"] = {"BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer", "CONFIG": {"hosts": [REDIS_URL]}}

CELERY_BROKER_URL = REDIS_URL or "memory://localhost"
CELERY_BROKER_TRANSPORT_OPTIONS = {"socket_timeout": 2, "socket_connect_timeout": 2, "max_retries": 0}
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False

CLEANUP_TASK_NAMES = [
    "creasebook.common.tasks.delete_expired_rate_limit_events",
    "creasebook.accounts.tasks.delete_expired_email_codes",
    "creasebook.notifications.tasks.delete_obsolete_alerts",
    "creasebook.exports.tasks.delete_expired_exports",
]
CELERY_BEAT_SCHEDULE = {task_name: {"task": task_name, "schedule": crontab(minute=0)} for task_name in CLEANUP_TASK_NAMES}

# Mail

EMAIL_BACKEND = env.str("EMAIL_BACKEND", default="django.core.mail.backends.smtp.EmailBackend")
EMAIL_HOST = env.str("EMAIL_HOST", default="localhost")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 10
ANYMAIL = env.json("ANYMAIL", default={})
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]

# File storage

PRIVATE_DIRECTORY_OPTIONS = {
    "location": env.str("STORAGE_DIRECTORY", default=str(BASE_DIR / "private")),
    "directory_permissions_mode": 0o700,
    "file_permissions_mode": 0o600,
    "allow_overwrite": True,
}
STORAGES = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage", "OPTIONS": PRIVATE_DIRECTORY_OPTIONS}}
if "STORAGE_BACKEND" in env:
    STORAGES["default"] = {"BACKEND": env.str("STORAGE_BACKEND"), "OPTIONS": env.json("STORAGE_OPTIONS", default={})}

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": []}, "django.request": {"level": "ERROR"}},
}
