import os

import pytest
from aiohttp import ClientSession, ClientTimeout


@pytest.fixture
def redis_url():
    return os.environ.get("TEST_REDIS_URL") or pytest.fail("TEST_REDIS_URL must name a Redis instance that only the tests use.")


@pytest.fixture
async def http_session():
    async with ClientSession(timeout=ClientTimeout(total=30)) as session:
        yield session
