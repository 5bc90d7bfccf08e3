from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from wishfall.clock import get_now
from wishfall.tables import Table, create_enum_type

MAX_REPORT_TEXT_LENGTH = 500


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    FRAUD = "fraud"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Table, table=True):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at", "id"), Index(None, "decided_at", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    event_id: UUID = Field(foreign_key="events.id", ondelete="CASCADE", index=True)
    reason: ReportReason = Field(sa_type=create_enum_type(ReportReason))
    text: str = Field(default="", max_length=MAX_REPORT_TEXT_LENGTH)
    status: ReportStatus = Field(default=ReportStatus.OPEN, sa_type=create_enum_type(ReportStatus))
    created_at: datetime = Field(default_factory=get_now)
    decided_at: datetime | None = None
    moderator_id: UUID | None = Field(
        default=None, foreign_key="users.id", ondelete="SET NULL", index=True
    )
