"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar, TypeVarTuple
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy.orm import Mapped
from sqlmodel import tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from wishfall.errors import InvalidRequestError
from wishfall.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30

Row = TypeVar("Row")
SortKey = TypeVar("SortKey")
Columns = TypeVarTuple("Columns")

CursorParameter = Annotated[str | None, Query(max_length=300)]
LimitParameter = Annotated[int, Query(ge=1, le=200)]

# The bounds keep a forged cursor from overflowing in the conversion to UTC.
CursorTimestamp = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]
TIMESTAMP_SORT_KEY = TypeAdapter(tuple[CursorTimestamp, UUID])


class Page(ApiModel, Generic[Row]):
    items: list[Row]
    next_cursor: str | None


def decode_cursor(cursor: str, sort_key_adapter: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidRequestError("cursor is not a nextCursor value of this list.") from None


def split_page(
    rows: Sequence[Row], limit: int, get_sort_key: Callable[[Row], tuple[object, ...]]
) -> tuple[Sequence[Row], str | None]:
    """Split the result of a query for `limit + 1` rows into the page and the next cursor."""
    if len(rows) <= limit:
        return rows, None
    cursor = base64.urlsafe_b64encode(to_json(get_sort_key(rows[limit - 1]))).decode()
    return rows[:limit], cursor


async def load_timestamp_page(
    session: AsyncSession,
    query: Select[tuple[*Columns]],
    sort_columns: tuple[Mapped[datetime] | Mapped[datetime | None], Mapped[UUID]],
    get_sort_key: Callable[[tuple[*Columns]], tuple[object, ...]],
    *,
    cursor: str | None,
    limit: int,
    is_descending: bool = True,
) -> tuple[Sequence[tuple[*Columns]], str | None]:
    """Return a page of `query`, ordered by a timestamp and an ID, and the next cursor."""
    if cursor is not None:
        row_key, cursor_key = tuple_(*sort_columns), decode_cursor(cursor, TIMESTAMP_SORT_KEY)
        query = query.where(row_key < cursor_key if is_descending else row_key > cursor_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    result = await session.exec(query.order_by(*ordering).limit(limit + 1))
    return split_page(result.all(), limit, get_sort_key)
