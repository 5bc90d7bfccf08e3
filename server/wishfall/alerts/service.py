"""The Notifications inbox."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.alerts.models import Alert
from wishfall.alerts.rules import DetectedAlert
from wishfall.alerts.schemas import InboxAlert
from wishfall.clock import get_now
from wishfall.errors import NotFoundError
from wishfall.items.models import Item
from wishfall.live.messages import build_user_topic, publish_message
from wishfall.media.models import PhotoColumns
from wishfall.media.schemas import build_photo
from wishfall.pagination import TIMESTAMP_SORT_KEY, Page, decode_cursor, split_page
from wishfall.stores.models import Store
from wishfall.tables import load_only_fields

_SORT_COLUMNS = (col(Alert.created_at), col(Alert.id))
_INBOX_QUERY = (
    select(Alert, Item, Store.name)
    .join(Item, col(Item.id) == Alert.item_id)
    .join(Store)
    .where(Alert.user_id == bindparam("user_id"))
    .order_by(*(column.desc() for column in _SORT_COLUMNS))
    .limit(bindparam("limit"))
    .options(load_only_fields(Item, "title", *PhotoColumns.model_fields))
)


def create_alert(item: Item, detected: DetectedAlert, created_at: datetime) -> Alert:
    return Alert(
        **asdict(detected),
        user_id=item.user_id,
        item_id=item.id,
        day=created_at.date(),
        created_at=created_at,
    )


async def insert_alerts(session: AsyncSession, alerts: Sequence[Alert]) -> list[UUID]:
    """Skip an alert whose item already has one of that kind and day; return the others' IDs."""
    if not alerts:
        return []
    result = await session.exec(
        insert(Alert)
        .on_conflict_do_nothing(index_elements=["item_id", "kind", "day"])
        .returning(col(Alert.id)),
        params=[alert.model_dump() for alert in alerts],
    )
    return list(result.scalars())


def build_inbox_alert(public_url: str, alert: Alert, item: Item, store_name: str) -> InboxAlert:
    return InboxAlert(
        id=alert.id,
        kind=alert.kind,
        item_id=item.id,
        item_title=item.title,
        store_name=store_name,
        photo=build_photo(public_url, item.get_photo()),
        old_price=alert.old_price,
        new_price=alert.new_price,
        currency=alert.currency,
        reached_target_price=alert.reached_target_price,
        is_read=alert.read_at is not None,
        created_at=alert.created_at,
    )


async def list_alerts(
    session: AsyncSession, public_url: str, user_id: UUID, cursor: str | None, limit: int
) -> Page[InboxAlert]:
    query = _INBOX_QUERY
    if cursor is not None:
        query = query.where(tuple_(*_SORT_COLUMNS) < decode_cursor(cursor, TIMESTAMP_SORT_KEY))
    result = await session.exec(query, params={"user_id": user_id, "limit": limit + 1})
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row[0].created_at, row[0].id))
    alerts = [build_inbox_alert(public_url, *row) for row in rows]
    return Page(items=alerts, next_cursor=next_cursor)


def match_unread_alerts(user_id: UUID) -> ColumnElement[bool]:
    return (col(Alert.user_id) == user_id) & col(Alert.read_at).is_(None)


async def count_unread_alerts(session: AsyncSession, user_id: UUID) -> int:
    return (await session.exec(select(func.count()).where(match_unread_alerts(user_id)))).one()


async def mark_alert_read(session: AsyncSession, user_id: UUID, alert_id: UUID) -> None:
    result = await session.exec(
        update(Alert)
        .where(col(Alert.id) == alert_id, col(Alert.user_id) == user_id)
        .values(read_at=func.coalesce(Alert.read_at, get_now()))
    )
    if result.rowcount == 0:
        raise NotFoundError(f"Alert {alert_id} does not exist.")
    await publish_alerts_changed(session, user_id)


async def mark_all_alerts_read(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(update(Alert).where(match_unread_alerts(user_id)).values(read_at=get_now()))
    await publish_alerts_changed(session, user_id)


async def publish_alerts_changed(session: AsyncSession, user_id: UUID) -> None:
    await publish_message(session, build_user_topic(user_id), {"type": "alerts_changed"})
