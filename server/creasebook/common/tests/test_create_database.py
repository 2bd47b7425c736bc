import socket

import pytest
from django.core.management import CommandError, call_command
from django.db import connection

from creasebook.common.databases import drop_database, has_database


@pytest.fixture
def missing_database_name(monkeypatch):
    database_name = f"{connection.settings_dict['NAME']}_created"
    monkeypatch.setitem(connection.settings_dict, "NAME", database_name)
    yield database_name
    drop_database(database_name)


@pytest.mark.parametrize("run_count", [1, 2])
def test_database_exists_after_the_command(missing_database_name, run_count):
    for _ in range(run_count):
        call_command("create_database")

    assert has_database(missing_database_name)


def test_unreachable_server_is_reported_in_one_line_with_its_address(monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        host, port = closed_socket.getsockname()
        monkeypatch.setitem(connection.settings_dict, "HOST", host)
        monkeypatch.setitem(connection.settings_dict, "PORT", port)

        with pytest.raises(CommandError, match=rf"^Cannot connect to PostgreSQL at 127.0.0.1:{port} .* DATABASE_URL\.$"):
            call_command("create_database")
