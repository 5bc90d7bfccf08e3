"""Lowers a price in the demo stores and runs the real checker: `npm run dev:drop-price`."""

import asyncio
from decimal import Decimal
from typing import Annotated

import httpx
import typer
from sqlmodel import col, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.dependencies import open_dev_context
from dev.logins import DEMO_EMAIL
from dev.settings import DEMO_STORES_PORT
from wishfall.accounts.models import User
from wishfall.alerts.models import Alert, AlertKind
from wishfall.clock import get_now, get_today
from wishfall.context import AppContext
from wishfall.items.models import Item
from wishfall.tracking.checker import run_due_checks
from wishfall.tracking.leases import IS_CHECKED_DAILY

DEFAULT_PRICE_RATIO = Decimal("0.8")
POLL_INTERVAL_SECONDS = 0.2


async def find_item(session: AsyncSession, url: str | None) -> Item:
    """By default, the demo account's newest item that can still raise a drop alert today."""
    query = select(Item).where(IS_CHECKED_DAILY, col(Item.url).contains(".localhost"))
    if url is None:
        has_drop_today = exists().where(
            col(Alert.item_id) == Item.id,
            col(Alert.kind) == AlertKind.DROP,
            col(Alert.day) == get_today(),
        )
        query = query.join(User).where(User.email == DEMO_EMAIL, ~has_drop_today)
    else:
        query = query.where(Item.url == url)
    item = (await session.exec(query.order_by(col(Item.created_at).desc()).limit(1))).first()
    if item is None:
        raise SystemExit("No tracked demo store item matches. Save one, and pass its URL as --url.")
    return item


async def set_store_price(url: str, price: float) -> None:
    slug = httpx.URL(url).path.rpartition("/")[2]
    try:
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{DEMO_STORES_PORT}") as client:
            response = await client.patch(f"/api/products/{slug}", json={"price": price})
            response.raise_for_status()
    except httpx.HTTPError as error:
        raise SystemExit(f"The price was not changed. Is `npm run dev` running? {error}") from None


async def run_check_now(context: AppContext, session: AsyncSession, item: Item) -> None:
    due_at = get_now()
    await session.exec(update(Item).where(col(Item.url) == item.url).values(next_check_at=due_at))
    await session.commit()
    # The running worker may hold the store's lease, in which case it performs the check.
    while item.next_check_at == due_at:
        if await run_due_checks(context, request_interval_seconds=0) == 0:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        await session.refresh(item)


async def lower_price_and_check(url: str | None, price: float | None) -> None:
    async with open_dev_context() as context, context.create_session() as session:
        item = await find_item(session, url)
        old_price = item.current_price or Decimal(0)
        await set_store_price(item.url, price or round(old_price * DEFAULT_PRICE_RATIO))
        await run_check_now(context, session, item)
        print(f"{item.title}: {old_price} -> {item.current_price} {item.currency}")


def drop_price(
    url: Annotated[str | None, typer.Option(help="A saved demo store product.")] = None,
    price: Annotated[float | None, typer.Option(min=0.01, help="Default: 20% lower.")] = None,
) -> None:
    asyncio.run(lower_price_and_check(url, price))


if __name__ == "__main__":
    typer.run(drop_price)
