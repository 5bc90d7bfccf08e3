from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from wishfall.clock import get_now
from wishfall.tables import OptionalPriceColumn, Table, create_enum_type


class ItemStatus(StrEnum):
    ACTIVE = "active"
    BOUGHT = "bought"


class Item(Table, table=True):
    __tablename__ = "items"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    store_id: UUID = Field(foreign_key="stores.id")
    url: str
    title: str = Field(max_length=300)
    photo_name: str | None = None
    photo_width: int | None = None
    photo_height: int | None = None
    currency: str | None = Field(default=None, max_length=3)
    saved_price: OptionalPriceColumn = None
    current_price: OptionalPriceColumn = None
    target_price: OptionalPriceColumn = None
    in_stock: bool | None = None
    price_tracked: bool = False
    status: ItemStatus = Field(default=ItemStatus.ACTIVE, sa_type=create_enum_type(ItemStatus))
    bought_at: datetime | None = None
    last_checked_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_now)
