import signal

import pytest
from django.db import connection

from creasebook.common.databases import has_database
from devtools.processes import WAIT_TIMEOUT_SECONDS, find_free_port, run_module, wait_for_port


@pytest.mark.parametrize("stop_signal", [signal.SIGTERM, signal.SIGINT], ids=["SIGTERM", "SIGINT"])
def test_stopped_server_drops_its_database(stop_signal):
    port = find_free_port()
    database_name = f"{connection.settings_dict['NAME']}_test_{port}"
    with run_module(["manage", "run_test_server", f"--port={port}"]) as server:
        wait_for_port(port)
        assert has_database(database_name)

        server.send_signal(stop_signal)
        server.wait(WAIT_TIMEOUT_SECONDS)

    assert not has_database(database_name)
