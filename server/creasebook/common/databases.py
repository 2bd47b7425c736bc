"""Creates and drops databases on DATABASE_URL's server. It bypasses the pool, so a connection failure is immediate."""

from typing import Any

import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


class DatabaseUnreachableError(CommandError):
    """A CommandError, so that manage.py prints its message without a traceback."""


def connect_to_server() -> psycopg.Connection[Any]:
    """Connect to the server's `postgres` database, or raise DatabaseUnreachableError with a one-line message."""
    parameters = connection.get_connection_params()
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host', 'localhost')}:{parameters.get('port', 5432)}"
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise DatabaseUnreachableError(
            f"Cannot connect to PostgreSQL at {address} ({reason}). Start it, or set DATABASE_URL."
        ) from error


def has_database(database_name: str) -> bool:
    with connect_to_server() as server:
        return server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone() is not None


def create_database_if_missing(database_name: str) -> None:
    if not has_database(database_name):
        with connect_to_server() as server:
            server.execute(sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(sql.Identifier(database_name)))


def drop_database(database_name: str) -> None:
    with connect_to_server() as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(database_name)))
