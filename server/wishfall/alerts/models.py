from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from wishfall.tables import OptionalPriceColumn, PriceColumn, Table, create_enum_type


class AlertKind(StrEnum):
    DROP = "drop"
    DISCOUNT = "discount"
    RESTOCK = "restock"


class Alert(Table, table=True):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("item_id", "kind", "day"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_alerts_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    item_id: UUID = Field(foreign_key="items.id", ondelete="CASCADE")
    kind: AlertKind = Field(sa_type=create_enum_type(AlertKind))
    old_price: OptionalPriceColumn = None
    new_price: PriceColumn
    currency: str = Field(max_length=3)
    # The item's target price at that time, set only on the drop that reached it.
    reached_target_price: OptionalPriceColumn = None
    # The UTC day of `created_at`.
    day: date
    created_at: datetime
    read_at: datetime | None = None
