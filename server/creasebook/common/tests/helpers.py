from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def get_error(response):
    """Return the status and the `code` of an error response."""
    return response.status_code, response.json()["code"]


def get_invalid_fields(response):
    assert get_error(response) == (400, "validation_failed")
    return sorted(response.json()["fields"])


def get_sorted_statuses(responses):
    return sorted(response.status_code for response in responses)


def run_in_parallel(function, arguments):
    """Call `function` with each of `arguments` at once, each call on its own thread and database connection."""
    barrier = Barrier(len(arguments))

    def run_call(argument):
        barrier.wait()
        try:
            return function(argument)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(run_call, arguments))
