import signal
import sys
from argparse import ArgumentParser
from typing import Any, cast

import uvicorn
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connections
from django.db.backends.postgresql.base import DatabaseWrapper

from creasebook.common.databases import DatabaseUnreachableError, create_database_if_missing, drop_database


class Command(BaseCommand):
    help = "Serve the API on loopback from a fresh database, and drop that database on SIGTERM or SIGINT."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--port", type=int, required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        connection = cast(DatabaseWrapper, connections["default"])
        database_name = f"{connection.settings_dict['NAME']}_test_{options['port']}"
        connection.settings_dict["NAME"] = database_name
        try:
            drop_database(database_name)
        except DatabaseUnreachableError as error:
            raise CommandError(error) from error

        # uvicorn raises the signal again after its shutdown, and SIGTERM's default action would skip the `finally` block.
        signal.signal(signal.SIGTERM, lambda *_: sys.exit())
        try:
            create_database_if_missing(database_name)
            call_command("migrate", verbosity=0)
            connection.close()
            uvicorn.run("config.asgi:application", port=options["port"], lifespan="off", log_level="warning")
        finally:
            connection.close_pool()
            drop_database(database_name)
