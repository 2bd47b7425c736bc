import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs each exception's type and stack without its message, which can quote a database row or a request value."""

    def formatException(self, exception_info: Any) -> str:  # noqa: N802 (overrides logging.Formatter)
        return _format_without_message(traceback.TracebackException(*exception_info))


def _format_without_message(exception: traceback.TracebackException) -> str:
    text = f"{''.join(exception.stack.format())}{exception.exc_type.__module__}.{exception.exc_type.__qualname__}"
    cause = exception.__cause__ or exception.__context__
    return f"{_format_without_message(cause)}\n{text}" if cause else text
