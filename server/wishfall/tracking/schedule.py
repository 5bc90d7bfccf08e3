"""When a URL is checked next. A day is a UTC calendar day."""

import zlib
from datetime import UTC, datetime, time, timedelta

# Checks are spread over the first half of the day, which leaves the second half for retries.
DAILY_WINDOW_SECONDS = 12 * 60 * 60
RETRY_DELAYS = (timedelta(minutes=15), timedelta(hours=1), timedelta(hours=4))
MAX_FAILED_DAY_COUNT = 7


def is_same_day(earlier: datetime | None, now: datetime) -> bool:
    return earlier is not None and earlier.astimezone(UTC).date() == now.astimezone(UTC).date()


def get_next_daily_check(url: str, now: datetime) -> datetime:
    """The time of day depends only on `url`, so all its savers become due together."""
    tomorrow = now.astimezone(UTC).date() + timedelta(days=1)
    offset = timedelta(seconds=zlib.crc32(url.encode()) % DAILY_WINDOW_SECONDS)
    return datetime.combine(tomorrow, time.min, UTC) + offset


def get_next_retry(url: str, failed_check_count: int, now: datetime) -> datetime:
    """Back off after consecutive failures, but never past the next daily check."""
    next_daily_check = get_next_daily_check(url, now)
    if failed_check_count > len(RETRY_DELAYS):
        return next_daily_check
    return min(now + RETRY_DELAYS[failed_check_count - 1], next_daily_check)
