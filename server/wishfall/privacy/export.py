"""Collects a user's data. Reservations belong to guests and would spoil a surprise."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select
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
    ExportedPricePoint,
    ExportedStoreChoice,
    ExportedSubscription,
)
from wishfall.stores.models import Store, StoreFollow
from wishfall.tracking.history import select_price_changes
from wishfall.tracking.models import PricePoint

PRICE_POINT_BATCH_SIZE = 1000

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


async def export_price_histories(
    session: AsyncSession, user_id: UUID
) -> defaultdict[UUID, list[ExportedPricePoint]]:
    item_ids = select(Item.id).where(Item.user_id == user_id)
    changes = await session.stream(select_price_changes(col(PricePoint.item_id).in_(item_ids)))
    # Read in batches, so that years of changes do not block the event loop.
    return group_by_id(
        [
            (change.item_id, ExportedPricePoint.model_validate(change))
            async for batch in changes.partitions(PRICE_POINT_BATCH_SIZE)
            for change in batch
        ]
    )


async def export_items(session: AsyncSession, user_id: UUID, public_url: str) -> list[ExportedItem]:
    histories = await export_price_histories(session, user_id)
    items = await session.exec(
        select(Item).where(Item.user_id == user_id).order_by(col(Item.created_at))
    )
    exported_items = []
    for item in items:
        photo = build_photo(public_url, item.get_photo())
        exported_item = ExportedItem.model_validate(item)
        exported_item.photo_url = photo.detail_url if photo else None
        exported_item.price_history = histories[item.id]
        exported_items.append(exported_item)
    return exported_items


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
