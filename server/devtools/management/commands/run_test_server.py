import signal
import sys
from argparse import ArgumentParser
from typing import Any

import uvicorn
from django.core.management.base import BaseCommand

from devtools.databases import use_temporary_database


class Command(BaseCommand):
    help = "Serve the API on loopback from a fresh database, and drop that database on SIGTERM or SIGINT."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--port", type=int, required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        # uvicorn raises the signal again after its shutdown, and SIGTERM's default action would skip the cleanup.
        signal.signal(signal.SIGTERM, lambda *_: sys.exit())
        with use_temporary_database(f"test_{options['port']}"):
            uvicorn.run("config.asgi:application", port=options["port"], lifespan="off", log_level="warning")
