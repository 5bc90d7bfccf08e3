"""Reads product pages at a rate that a store can accept. Nothing here uses the database."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.fetcher import Fetcher
from wishfall.capture.pages import fetch_product_page
from wishfall.capture.redirects import is_same_product
from wishfall.clock import get_now
from wishfall.tracking.leases import LEASE_DURATION, DueUrl
from wishfall.tracking.observations import PriceObservation, create_observation, is_large_change

logger = logging.getLogger(__name__)

MAX_CONCURRENT_REQUESTS = 2
# For HTTP 429 without a Retry-After header.
DEFAULT_PAUSE = timedelta(minutes=15)
# Leaves time to record the results before the lease expires.
READING_TIMEOUT = LEASE_DURATION - timedelta(minutes=1)


@dataclass(frozen=True)
class CheckResult:
    """`observation` is None for a failed check."""

    url: str
    observation: PriceObservation | None
    checked_at: datetime


def get_requested_pause(error: FetchError) -> timedelta | None:
    if error.reason is FetchFailure.RATE_LIMITED:
        return error.retry_after or DEFAULT_PAUSE
    return error.retry_after or None


class StoreReader:
    """Reads pages of one store. `requested_pause` is set once the store asks us to stop."""

    def __init__(self, fetcher: Fetcher, request_interval_seconds: float) -> None:
        self.requested_pause: timedelta | None = None
        self._fetcher = fetcher
        self._request_interval_seconds = request_interval_seconds
        self._next_request_time = 0.0

    async def check_urls(self, due_urls: list[DueUrl]) -> list[CheckResult]:
        """A URL that a pause or the timeout leaves unread has no result, and stays due."""
        results: list[CheckResult] = []
        remaining_urls = iter(due_urls)
        with suppress(TimeoutError):
            async with (
                asyncio.timeout(READING_TIMEOUT.total_seconds()),
                asyncio.TaskGroup() as tasks,
            ):
                for _ in range(MAX_CONCURRENT_REQUESTS):
                    tasks.create_task(self._check_remaining_urls(remaining_urls, results))
        # The store's next lease can start at once, and must keep the interval too.
        await self._wait_for_request_slot()
        return results

    async def check_url(self, due_url: DueUrl) -> CheckResult:
        observation = await self._fetch_observation(due_url.url)
        if observation is not None and needs_confirmation(observation, due_url):
            await self._wait_for_request_slot()
            confirmation = await self._fetch_observation(due_url.url)
            if confirmation != observation:
                observation = None
        return CheckResult(due_url.url, observation, get_now())

    async def _check_remaining_urls(
        self, remaining_urls: Iterator[DueUrl], results: list[CheckResult]
    ) -> None:
        for due_url in remaining_urls:
            await self._wait_for_request_slot()
            if self.requested_pause is not None:
                return
            results.append(await self.check_url(due_url))

    async def _wait_for_request_slot(self) -> None:
        now = asyncio.get_running_loop().time()
        request_time = max(self._next_request_time, now)
        self._next_request_time = request_time + self._request_interval_seconds
        await asyncio.sleep(request_time - now)

    async def _fetch_observation(self, url: str) -> PriceObservation | None:
        try:
            page = await fetch_product_page(self._fetcher, url)
        except FetchError as error:
            self.requested_pause = get_requested_pause(error) or self.requested_pause
            return None
        except Exception:
            # A page that triggers a defect must not block the store's other pages every day.
            logger.exception("Reading a product page raised an unexpected error")
            return None
        return create_observation(page.product) if is_same_product(url, page.url) else None


def needs_confirmation(observation: PriceObservation, due_url: DueUrl) -> bool:
    price = observation.price
    return price is not None and any(
        is_large_change(known_price, price) for known_price in due_url.known_prices
    )
