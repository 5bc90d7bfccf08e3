from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from wishfall.deals.discounts import LowestSource, calculate_discount_percent
from wishfall.media.models import PhotoColumns
from wishfall.tables import OptionalPriceColumn, PriceColumn, Table, create_enum_type

MAX_DAILY_PICK_COUNT = 10

_FEED_ORDER = ("store_id", "deal_date", "id")


class CatalogPriceHistory(Table, table=True):
    """The daily prices of one catalog product, reduced or not."""

    __tablename__ = "catalog_price_histories"

    store_id: UUID = Field(foreign_key="stores.id", ondelete="CASCADE", primary_key=True)
    url: str = Field(primary_key=True)
    currency: str = Field(max_length=3)
    # ISO date to decimal string, bounded by `prune_daily_prices`.
    daily_prices: dict[str, str] = Field(sa_type=JSONB)
    last_seen_on: date


class Deal(PhotoColumns, table=True):
    __tablename__ = "deals"
    __table_args__ = (
        UniqueConstraint("store_id", "url"),
        Index("ix_deals_feed", *_FEED_ORDER),
        Index("ix_deals_verified", *_FEED_ORDER, postgresql_where=text("price < lowest30")),
        Index("ix_deals_incomplete", *_FEED_ORDER, postgresql_where=text("needs_details")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    store_id: UUID = Field(foreign_key="stores.id", ondelete="CASCADE")
    url: str
    # Where `url` redirects, known after the first save. Items are stored under this URL.
    resolved_url: str | None = None
    title: str = Field(max_length=300)
    image_url: str | None = None
    price: PriceColumn
    old_price: OptionalPriceColumn = None
    currency: str = Field(max_length=3)
    lowest30: OptionalPriceColumn = None
    lowest_source: LowestSource = Field(
        default=LowestSource.NONE, sa_type=create_enum_type(LowestSource)
    )
    # The first day at `price`.
    deal_date: date
    # Each catalog read that lists the deal extends this; one that shows it ended cuts it short.
    expires_at: datetime = Field(index=True)
    # The photo or the store's 30-day price has yet to be requested today.
    needs_details: bool = False

    @property
    def discount_percent(self) -> int | None:
        return calculate_discount_percent(self.price, self.lowest30, self.lowest_source)

    def has_price(self, price: Decimal | None, currency: str | None) -> bool:
        return self.price == price and self.currency == currency


class DailyPick(Table, table=True):
    __tablename__ = "daily_picks"
    __table_args__ = (
        UniqueConstraint("user_id", "pick_date", "deal_id"),
        CheckConstraint(f"rank BETWEEN 1 AND {MAX_DAILY_PICK_COUNT}", name="rank"),
    )

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    pick_date: date = Field(primary_key=True)
    rank: int = Field(primary_key=True)
    deal_id: UUID = Field(foreign_key="deals.id", ondelete="CASCADE", index=True)
