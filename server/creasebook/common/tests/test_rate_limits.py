from datetime import timedelta

import pytest
from rest_framework.exceptions import Throttled

from creasebook.common.models import RateLimitEvent
from creasebook.common.rate_limits import RateLimit, get_client_ip
from creasebook.common.tasks import delete_expired_rate_limit_events


@pytest.fixture
def exhausted_limit(db, settings, frozen_clock):
    settings.RATE_LIMITS = {"attempts": (1, timedelta(hours=1))}
    limit = RateLimit("attempts", "first subject")
    limit.consume_capacity()
    return limit


def test_exhausted_limit_reports_the_remaining_wait(exhausted_limit, frozen_clock):
    frozen_clock.shift(timedelta(minutes=45))

    with pytest.raises(Throttled) as error:
        exhausted_limit.consume_capacity()

    assert error.value.wait == 900


def test_capacity_returns_after_the_window(exhausted_limit, frozen_clock):
    frozen_clock.shift(timedelta(hours=1))

    exhausted_limit.consume_capacity()

    assert RateLimitEvent.objects.count() == 2


def test_cleanup_keeps_events_that_still_count(exhausted_limit, frozen_clock):
    frozen_clock.shift(timedelta(minutes=30))
    other_limit = RateLimit("attempts", "second subject")
    other_limit.consume_capacity()
    frozen_clock.shift(timedelta(minutes=30))

    delete_expired_rate_limit_events()

    assert RateLimitEvent.objects.get().key == other_limit.key


@pytest.mark.parametrize(
    ("address", "expected_ip"),
    [("192.0.2.7", "192.0.2.7"), ("::ffff:192.0.2.7", "192.0.2.7"), ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"), ("", "unknown")],
)
def test_client_ip_is_an_ipv4_address_or_an_ipv6_network(rf, address, expected_ip):
    assert get_client_ip(rf.get("/", REMOTE_ADDR=address)) == expected_ip


@pytest.mark.parametrize(("proxy_count", "expected_ip"), [(0, "192.0.2.3"), (1, "192.0.2.2")])
def test_forwarded_address_is_trusted_only_from_configured_proxies(rf, settings, proxy_count, expected_ip):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = rf.get("/", REMOTE_ADDR="192.0.2.3", headers={"X-Forwarded-For": "192.0.2.1, 192.0.2.2"})

    assert get_client_ip(request) == expected_ip
