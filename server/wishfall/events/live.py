"""The live messages that a change to an event sends. Each is delivered on commit."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.events.models import Event, EventGift
from wishfall.live.messages import build_event_topic, build_user_topic, publish_message


async def _announce_new_revisions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Locks the events, which makes reservations wait. The fixed order prevents deadlocks."""
    event_ids = (
        select(Event.id).where(condition).order_by(col(Event.id)).with_for_update(key_share=True)
    )
    result = await session.exec(
        update(Event)
        .where(col(Event.id).in_(event_ids))
        .values(revision=Event.revision + 1)
        .returning(col(Event.id))
    )
    for event_id in result.scalars():
        await publish_message(session, build_event_topic(event_id), {"type": "event_changed"})


async def announce_event_change(session: AsyncSession, event: Event) -> None:
    await _announce_new_revisions(session, col(Event.id) == event.id)


async def announce_item_change(session: AsyncSession, item_id: UUID) -> None:
    """Refresh the guest pages that list the item. Call it before deleting the item."""
    event_ids = select(EventGift.event_id).where(EventGift.item_id == item_id)
    await _announce_new_revisions(session, col(Event.id).in_(event_ids))


async def announce_account_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Refresh the guest pages of the user's events. Call it before deleting the user."""
    await _announce_new_revisions(session, col(Event.user_id) == user_id)


async def notify_owner(session: AsyncSession, event: Event) -> None:
    """In surprise mode even the arrival of a message would reveal a reservation."""
    if not event.surprise:
        await publish_message(session, build_user_topic(event.user_id), {"type": "events_changed"})


async def announce_reservation_change(
    session: AsyncSession, event: Event, gift_id: UUID, *, is_reserved: bool
) -> None:
    message = {"type": "reservation_changed", "giftId": gift_id, "isReserved": is_reserved}
    await publish_message(session, build_event_topic(event.id), message)
    await notify_owner(session, event)
