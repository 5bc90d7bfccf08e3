from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from wishfall.tables import OptionalPriceColumn, Table


class PricePoint(Table, table=True):
    """`price` and `currency` are None for a sold-out page that showed no price."""

    __tablename__ = "price_points"
    __table_args__ = (Index(None, "item_id", "checked_at"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    item_id: UUID = Field(foreign_key="items.id", ondelete="CASCADE")
    price: OptionalPriceColumn = None
    currency: str | None = Field(default=None, max_length=3)
    in_stock: bool | None = None
    discount_confirmed: bool = False
    checked_at: datetime


class StoreLease(Table, table=True):
    """No other worker checks the store's items before `expires_at`.

    A row exists only while a worker checks the store, or while the store has asked for a pause.
    """

    __tablename__ = "store_leases"

    store_id: UUID = Field(foreign_key="stores.id", ondelete="CASCADE", primary_key=True)
    token: UUID
    expires_at: datetime
