"""A user's daily picks, chosen on the first request of the day and then kept."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import any_, union
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.locks import lock_user
from wishfall.clock import get_now, get_today
from wishfall.deals.models import MAX_DAILY_PICK_COUNT, DailyPick, Deal
from wishfall.deals.queries import (
    NEWEST_FIRST,
    CardRow,
    build_card,
    select_card_rows,
    select_newest_deal_ids,
)
from wishfall.deals.ranking import PickCandidate, rank_picks
from wishfall.deals.schemas import DealCard
from wishfall.items.models import Item
from wishfall.stores.service import select_visible_store_ids

RECENT_PICK_PERIOD = timedelta(days=7)
# More than the 70 picks of the recent period, so that one store is enough to avoid repeats.
CANDIDATE_COUNT_PER_STORE = 100
SAVED_TITLE_COUNT = 200


async def get_or_create_picks(
    session: AsyncSession, user_id: UUID, public_url: str
) -> list[DealCard]:
    """A visible pick keeps its rank all day. Free ranks are filled as deals become available."""
    today = get_today()
    rows = await _list_visible_picks(session, user_id, today)
    if len(rows) < MAX_DAILY_PICK_COUNT:
        # The lock makes simultaneous requests of one user choose the picks once.
        await lock_user(session, user_id)
        await _fill_free_ranks(session, user_id, today)
        rows = await _list_visible_picks(session, user_id, today)
    return [build_card(row, public_url) for row in rows]


async def _list_visible_picks(
    session: AsyncSession, user_id: UUID, today: date
) -> Sequence[CardRow]:
    result = await session.exec(
        select_card_rows(user_id)
        .join(DailyPick, col(DailyPick.deal_id) == Deal.id)
        .where(
            DailyPick.user_id == user_id,
            DailyPick.pick_date == today,
            Deal.expires_at > get_now(),
            col(Deal.store_id).in_(select_visible_store_ids(user_id)),
        )
        .order_by(col(DailyPick.rank))
    )
    return result.all()


async def _fill_free_ranks(session: AsyncSession, user_id: UUID, today: date) -> None:
    picked_deals = [deal for deal, _, _ in await _list_visible_picks(session, user_id, today)]
    picked_deal_ids = [deal.id for deal in picked_deals]
    candidates = await _list_candidates(session, user_id, today, picked_deal_ids)
    if not candidates:
        return
    new_picks = rank_picks(
        candidates,
        saved_titles=await _list_saved_titles(session, user_id),
        picked_store_ids=[deal.store_id for deal in picked_deals],
        pick_count=MAX_DAILY_PICK_COUNT - len(picked_deals),
    )
    free_ranks = await _release_ranks(session, user_id, today, picked_deal_ids)
    session.add_all(
        DailyPick(user_id=user_id, pick_date=today, rank=rank, deal_id=pick.deal_id)
        for rank, pick in zip(free_ranks, new_picks, strict=False)
    )


async def _release_ranks(
    session: AsyncSession, user_id: UUID, today: date, kept_deal_ids: Sequence[UUID]
) -> list[int]:
    """Delete today's picks that ended or whose store is hidden, and return the free ranks."""
    is_todays_pick = (col(DailyPick.user_id) == user_id) & (col(DailyPick.pick_date) == today)
    await session.exec(
        delete(DailyPick).where(is_todays_pick, col(DailyPick.deal_id).not_in(kept_deal_ids))
    )
    used_ranks = set(await session.exec(select(DailyPick.rank).where(is_todays_pick)))
    return [rank for rank in range(1, MAX_DAILY_PICK_COUNT + 1) if rank not in used_ranks]


async def _list_candidates(
    session: AsyncSession, user_id: UUID, today: date, excluded_deal_ids: Sequence[UUID]
) -> list[PickCandidate]:
    """Return each store's newest deals and newest verified ones, except those already saved."""
    is_verified = col(Deal.price) < col(Deal.lowest30)
    deal_ids = union(
        select_newest_deal_ids(user_id, CANDIDATE_COUNT_PER_STORE),
        select_newest_deal_ids(user_id, CANDIDATE_COUNT_PER_STORE, is_verified),
    )
    rows = await session.exec(
        select_card_rows(user_id)
        .where(
            # With IN, PostgreSQL expects enough IDs to prefer a scan of the whole table.
            col(Deal.id) == any_(func.array(deal_ids.scalar_subquery())),
            col(Deal.id).not_in(excluded_deal_ids),
            col(Item.id).is_(None),
        )
        .order_by(*NEWEST_FIRST)
    )
    recent_deal_ids = await _list_recent_deal_ids(session, user_id, today)
    return [
        PickCandidate(
            deal_id=deal.id,
            store_id=deal.store_id,
            title=deal.title,
            discount_percent=deal.discount_percent,
            was_picked_recently=deal.id in recent_deal_ids,
        )
        for deal, _, _ in rows
    ]


async def _list_recent_deal_ids(session: AsyncSession, user_id: UUID, today: date) -> set[UUID]:
    result = await session.exec(
        select(DailyPick.deal_id).where(
            DailyPick.user_id == user_id,
            DailyPick.pick_date >= today - RECENT_PICK_PERIOD,
            DailyPick.pick_date < today,
        )
    )
    return set(result)


async def _list_saved_titles(session: AsyncSession, user_id: UUID) -> Sequence[str]:
    result = await session.exec(
        select(Item.title)
        .where(Item.user_id == user_id)
        .order_by(col(Item.created_at).desc())
        .limit(SAVED_TITLE_COUNT)
    )
    return result.all()
