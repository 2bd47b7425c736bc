from collections.abc import Awaitable, Callable

from asgiref.typing import ASGIReceiveCallable, ASGIReceiveEvent, ASGISendCallable, HTTPScope
from django.conf import settings


class BoundedBodyMiddleware:
    """Buffers a request body, truncated to one byte over the limit, and sets its Content-Length.

    Django would spool a body of any size to disk before the parser refuses it, and DRF reads a chunked body as empty.
    """

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable) -> None:
        body = await _read_bounded_body(receive)
        if body is None:
            return
        pending_events: list[ASGIReceiveEvent] = [{"type": "http.request", "body": body, "more_body": False}]

        async def receive_buffered_event() -> ASGIReceiveEvent:
            return pending_events.pop() if pending_events else await receive()

        headers = [(name, value) for name, value in scope["headers"] if name != b"content-length"]
        headers.append((b"content-length", str(len(body)).encode()))
        await self.application({**scope, "headers": headers}, receive_buffered_event, send)


async def _read_bounded_body(receive: ASGIReceiveCallable) -> bytes | None:
    """Return the body, or None if the client disconnects. The excess is read and discarded, so the client can receive the 413."""
    body = bytearray()
    while True:
        event = await receive()
        if event["type"] != "http.request":
            return None
        body += event.get("body", b"")[: settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1 - len(body)]
        if not event.get("more_body"):
            return bytes(body)
