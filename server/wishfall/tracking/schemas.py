from datetime import datetime
from enum import StrEnum

from wishfall.schemas import ApiModel, Money


class TrackingStatus(StrEnum):
    ACTIVE = "active"
    # The latest check failed, and another is scheduled.
    RETRYING = "retrying"
    # The item is bought.
    PAUSED = "paused"
    # Checks failed on too many days.
    STOPPED = "stopped"
    # The price has never been read.
    UNTRACKED = "untracked"
    # The operator has marked the store's prices as not readable.
    UNSUPPORTED = "unsupported"


class PriceChange(ApiModel):
    """`price` is null for a sold-out page that showed no price."""

    checked_at: datetime
    price: Money | None
    in_stock: bool | None


class PriceHistory(ApiModel):
    """`changes` holds the first observation and each later one that differs, oldest first."""

    status: TrackingStatus
    can_check_again: bool
    currency: str | None
    last_checked_at: datetime | None
    next_check_at: datetime | None
    changes: list[PriceChange]
