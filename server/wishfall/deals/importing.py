"""Turns a store's catalog into price records and deals."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.context import AppContext
from wishfall.deals.discounts import LowestSource, Reduction, choose_lowest30, find_old_price
from wishfall.deals.models import Deal
from wishfall.deals.price_history import record_prices
from wishfall.deals.upserts import upsert_by_url
from wishfall.stores.catalogs.product import CatalogProduct
from wishfall.stores.catalogs.reading import Catalog
from wishfall.stores.models import Store

BATCH_SIZE = 1000
UNSEEN_DEAL_LIFETIME = timedelta(days=2)


async def import_catalog(
    context: AppContext, store: Store, catalog: Catalog, read_at: datetime
) -> None:
    """Commits each batch. Repeating an interrupted import gives the same result."""
    for products in catalog.products.read_batches(BATCH_SIZE):
        async with context.create_session() as session:
            await import_products(session, store, products, read_at)
            await session.commit()


async def import_products(
    session: AsyncSession, store: Store, products: Sequence[CatalogProduct], read_at: datetime
) -> None:
    reductions = await record_prices(session, store.id, products, read_at)
    running_deals = await _load_running_deals(session, store, products, read_at)
    rows = []
    for product in products:
        reduction = reductions.get(product.url)
        running_deal = running_deals.get(product.url)
        old_price = find_old_price(product.prior_price, reduction, read_at.date())
        if product.in_stock and old_price is not None:
            rows.append(
                _build_deal_row(store, product, old_price, reduction, running_deal, read_at)
            )
        elif running_deal is not None:
            running_deal.expires_at = read_at
    await upsert_by_url(session, Deal, rows)


async def _load_running_deals(
    session: AsyncSession, store: Store, products: Sequence[CatalogProduct], read_at: datetime
) -> dict[str, Deal]:
    deals = await session.exec(
        select(Deal).where(
            Deal.store_id == store.id,
            col(Deal.url).in_([product.url for product in products]),
            Deal.expires_at > read_at,
        )
    )
    return {deal.url: deal for deal in deals}


def _build_deal_row(
    store: Store,
    product: CatalogProduct,
    old_price: Decimal,
    reduction: Reduction | None,
    running_deal: Deal | None,
    read_at: datetime,
) -> dict[str, object]:
    deal_date = reduction.started_on if reduction else read_at.date()
    published_lowest30 = None
    # The 30-day price on a page describes one reduction, so a new price needs a new reading.
    if running_deal and running_deal.has_price(product.price, product.currency):
        deal_date = running_deal.deal_date
        if store.publishes_lowest30 and running_deal.lowest_source is LowestSource.STORE:
            published_lowest30 = running_deal.lowest30
    lowest30, lowest_source = choose_lowest30(
        published_lowest30, reduction.lowest30 if reduction else None
    )
    needs_photo = running_deal is None or running_deal.photo_name is None
    return {
        "id": uuid4(),
        "store_id": store.id,
        "url": product.url,
        "title": product.title,
        "image_url": product.image_url,
        "price": product.price,
        "old_price": old_price,
        "currency": product.currency,
        "lowest30": lowest30,
        "lowest_source": lowest_source,
        "deal_date": deal_date,
        "expires_at": read_at + UNSEEN_DEAL_LIFETIME,
        "needs_details": needs_photo or (store.publishes_lowest30 and published_lowest30 is None),
    }
