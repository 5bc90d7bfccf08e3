"""Builds the API's views of an item."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.collections.models import Collection, CollectionItem
from wishfall.errors import NotFoundError
from wishfall.events.models import Event, EventGift
from wishfall.items.models import Item
from wishfall.items.pricing import get_drop_amount, get_shown_price, is_back_in_stock
from wishfall.items.schemas import ItemDetail, ItemSummary
from wishfall.media.schemas import build_photo
from wishfall.stores.models import Store

_ITEM_COLLECTIONS = (
    select(func.json_build_object("id", Collection.id, "name", Collection.name))
    .join_from(Collection, CollectionItem)
    .where(CollectionItem.item_id == Item.id)
    .order_by(col(Collection.position))
    .scalar_subquery()
)
_ITEM_EVENTS = (
    select(func.json_build_object("id", Event.id, "title", Event.title))
    .join_from(Event, EventGift)
    .where(EventGift.item_id == Item.id)
    .order_by(col(Event.created_at))
    .scalar_subquery()
)
_DETAIL_QUERY = (
    select(Item, Store.name, func.array(_ITEM_COLLECTIONS), func.array(_ITEM_EVENTS))
    .join_from(Item, Store)
    .where(Item.id == bindparam("item_id"), Item.user_id == bindparam("user_id"))
    # Reloading an item that this session changed gives its prices the column's two decimal places.
    .execution_options(populate_existing=True)
)


def build_item_summary(public_url: str, item: Item, store_name: str) -> ItemSummary:
    drop_amount = get_drop_amount(item)
    return ItemSummary(
        id=item.id,
        url=item.url,
        title=item.title,
        store_name=store_name,
        photo=build_photo(public_url, item.get_photo()),
        currency=item.currency,
        price=get_shown_price(item),
        price_before_drop=item.first_observed_price if drop_amount else None,
        drop_amount=drop_amount,
        price_tracked=item.price_tracked,
        in_stock=item.in_stock,
        is_back_in_stock=is_back_in_stock(item, get_now()),
        status=item.status,
        bought_at=item.bought_at,
        created_at=item.created_at,
    )


async def load_item_detail(
    session: AsyncSession, public_url: str, user_id: UUID, item_id: UUID
) -> ItemDetail:
    result = await session.exec(_DETAIL_QUERY, params={"user_id": user_id, "item_id": item_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"Item {item_id} does not exist.")
    item, store_name, collections, events = row
    return ItemDetail(
        **dict(build_item_summary(public_url, item, store_name)),
        saved_price=item.saved_price,
        current_price=item.current_price,
        target_price=item.target_price,
        last_checked_at=item.last_checked_at,
        collections=collections,
        events=events,
    )
