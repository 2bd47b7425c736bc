"""Server and worker processes on loopback, for benchmarks and infrastructure tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {WAIT_TIMEOUT_SECONDS} seconds waiting until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_module(arguments: list[str], **environment: str) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <arguments>` on this process's database, and kill it on exit. `environment` overrides variables."""
    default_environment = {
        "DJANGO_SETTINGS_MODULE": "config.settings.development",
        "DATABASE_URL": urlsplit(settings.DATABASE_URL)._replace(path=f"/{connection.settings_dict['NAME']}").geturl(),
    }
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env={**os.environ, **default_environment, **environment}) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_api_server(**environment: str) -> Iterator[str]:
    """Run one uvicorn process on a free port, and yield its base URL once it accepts connections."""
    port = find_free_port()
    with run_module(
        ["uvicorn", "config.asgi:application", f"--port={port}", "--lifespan=off", "--log-level=warning"], **environment
    ):
        wait_for_port(port)
        yield f"http://127.0.0.1:{port}"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_for_port(port: int) -> None:
    wait_until(lambda: _is_port_open(port), f"port {port} accepts connections")


def _is_port_open(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0
