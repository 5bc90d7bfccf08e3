import asyncio
from datetime import timedelta

import pytest
import time_machine

from wishfall.clock import get_now
from wishfall.errors import RateLimitedError
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit, get_address_key

LIMIT = RateLimit("example", 2, timedelta(minutes=1))


@pytest.fixture
def is_allowed(context):
    async def attempt(subject="ola"):
        async with context.create_session() as session:
            try:
                await enforce_rate_limit(session, LIMIT, subject)
            except RateLimitedError:
                return False
            return True

    return attempt


async def test_concurrent_attempts_do_not_exceed_the_limit(is_allowed):
    outcomes = await asyncio.gather(*(is_allowed() for _ in range(10)))

    assert outcomes.count(True) == 2


async def test_subjects_are_counted_separately(is_allowed):
    outcomes = [await is_allowed(subject) for subject in ("ola", "ola", "ola", "jan")]

    assert outcomes == [True, True, False, True]


async def test_count_restarts_after_the_window(is_allowed):
    for _ in range(3):
        await is_allowed()

    with time_machine.travel(get_now() + LIMIT.window):
        assert [await is_allowed() for _ in range(3)] == [True, True, False]


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_network_counts_as_one_address(host, expected_key):
    assert get_address_key(host) == expected_key
