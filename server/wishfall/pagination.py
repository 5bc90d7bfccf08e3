"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

import base64
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json

from wishfall.errors import InvalidRequestError
from wishfall.schemas import ApiModel

DEFAULT_PAGE_SIZE = 30

Row = TypeVar("Row")
SortKey = TypeVar("SortKey")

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
