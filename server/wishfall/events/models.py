import datetime as dt
import secrets
import string
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlmodel import Field

from wishfall.clock import get_now
from wishfall.tables import Table, create_enum_type

MAX_TITLE_LENGTH = 80
MAX_NOTE_LENGTH = 500
MAX_GUEST_NAME_LENGTH = 40
MAX_GIFT_COUNT = 300
SLUG_LENGTH = 22
# No "-" or "_": messengers drop them from the end of a link or read them as formatting.
SLUG_ALPHABET = string.ascii_letters + string.digits


def generate_slug() -> str:
    return "".join(secrets.choice(SLUG_ALPHABET) for _ in range(SLUG_LENGTH))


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
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    occasion: Occasion = Field(sa_type=create_enum_type(Occasion))
    date: dt.date | None = None
    note: str = Field(default="", max_length=MAX_NOTE_LENGTH)
    slug: str = Field(default_factory=generate_slug, unique=True, max_length=SLUG_LENGTH)
    # Separate from `slug`, so that the guest link reveals nothing of a draft.
    preview_slug: str = Field(default_factory=generate_slug, unique=True, max_length=SLUG_LENGTH)
    surprise: bool = True
    state: EventState = Field(default=EventState.DRAFT, sa_type=create_enum_type(EventState))
    # Incremented when the guest page's content changes; reservations do not count.
    revision: int = 0
    created_at: dt.datetime = Field(default_factory=get_now)


class EventGift(Table, table=True):
    __tablename__ = "event_gifts"
    __table_args__ = (UniqueConstraint("event_id", "item_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    event_id: UUID = Field(foreign_key="events.id", ondelete="CASCADE")
    item_id: UUID = Field(foreign_key="items.id", ondelete="CASCADE", index=True)
    position: int


class Reservation(Table, table=True):
    __tablename__ = "reservations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    event_gift_id: UUID = Field(foreign_key="event_gifts.id", ondelete="CASCADE", unique=True)
    guest_name: str | None = Field(default=None, max_length=MAX_GUEST_NAME_LENGTH)
    guest_token_hash: str
    created_at: dt.datetime = Field(default_factory=get_now)
