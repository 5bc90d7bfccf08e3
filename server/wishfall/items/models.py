from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field

from wishfall.clock import get_now
from wishfall.media.models import PhotoColumns
from wishfall.tables import OptionalPriceColumn, create_enum_type

MAX_TITLE_LENGTH = 300


class ItemStatus(StrEnum):
    ACTIVE = "active"
    BOUGHT = "bought"


class Item(PhotoColumns, table=True):
    __tablename__ = "items"
    __table_args__ = (
        # `url` comes first so that the checker finds every saver of a URL through this index.
        UniqueConstraint("url", "user_id"),
        Index(None, "user_id", "status", "created_at", "id"),
        Index(
            None,
            "store_id",
            "next_check_at",
            postgresql_where=text("price_tracked AND status = 'active'"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    store_id: UUID = Field(foreign_key="stores.id")
    url: str
    title: str = Field(max_length=MAX_TITLE_LENGTH)
    status: ItemStatus = Field(default=ItemStatus.ACTIVE, sa_type=create_enum_type(ItemStatus))
    bought_at: datetime | None = None
    created_at: datetime = Field(default_factory=get_now)

    # The owner can type these. Every price of the item is in `currency`.
    currency: str | None = Field(default=None, max_length=3)
    saved_price: OptionalPriceColumn = None
    target_price: OptionalPriceColumn = None

    # Only `wishfall.tracking` writes these, from what the store's page states.
    price_tracked: bool = False
    current_price: OptionalPriceColumn = None
    first_observed_price: OptionalPriceColumn = None
    in_stock: bool | None = None
    restocked_at: datetime | None = None
    discount_confirmed: bool = False
    last_checked_at: datetime | None = None
    next_check_at: datetime | None = None
    failed_check_count: int = 0
    failed_day_count: int = 0
    last_failed_at: datetime | None = None
    tracking_stopped_at: datetime | None = None
