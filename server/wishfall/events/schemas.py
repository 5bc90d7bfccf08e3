import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from wishfall.events.models import (
    MAX_GIFT_COUNT,
    MAX_NOTE_LENGTH,
    MAX_TITLE_LENGTH,
    EventState,
    Occasion,
)
from wishfall.media.schemas import Photo
from wishfall.schemas import ApiModel, Money, RequestModel

EventTitle = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
EventNote = Annotated[str, Field(max_length=MAX_NOTE_LENGTH)]


class EventCreation(RequestModel):
    title: EventTitle
    occasion: Occasion
    date: dt.date | None = None
    note: EventNote = ""
    surprise: bool = True


class EventUpdate(RequestModel):
    """An omitted field keeps its value. Null clears `date` and is ignored elsewhere."""

    title: EventTitle | None = None
    occasion: Occasion | None = None
    date: dt.date | None = None
    note: EventNote | None = None
    surprise: bool | None = None


class GiftAddition(RequestModel):
    item_ids: list[UUID] = Field(min_length=1, max_length=MAX_GIFT_COUNT)


class GiftOrder(RequestModel):
    gift_ids: list[UUID] = Field(max_length=MAX_GIFT_COUNT)


class EventFields(ApiModel):
    id: UUID
    title: str
    occasion: Occasion
    date: dt.date | None
    surprise: bool
    state: EventState


class EventSummary(EventFields):
    gift_count: int
    cover_photos: list[Photo] = Field(description="Of the first three gifts that have a photo.")


class GiftProduct(ApiModel):
    item_id: UUID
    title: str
    store_name: str
    photo: Photo | None
    price: Money | None
    currency: str | None


class GiftReservation(ApiModel):
    guest_name: str | None


class Gift(GiftProduct):
    id: UUID
    is_bought: bool
    reservation: GiftReservation | None = Field(description="Always null in surprise mode.")


class EventDetail(EventFields):
    note: str
    slug: str
    url: str = Field(description="The guest page, which answers 404 while the event is a draft.")
    preview_url: str = Field(description="The guest page without reservation state.")
    allowed_actions: list[Literal["publish", "pause", "resume", "finish"]]
    is_editable: bool
    is_shareable: bool
    gifts: list[Gift]


class GiftCandidate(GiftProduct):
    is_in_event: bool
    other_event_titles: list[str]
