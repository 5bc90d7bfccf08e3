from uuid import UUID

from wishfall.schemas import ApiModel, RequestModel
from wishfall.stores.models import Country


class DealStore(ApiModel):
    """A row of "Stores with deals", with the current user's choices."""

    id: UUID
    name: str
    domain: str
    country: Country
    deal_count: int
    followed: bool
    hidden: bool


class StoreFollowUpdate(RequestModel):
    """An omitted field keeps its value."""

    followed: bool | None = None
    hidden: bool | None = None
