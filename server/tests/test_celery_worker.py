"""A server process queues tasks in Redis, and a separate worker process runs them."""

from zipfile import ZipFile

import pytest
from channels.db import database_sync_to_async

from creasebook.accounts.tests.mail import extract_code
from creasebook.exports.models import Export
from creasebook.games.tests.payloads import build_season
from devtools.api_client import create_account
from devtools.processes import run_api_server, run_module, wait_until

EMAIL = "parent@example.com"
WORKER_ARGUMENTS = ["celery", "--app=config", "worker", "--pool=solo", "--loglevel=INFO", "--without-mingle", "--without-gossip"]

pytestmark = [pytest.mark.infrastructure, pytest.mark.django_db(transaction=True)]


@pytest.fixture
def mail_directory(tmp_path):
    return tmp_path / "mail"


@pytest.fixture
def worker_log(tmp_path):
    return tmp_path / "worker.log"


@pytest.fixture
async def owner(redis_url, http_session, mail_directory, storage_directory, worker_log):
    # Only the worker knows these directories, so a file in one of them is the worker's.
    worker_environment = {
        "EMAIL_BACKEND": "django.core.mail.backends.filebased.EmailBackend",
        "EMAIL_FILE_PATH": str(mail_directory),
        "STORAGE_DIRECTORY": str(storage_directory),
    }
    with (
        run_module([*WORKER_ARGUMENTS, f"--logfile={worker_log}"], REDIS_URL=redis_url, **worker_environment),
        run_api_server(REDIS_URL=redis_url) as server_url,
    ):
        yield await create_account(http_session, server_url, "goaltender")


async def request_email_code(owner, mail_directory):
    def read_mail():
        return "".join(path.read_text() for path in mail_directory.glob("*"))

    await owner.request_json("POST", "/me/email", {"email": EMAIL})
    wait_until(read_mail, "the worker has written the mail")
    return extract_code(read_mail())


async def test_worker_mails_a_valid_code(owner, mail_directory):
    code = await request_email_code(owner, mail_directory)

    user = await owner.request_json("POST", "/me/email/verify", {"code": code})

    assert user["email"] == EMAIL


async def test_worker_logs_neither_the_code_nor_the_address(owner, mail_directory, worker_log):
    code = await request_email_code(owner, mail_directory)

    wait_until(lambda: "succeeded" in worker_log.read_text(), "the worker has logged the task")

    assert code not in worker_log.read_text()
    assert EMAIL not in worker_log.read_text()


async def test_worker_builds_an_export(owner, storage_directory):
    await owner.request_json("POST", "/sync", {"seasons": [build_season(name="Été 2026")]})

    await owner.request_json("POST", "/exports")

    await database_sync_to_async(wait_until)(Export.objects.filter(status="ready").exists, "the export is ready")
    [archive_path] = storage_directory.rglob("*.zip")
    with ZipFile(archive_path) as archive:
        assert "Été 2026" in archive.read("seasons.csv").decode()
