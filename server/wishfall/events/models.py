import datetime as dt
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from wishfall.clock import get_now
from wishfall.tables import Table, create_enum_type


class Occasion(StrEnum):
    BIRTHDAY = "birthday"
    WEDDING = "wedding"
    OTHER = "other"


class EventState(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    PAUSED = "paused"
    FINISHED = "finished"
    REMOVED = "removed"


class Event(Table, table=True):
    __tablename__ = "events"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    title: str = Field(max_length=80)
    occasion: Occasion = Field(sa_type=create_enum_type(Occasion))
    date: dt.date | None = None
    note: str = Field(default="", max_length=500)
    slug: str = Field(unique=True, max_length=22)
    surprise: bool = True
    state: EventState = Field(default=EventState.DRAFT, sa_type=create_enum_type(EventState))
    created_at: dt.datetime = Field(default_factory=get_now)


class EventGift(Table, table=True):
    __tablename__ = "event_gifts"
    __table_args__ = (UniqueConstraint("event_id", "item_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    event_id: UUID = Field(foreign_key="events.id", ondelete="CASCADE")
    item_id: UUID = Field(foreign_key="items.id", ondelete="CASCADE", index=True)
    position: int
