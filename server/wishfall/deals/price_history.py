"""Records catalog prices, and finds reductions in them and in saved items' price points."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.deals.discounts import (
    WINDOW_DAY_COUNT,
    DailyPrices,
    Reduction,
    find_reduction,
    merge_daily_prices,
    prune_daily_prices,
)
from wishfall.deals.models import CatalogPriceHistory
from wishfall.deals.upserts import upsert_by_url
from wishfall.items.models import Item
from wishfall.stores.catalogs.product import CatalogProduct
from wishfall.tracking.models import PricePoint

# Covers the window of a reduction that began up to 30 days before the catalog's first read.
PRICE_POINT_LOOKBACK = timedelta(days=2 * WINDOW_DAY_COUNT + 1)

_DAILY_PRICES_ADAPTER = TypeAdapter(dict[date, Decimal])

# Keyed by URL and currency, so that prices in different currencies never meet.
PricesByProduct = dict[tuple[str, str], DailyPrices]


async def record_prices(
    session: AsyncSession, store_id: UUID, products: Sequence[CatalogProduct], read_at: datetime
) -> dict[str, Reduction]:
    """Record the day's price of each product, and return the running reductions by URL."""
    # With variants at several prices, a cheap one coming into stock would pass for a reduction.
    products = [product for product in products if not product.has_price_range]
    urls = [product.url for product in products]
    catalog_prices = await _load_catalog_prices(session, store_id, urls)
    item_prices = await _load_item_prices(session, urls, read_at - PRICE_POINT_LOOKBACK)

    today = read_at.date()
    reductions: dict[str, Reduction] = {}
    rows: list[dict[str, object]] = []
    for product in products:
        key = (product.url, product.currency)
        prices = merge_daily_prices(catalog_prices.get(key, {}), item_prices.get(key, {}))
        prices = merge_daily_prices(prices, {today: product.price})
        if reduction := find_reduction(prices, product.price, today):
            reductions[product.url] = reduction
        rows.append(
            {
                "store_id": store_id,
                "url": product.url,
                "currency": product.currency,
                "daily_prices": prune_daily_prices(prices, reduction, today),
                "last_seen_on": today,
            }
        )
    await upsert_by_url(session, CatalogPriceHistory, rows)
    return reductions


async def _load_catalog_prices(
    session: AsyncSession, store_id: UUID, urls: Sequence[str]
) -> PricesByProduct:
    history = CatalogPriceHistory
    rows = await session.exec(
        select(history.url, history.currency, history.daily_prices).where(
            history.store_id == store_id, col(history.url).in_(urls)
        )
    )
    return {
        (url, currency): _DAILY_PRICES_ADAPTER.validate_python(daily_prices)
        for url, currency, daily_prices in rows
    }


async def _load_item_prices(
    session: AsyncSession, urls: Sequence[str], since: datetime
) -> PricesByProduct:
    day = func.date(PricePoint.checked_at)
    rows = await session.exec(
        select(Item.url, PricePoint.currency, day, func.min(PricePoint.price))
        .join(PricePoint)
        .where(col(Item.url).in_(urls), PricePoint.checked_at >= since)
        .group_by(col(Item.url), col(PricePoint.currency), day)
    )
    prices: defaultdict[tuple[str, str], dict[date, Decimal]] = defaultdict(dict)
    for url, currency, checked_on, price in rows:
        if price is not None and currency is not None:
            prices[url, currency][checked_on] = price
    return dict(prices)
