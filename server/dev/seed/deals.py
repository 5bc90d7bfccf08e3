"""Loads the demo stores and imports their catalogs, after recording earlier days' prices."""

from dataclasses import replace
from datetime import timedelta
from decimal import Decimal

import httpx
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.logins import DEMO_EMAIL, FULL_EMAIL
from dev.seed.accounts import get_seeded_user
from dev.settings import DEMO_STORES_PORT
from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.deals.price_history import record_prices
from wishfall.deals.scheduling import import_due_stores
from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.product import CatalogProduct, CatalogSource
from wishfall.stores.catalogs.reading import open_catalog
from wishfall.stores.models import Store, StoreFollow
from wishfall.stores.store_list import StoreEntry, load_store_list

# These stores show "our data". The others show their own 30-day price, or "Offer".
LONG_HISTORY_STORE_NAMES = ("Domowo", "Zelenyi Dim", "Mandry")
LONG_HISTORY_DAY_COUNT = 35
SHORT_HISTORY_DAY_COUNT = 10
MAX_SALE_AGE_DAYS = 3
FOLLOWED_STORE_NAMES = ("Domowo", "Kadr Foto", "Szlak", "Zelenyi Dim")


async def seed_stores(context: AppContext) -> None:
    entries = [
        StoreEntry.model_validate(store, extra="ignore") for store in await fetch_list("stores")
    ]
    async with context.create_session() as session:
        await load_store_list(session, entries)
        await session.commit()


async def seed_deals(context: AppContext) -> None:
    regular_prices = {
        product["url"]: Decimal(product["priorPrice"] or product["price"])
        for product in await fetch_list("products")
    }
    async with context.create_session() as session:
        stores = (await session.exec(select(Store).where(col(Store.catalog_readable)))).all()
        for store in stores:
            products = await read_products(context, store)
            await record_earlier_prices(session, store, products, regular_prices)
        for email in (DEMO_EMAIL, FULL_EMAIL):
            user = await get_seeded_user(session, email)
            session.add_all(
                StoreFollow(user_id=user.id, store_id=store.id, followed=True)
                for store in stores
                if store.name in FOLLOWED_STORE_NAMES
            )
        await session.commit()
    await import_due_stores(context, request_interval_seconds=0)


async def fetch_list(resource: str) -> list[dict[str, str]]:
    async with httpx.AsyncClient(trust_env=False) as client:
        response = await client.get(f"http://localhost:{DEMO_STORES_PORT}/api/{resource}")
    rows: list[dict[str, str]] = response.raise_for_status().json()
    return rows


async def read_products(context: AppContext, store: Store) -> list[CatalogProduct]:
    client = CatalogClient(context.fetcher, request_interval_seconds=0)
    async with open_catalog(client, CatalogSource.from_store(store, get_now())) as catalog:
        return [product for batch in catalog.products.read_batches(100) for product in batch]


async def record_earlier_prices(
    session: AsyncSession,
    store: Store,
    products: list[CatalogProduct],
    regular_prices: dict[str, Decimal],
) -> None:
    """Record the regular prices, with each sale beginning today or a few days ago."""
    has_long_history = store.name in LONG_HISTORY_STORE_NAMES
    day_count = LONG_HISTORY_DAY_COUNT if has_long_history else SHORT_HISTORY_DAY_COUNT
    for days_ago in range(day_count, 0, -1):
        earlier_products = [
            product
            if days_ago <= index % (MAX_SALE_AGE_DAYS + 1)
            else replace(product, price=regular_prices.get(product.url, product.price))
            for index, product in enumerate(products)
        ]
        read_at = get_now() - timedelta(days=days_ago)
        await record_prices(session, store.id, earlier_products, read_at)
