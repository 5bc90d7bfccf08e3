"""Fixed-window rate limits that all API processes share through PostgreSQL."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import text
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.errors import RateLimitedError
from wishfall.rate_limits.models import RateLimitWindow
from wishfall.tokens import hash_token

# SQLAlchemy does not cache an `ON CONFLICT` construct, and would compile it for every attempt.
_COUNT_ATTEMPT = text("""
    INSERT INTO rate_limit_windows AS stored (key_hash, attempt_count, expires_at)
    VALUES (:key_hash, 1, :window_end)
    ON CONFLICT (key_hash) DO UPDATE SET
        attempt_count = CASE WHEN stored.expires_at > :now THEN stored.attempt_count + 1 ELSE 1 END,
        expires_at = CASE WHEN stored.expires_at > :now THEN stored.expires_at ELSE :window_end END
    RETURNING attempt_count, expires_at
""")


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def hash_key(self, subject: object) -> str:
        return hash_token(f"{self.name}:{subject}")


def get_address_key(host: str) -> str:
    """An IPv6 subscriber controls a whole /64 network, which therefore counts as one address."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def get_client_address(connection: HTTPConnection) -> str:
    return get_address_key(connection.client.host) if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    """Count one attempt by `subject`, and raise `RateLimitedError` past `limit.max_attempts`.

    Commits `session`, so that the attempt counts even if the request fails later. Call it before
    the request's own writes.
    """
    now = get_now()
    parameters = {"key_hash": limit.hash_key(subject), "now": now, "window_end": now + limit.window}
    connection = await session.connection()
    result = await connection.execute(_COUNT_ATTEMPT, parameters)
    window = result.one()
    await session.commit()
    if window.attempt_count > limit.max_attempts:
        raise RateLimitedError(
            f"Rate limit {limit.name} allows {limit.max_attempts} attempts per {limit.window}.",
            headers={"Retry-After": str(math.ceil((window.expires_at - now).total_seconds()))},
        )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    key_hash = limit.hash_key(subject)
    await session.exec(delete(RateLimitWindow).where(col(RateLimitWindow.key_hash) == key_hash))
