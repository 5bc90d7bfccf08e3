import asyncio
import logging

from wishfall.capture.errors import FetchError
from wishfall.capture.fetcher import Fetcher, FetchOptions
from wishfall.media.images import MAX_IMAGE_BYTES, InvalidImageError
from wishfall.media.storage import PhotoStorage, PhotoStorageError, StoredPhoto

PHOTO_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


async def download_photo(
    fetcher: Fetcher,
    storage: PhotoStorage,
    url: str,
    *,
    timeout_seconds: float = PHOTO_TIMEOUT_SECONDS,
) -> StoredPhoto | None:
    """Store the image at `url`. Any failure returns None, since a photo is never essential."""
    options = FetchOptions(
        max_bytes=MAX_IMAGE_BYTES,
        timeout_seconds=timeout_seconds,
        accept="image/webp,image/jpeg,image/png,image/*;q=0.5",
        obeys_robots=False,
    )
    try:
        async with asyncio.timeout(timeout_seconds):
            document = await fetcher.fetch_document(url, options)
            return await storage.save_photo(document.content)
    except PhotoStorageError:
        logger.exception("Storing a downloaded photo failed")
    except (FetchError, InvalidImageError, TimeoutError) as error:
        logger.info("Skipped a photo: %s", type(error).__name__)
    return None
