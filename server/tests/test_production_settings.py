import secrets
import subprocess
import sys

from django.conf import settings

from config import celery_app

ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost/unused",
    "DEFAULT_FROM_EMAIL": "no-reply@example.com",
}


def run_command(*arguments, **overrides):
    """Run manage.py with the production settings. No command here connects to PostgreSQL, Redis or a vendor."""
    command = [sys.executable, "manage.py", *arguments, "--settings=config.settings.production"]
    return subprocess.run(command, cwd=settings.BASE_DIR, env={**ENVIRONMENT, **overrides}, capture_output=True, text=True)


def run_script(script, **overrides):
    return run_command("shell", "--no-imports", "--verbosity=0", "--command", script, **overrides)


def test_deployment_check_finds_no_issue():
    result = run_command("check", "--deploy", "--fail-level=WARNING")

    assert result.returncode == 0, result.stderr


def test_startup_names_every_missing_variable():
    result = run_command("check", **dict.fromkeys(ENVIRONMENT, ""))

    assert result.returncode == 1
    assert "missing or empty: SECRET_KEY, ALLOWED_HOSTS, DATABASE_URL, REDIS_URL, DEFAULT_FROM_EMAIL" in result.stderr


def test_startup_refuses_a_short_secret_key():
    result = run_command("check", SECRET_KEY="x" * 49)

    assert result.returncode == 1
    assert "SECRET_KEY must have at least 50 characters" in result.stderr


def test_asgi_application_defaults_to_the_production_settings():
    result = subprocess.run(
        [sys.executable, "-c", "import config.asgi"], cwd=settings.BASE_DIR, env={}, capture_output=True, text=True
    )

    assert "Required environment variables are missing" in result.stderr


def test_mail_backend_comes_from_the_environment():
    result = run_script(
        "from django.core.mail import get_connection; print(get_connection().server_token)",
        EMAIL_BACKEND="anymail.backends.postmark.EmailBackend",
        ANYMAIL='{"POSTMARK_SERVER_TOKEN": "unused-token"}',
    )

    assert result.stdout == "unused-token\n"


def test_storage_backend_comes_from_the_environment():
    result = run_script(
        "from django.core.files.storage import default_storage; print(default_storage.bucket_name)",
        STORAGE_BACKEND="storages.backends.s3.S3Storage",
        STORAGE_OPTIONS='{"bucket_name": "unused-bucket"}',
    )

    assert result.stdout == "unused-bucket\n"


def test_logged_exception_has_its_types_and_no_message():
    script = """
import logging
error = RuntimeError("Failing row contains (Demo Goalie)")
error.__cause__ = KeyError("Demo Goalie")
logging.getLogger("django.request").error("Internal Server Error: /me", exc_info=error)
"""

    assert run_script(script).stderr.endswith("Internal Server Error: /me\nbuiltins.KeyError\nbuiltins.RuntimeError\n")


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in celery_app.conf.beat_schedule.values()} <= celery_app.tasks.keys()
