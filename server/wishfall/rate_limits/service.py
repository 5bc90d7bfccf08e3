"""Fixed-window rate limits that all API processes share through PostgreSQL."""

import math
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.errors import RateLimitedError
from wishfall.rate_limits.models import RateLimitWindow
from wishfall.tokens import hash_token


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
    window_end = now + limit.window
    attempt_count, expires_at = col(RateLimitWindow.attempt_count), col(RateLimitWindow.expires_at)
    result = await session.exec(
        insert(RateLimitWindow)
        .values(key_hash=limit.hash_key(subject), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case((expires_at <= now, 1), else_=attempt_count + 1),
                "expires_at": case((expires_at <= now, window_end), else_=expires_at),
            },
        )
        .returning(attempt_count, expires_at)
    )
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
