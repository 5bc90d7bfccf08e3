"""An item's observed prices and the state of its tracking."""

from sqlalchemy import tuple_
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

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


async def list_price_changes(session: AsyncSession, item: Item) -> list[PriceChange]:
    """Omit repeated daily points, and points from before a restart in another currency."""
    price, in_stock = col(PricePoint.price), col(PricePoint.in_stock)
    time_order = (col(PricePoint.checked_at), col(PricePoint.id))
    previous_values = tuple_(
        func.lag(price).over(order_by=time_order), func.lag(in_stock).over(order_by=time_order)
    )
    is_change = tuple_(price, in_stock).is_distinct_from(previous_values)
    points = (
        select(col(PricePoint.checked_at), price, in_stock, is_change.label("is_change"))
        .where(PricePoint.item_id == item.id)
        .where(or_(price.is_(None), PricePoint.currency == item.currency))
        .subquery()
    )
    rows = await session.exec(
        select(points.c.checked_at, points.c.price, points.c.in_stock)
        .where(points.c.is_change)
        .order_by(points.c.checked_at)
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
