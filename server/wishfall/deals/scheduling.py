"""Shares the stores' daily imports between any number of workers."""

import asyncio
import logging
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlmodel import col, select, update

from wishfall.capture.errors import FetchError
from wishfall.clock import get_now, get_today
from wishfall.context import AppContext
from wishfall.deals.details import complete_next_deals
from wishfall.deals.importing import import_catalog
from wishfall.stores.catalogs.client import REQUEST_INTERVAL_SECONDS, CatalogClient
from wishfall.stores.catalogs.errors import CatalogError
from wishfall.stores.catalogs.product import CatalogSource
from wishfall.stores.catalogs.reading import open_catalog
from wishfall.stores.models import Store

CONCURRENT_STORE_COUNT = 4
IMPORT_TIMEOUT = timedelta(minutes=50)
# Longer than the timeout, so that a lease expires only when its worker has died.
LEASE_DURATION = timedelta(hours=1)
# Leaves several attempts before the day, and with it the 30-day record, is lost.
RETRY_DELAY = timedelta(hours=3)

logger = logging.getLogger(__name__)


async def import_due_stores(
    context: AppContext, request_interval_seconds: float = REQUEST_INTERVAL_SECONDS
) -> None:
    """Import stores until none is due. One task at a time talks to each store."""

    async def import_until_idle() -> None:
        while store := await claim_due_store(context):
            await _import_claimed_store(context, store, request_interval_seconds)

    async with asyncio.TaskGroup() as tasks:
        for _ in range(CONCURRENT_STORE_COUNT):
            tasks.create_task(import_until_idle())


async def claim_due_store(context: AppContext) -> Store | None:
    now = get_now()
    async with context.create_session() as session:
        result = await session.exec(
            select(Store)
            .where(col(Store.catalog_readable), col(Store.import_due_at) <= now)
            .order_by(col(Store.import_due_at))
            .limit(1)
            .with_for_update(skip_locked=True, key_share=True)
        )
        store = result.one_or_none()
        if store is not None:
            store.import_due_at = now + LEASE_DURATION
            await session.commit()
        return store


async def _import_claimed_store(
    context: AppContext, store: Store, request_interval_seconds: float
) -> None:
    today = get_today()
    try:
        async with asyncio.timeout(IMPORT_TIMEOUT.total_seconds()):
            if store.catalog_read_on != today:
                await _read_catalog(context, store, request_interval_seconds)
            has_more_deals = await complete_next_deals(context, store, request_interval_seconds)
    except FetchError as error:
        # The error's own text has the feed's URL, which can contain an access key.
        cause = f"request failed: {error.reason} (HTTP status: {error.status_code})"
        await _postpone_store(context, store, cause, error.retry_after)
    except (CatalogError, TimeoutError) as error:
        await _postpone_store(context, store, str(error) or "timeout")
    except Exception as error:
        logger.exception("Importing %s raised an unexpected error", store.domain)
        await _postpone_store(context, store, type(error).__name__)
    else:
        next_midnight = datetime.combine(today + timedelta(days=1), time.min, UTC)
        due_at = get_now() if has_more_deals else next_midnight
        await _update_store(context, store.id, import_due_at=due_at, import_error=None)


async def _read_catalog(context: AppContext, store: Store, request_interval_seconds: float) -> None:
    client = CatalogClient(context.fetcher, request_interval_seconds)
    source = CatalogSource.from_store(store, get_now())
    async with open_catalog(client, source) as catalog:
        await import_catalog(context, store, catalog, source.read_at)
        logger.info("Imported %s: %s", store.domain, catalog.describe_rows())
    await _update_store(context, store.id, catalog_read_on=source.read_at.date())


async def _postpone_store(
    context: AppContext, store: Store, cause: str, retry_after: timedelta | None = None
) -> None:
    logger.warning("Importing %s failed: %s", store.domain, cause)
    due_at = get_now() + max(RETRY_DELAY, retry_after or RETRY_DELAY)
    await _update_store(context, store.id, import_due_at=due_at, import_error=cause)


async def _update_store(context: AppContext, store_id: UUID, **columns: object) -> None:
    async with context.create_session() as session:
        await session.exec(update(Store).where(col(Store.id) == store_id).values(columns))
        await session.commit()
