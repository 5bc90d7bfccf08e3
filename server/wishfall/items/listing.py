"""The filtered, sorted and paged list of a user's items."""

from dataclasses import dataclass
from decimal import Decimal
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, StringConstraints, TypeAdapter
from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, literal
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from wishfall.collections.models import CollectionItem
from wishfall.items.models import Item, ItemStatus
from wishfall.items.responses import build_item_summary
from wishfall.items.schemas import ItemCounts, ItemSort, ItemSummary
from wishfall.items.search import build_search_conditions
from wishfall.pagination import TIMESTAMP_SORT_KEY, CursorTimestamp, Page, decode_cursor, split_page
from wishfall.stores.models import Store

_CursorNumber = Annotated[Decimal, Field(max_digits=30)]
_CursorCurrency = Annotated[str, StringConstraints(pattern=r"^[A-Z]{0,3}$")]


@dataclass(frozen=True)
class ItemFilter:
    status: ItemStatus
    collection_id: UUID | None
    search: str


@dataclass(frozen=True)
class _Ordering:
    """`key_adapter` validates a cursor: one value for each of `columns`."""

    columns: tuple[SQLColumnExpression[Any], ...]
    key_adapter: TypeAdapter[Any]
    is_descending: bool


_shown_price = func.coalesce(Item.current_price, Item.saved_price)
# Amounts in different currencies are not comparable, but the shares of their prices are.
_drop_ratio = func.round(
    func.greatest(1 - col(Item.current_price) / func.nullif(Item.first_observed_price, 0), 0), 6
)

_ORDERINGS = {
    ItemSort.NEWEST: _Ordering(
        (col(Item.created_at), col(Item.id)),
        TIMESTAMP_SORT_KEY,
        is_descending=True,
    ),
    ItemSort.BIGGEST_DROP: _Ordering(
        (_drop_ratio, col(Item.created_at), col(Item.id)),
        TypeAdapter(tuple[_CursorNumber, CursorTimestamp, UUID]),
        is_descending=True,
    ),
    # Cheapest first within each currency; items without a price come last.
    ItemSort.PRICE: _Ordering(
        (
            _shown_price.is_(None),
            func.coalesce(Item.currency, ""),
            func.coalesce(_shown_price, 0),
            col(Item.id),
        ),
        TypeAdapter(tuple[bool, _CursorCurrency, _CursorNumber, UUID]),
        is_descending=False,
    ),
}
_RECENTLY_BOUGHT_ORDERING = _Ordering(
    (func.coalesce(Item.bought_at, Item.created_at), col(Item.id)),
    TIMESTAMP_SORT_KEY,
    is_descending=True,
)


async def load_item_page(
    session: AsyncSession,
    public_url: str,
    user_id: UUID,
    *,
    item_filter: ItemFilter,
    sort: ItemSort,
    cursor: str | None,
    limit: int,
) -> Page[ItemSummary]:
    statement = _select_items(sort, item_filter.status)
    for condition in _build_filter_conditions(item_filter):
        statement = statement.where(condition)
    if cursor:
        ordering = _choose_ordering(sort, item_filter.status)
        statement = statement.where(_build_cursor_condition(ordering, cursor))
    result = await session.exec(statement, params={"user_id": user_id, "limit": limit + 1})
    rows, next_cursor = split_page(result.all(), limit, lambda row: tuple(row[2:]))
    return Page(
        items=[build_item_summary(public_url, item, store_name) for item, store_name, *_ in rows],
        next_cursor=next_cursor,
    )


async def count_active_items(session: AsyncSession, user_id: UUID) -> ItemCounts:
    is_cheaper = col(Item.current_price) < col(Item.first_observed_price)
    result = await session.exec(
        select(func.count(), func.count().filter(is_cheaper)).where(
            Item.user_id == user_id, Item.status == ItemStatus.ACTIVE
        )
    )
    active_count, cheaper_count = result.one()
    return ItemCounts(active_count=active_count, cheaper_count=cheaper_count)


@cache
def _select_items(sort: ItemSort, status: ItemStatus) -> Select[Any]:
    """Each row holds the item, the name of its store, and then its sort key."""
    ordering = _choose_ordering(sort, status)
    return (
        Select[Any](Item, col(Store.name), *ordering.columns)
        .join_from(Item, Store)
        .where(Item.user_id == bindparam("user_id"), Item.status == status)
        .order_by(*(key.desc() if ordering.is_descending else key for key in ordering.columns))
        .limit(bindparam("limit"))
    )


def _choose_ordering(sort: ItemSort, status: ItemStatus) -> _Ordering:
    if sort is ItemSort.NEWEST and status is ItemStatus.BOUGHT:
        return _RECENTLY_BOUGHT_ORDERING
    return _ORDERINGS[sort]


def _build_cursor_condition(ordering: _Ordering, cursor: str) -> ColumnElement[bool]:
    row_key = tuple_(*ordering.columns)
    cursor_key = tuple_(*map(literal, decode_cursor(cursor, ordering.key_adapter)))
    return row_key < cursor_key if ordering.is_descending else row_key > cursor_key


def _build_filter_conditions(item_filter: ItemFilter) -> list[ColumnElement[bool]]:
    conditions = build_search_conditions(item_filter.search) if item_filter.search else []
    if item_filter.collection_id:
        member_ids = select(CollectionItem.item_id).where(
            CollectionItem.collection_id == item_filter.collection_id
        )
        conditions.append(col(Item.id).in_(member_ids))
    return conditions
