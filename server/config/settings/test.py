from config.settings.base import *

SECRET_KEY = "insecure-secret-key-for-the-test-suite-only"

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True

# pytest-django's live_server fixture requires this setting.
STATIC_URL = "/static/"

REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
