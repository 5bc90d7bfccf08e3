from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.authentication import CurrentUser
from wishfall.context import AppContext, ContextDep, SessionDep
from wishfall.events import candidates, gifts, queries, service
from wishfall.events.models import Event
from wishfall.events.schemas import (
    EventCreation,
    EventDetail,
    EventSummary,
    EventUpdate,
    GiftAddition,
    GiftCandidate,
    GiftOrder,
)
from wishfall.events.transitions import Transition
from wishfall.pagination import DEFAULT_PAGE_SIZE, CursorParameter, LimitParameter, Page
from wishfall.schemas import TextParameter

router = APIRouter(prefix="/events", tags=["events"])


async def read_owned_event(event_id: UUID, user: CurrentUser, session: SessionDep) -> Event:
    return await service.get_owned_event(session, user.id, event_id)


async def lock_owned_event(event_id: UUID, user: CurrentUser, session: SessionDep) -> Event:
    return await service.get_owned_event(session, user.id, event_id, for_update=True)


OwnedEvent = Annotated[Event, Depends(read_owned_event)]
LockedEvent = Annotated[Event, Depends(lock_owned_event)]


async def commit_event(session: AsyncSession, context: AppContext, event: Event) -> EventDetail:
    detail = await queries.load_event_detail(session, context.settings.public_url, event)
    await session.commit()
    return detail


@router.get("")
async def list_events(
    user: CurrentUser,
    session: SessionDep,
    context: ContextDep,
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> Page[EventSummary]:
    """Newest first."""
    return await queries.list_events(session, context.settings.public_url, user.id, cursor, limit)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_event(
    creation: EventCreation, user: CurrentUser, session: SessionDep, context: ContextDep
) -> EventDetail:
    event = await service.create_event(session, user.id, creation)
    return await commit_event(session, context, event)


@router.get("/{event_id}")
async def get_event(event: OwnedEvent, session: SessionDep, context: ContextDep) -> EventDetail:
    return await queries.load_event_detail(session, context.settings.public_url, event)


@router.patch("/{event_id}")
async def update_event(
    update: EventUpdate, event: LockedEvent, session: SessionDep, context: ContextDep
) -> EventDetail:
    await service.update_event(session, event, update)
    return await commit_event(session, context, event)


@router.delete("/{event_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_event(event: LockedEvent, session: SessionDep) -> None:
    """Deletes the event's gifts, reservations and reports, and keeps the items."""
    await service.delete_event(session, event)
    await session.commit()


@router.post("/{event_id}/publish")
async def publish_event(
    event: LockedEvent, session: SessionDep, context: ContextDep
) -> EventDetail:
    await service.apply_transition(session, event, Transition.PUBLISH)
    return await commit_event(session, context, event)


@router.post("/{event_id}/pause")
async def pause_event(event: LockedEvent, session: SessionDep, context: ContextDep) -> EventDetail:
    await service.apply_transition(session, event, Transition.PAUSE)
    return await commit_event(session, context, event)


@router.post("/{event_id}/resume")
async def resume_event(event: LockedEvent, session: SessionDep, context: ContextDep) -> EventDetail:
    await service.apply_transition(session, event, Transition.RESUME)
    return await commit_event(session, context, event)


@router.post("/{event_id}/finish")
async def finish_event(event: LockedEvent, session: SessionDep, context: ContextDep) -> EventDetail:
    await service.apply_transition(session, event, Transition.FINISH)
    return await commit_event(session, context, event)


@router.get("/{event_id}/gift-candidates")
async def list_gift_candidates(
    event: OwnedEvent,
    session: SessionDep,
    context: ContextDep,
    search: Annotated[TextParameter, Query(max_length=100)] = "",
    cursor: CursorParameter = None,
    limit: LimitParameter = DEFAULT_PAGE_SIZE,
) -> Page[GiftCandidate]:
    """The user's active items, newest first, with the events that already list each."""
    return await candidates.list_gift_candidates(
        session, context.settings.public_url, event, search=search, cursor=cursor, limit=limit
    )


@router.post("/{event_id}/gifts")
async def add_gifts(
    addition: GiftAddition, event: LockedEvent, session: SessionDep, context: ContextDep
) -> EventDetail:
    await gifts.add_gifts(session, event, addition.item_ids)
    return await commit_event(session, context, event)


@router.put("/{event_id}/gifts/order")
async def reorder_gifts(
    order: GiftOrder, event: LockedEvent, session: SessionDep, context: ContextDep
) -> EventDetail:
    await gifts.reorder_gifts(session, event, order.gift_ids)
    return await commit_event(session, context, event)


@router.delete("/{event_id}/gifts/{gift_id}")
async def remove_gift(
    gift_id: UUID, event: LockedEvent, session: SessionDep, context: ContextDep
) -> EventDetail:
    """Deletes the gift's reservation too."""
    await gifts.remove_gift(session, event, gift_id)
    return await commit_event(session, context, event)
