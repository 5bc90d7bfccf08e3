import asyncio
from datetime import timedelta

import pytest
import time_machine

from wishfall.capture.robots import (
    CACHE_TTL_SECONDS,
    MAX_CACHE_BYTES,
    RobotsCache,
    RobotsPolicy,
    RobotsRule,
    parse_robots,
)


def is_allowed(text, path):
    return parse_robots(text, "WishfallBot").allows_path(path)


@pytest.mark.parametrize(
    ("pattern", "path", "expected_match"),
    [
        ("/cart", "/cart/items", True),
        ("/cart", "/Cart", False),
        ("/cart", "/my/cart", False),
        ("/*?sort=", "/shoes?sort=price", True),
        ("/*?sort=", "/shoes?size=42", False),
        ("/*.json$", "/products.json", True),
        ("/*.json$", "/products.json?page=2", False),
        ("/sale$", "/sale", True),
        ("/sale$", "/sale/shoes", False),
        ("/a*ab$", "/ab", False),
        ("/a*b*c", "/a-c-b", False),
        ("/żółw", "/%C5%BC%C3%B3%C5%82w", True),
        ("/%7euser", "/~user", True),
        ("/a%2Fb", "/a/b", False),
        ("", "/anything", False),
        ("/" + "*a" * 200 + "b", "/" + "a" * 2000, False),
    ],
)
def test_pattern_matching(pattern, path, expected_match):
    assert is_allowed(f"User-agent: *\nDisallow: {pattern}", path) is not expected_match


def test_longest_pattern_decides():
    text = "User-agent: *\nDisallow: /shop\nAllow: /shop/products\nDisallow: /shop/products/x"

    assert is_allowed(text, "/shop/products/1")
    assert not is_allowed(text, "/shop/products/x1")


def test_allow_wins_a_tie():
    assert is_allowed("User-agent: *\nDisallow: /shop\nAllow: /shop", "/shop")


def test_named_group_replaces_the_wildcard_group():
    text = "User-agent: *\nDisallow: /\n\nUser-agent: wishfallbot/1.0\nDisallow:"

    assert is_allowed(text, "/products/1")


def test_groups_with_the_same_token_are_merged():
    text = (
        "User-agent: *\nDisallow: /a\nUser-agent: Other\nDisallow: /b\nUser-agent: *\nDisallow: /c"
    )

    assert [is_allowed(text, path) for path in ("/a", "/b", "/c")] == [False, True, False]


def test_consecutive_user_agent_lines_share_their_rules():
    assert not is_allowed("user-agent: WishfallBot\r\nUSER-AGENT: Other\r\nDisallow: / # all", "/a")


def test_rules_before_any_user_agent_are_ignored():
    assert is_allowed("Disallow: /\nUser-agent: *\nDisallow: /cart", "/products/1")


class RecordingLoader:
    def __init__(self, *rules):
        self.policy = RobotsPolicy(rules)
        self.origins = []

    async def __call__(self, origin):
        self.origins.append(origin)
        await asyncio.sleep(0)
        return self.policy


async def test_concurrent_requests_share_one_download():
    loader = RecordingLoader()
    cache = RobotsCache(loader)

    await asyncio.gather(*(cache.get_policy("https://store.test") for _ in range(10)))

    assert loader.origins == ["https://store.test"]


async def test_expired_policy_is_downloaded_again():
    loader = RecordingLoader()
    cache = RobotsCache(loader)

    with time_machine.travel(0, tick=False) as clock:
        await cache.get_policy("https://store.test")
        clock.shift(timedelta(seconds=CACHE_TTL_SECONDS))
        await cache.get_policy("https://store.test")

    assert loader.origins == ["https://store.test"] * 2


async def test_oldest_policy_is_evicted_past_the_size_limit():
    loader = RecordingLoader(RobotsRule("/" * (MAX_CACHE_BYTES // 3), is_allowed=False))
    cache = RobotsCache(loader)

    for origin in ("a", "b", "c", "b", "a"):
        await cache.get_policy(origin)

    assert loader.origins == ["a", "b", "c", "a"]
