from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.locks import lock_user
from wishfall.capture.extraction import ExtractedProduct
from wishfall.capture.models import Preview
from wishfall.capture.reader import Capture, capture_product
from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.media.deletion import delete_photo_owners
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit
from wishfall.stores.models import Store
from wishfall.stores.service import get_or_create_store
from wishfall.tracking.observations import PriceObservation, create_observation

PREVIEW_RATE_LIMIT = RateLimit("preview", max_attempts=60, window=timedelta(minutes=10))
PREVIEW_LIFETIME = timedelta(hours=1)
# A save that found a preview just before it expired can still take over its photo.
DELETION_DELAY = timedelta(minutes=5)


async def capture_preview(
    session: AsyncSession, context: AppContext, user_id: UUID, url: str
) -> Preview:
    """Fetch `url` and commit the result. No transaction is open during the fetch."""
    await enforce_rate_limit(session, PREVIEW_RATE_LIMIT, user_id)
    capture = await capture_product(context.fetcher, context.photo_storage, url)
    async with context.photo_storage.delete_on_error(capture.photo):
        # With the lock, a concurrent account deletion either sees the photo or fails this call.
        await lock_user(session, user_id)
        store = await get_or_create_store(session, capture.url, capture.product.site_name)
    preview = _build_preview(user_id, capture, store)
    session.add(preview)
    await session.commit()
    return preview


def _build_preview(user_id: UUID, capture: Capture, store: Store) -> Preview:
    preview = Preview(
        user_id=user_id, url=capture.url, failure=capture.failure, title=capture.product.title
    )
    preview.set_photo(capture.photo)
    observation = create_observation(capture.product)
    if observation and store.price_readable and capture.is_allowed_by_robots:
        preview.price = observation.price
        preview.prior_price = observation.prior_price
        preview.currency = observation.currency
        preview.in_stock = observation.in_stock
    return preview


async def find_latest_preview(session: AsyncSession, user_id: UUID, url: str) -> Preview | None:
    result = await session.exec(
        select(Preview)
        .where(Preview.user_id == user_id, Preview.url == url)
        .where(Preview.created_at > get_now() - PREVIEW_LIFETIME)
        .order_by(col(Preview.created_at).desc())
        .limit(1)
    )
    return result.first()


def get_preview_observation(preview: Preview) -> PriceObservation | None:
    return create_observation(
        ExtractedProduct(
            price=preview.price,
            prior_price=preview.prior_price,
            currency=preview.currency,
            in_stock=preview.in_stock,
        )
    )


async def delete_expired_previews(context: AppContext) -> None:
    cutoff = get_now() - PREVIEW_LIFETIME - DELETION_DELAY
    async with context.create_session() as session:
        photo_names = await delete_photo_owners(session, Preview, col(Preview.created_at) <= cutoff)
        await session.commit()
    await context.photo_storage.delete_photos(photo_names)
