from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from wishfall.capture.schemas import MAX_SHARED_TEXT_LENGTH
from wishfall.items.models import MAX_TITLE_LENGTH, ItemStatus
from wishfall.media.schemas import Photo
from wishfall.schemas import ApiModel, CurrencyCode, Money, MoneyInput, RequestModel

Title = Annotated[str, StringConstraints(min_length=1, max_length=MAX_TITLE_LENGTH)]


class ItemSort(StrEnum):
    NEWEST = "newest"
    BIGGEST_DROP = "biggest_drop"
    PRICE = "price"


class ItemCreate(RequestModel):
    """`title` defaults to the page's title. `savedPrice` is typed by the user, never observed."""

    url: str = Field(max_length=MAX_SHARED_TEXT_LENGTH, description="A link, or text with one.")
    title: Title | None = None
    saved_price: MoneyInput | None = None
    currency: CurrencyCode | None = None
    collection_ids: list[UUID] = Field(default_factory=list)


class ItemUpdate(RequestModel):
    """An omitted field is unchanged. `null` clears a price or the currency."""

    title: Title | None = None
    saved_price: MoneyInput | None = None
    target_price: MoneyInput | None = None
    currency: CurrencyCode | None = None
    collection_ids: list[UUID] | None = None


class ItemSummary(ApiModel):
    """`price` is the price to show. `priceBeforeDrop` and `dropAmount` are set together."""

    id: UUID
    url: str
    title: str
    store_name: str
    photo: Photo | None
    currency: str | None
    price: Money | None
    price_before_drop: Money | None
    drop_amount: Money | None
    price_tracked: bool
    in_stock: bool | None
    is_back_in_stock: bool
    status: ItemStatus
    bought_at: datetime | None
    created_at: datetime


class ItemCollection(ApiModel):
    id: UUID
    name: str


class ItemEvent(ApiModel):
    id: UUID
    title: str


class ItemDetail(ItemSummary):
    """`currentPrice` is the last observed price; while it is set, `currency` cannot change."""

    saved_price: Money | None
    current_price: Money | None
    target_price: Money | None
    last_checked_at: datetime | None
    collections: list[ItemCollection]
    events: list[ItemEvent]


class ItemCounts(ApiModel):
    """`cheaperCount` counts the active items that have a `dropAmount`."""

    active_count: int
    cheaper_count: int
