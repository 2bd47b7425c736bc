from datetime import datetime

from django.utils import timezone


def get_current_time() -> datetime:
    """Return the current UTC time, truncated to the API's millisecond precision."""
    now = timezone.now()
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def format_time(value: datetime) -> str:
    """Format the UTC time `value` as JavaScript's `toISOString` does, so that clients can compare times as strings."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")
