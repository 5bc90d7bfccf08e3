"""Reports and the decisions on them."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import User
from wishfall.clock import get_now
from wishfall.events.errors import EventEndedError
from wishfall.events.live import notify_owner
from wishfall.events.models import Event, EventState
from wishfall.events.service import apply_transition
from wishfall.events.transitions import Transition
from wishfall.moderation.models import Report, ReportStatus
from wishfall.moderation.schemas import ReportCreation


def create_report(session: AsyncSession, event: Event, creation: ReportCreation) -> Report:
    if event.state is EventState.REMOVED:
        raise EventEndedError("The event was already taken down.")
    report = Report(event_id=event.id, reason=creation.reason, text=creation.text)
    session.add(report)
    return report


async def _close_open_reports(
    session: AsyncSession, moderator: User, condition: ColumnElement[bool], status: ReportStatus
) -> int:
    result = await session.exec(
        update(Report)
        .where(condition, col(Report.status) == ReportStatus.OPEN)
        .values(status=status, decided_at=get_now(), moderator_id=moderator.id)
    )
    return result.rowcount


async def dismiss_report(session: AsyncSession, moderator: User, report_id: UUID) -> bool:
    """Return False when the report is no longer open."""
    condition = col(Report.id) == report_id
    return await _close_open_reports(session, moderator, condition, ReportStatus.DISMISSED) > 0


async def take_down_event(session: AsyncSession, moderator: User, event_id: UUID) -> bool:
    """Close the event's open reports too. Return False when it is already removed or deleted."""
    result = await session.exec(select(Event).where(Event.id == event_id).with_for_update())
    event = result.one_or_none()
    if event is None or event.state is EventState.REMOVED:
        return False
    await apply_transition(session, event, Transition.TAKE_DOWN)
    await notify_owner(session, event)
    condition = col(Report.event_id) == event_id
    await _close_open_reports(session, moderator, condition, ReportStatus.ACTIONED)
    return True
