"""Collects a user's data. Reservations belong to guests and would spoil a surprise."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ScalarSelect, Text
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import User
from wishfall.accounts.plans import get_current_plan
from wishfall.alerts.models import Alert
from wishfall.billing.models import Subscription
from wishfall.clock import get_now
from wishfall.collections.models import Collection, CollectionItem
from wishfall.events.models import Event, EventGift
from wishfall.items.models import Item
from wishfall.media.schemas import build_photo
from wishfall.privacy.schemas import (
    AccountExport,
    ExportedAccount,
    ExportedAlert,
    ExportedCollection,
    ExportedEvent,
    ExportedItem,
    ExportedStoreChoice,
    ExportedSubscription,
)
from wishfall.stores.models import Store, StoreFollow
from wishfall.tracking.history import select_price_changes
from wishfall.tracking.models import PricePoint

ITEM_BATCH_SIZE = 20

ValueT = TypeVar("ValueT")


def group_by_id(pairs: Iterable[tuple[UUID, ValueT]]) -> defaultdict[UUID, list[ValueT]]:
    groups = defaultdict[UUID, list[ValueT]](list)
    for group_id, value in pairs:
        groups[group_id].append(value)
    return groups


async def build_export(session: AsyncSession, user: User, public_url: str) -> AccountExport:
    now = get_now()
    account = ExportedAccount.model_validate(user)
    account.plan = get_current_plan(user, now)
    return AccountExport(
        exported_at=now,
        account=account,
        items=await export_items(session, user.id, public_url),
        collections=await export_collections(session, user.id),
        events=await export_events(session, user.id),
        alerts=await export_alerts(session, user.id),
        stores=await export_store_choices(session, user.id),
        subscriptions=await export_subscriptions(session, user.id),
    )


def select_price_history() -> ScalarSelect[Any]:
    """Select an item's changes as one JSON array, which loads much faster than a row for each."""
    changes = select_price_changes(col(PricePoint.item_id) == Item.id).subquery()
    change = func.json_build_object(
        # A JSON number would be parsed as a float.
        *("price", changes.c.price.cast(Text)),
        *("currency", changes.c.currency),
        *("in_stock", changes.c.in_stock),
        *("checked_at", changes.c.checked_at),
    )
    return select(func.json_agg(aggregate_order_by(change, changes.c.checked_at))).scalar_subquery()


def build_exported_item(item: Item, changes: list[Any] | None, public_url: str) -> ExportedItem:
    photo = build_photo(public_url, item.get_photo())
    photo_url = photo.detail_url if photo else None
    return ExportedItem(**dict(item), photo_url=photo_url, price_history=changes or [])


async def export_items(session: AsyncSession, user_id: UUID, public_url: str) -> list[ExportedItem]:
    # Read in batches, so that years of price changes do not block the event loop.
    rows = await session.stream(
        select(Item, select_price_history())
        .where(Item.user_id == user_id)
        .order_by(col(Item.created_at))
        .execution_options(yield_per=ITEM_BATCH_SIZE)
    )
    return [build_exported_item(item, changes, public_url) async for item, changes in rows]


async def export_collections(session: AsyncSession, user_id: UUID) -> list[ExportedCollection]:
    memberships = await session.exec(
        select(CollectionItem.collection_id, CollectionItem.item_id)
        .join(Collection)
        .where(Collection.user_id == user_id)
    )
    item_ids = group_by_id(memberships)
    collections = await session.exec(
        select(Collection).where(Collection.user_id == user_id).order_by(col(Collection.position))
    )
    return [ExportedCollection(name=row.name, item_ids=item_ids[row.id]) for row in collections]


async def export_events(session: AsyncSession, user_id: UUID) -> list[ExportedEvent]:
    gifts = await session.exec(
        select(EventGift.event_id, EventGift.item_id)
        .join(Event)
        .where(Event.user_id == user_id)
        .order_by(col(EventGift.position))
    )
    item_ids = group_by_id(gifts)
    events = await session.exec(
        select(Event).where(Event.user_id == user_id).order_by(col(Event.created_at))
    )
    return [
        ExportedEvent.model_validate(event).model_copy(update={"gift_item_ids": item_ids[event.id]})
        for event in events
    ]


async def export_alerts(session: AsyncSession, user_id: UUID) -> list[ExportedAlert]:
    alerts = await session.exec(
        select(Alert).where(Alert.user_id == user_id).order_by(col(Alert.created_at))
    )
    return [ExportedAlert.model_validate(alert) for alert in alerts]


async def export_store_choices(session: AsyncSession, user_id: UUID) -> list[ExportedStoreChoice]:
    rows = await session.exec(
        select(Store.name, Store.domain, StoreFollow.followed, StoreFollow.hidden)
        .join(StoreFollow)
        .where(StoreFollow.user_id == user_id)
        .order_by(Store.name)
    )
    return [ExportedStoreChoice.model_validate(row) for row in rows]


async def export_subscriptions(session: AsyncSession, user_id: UUID) -> list[ExportedSubscription]:
    rows = await session.exec(select(Subscription).where(Subscription.user_id == user_id))
    return [ExportedSubscription.model_validate(row) for row in rows]
