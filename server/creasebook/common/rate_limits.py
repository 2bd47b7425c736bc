"""Sliding-window rate limits, counted atomically in PostgreSQL. DRF's cache throttles let parallel requests through."""

import ipaddress
from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from django.db import transaction
from django.db.models import Count, Min
from django.utils import timezone
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from creasebook.common.locks import acquire_advisory_lock, derive_key
from creasebook.common.models import RateLimitEvent


class RateLimit:
    """The limit `settings.RATE_LIMITS[scope]` for one `subject`: a user id, an email address or a client IP."""

    def __init__(self, scope: str, subject: str) -> None:
        self.max_count, self.window = settings.RATE_LIMITS[scope]
        self.key = derive_key(scope, subject)

    def require_capacity(self) -> None:
        """Raise Throttled if the limit is reached. Call it in a transaction: other callers wait until that one ends."""
        acquire_advisory_lock(self.key)
        now = timezone.now()
        events = RateLimitEvent.objects.filter(key=self.key, expires_at__gt=now)
        usage = events.aggregate(event_count=Count("id"), first_expiry=Min("expires_at"))
        if usage["event_count"] >= self.max_count:
            raise Throttled(wait=(usage["first_expiry"] - now).total_seconds())

    def record_event(self) -> None:
        RateLimitEvent.objects.create(key=self.key, expires_at=timezone.now() + self.window)

    @transaction.atomic
    def consume_capacity(self) -> None:
        self.require_capacity()
        self.record_event()


@contextmanager
def limit_failures(limits: list[RateLimit], *error_types: type[Exception]) -> Iterator[None]:
    """Run the block in a transaction if all `limits` have capacity.

    An error of `error_types` counts against each limit, and is raised again after the transaction has committed.
    """
    failure = None
    with transaction.atomic(durable=True):
        for limit in limits:
            limit.require_capacity()
        try:
            yield
        except error_types as error:
            failure = error
            for limit in limits:
                limit.record_event()
    if failure:
        raise failure


def get_client_ip(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 /64 network. Only the last `NUM_PROXIES` forwarded addresses are trusted."""
    try:
        address = ipaddress.ip_address(BaseThrottle().get_ident(request))
    except ValueError:
        return "unknown"
    if isinstance(address, ipaddress.IPv4Address):
        return str(address)
    return str(address.ipv4_mapped or ipaddress.IPv6Network((int(address), 64), strict=False))
