"""Deletes ended deals with their photos, and records that no rule reads any more."""

from datetime import timedelta

from sqlmodel import col, delete

from wishfall.clock import get_now, get_today
from wishfall.context import AppContext
from wishfall.deals.discounts import WINDOW_DAY_COUNT
from wishfall.deals.models import CatalogPriceHistory, DailyPick, Deal
from wishfall.deals.picks import RECENT_PICK_PERIOD
from wishfall.media.deletion import delete_photo_owners

# An ended deal is already out of every list. A request that read it just before can still finish.
ENDED_DEAL_RETENTION = timedelta(minutes=10)


async def delete_ended_deals(context: AppContext) -> None:
    async with context.create_session() as session:
        has_ended = col(Deal.expires_at) < get_now() - ENDED_DEAL_RETENTION
        photo_names = await delete_photo_owners(session, Deal, has_ended)
        await session.commit()
    await context.photo_storage.delete_photos(photo_names)


async def delete_outdated_records(context: AppContext) -> None:
    today = get_today()
    window_start = today - timedelta(days=WINDOW_DAY_COUNT)
    async with context.create_session() as session:
        await session.exec(
            delete(CatalogPriceHistory).where(col(CatalogPriceHistory.last_seen_on) < window_start)
        )
        await session.exec(
            delete(DailyPick).where(col(DailyPick.pick_date) < today - RECENT_PICK_PERIOD)
        )
        await session.commit()
