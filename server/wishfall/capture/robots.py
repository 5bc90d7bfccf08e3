"""robots.txt rules as RFC 9309 defines them. `urllib.robotparser` ignores wildcards."""

import asyncio
import re
import string
import time
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Iterator
from dataclasses import dataclass, field
from urllib.parse import quote, unquote
from weakref import WeakValueDictionary

CACHE_TTL_SECONDS = 60 * 60
# Users choose the origins, and the rules of one file can take megabytes.
MAX_CACHE_BYTES = 32 * 1024 * 1024

_OBJECT_OVERHEAD_BYTES = 250
_PERCENT_ESCAPE = re.compile(r"%[0-9a-fA-F]{2}")
_PRODUCT_TOKEN = re.compile(r"[a-z_-]+|\*")
_UNRESERVED_CHARACTERS = frozenset(string.ascii_letters + string.digits + "-._~")


@dataclass(frozen=True)
class RobotsRule:
    pattern: str
    is_allowed: bool


@dataclass(frozen=True)
class RobotsPolicy:
    rules: tuple[RobotsRule, ...] = ()

    def allows_path(self, path: str) -> bool:
        """`path` includes the query. The longest matching pattern decides; Allow wins a tie."""
        path = _normalize_escapes(path)
        matches = (
            (len(rule.pattern), rule.is_allowed)
            for rule in self.rules
            if _matches_pattern(rule.pattern, path)
        )
        _, is_allowed = max(matches, default=(0, True))
        return is_allowed


@dataclass
class _Group:
    product_tokens: set[str] = field(default_factory=set)
    rules: list[RobotsRule] = field(default_factory=list)


def parse_robots(text: str, product_token: str) -> RobotsPolicy:
    """Merge the groups that name `product_token`, or the `*` groups when none does."""
    groups = _parse_groups(text)
    named_groups = [group for group in groups if product_token.lower() in group.product_tokens]
    selected_groups = named_groups or [group for group in groups if "*" in group.product_tokens]
    return RobotsPolicy(
        tuple(rule for group in selected_groups for rule in group.rules if rule.pattern)
    )


def _parse_groups(text: str) -> list[_Group]:
    groups = [_Group()]
    for key, value in _parse_records(text):
        if key == "user-agent":
            if groups[-1].rules:
                groups.append(_Group())
            if match := _PRODUCT_TOKEN.match(value.lower()):
                groups[-1].product_tokens.add(match.group())
        elif key in ("allow", "disallow"):
            groups[-1].rules.append(RobotsRule(_normalize_escapes(value), key == "allow"))
    return groups


def _parse_records(text: str) -> Iterator[tuple[str, str]]:
    for line in text.splitlines():
        key, _, value = line.partition("#")[0].partition(":")
        yield key.strip().lower(), value.strip()


def _normalize_escapes(path: str) -> str:
    def normalize_escape(match: re.Match[str]) -> str:
        character = unquote(match.group())
        return character if character in _UNRESERVED_CHARACTERS else match.group().upper()

    return _PERCENT_ESCAPE.sub(normalize_escape, quote(path, safe=string.punctuation))


def _matches_pattern(pattern: str, path: str) -> bool:
    # A regular expression would backtrack exponentially on a pattern with many wildcards.
    if pattern.endswith("$"):
        path += "$"
    else:
        pattern += "*"
    prefix, *segments = pattern.split("*")
    if not segments:
        return path == prefix
    if not path.startswith(prefix):
        return False
    *middle_segments, suffix = segments
    offset = len(prefix)
    for segment in middle_segments:
        index = path.find(segment, offset)
        if index < 0:
            return False
        offset = index + len(segment)
    return path.endswith(suffix, offset)


@dataclass(frozen=True)
class _CacheEntry:
    policy: RobotsPolicy
    expires_at: float
    byte_count: int


class RobotsCache:
    """Policies by origin. Concurrent requests for one origin share a single download."""

    def __init__(self, load_policy: Callable[[str], Awaitable[RobotsPolicy]]) -> None:
        self._load_policy = load_policy
        self._entries: OrderedDict[str, _CacheEntry] = OrderedDict()
        self._byte_count = 0
        self._locks: WeakValueDictionary[str, asyncio.Lock] = WeakValueDictionary()

    async def get_policy(self, origin: str) -> RobotsPolicy:
        async with self._locks.setdefault(origin, asyncio.Lock()):
            entry = self._entries.get(origin)
            if entry and entry.expires_at > time.time():
                return entry.policy
            policy = await self._load_policy(origin)
            self._store_policy(origin, policy)
            return policy

    def _store_policy(self, origin: str, policy: RobotsPolicy) -> None:
        """Evicts the oldest entries once the estimated size exceeds `MAX_CACHE_BYTES`."""
        if expired_entry := self._entries.pop(origin, None):
            self._byte_count -= expired_entry.byte_count
        texts = (origin, *(rule.pattern for rule in policy.rules))
        byte_count = sum(len(text) + _OBJECT_OVERHEAD_BYTES for text in texts)
        self._entries[origin] = _CacheEntry(policy, time.time() + CACHE_TTL_SECONDS, byte_count)
        self._byte_count += byte_count
        while self._byte_count > MAX_CACHE_BYTES:
            _, evicted_entry = self._entries.popitem(last=False)
            self._byte_count -= evicted_entry.byte_count
