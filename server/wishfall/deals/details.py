"""Adds to a deal what no catalog has: our copy of its photo, and the store's 30-day price."""

import asyncio

from sqlmodel import col, select

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.extraction import ExtractedProduct
from wishfall.capture.fetcher import Fetcher
from wishfall.capture.pages import fetch_product_page
from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.deals.discounts import LowestSource, choose_lowest30
from wishfall.deals.models import Deal
from wishfall.deals.queries import NEWEST_FIRST
from wishfall.media.downloads import download_photo
from wishfall.media.storage import StoredPhoto
from wishfall.stores.models import Store

# Other stores get their turn between two batches of a store with thousands of deals.
BATCH_SIZE = 50


async def complete_next_deals(
    context: AppContext, store: Store, request_interval_seconds: float
) -> bool:
    """Complete a batch, in feed order, and return whether more deals are waiting.

    Raises `FetchError` when the store rate-limits us. After any other failure the deal stays as
    it is until the next catalog read marks it again.
    """
    async with context.create_session() as session:
        result = await session.exec(
            select(Deal)
            .where(Deal.store_id == store.id, col(Deal.needs_details), Deal.expires_at > get_now())
            .order_by(*NEWEST_FIRST)
            .limit(BATCH_SIZE + 1)
        )
        deals = result.all()
    for deal in deals[:BATCH_SIZE]:
        await asyncio.sleep(request_interval_seconds)
        await _complete_deal(context, store, deal)
    return len(deals) > BATCH_SIZE


async def fetch_deal_page(fetcher: Fetcher, url: str) -> ExtractedProduct | None:
    """Return None for an unreadable page. Raises `FetchError` only for rate limiting."""
    try:
        return (await fetch_product_page(fetcher, url)).product
    except FetchError as error:
        if error.reason is FetchFailure.RATE_LIMITED or error.retry_after is not None:
            raise
        return None


async def _complete_deal(context: AppContext, store: Store, deal: Deal) -> None:
    needs_photo = deal.photo_name is None
    needs_lowest30 = store.publishes_lowest30 and deal.lowest_source is not LowestSource.STORE
    page = None
    if needs_lowest30 or (needs_photo and deal.image_url is None):
        page = await fetch_deal_page(context.fetcher, deal.url)

    photo = None
    image_url = deal.image_url or (page.image_url if page else None)
    if needs_photo and image_url is not None:
        photo = await download_photo(context.fetcher, context.photo_storage, image_url)

    is_saved = False
    try:
        is_saved = await _save_details(context, deal, photo, page if needs_lowest30 else None)
    finally:
        if photo is not None and not is_saved:
            await context.photo_storage.delete_photos([photo.name])


async def _save_details(
    context: AppContext, stale_deal: Deal, photo: StoredPhoto | None, page: ExtractedProduct | None
) -> bool:
    """Return False when the deal was deleted during the fetches."""
    async with context.create_session() as session:
        deal = await session.get(Deal, stale_deal.id, with_for_update={"key_share": True})
        if deal is None:
            return False
        if photo is not None:
            deal.set_photo(photo)
        # A page at another price describes another variant or a later reduction.
        if page is not None and deal.has_price(page.price, page.currency or deal.currency):
            deal.lowest30, deal.lowest_source = choose_lowest30(page.lowest30, deal.lowest30)
        deal.needs_details = False
        await session.commit()
    return True
