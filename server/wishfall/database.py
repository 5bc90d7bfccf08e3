"""The connection pool."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 20


def build_engine_url(database_url: str) -> URL:
    """Select the psycopg driver for a plain `postgresql://` address."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=10,
        # Replaces connections that a PostgreSQL restart closed before a request uses them.
        pool_pre_ping=True,
        # Statement parameters include slugs and guest names, which must not reach the log.
        hide_parameters=True,
        # Casts from timestamp to date must give the UTC day on every server.
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
    )
