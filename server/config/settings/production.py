from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *

REQUIRED_VARIABLES = ["SECRET_KEY", "ALLOWED_HOSTS", "DATABASE_URL", "REDIS_URL", "DEFAULT_FROM_EMAIL"]
MIN_SECRET_KEY_LENGTH = 50

if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise ImproperlyConfigured(f"Required environment variables are missing or empty: {', '.join(missing_variables)}")

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters; it has {len(SECRET_KEY)}")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

MIDDLEWARE = [*MIDDLEWARE, "django.middleware.csrf.CsrfViewMiddleware", "django.middleware.clickjacking.XFrameOptionsMiddleware"]
CSRF_COOKIE_SECURE = True

SECURE_SSL_REDIRECT = True
# A load balancer probes each process over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if REST_FRAMEWORK["NUM_PROXIES"] else None
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

LOGGING["formatters"]["default"]["class"] = "creasebook.common.log_formatters.RedactingFormatter"
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
