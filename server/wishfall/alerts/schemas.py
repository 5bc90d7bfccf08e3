from datetime import datetime
from uuid import UUID

from wishfall.alerts.models import AlertKind
from wishfall.media.schemas import Photo
from wishfall.schemas import ApiModel, Money, RequestModel


class InboxAlert(ApiModel):
    id: UUID
    kind: AlertKind
    item_id: UUID
    item_title: str
    store_name: str
    photo: Photo | None
    old_price: Money | None
    new_price: Money
    currency: str
    reached_target_price: Money | None
    is_read: bool
    created_at: datetime


class UnreadAlertCount(ApiModel):
    count: int


class LiveAuthentication(RequestModel):
    """The first message on the WebSocket."""

    access_token: str
