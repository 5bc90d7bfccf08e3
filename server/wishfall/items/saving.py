"""Adds items: duplicates, the plan's limit and the first observed price."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.locks import lock_user
from wishfall.accounts.models import User
from wishfall.accounts.plans import get_item_limit
from wishfall.capture.links import parse_link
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
from wishfall.stores.service import get_or_create_store
from wishfall.tracking.observations import PriceObservation
from wishfall.tracking.service import start_tracking


@dataclass(frozen=True)
class ItemDraft:
    """`url` is normalized. `observation` comes from the server's own read of the store."""

    url: str
    title: str | None
    observation: PriceObservation | None = None
    typed_price: Decimal | None = None
    typed_currency: str | None = None
    collection_ids: Sequence[UUID] = ()


@dataclass(frozen=True)
class SaveResult:
    item: Item
    is_created: bool


async def save_item(session: AsyncSession, user_id: UUID, draft: ItemDraft) -> SaveResult:
    """Add an item without a photo, or return the user's existing item for `draft.url`.

    Raises `ItemLimitReachedError` at the plan's limit. The user's row stays locked until the
    caller commits, which serializes concurrent saves.
    """
    user = await lock_user(session, user_id)
    if existing_item := await find_item_by_url(session, user_id, draft.url):
        return SaveResult(existing_item, is_created=False)
    await _enforce_item_limit(session, user)

    store = await get_or_create_store(session, draft.url)
    observation = draft.observation if store.price_readable else None
    item = Item(
        user_id=user_id,
        store_id=store.id,
        url=draft.url,
        title=(draft.title or store.name)[:MAX_TITLE_LENGTH],
        saved_price=draft.typed_price,
        currency=draft.typed_currency or (observation.currency if observation else None),
    )
    validate_currency(item)
    session.add(item)
    await session.flush()
    await set_item_collections(session, item, draft.collection_ids)
    # Tracking in the store's currency would discard a price that was typed in another one.
    if observation and (item.saved_price is None or observation.is_comparable_with(item.currency)):
        await start_tracking(session, item, observation)
    return SaveResult(item, is_created=True)


async def save_link(
    session: AsyncSession, context: AppContext, user_id: UUID, request: ItemCreate
) -> SaveResult:
    """Save the user's preview of `request.url`, capturing the page first if there is none."""
    url = parse_link(request.url)
    if existing_item := await find_item_by_url(session, user_id, url):
        return SaveResult(existing_item, is_created=False)

    preview = await _find_or_capture_preview(session, context, user_id, url)
    draft = ItemDraft(
        url=preview.url if preview else url,
        title=request.title or (preview.title if preview else None),
        observation=get_preview_observation(preview) if preview else None,
        typed_price=request.saved_price,
        typed_currency=request.currency,
        collection_ids=request.collection_ids,
    )
    result = await save_item(session, user_id, draft)
    if preview and result.is_created:
        result.item.set_photo(preview.get_photo())
        await session.delete(preview)
    return result


async def _find_or_capture_preview(
    session: AsyncSession, context: AppContext, user_id: UUID, url: str
) -> Preview | None:
    if preview := await find_latest_preview(session, user_id, url):
        return preview
    try:
        return await capture_preview(session, context, user_id, url)
    except RateLimitedError:
        # The limit bounds outbound requests, so the link alone can still be saved.
        return None


async def _enforce_item_limit(session: AsyncSession, user: User) -> None:
    item_limit = get_item_limit(user, get_now())
    if item_limit is None:
        return
    item_count = (await session.exec(select(func.count()).where(Item.user_id == user.id))).one()
    if item_count >= item_limit:
        raise ItemLimitReachedError(f"The free plan allows {item_limit} items.")
