from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.collections.service import set_item_collections
from wishfall.errors import NotFoundError
from wishfall.items.errors import CurrencyLockedError
from wishfall.items.models import Item, ItemStatus
from wishfall.items.pricing import validate_currency
from wishfall.items.schemas import ItemUpdate


async def get_owned_item(
    session: AsyncSession, user_id: UUID, item_id: UUID, *, for_update: bool = False
) -> Item:
    statement = select(Item).where(Item.id == item_id, Item.user_id == user_id)
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    item = (await session.exec(statement)).one_or_none()
    if item is None:
        raise NotFoundError(f"Item {item_id} does not exist.")
    return item


async def find_item_by_url(session: AsyncSession, user_id: UUID, url: str) -> Item | None:
    result = await session.exec(select(Item).where(Item.user_id == user_id, Item.url == url))
    return result.one_or_none()


async def apply_item_update(session: AsyncSession, item: Item, update: ItemUpdate) -> None:
    if update.title is not None:
        item.title = update.title
    if "currency" in update.model_fields_set:
        _set_currency(item, update.currency)
    if "saved_price" in update.model_fields_set:
        item.saved_price = update.saved_price or item.first_observed_price
    if "target_price" in update.model_fields_set:
        item.target_price = update.target_price
    validate_currency(item)
    if update.collection_ids is not None:
        await set_item_collections(session, item, update.collection_ids)


def set_item_status(item: Item, status: ItemStatus) -> None:
    if item.status is not status:
        item.status = status
        item.bought_at = get_now() if status is ItemStatus.BOUGHT else None


def _set_currency(item: Item, currency: str | None) -> None:
    if item.current_price is not None and currency != item.currency:
        raise CurrencyLockedError(f"currency must stay {item.currency}, as the store states it.")
    item.currency = currency
