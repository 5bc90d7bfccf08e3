from uuid import UUID

from pydantic import Field

from wishfall.events.models import MAX_GUEST_NAME_LENGTH
from wishfall.schemas import ApiModel, RequestModel


class ReservationCreation(RequestModel):
    gift_id: UUID
    guest_name: str | None = Field(default=None, max_length=MAX_GUEST_NAME_LENGTH)


class ReservationCancellation(RequestModel):
    gift_id: UUID | None = None


class OwnReservation(ApiModel):
    gift_id: UUID


class GuestState(ApiModel):
    revision: int = Field(description="Differs from the page's when its content is outdated.")
    reserved_gift_ids: list[UUID]
    own_gift_ids: list[UUID] = Field(description="The gifts that X-Guest-Token reserved.")
