"""Builds the responses that an event's owner reads."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, func, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.events.models import Event, EventGift, EventState, Reservation
from wishfall.events.schemas import (
    EventDetail,
    EventFields,
    EventSummary,
    Gift,
    GiftProduct,
    GiftReservation,
)
from wishfall.events.transitions import ENDED_STATES, list_owner_transitions
from wishfall.items.models import Item, ItemStatus
from wishfall.items.pricing import get_shown_price
from wishfall.media.schemas import Photo, build_photo
from wishfall.pagination import (
    Page,
    load_timestamp_page,
)
from wishfall.stores.models import Store

COVER_PHOTO_COUNT = 3


def build_gift_product(public_url: str, item: Item, store_name: str) -> GiftProduct:
    return GiftProduct(
        item_id=item.id,
        title=item.title,
        store_name=store_name,
        photo=build_photo(public_url, item.get_photo()),
        price=get_shown_price(item),
        currency=item.currency,
    )


async def _load_cover_photos(
    session: AsyncSession, public_url: str, event_ids: list[UUID]
) -> dict[UUID, list[Photo]]:
    first_items = (
        select(Item, EventGift.position)
        .join(EventGift)
        .where(EventGift.event_id == Event.id, col(Item.photo_name).is_not(None))
        .order_by(col(EventGift.position))
        .limit(COVER_PHOTO_COUNT)
        .lateral()
    )
    result = await session.exec(
        select(Event.id, aliased(Item, first_items))
        .join(first_items, true())
        .where(col(Event.id).in_(event_ids))
        .order_by(first_items.c.position)
    )
    photos_by_event_id = defaultdict(list)
    for event_id, item in result:
        if photo := build_photo(public_url, item.get_photo()):
            photos_by_event_id[event_id].append(photo)
    return photos_by_event_id


async def list_events(
    session: AsyncSession, public_url: str, user_id: UUID, cursor: str | None, limit: int
) -> Page[EventSummary]:
    gift_count = select(func.count()).where(EventGift.event_id == Event.id).scalar_subquery()
    query = select(Event, gift_count).where(Event.user_id == user_id)
    rows, next_cursor = await load_timestamp_page(
        session,
        query,
        (col(Event.created_at), col(Event.id)),
        lambda row: (row[0].created_at, row[0].id),
        cursor=cursor,
        limit=limit,
    )
    cover_photos = await _load_cover_photos(session, public_url, [event.id for event, _ in rows])
    summaries = [
        EventSummary(
            **dict(EventFields.model_validate(event)),
            gift_count=count,
            cover_photos=cover_photos.get(event.id, []),
        )
        for event, count in rows
    ]
    return Page(items=summaries, next_cursor=next_cursor)


async def _load_visible_reservations(
    session: AsyncSession, event: Event
) -> dict[UUID, GiftReservation]:
    """The only place where an owner's request reads reservations."""
    if event.surprise:
        return {}
    result = await session.exec(
        select(Reservation.event_gift_id, Reservation.guest_name)
        .join(EventGift)
        .where(EventGift.event_id == event.id)
    )
    return {gift_id: GiftReservation(guest_name=guest_name) for gift_id, guest_name in result}


async def _load_gifts(session: AsyncSession, public_url: str, event: Event) -> list[Gift]:
    reservations = await _load_visible_reservations(session, event)
    result = await session.exec(
        select(EventGift.id, Item, Store.name)
        .join_from(EventGift, Item)
        .join(Store)
        .where(EventGift.event_id == event.id)
        .order_by(col(EventGift.position))
    )
    return [
        Gift(
            **dict(build_gift_product(public_url, item, store_name)),
            id=gift_id,
            is_bought=item.status == ItemStatus.BOUGHT,
            reservation=reservations.get(gift_id),
        )
        for gift_id, item, store_name in result
    ]


async def load_event_detail(session: AsyncSession, public_url: str, event: Event) -> EventDetail:
    return EventDetail(
        **dict(EventFields.model_validate(event)),
        note=event.note,
        slug=event.slug,
        url=f"{public_url}/e/{event.slug}",
        preview_url=f"{public_url}/preview/{event.preview_slug}",
        allowed_actions=[transition.value for transition in list_owner_transitions(event.state)],
        is_editable=event.state not in ENDED_STATES,
        is_shareable=event.state in (EventState.PUBLISHED, EventState.PAUSED),
        gifts=await _load_gifts(session, public_url, event),
    )
