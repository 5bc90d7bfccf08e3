"""Photos that the owner uploads."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.events.live import announce_item_change
from wishfall.items.errors import InvalidPhotoError, PhotoStorageUnavailableError
from wishfall.items.models import Item
from wishfall.items.service import get_owned_item
from wishfall.media.images import InvalidImageError
from wishfall.media.storage import PhotoStorage, PhotoStorageError, StoredPhoto
from wishfall.rate_limits.service import RateLimit, enforce_rate_limit

UPLOAD_RATE_LIMIT = RateLimit("photo_upload", max_attempts=60, window=timedelta(minutes=10))

logger = logging.getLogger(__name__)


async def replace_item_photo(
    session: AsyncSession, storage: PhotoStorage, user_id: UUID, item_id: UUID, content: bytes
) -> Item:
    """Commits `session`, because the previous files can be deleted only after that."""
    await get_owned_item(session, user_id, item_id)
    # This also ends the transaction, so no connection is held while the image is encoded.
    await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, user_id)
    photo = await _store_upload(storage, content)
    async with storage.delete_on_error(photo):
        item = await get_owned_item(session, user_id, item_id, for_update=True)
    previous_name = item.photo_name
    item.set_photo(photo)
    await announce_item_change(session, item.id)
    await session.commit()
    if previous_name:
        await storage.delete_photos([previous_name])
    return item


async def _store_upload(storage: PhotoStorage, content: bytes) -> StoredPhoto:
    try:
        return await storage.save_photo(content)
    except InvalidImageError as error:
        raise InvalidPhotoError(str(error)) from error
    except PhotoStorageError as error:
        logger.exception("Storing an uploaded photo failed")
        raise PhotoStorageUnavailableError("The photo could not be stored.") from error
