from datetime import date
from enum import StrEnum

from sqlalchemy import BigInteger
from sqlmodel import Field

from wishfall.tables import Table, create_enum_type


class UsageCounter(StrEnum):
    APP_OPENED = "app_opened"
    ITEM_SAVED = "item_saved"
    ITEM_BOUGHT = "item_bought"
    DEAL_OPENED = "deal_opened"
    EVENT_PUBLISHED = "event_published"
    PAYWALL_OPENED = "paywall_opened"


class DailyCount(Table, table=True):
    """A total over all users who opted in. Nothing here identifies a user or a device."""

    __tablename__ = "daily_counts"

    day: date = Field(primary_key=True)
    counter: UsageCounter = Field(primary_key=True, sa_type=create_enum_type(UsageCounter))
    total: int = Field(sa_type=BigInteger)
