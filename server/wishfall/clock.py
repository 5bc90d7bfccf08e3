"""The current time. A day is a UTC calendar day throughout the server."""

from datetime import UTC, date, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_now().date()
