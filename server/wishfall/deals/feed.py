from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Integer, Uuid, bindparam
from sqlmodel import col, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from wishfall.deals.models import Deal
from wishfall.deals.queries import (
    NEWEST_FIRST,
    build_card,
    select_card_rows,
    select_newest_deal_ids,
)
from wishfall.deals.schemas import DealCard
from wishfall.pagination import Page, decode_cursor, split_page

_SORT_KEY_ADAPTER = TypeAdapter(tuple[date, UUID])


def _select_page(*conditions: ColumnElement[bool]) -> Select[tuple[Deal, str, UUID]]:
    user_id, limit = bindparam("user_id", type_=Uuid), bindparam("limit", type_=Integer)
    deal_ids = select_newest_deal_ids(user_id, limit, *conditions).limit(limit)
    return select_card_rows(user_id).where(col(Deal.id).in_(deal_ids)).order_by(*NEWEST_FIRST)


_FIRST_PAGE_QUERY = _select_page()


async def list_feed_page(
    session: AsyncSession, user_id: UUID, public_url: str, *, cursor: str | None, limit: int
) -> Page[DealCard]:
    """Newest first. Within a day the random IDs interleave the stores."""
    query = _FIRST_PAGE_QUERY
    if cursor is not None:
        sort_key = tuple_(col(Deal.deal_date), col(Deal.id))
        query = _select_page(sort_key < decode_cursor(cursor, _SORT_KEY_ADAPTER))
    result = await session.exec(query, params={"user_id": user_id, "limit": limit + 1})
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row[0].deal_date, row[0].id))
    return Page(items=[build_card(row, public_url) for row in rows], next_cursor=next_cursor)
