from config.settings.base import *

SECRET_KEY = "insecure-secret-key-for-development-only"

# A phone on the same network reaches the server by the computer's IP address.
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "devtools"]

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

EMAIL_BACKEND = env.str("EMAIL_BACKEND", default="django.core.mail.backends.console.EmailBackend")
EMAIL_FILE_PATH = env.str("EMAIL_FILE_PATH", default=None)
DEFAULT_FROM_EMAIL = "Creasebook <no-reply@localhost>"

# Test suites and the demo seed send every request from one IP address.
RATE_LIMITS = {
    scope: (1_000_000 if scope.endswith("_per_ip") else max_count, window) for scope, (max_count, window) in RATE_LIMITS.items()
}
