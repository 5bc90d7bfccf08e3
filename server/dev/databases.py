"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
from psycopg import sql

from dev.settings import SERVER_DIRECTORY


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.lstrip("/")


def replace_database_name(database_url: str, name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{name}{query}"


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def close_client_connections(database_url: str) -> None:
    with connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = %s AND backend_type = 'client backend'",
            [get_database_name(database_url)],
        )


def drop_database(database_url: str) -> None:
    # WITH (FORCE) would fail on an autovacuum worker, which only a superuser can terminate.
    close_client_connections(database_url)
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        check=True,
    )


@contextmanager
def open_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the address of a new, migrated database on the server of `TEST_DATABASE_URL`."""
    server_url = os.environ.get("TEST_DATABASE_URL", "postgresql:///postgres")
    database_url = replace_database_name(server_url, f"{name_prefix}_{uuid4().hex[:8]}")
    create_database_if_missing(database_url)
    try:
        run_alembic(database_url, "upgrade", "head")
        yield database_url
    finally:
        drop_database(database_url)
