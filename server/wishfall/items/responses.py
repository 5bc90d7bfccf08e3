"""Builds the API's views of an item."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.collections.models import Collection, CollectionItem
from wishfall.events.models import Event, EventGift
from wishfall.items.models import Item
from wishfall.items.pricing import get_drop_amount, get_shown_price, is_back_in_stock
from wishfall.items.schemas import ItemCollection, ItemDetail, ItemEvent, ItemSummary
from wishfall.media.schemas import build_photo
from wishfall.stores.models import Store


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


async def load_item_detail(session: AsyncSession, public_url: str, item: Item) -> ItemDetail:
    store_name = (await session.exec(select(Store.name).where(Store.id == item.store_id))).one()
    collections = await session.exec(
        select(Collection)
        .join(CollectionItem)
        .where(CollectionItem.item_id == item.id)
        .order_by(col(Collection.position))
    )
    events = await session.exec(
        select(Event)
        .join(EventGift)
        .where(EventGift.item_id == item.id)
        .order_by(col(Event.created_at))
    )
    return ItemDetail(
        **dict(build_item_summary(public_url, item, store_name)),
        saved_price=item.saved_price,
        current_price=item.current_price,
        target_price=item.target_price,
        last_checked_at=item.last_checked_at,
        collections=[ItemCollection.model_validate(collection) for collection in collections],
        events=[ItemEvent.model_validate(event) for event in events],
    )
