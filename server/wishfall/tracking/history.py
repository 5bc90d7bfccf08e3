"""An item's observed prices and the state of its tracking."""

from typing import Any

from sqlalchemy import ColumnElement, tuple_
from sqlmodel import col, func, or_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from wishfall.items.models import Item, ItemStatus
from wishfall.stores.models import Store
from wishfall.tracking.models import PricePoint
from wishfall.tracking.schemas import PriceChange, PriceHistory, TrackingStatus


def get_tracking_status(item: Item, store: Store) -> TrackingStatus:
    if not store.price_readable:
        return TrackingStatus.UNSUPPORTED
    if not item.price_tracked:
        return TrackingStatus.STOPPED if item.tracking_stopped_at else TrackingStatus.UNTRACKED
    if item.status is ItemStatus.BOUGHT:
        return TrackingStatus.PAUSED
    return TrackingStatus.RETRYING if item.failed_check_count else TrackingStatus.ACTIVE


def select_price_changes(*conditions: ColumnElement[bool]) -> Select[Any]:
    """Select the first point and each that differs from its predecessor, oldest first.

    `conditions` must match the points of one item, which can be a row of an enclosing query.
    """
    values = (col(PricePoint.price), col(PricePoint.currency), col(PricePoint.in_stock))
    time_order = (col(PricePoint.checked_at), col(PricePoint.id))
    previous_values = [func.lag(value).over(order_by=time_order) for value in values]
    is_change = tuple_(*values).is_distinct_from(tuple_(*previous_values))
    points = (
        Select[Any](col(PricePoint.checked_at), *values, is_change.label("is_change"))
        .where(*conditions)
        .correlate(Item)
        .subquery()
    )
    return Select[Any](points).where(points.c.is_change).order_by(points.c.checked_at)


async def list_price_changes(session: AsyncSession, item: Item) -> list[PriceChange]:
    """Omit the points from before a restart in another currency."""
    is_comparable = or_(col(PricePoint.price).is_(None), PricePoint.currency == item.currency)
    rows = await session.exec(
        select_price_changes(col(PricePoint.item_id) == item.id, is_comparable)
    )
    return [PriceChange.model_validate(row) for row in rows]


async def build_price_history(session: AsyncSession, item: Item, store: Store) -> PriceHistory:
    return PriceHistory(
        status=get_tracking_status(item, store),
        can_check_again=store.price_readable and not item.price_tracked,
        currency=item.currency,
        last_checked_at=item.last_checked_at,
        next_check_at=item.next_check_at,
        changes=await list_price_changes(session, item),
    )
