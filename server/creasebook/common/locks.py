from django.db import connection
from django.utils.crypto import salted_hmac


def derive_key(scope: str, subject: str) -> int:
    """Return a signed 64-bit keyed hash of `subject` within `scope`."""
    return int.from_bytes(salted_hmac(scope, subject, algorithm="sha256").digest()[:8], signed=True)


def acquire_advisory_lock(key: int) -> None:
    """Hold PostgreSQL's advisory lock on `key` until the current transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [key])
