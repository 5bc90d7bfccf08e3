"""Starts tracking an item: when it is saved, or when its owner asks for another attempt."""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.capture.fetcher import Fetcher
from wishfall.clock import get_now
from wishfall.items.models import Item
from wishfall.rate_limits.service import RateLimit
from wishfall.stores.models import Store
from wishfall.tracking.errors import (
    CurrencyMismatchError,
    PriceUnavailableError,
    StoreNotTrackableError,
)
from wishfall.tracking.item_updates import (
    apply_observation,
    clear_incomparable_prices,
    has_typed_price,
)
from wishfall.tracking.leases import DueUrl
from wishfall.tracking.observations import PriceObservation
from wishfall.tracking.reading import CheckResult, StoreReader
from wishfall.tracking.recording import CheckRecorder

MANUAL_CHECK_LIMIT = RateLimit("manual_check", max_attempts=20, window=timedelta(hours=1))
# The app abandons a request after 15 seconds, and a large change takes two fetches.
MANUAL_CHECK_TIMEOUT_SECONDS = 13


async def start_tracking(session: AsyncSession, item: Item, observation: PriceObservation) -> None:
    """Record the first observation of a new item in `session` and schedule its daily check."""
    clear_incomparable_prices(item, observation)
    if first_point := apply_observation(item, observation, get_now()):
        # Without ORM relationships, one flush does not order the item's row before the point's.
        await session.flush()
        session.add(first_point)


async def read_item_page(fetcher: Fetcher, item: Item, store: Store) -> CheckResult:
    if not store.price_readable:
        raise StoreNotTrackableError(f"Prices of store {store.domain} are not readable.")
    known_prices = [] if item.current_price is None else [item.current_price]
    reader = StoreReader(fetcher, request_interval_seconds=0)
    try:
        async with asyncio.timeout(MANUAL_CHECK_TIMEOUT_SECONDS):
            return await reader.check_url(DueUrl(item.url, known_prices))
    except TimeoutError:
        return CheckResult(item.url, None, get_now())


async def resume_tracking(session: AsyncSession, item: Item, result: CheckResult) -> list[UUID]:
    """Record a manual check of the locked `item`, and return the IDs of the new alerts."""
    if result.observation is None:
        raise PriceUnavailableError(f"The page of item {item.id} gave no reliable price.")
    if has_typed_price(item) and not result.observation.is_comparable_with(item.currency):
        raise CurrencyMismatchError(
            f"The page is in {result.observation.currency}, but savedPrice or targetPrice is in "
            f"{item.currency}. Clear them to restart tracking."
        )
    clear_incomparable_prices(item, result.observation)
    recorder = CheckRecorder(session)
    recorder.record_result(item, result)
    return await recorder.flush_changes()
