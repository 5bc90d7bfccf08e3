from uuid import UUID

from pydantic import Field

from wishfall.capture.errors import FetchFailure
from wishfall.media.schemas import Photo
from wishfall.schemas import ApiModel, Money, RequestModel

MAX_SHARED_TEXT_LENGTH = 10_000


class PreviewRequest(RequestModel):
    """`text` is a link, or shared text that contains one."""

    text: str = Field(max_length=MAX_SHARED_TEXT_LENGTH)


class ProductPreview(ApiModel):
    """Save it by passing `url` to `POST /items`. `price` is the observed price."""

    url: str
    store_name: str
    title: str | None
    photo: Photo | None
    price: Money | None
    currency: str | None
    price_tracked: bool
    failure: FetchFailure | None


class PreviewResult(ApiModel):
    """Exactly one field is set."""

    preview: ProductPreview | None = None
    existing_item_id: UUID | None = None
