from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from wishfall.tables import OptionalPriceColumn, Table


class PricePoint(Table, table=True):
    __tablename__ = "price_points"
    __table_args__ = (Index(None, "item_id", "checked_at"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    item_id: UUID = Field(foreign_key="items.id", ondelete="CASCADE")
    price: OptionalPriceColumn = None
    currency: str = Field(max_length=3)
    in_stock: bool
    discount_confirmed: bool = False
    checked_at: datetime
