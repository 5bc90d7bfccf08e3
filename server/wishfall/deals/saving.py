from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.deals.models import Deal
from wishfall.errors import NotFoundError
from wishfall.items.models import Item
from wishfall.items.saving import SaveResult, save_link
from wishfall.items.schemas import ItemCreate
from wishfall.media.storage import PhotoStorage


class DealEndedError(NotFoundError):
    code = "deal_ended"


async def save_deal(
    session: AsyncSession, context: AppContext, user_id: UUID, deal_id: UUID
) -> SaveResult:
    """Save the deal's link as any other, so that its price is observed on the product page."""
    deal = await session.get(Deal, deal_id)
    if deal is None or deal.expires_at <= get_now():
        raise DealEndedError(f"Deal {deal_id} has ended.")
    result = await save_link(session, context, user_id, ItemCreate(url=deal.url, title=deal.title))
    if result.item.url != deal.url:
        await session.exec(
            update(Deal).where(col(Deal.id) == deal_id).values(resolved_url=result.item.url)
        )
    if result.is_created:
        await _fill_missing_values(result.item, deal, context.photo_storage)
    return result


async def _fill_missing_values(item: Item, deal: Deal, photo_storage: PhotoStorage) -> None:
    """When the page is unreadable, the item still shows the price and photo of the card."""
    if item.saved_price is None:
        item.saved_price = deal.price
        item.currency = deal.currency
    deal_photo = deal.get_photo()
    if item.photo_name is None and deal_photo is not None:
        item.set_photo(await photo_storage.copy_photo(deal_photo))
