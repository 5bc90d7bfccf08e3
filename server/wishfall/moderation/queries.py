"""What the console lists. It never reads reservations."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import User
from wishfall.events.models import Event, EventGift
from wishfall.items.models import Item
from wishfall.media.schemas import Photo, build_photo
from wishfall.moderation.models import Report, ReportStatus
from wishfall.pagination import DEFAULT_PAGE_SIZE, load_timestamp_page


@dataclass(frozen=True)
class ReportedGift:
    title: str
    url: str
    photo: Photo | None


@dataclass(frozen=True)
class ReportedEvent:
    event: Event
    owner_email: str
    reports: list[Report] = field(default_factory=list)
    gifts: list[ReportedGift] = field(default_factory=list)


async def count_open_reports(session: AsyncSession) -> int:
    result = await session.exec(select(func.count()).where(Report.status == ReportStatus.OPEN))
    return result.one()


async def _attach_gifts(session: AsyncSession, events_by_id: dict[UUID, ReportedEvent]) -> None:
    result = await session.exec(
        select(EventGift.event_id, Item)
        .join(Item)
        .where(col(EventGift.event_id).in_(events_by_id))
        .order_by(col(EventGift.position))
    )
    for event_id, item in result:
        gift = ReportedGift(item.title, item.url, build_photo("", item.get_photo()))
        events_by_id[event_id].gifts.append(gift)


async def list_reported_events(
    session: AsyncSession, cursor: str | None
) -> tuple[list[ReportedEvent], str | None]:
    """Return one page of open reports, oldest first and grouped by event, and the next cursor."""
    query = (
        select(Report, Event, User.email)
        .join_from(Report, Event)
        .join_from(Event, User)
        .where(Report.status == ReportStatus.OPEN)
    )
    rows, next_cursor = await load_timestamp_page(
        session,
        query,
        (col(Report.created_at), col(Report.id)),
        lambda row: (row[0].created_at, row[0].id),
        cursor=cursor,
        limit=DEFAULT_PAGE_SIZE,
        is_descending=False,
    )
    events_by_id: dict[UUID, ReportedEvent] = {}
    for report, event, owner_email in rows:
        events_by_id.setdefault(event.id, ReportedEvent(event, owner_email)).reports.append(report)
    await _attach_gifts(session, events_by_id)
    return list(events_by_id.values()), next_cursor


async def list_decisions(
    session: AsyncSession, cursor: str | None
) -> tuple[Sequence[tuple[Report, str, str | None]], str | None]:
    """Return one page of (report, event title, moderator email), newest first, and the cursor."""
    query = (
        select(Report, Event.title, User.email)
        .join_from(Report, Event)
        .outerjoin(User, col(User.id) == Report.moderator_id)
        .where(col(Report.decided_at).is_not(None))
    )
    return await load_timestamp_page(
        session,
        query,
        (col(Report.decided_at), col(Report.id)),
        lambda row: (row[0].decided_at, row[0].id),
        cursor=cursor,
        limit=DEFAULT_PAGE_SIZE,
    )
