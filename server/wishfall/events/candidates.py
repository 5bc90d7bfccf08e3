"""The owner's active items, as the gift picker lists them."""

from collections import defaultdict
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.events.models import Event, EventGift
from wishfall.events.queries import build_gift_product
from wishfall.events.schemas import GiftCandidate
from wishfall.items.models import Item, ItemStatus
from wishfall.items.search import build_search_conditions
from wishfall.pagination import (
    Page,
    load_timestamp_page,
)
from wishfall.stores.models import Store


async def _load_event_titles(
    session: AsyncSession, item_ids: list[UUID]
) -> defaultdict[UUID, dict[UUID, str]]:
    """Return, for each item ID, the titles of its events by event ID."""
    result = await session.exec(
        select(EventGift.item_id, Event.id, Event.title)
        .join(Event)
        .where(col(EventGift.item_id).in_(item_ids))
        .order_by(col(Event.created_at).desc())
    )
    titles: defaultdict[UUID, dict[UUID, str]] = defaultdict(dict)
    for item_id, event_id, title in result:
        titles[item_id][event_id] = title
    return titles


async def list_gift_candidates(
    session: AsyncSession,
    public_url: str,
    event: Event,
    *,
    search: str,
    cursor: str | None,
    limit: int,
) -> Page[GiftCandidate]:
    query = (
        select(Item, Store.name)
        .join(Store)
        .where(Item.user_id == event.user_id, Item.status == ItemStatus.ACTIVE)
        .where(*build_search_conditions(search))
    )
    rows, next_cursor = await load_timestamp_page(
        session,
        query,
        (col(Item.created_at), col(Item.id)),
        lambda row: (row[0].created_at, row[0].id),
        cursor=cursor,
        limit=limit,
    )
    event_titles = await _load_event_titles(session, [item.id for item, _ in rows])
    candidates = [
        GiftCandidate(
            **dict(build_gift_product(public_url, item, store_name)),
            is_in_event=event.id in event_titles[item.id],
            other_event_titles=[
                title for event_id, title in event_titles[item.id].items() if event_id != event.id
            ],
        )
        for item, store_name in rows
    ]
    return Page(items=candidates, next_cursor=next_cursor)
