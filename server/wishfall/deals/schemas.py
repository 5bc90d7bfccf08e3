from uuid import UUID

from wishfall.deals.discounts import LowestSource
from wishfall.media.schemas import Photo
from wishfall.schemas import ApiModel, Money


class Discount(ApiModel):
    """A percentage that the 30-day rule allows, with the price that it is measured from."""

    percent: int
    lowest30: Money
    lowest_source: LowestSource


class DealCard(ApiModel):
    id: UUID
    store_id: UUID
    store_name: str
    url: str
    title: str
    photo: Photo | None
    price: Money
    old_price: Money | None
    currency: str
    # None means the "Offer" tag.
    discount: Discount | None
    saved_item_id: UUID | None


class SavedDeal(ApiModel):
    item_id: UUID
    # False when the user had already saved the product.
    is_created: bool
    price_tracked: bool
