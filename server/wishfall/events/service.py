"""Changes to an event.

Each change holds the event's row lock, and a reservation holds a share of it. A reservation
therefore commits entirely before or after a pause or a gift's removal.
"""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.errors import NotFoundError
from wishfall.events.errors import EventEndedError
from wishfall.events.live import announce_event_change
from wishfall.events.models import Event
from wishfall.events.schemas import EventCreation, EventUpdate
from wishfall.events.transitions import ENDED_STATES, Transition, get_next_state


async def get_owned_event(
    session: AsyncSession, user_id: UUID, event_id: UUID, *, for_update: bool = False
) -> Event:
    query = select(Event).where(Event.id == event_id, Event.user_id == user_id)
    event = (await session.exec(query.with_for_update() if for_update else query)).one_or_none()
    if event is None:
        raise NotFoundError(f"Event {event_id} does not exist.")
    return event


def ensure_not_ended(event: Event) -> None:
    if event.state in ENDED_STATES:
        raise EventEndedError("The event has ended and is read-only.")


async def create_event(session: AsyncSession, user_id: UUID, creation: EventCreation) -> Event:
    event = Event(user_id=user_id, **creation.model_dump(by_alias=False))
    session.add(event)
    await session.flush()
    return event


async def update_event(session: AsyncSession, event: Event, update: EventUpdate) -> None:
    ensure_not_ended(event)
    event.sqlmodel_update(update.model_dump(by_alias=False, exclude_none=True))
    if "date" in update.model_fields_set:
        event.date = update.date
    await announce_event_change(session, event)


async def apply_transition(session: AsyncSession, event: Event, transition: Transition) -> None:
    event.state = get_next_state(event.state, transition)
    await announce_event_change(session, event)


async def delete_event(session: AsyncSession, event: Event) -> None:
    await announce_event_change(session, event)
    await session.delete(event)
