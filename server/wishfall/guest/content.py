"""Loads what a guest page shows, in one query. Guest names are never read here."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from wishfall.events.models import Event, EventGift, EventState, Reservation
from wishfall.events.transitions import ENDED_STATES
from wishfall.items.models import Item
from wishfall.items.pricing import get_shown_price
from wishfall.localization import Locale, format_price
from wishfall.media.models import PhotoColumns
from wishfall.media.storage import StoredPhoto
from wishfall.stores.models import Store
from wishfall.tables import load_only_fields

# The app's rule for a square frame: a photo is cropped up to this ratio of its sides.
MAX_CROP_RATIO = 1.7


@dataclass(frozen=True)
class GiftCard:
    id: UUID
    title: str
    url: str
    store_name: str
    price_text: str
    photo: StoredPhoto | None
    is_out_of_stock: bool
    is_reserved: bool

    @property
    def is_photo_cropped(self) -> bool:
        sides = (self.photo.width, self.photo.height) if self.photo else (1, 1)
        return max(sides) / min(sides) <= MAX_CROP_RATIO


@dataclass(frozen=True)
class PageContent:
    """`event` is None for a removed event, so that no template can show its content."""

    event: Event | None
    state: EventState
    revision: int
    gifts: list[GiftCard]
    is_preview: bool

    @property
    def has_ended(self) -> bool:
        return self.state in ENDED_STATES

    @property
    def accepts_reservations(self) -> bool:
        return self.state is EventState.PUBLISHED and not self.is_preview

    @property
    def available_count(self) -> int:
        return sum(not gift.is_reserved for gift in self.gifts)

    @property
    def cover_photo(self) -> StoredPhoto | None:
        return next((gift.photo for gift in self.gifts if gift.photo), None)


def _build_gift_card(
    gift_id: UUID, item: Item, store_name: str, locale: Locale, *, is_reserved: bool
) -> GiftCard:
    price = get_shown_price(item)
    return GiftCard(
        id=gift_id,
        title=item.title,
        url=item.url,
        store_name=store_name,
        price_text="" if price is None else format_price(price, item.currency, locale),
        photo=item.get_photo(),
        is_out_of_stock=item.in_stock is False,
        is_reserved=is_reserved,
    )


_SHOWN_ITEM_FIELDS = ("title", "url", "currency", "saved_price", "current_price", "in_stock")
_PAGE_QUERY: Select[tuple[Event, UUID | None, Item, str, bool]] = (
    Select(Event, col(EventGift.id), Item, col(Store.name), col(Reservation.id).is_not(None))
    .outerjoin_from(Event, EventGift)
    .outerjoin_from(EventGift, Item)
    .outerjoin_from(Item, Store)
    .outerjoin_from(EventGift, Reservation)
    .order_by(col(EventGift.position))
    .options(load_only_fields(Item, *_SHOWN_ITEM_FIELDS, *PhotoColumns.model_fields))
)
_GUEST_QUERY = _PAGE_QUERY.where(Event.slug == bindparam("slug"), Event.state != EventState.DRAFT)
_PREVIEW_QUERY = _PAGE_QUERY.where(Event.preview_slug == bindparam("slug"))


async def load_page_content(
    session: AsyncSession, slug: str, locale: Locale, *, is_preview: bool
) -> PageContent | None:
    """With `is_preview`, `slug` is the event's `preview_slug` and no gift appears reserved."""
    query = _PREVIEW_QUERY if is_preview else _GUEST_QUERY
    rows = (await session.exec(query, params={"slug": slug})).all()
    if not rows:
        return None
    event = rows[0][0]
    gifts = [
        _build_gift_card(
            gift_id, item, store_name, locale, is_reserved=is_reserved and not is_preview
        )
        for _, gift_id, item, store_name, is_reserved in rows
        if gift_id is not None
    ]
    return PageContent(
        event=None if event.state is EventState.REMOVED else event,
        state=event.state,
        revision=event.revision,
        gifts=[] if event.state in ENDED_STATES else gifts,
        is_preview=is_preview,
    )
