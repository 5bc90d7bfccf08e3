from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from wishfall.capture.errors import FetchFailure
from wishfall.clock import get_now
from wishfall.media.models import PhotoColumns
from wishfall.tables import OptionalPriceColumn, create_enum_type


class Preview(PhotoColumns, table=True):
    """What the server read from a link, kept until the user saves it.

    A save takes its observed price and photo from this row and never from the client.
    """

    __tablename__ = "previews"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    url: str
    failure: FetchFailure | None = Field(default=None, sa_type=create_enum_type(FetchFailure))
    title: str | None = None
    price: OptionalPriceColumn = None
    prior_price: OptionalPriceColumn = None
    currency: str | None = Field(default=None, max_length=3)
    in_stock: bool | None = None
    created_at: datetime = Field(default_factory=get_now)
