from uuid import UUID

from pydantic import Field

from wishfall.collections.models import MAX_NAME_LENGTH
from wishfall.schemas import ApiModel, RequestModel


class CollectionInput(RequestModel):
    name: str = Field(min_length=1, max_length=MAX_NAME_LENGTH)


class CollectionOrder(RequestModel):
    """Collections that are not listed keep their order after the listed ones."""

    collection_ids: list[UUID]


class CollectionSummary(ApiModel):
    """`itemCount` excludes bought items, as the wishlist does."""

    id: UUID
    name: str
    item_count: int
