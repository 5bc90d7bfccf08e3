from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from wishfall.clock import get_now
from wishfall.localization import Locale
from wishfall.tables import Table, create_enum_type


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class User(Table, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    locale: Locale = Field(default=Locale.EN, sa_type=create_enum_type(Locale))
    # The last verified plan. `get_current_plan` also compares `pro_expires_at`.
    plan: Plan = Field(default=Plan.FREE, sa_type=create_enum_type(Plan))
    pro_expires_at: datetime | None = None
    is_moderator: bool = False
    stats_opt_in: bool = False
    notify_drop: bool = True
    notify_discount: bool = True
    notify_restock: bool = True
    push_token: str | None = None
    created_at: datetime = Field(default_factory=get_now)


class AuthSession(Table, table=True):
    """One signed-in device."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    refresh_token_hash: str = Field(unique=True)
    previous_refresh_token_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime


class PasswordReset(Table, table=True):
    __tablename__ = "password_resets"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime
