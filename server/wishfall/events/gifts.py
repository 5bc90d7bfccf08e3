"""Changes to the gifts of an event, whose row lock the caller holds."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.errors import NotFoundError
from wishfall.events.errors import GiftLimitReachedError, GiftNotFoundError, GiftOrderOutdatedError
from wishfall.events.live import announce_event_change
from wishfall.events.models import MAX_GIFT_COUNT, Event, EventGift
from wishfall.events.service import ensure_not_ended
from wishfall.items.models import Item


async def _list_gifts(session: AsyncSession, event: Event) -> Sequence[EventGift]:
    return (await session.exec(select(EventGift).where(EventGift.event_id == event.id))).all()


async def _lock_owned_items(session: AsyncSession, user_id: UUID, item_ids: list[UUID]) -> None:
    """The lock keeps a concurrent deletion from violating the new gifts' foreign key."""
    result = await session.exec(
        select(Item.id)
        .where(Item.user_id == user_id, col(Item.id).in_(item_ids))
        .with_for_update(read=True, key_share=True)
    )
    if missing_ids := set(item_ids) - set(result):
        raise NotFoundError(f"Item {min(missing_ids)} does not exist.")


async def add_gifts(session: AsyncSession, event: Event, item_ids: list[UUID]) -> None:
    """Append the items in the given order, skipping those that the event already has."""
    ensure_not_ended(event)
    gifts = await _list_gifts(session, event)
    present_ids = {gift.item_id for gift in gifts}
    new_ids = [item_id for item_id in dict.fromkeys(item_ids) if item_id not in present_ids]
    if len(gifts) + len(new_ids) > MAX_GIFT_COUNT:
        raise GiftLimitReachedError(f"An event can have at most {MAX_GIFT_COUNT} gifts.")
    await _lock_owned_items(session, event.user_id, new_ids)
    first_position = max((gift.position for gift in gifts), default=-1) + 1
    session.add_all(
        EventGift(event_id=event.id, item_id=item_id, position=position)
        for position, item_id in enumerate(new_ids, first_position)
    )
    await announce_event_change(session, event)


async def remove_gift(session: AsyncSession, event: Event, gift_id: UUID) -> None:
    ensure_not_ended(event)
    result = await session.exec(
        delete(EventGift).where(col(EventGift.id) == gift_id, col(EventGift.event_id) == event.id)
    )
    if result.rowcount == 0:
        raise GiftNotFoundError(f"Gift {gift_id} is not in this event.")
    await announce_event_change(session, event)


async def reorder_gifts(session: AsyncSession, event: Event, gift_ids: list[UUID]) -> None:
    ensure_not_ended(event)
    gifts_by_id = {gift.id: gift for gift in await _list_gifts(session, event)}
    if sorted(gift_ids) != sorted(gifts_by_id):
        raise GiftOrderOutdatedError("giftIds must list each of the event's gifts exactly once.")
    for position, gift_id in enumerate(gift_ids):
        gifts_by_id[gift_id].position = position
    await announce_event_change(session, event)
