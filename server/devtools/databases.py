from collections.abc import Iterator
from contextlib import contextmanager
from typing import cast

from django.core.management import call_command
from django.db import connections
from django.db.backends.postgresql.base import DatabaseWrapper

from creasebook.common.databases import create_database_if_missing, drop_database


@contextmanager
def use_temporary_database(name_suffix: str) -> Iterator[None]:
    """Point this process at a new, migrated database, and drop it on exit. Enter it before the first query."""
    connection = cast(DatabaseWrapper, connections["default"])
    database_name = f"{connection.settings_dict['NAME']}_{name_suffix}"
    connection.settings_dict["NAME"] = database_name
    # A killed run leaves its database behind.
    drop_database(database_name)
    try:
        create_database_if_missing(database_name)
        call_command("migrate", verbosity=0)
        connection.close()
        yield
    finally:
        connection.close()
        connection.close_pool()
        drop_database(database_name)
