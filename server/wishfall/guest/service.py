"""Reservations. `wishfall.events.service` explains the locking."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.errors import NotFoundError
from wishfall.events.errors import GiftNotFoundError
from wishfall.events.live import announce_reservation_change
from wishfall.events.models import Event, EventGift, EventState, Reservation
from wishfall.events.service import ensure_not_ended
from wishfall.events.transitions import ENDED_STATES
from wishfall.guest.errors import (
    AlreadyReservedError,
    NotPublishedError,
    ReservationNotFoundError,
    ReservationsPausedError,
)
from wishfall.guest.schemas import GuestState, ReservationCreation
from wishfall.tokens import hash_token


async def get_event_by_slug(session: AsyncSession, slug: str, *, for_share: bool = False) -> Event:
    query = select(Event).where(Event.slug == slug)
    event = (
        await session.exec(query.with_for_update(read=True) if for_share else query)
    ).one_or_none()
    if event is None:
        raise NotFoundError("No published event has this slug.")
    return event


async def get_public_event(session: AsyncSession, slug: str, *, for_share: bool = False) -> Event:
    event = await get_event_by_slug(session, slug, for_share=for_share)
    if event.state is EventState.DRAFT:
        raise NotFoundError("No published event has this slug.")
    return event


async def load_guest_state(session: AsyncSession, slug: str, token: str | None) -> GuestState:
    event = await get_public_event(session, slug)
    if event.state in ENDED_STATES:
        return GuestState(revision=event.revision, reserved_gift_ids=[], own_gift_ids=[])
    result = await session.exec(
        select(Reservation.event_gift_id, Reservation.guest_token_hash)
        .join(EventGift)
        .where(EventGift.event_id == event.id)
        .order_by(col(EventGift.position))
    )
    hashes_by_gift_id = dict(result.all())
    own_hash = hash_token(token) if token else None
    return GuestState(
        revision=event.revision,
        reserved_gift_ids=list(hashes_by_gift_id),
        own_gift_ids=[
            gift_id for gift_id, token_hash in hashes_by_gift_id.items() if token_hash == own_hash
        ],
    )


def _ensure_published(event: Event) -> None:
    ensure_not_ended(event)
    if event.state is EventState.PAUSED:
        raise ReservationsPausedError("Reservations paused.")
    if event.state is EventState.DRAFT:
        raise NotPublishedError("The event is not published.")


async def _lock_gift(session: AsyncSession, event: Event, gift_id: UUID) -> None:
    """The lock keeps a concurrent deletion of the item from violating the foreign key."""
    result = await session.exec(
        select(EventGift.id)
        .where(EventGift.id == gift_id, EventGift.event_id == event.id)
        .with_for_update(read=True, key_share=True)
    )
    if result.one_or_none() is None:
        raise GiftNotFoundError(f"Gift {gift_id} is not in this event.")


async def reserve_gift(
    session: AsyncSession, slug: str, token: str, creation: ReservationCreation
) -> None:
    """A repeat with the same `token` succeeds and replaces the guest's name."""
    event = await get_event_by_slug(session, slug, for_share=True)
    _ensure_published(event)
    await _lock_gift(session, event, creation.gift_id)
    reservation = Reservation(
        event_gift_id=creation.gift_id,
        guest_name=creation.guest_name or None,
        guest_token_hash=hash_token(token),
    )
    result = await session.exec(
        insert(Reservation)
        .values(reservation.model_dump())
        .on_conflict_do_update(
            index_elements=["event_gift_id"],
            set_={"guest_name": reservation.guest_name},
            where=col(Reservation.guest_token_hash) == reservation.guest_token_hash,
        )
        .returning(col(Reservation.id))
    )
    if result.one_or_none() is None:
        raise AlreadyReservedError("Already reserved.")
    await announce_reservation_change(session, event, creation.gift_id, is_reserved=True)


async def cancel_reservations(
    session: AsyncSession, slug: str, token: str, gift_id: UUID | None
) -> None:
    """Allowed while paused too, so that a guest is never held to a gift."""
    event = await get_public_event(session, slug, for_share=True)
    ensure_not_ended(event)
    gift_ids = select(EventGift.id).where(EventGift.event_id == event.id)
    if gift_id is not None:
        gift_ids = gift_ids.where(EventGift.id == gift_id)
    result = await session.exec(
        delete(Reservation)
        .where(col(Reservation.event_gift_id).in_(gift_ids))
        .where(col(Reservation.guest_token_hash) == hash_token(token))
        .returning(col(Reservation.event_gift_id))
    )
    released_gift_ids = result.scalars().all()
    if not released_gift_ids:
        raise ReservationNotFoundError("X-Guest-Token holds no such reservation in this event.")
    for released_gift_id in released_gift_ids:
        await announce_reservation_change(session, event, released_gift_id, is_reserved=False)
