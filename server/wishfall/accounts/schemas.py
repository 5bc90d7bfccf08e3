from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from wishfall.accounts.models import Plan
from wishfall.accounts.passwords import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from wishfall.localization import Locale
from wishfall.schemas import ApiModel, RequestModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]


class Credentials(RequestModel):
    email: Email
    password: Password


class AccountCreation(RequestModel):
    email: Email
    password: Password = Field(min_length=MIN_PASSWORD_LENGTH)
    locale: Locale = Locale.EN


class SessionTokens(ApiModel):
    access_token: str
    refresh_token: str


class RefreshTokenBody(RequestModel):
    refresh_token: str = Field(min_length=1, max_length=200)


class PasswordResetRequest(RequestModel):
    email: Email


class Account(ApiModel):
    id: UUID
    email: str
    locale: Locale
    plan: Plan
    pro_expires_at: datetime | None
    item_count: int
    item_limit: int | None
    can_add_item: bool
    bought_count: int
    collection_count: int
    notify_drop: bool
    notify_discount: bool
    notify_restock: bool
    stats_opt_in: bool


class AccountUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    locale: Locale | None = None
    notify_drop: bool | None = None
    notify_discount: bool | None = None
    notify_restock: bool | None = None
    stats_opt_in: bool | None = None
    push_token: str | None = Field(default=None, min_length=1, max_length=1000)
