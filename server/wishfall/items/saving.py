"""Adds items: duplicates, the plan's limit and the first observed price."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.locks import lock_user
from wishfall.accounts.models import User
from wishfall.accounts.plans import get_item_limit
from wishfall.capture.links import parse_link_or_text
from wishfall.capture.models import Preview
from wishfall.capture.service import capture_preview, find_latest_preview, get_preview_observation
from wishfall.clock import get_now
from wishfall.collections.service import set_item_collections
from wishfall.context import AppContext
from wishfall.errors import RateLimitedError
from wishfall.items.errors import ItemLimitReachedError
from wishfall.items.models import MAX_TITLE_LENGTH, Item
from wishfall.items.pricing import validate_currency
from wishfall.items.schemas import ItemCreate
from wishfall.items.service import find_item_by_url
from wishfall.media.deletion import delete_photo_owners
from wishfall.stores.service import get_or_create_store
from wishfall.tracking.service import start_tracking


@dataclass(frozen=True)
class SaveResult:
    item: Item
    is_created: bool


async def save_link(
    session: AsyncSession, context: AppContext, user_id: UUID, request: ItemCreate
) -> SaveResult:
    """Save the user's preview of `request.url`, capturing the page first if there is none.

    Raises `ItemLimitReachedError` at the plan's limit. The user's row stays locked until the
    caller commits, which serializes concurrent saves.
    """
    url = parse_link_or_text(request.url)
    if existing_item := await find_item_by_url(session, user_id, url):
        return SaveResult(existing_item, is_created=False)
    preview = await _find_or_capture_preview(session, context, user_id, url)

    user = await lock_user(session, user_id)
    if existing_item := await find_item_by_url(session, user_id, preview.url):
        return SaveResult(existing_item, is_created=False)
    await _enforce_item_limit(session, user)
    return SaveResult(await _create_item(session, preview, request), is_created=True)


async def _create_item(session: AsyncSession, preview: Preview, request: ItemCreate) -> Item:
    store = await get_or_create_store(session, preview.url)
    observation = get_preview_observation(preview) if store.price_readable else None
    item = Item(
        user_id=preview.user_id,
        store_id=store.id,
        url=preview.url,
        title=(request.title or preview.title or store.name)[:MAX_TITLE_LENGTH],
        saved_price=request.saved_price,
        currency=request.currency or (observation.currency if observation else None),
    )
    validate_currency(item)
    # Only the transaction that deletes the preview takes over its files.
    if await delete_photo_owners(session, Preview, col(Preview.id) == preview.id):
        item.set_photo(preview.get_photo())
    session.add(item)
    await session.flush()
    await set_item_collections(session, item, request.collection_ids)
    # Tracking in the store's currency would discard a price that was typed in another one.
    if observation and (item.saved_price is None or observation.is_comparable_with(item.currency)):
        await start_tracking(session, item, observation)
    return item


async def _find_or_capture_preview(
    session: AsyncSession, context: AppContext, user_id: UUID, url: str
) -> Preview:
    if preview := await find_latest_preview(session, user_id, url):
        return preview
    try:
        return await capture_preview(session, context, user_id, url)
    except RateLimitedError:
        # The limit bounds outbound requests, so the link alone can still be saved.
        return Preview(user_id=user_id, url=url)


async def _enforce_item_limit(session: AsyncSession, user: User) -> None:
    item_limit = get_item_limit(user, get_now())
    if item_limit is None:
        return
    item_count = (await session.exec(select(func.count()).where(Item.user_id == user.id))).one()
    if item_count >= item_limit:
        raise ItemLimitReachedError(f"The free plan allows {item_limit} items.")
