"""Reads everything that a preview shows from the network, within one deadline."""

import asyncio
from dataclasses import dataclass, field

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.extraction import ExtractedProduct
from wishfall.capture.fetcher import Fetcher
from wishfall.capture.pages import fetch_product_page
from wishfall.capture.redirects import choose_unread_url
from wishfall.capture.responses import raise_fetch_errors
from wishfall.media.downloads import download_photo
from wishfall.media.storage import PhotoStorage, StoredPhoto

# The app abandons a request after 15 seconds.
CAPTURE_TIMEOUT_SECONDS = 12


@dataclass(frozen=True)
class Capture:
    """`url` is normalized and follows redirects. With a `failure`, nothing else is known."""

    url: str
    failure: FetchFailure | None = None
    product: ExtractedProduct = field(default_factory=ExtractedProduct)
    photo: StoredPhoto | None = None
    is_allowed_by_robots: bool = False


async def capture_product(fetcher: Fetcher, storage: PhotoStorage, url: str) -> Capture:
    """robots.txt governs only the price; the title and photo are read as for any link preview."""
    deadline = asyncio.get_running_loop().time() + CAPTURE_TIMEOUT_SECONDS
    try:
        async with raise_fetch_errors(url, deadline):
            page = await fetch_product_page(fetcher, url, obeys_robots=False)
    except FetchError as error:
        return Capture(choose_unread_url(url, error.url), error.reason)

    photo, is_allowed_by_robots = await asyncio.gather(
        _download_product_photo(fetcher, storage, page.product, deadline),
        _check_robots(fetcher, page.url, deadline),
    )
    return Capture(page.url, None, page.product, photo, is_allowed_by_robots)


async def _download_product_photo(
    fetcher: Fetcher, storage: PhotoStorage, product: ExtractedProduct, deadline: float
) -> StoredPhoto | None:
    if product.image_url is None:
        return None
    timeout_seconds = deadline - asyncio.get_running_loop().time()
    return await download_photo(
        fetcher, storage, product.image_url, timeout_seconds=timeout_seconds
    )


async def _check_robots(fetcher: Fetcher, url: str, deadline: float) -> bool:
    try:
        async with raise_fetch_errors(url, deadline):
            return await fetcher.is_allowed_by_robots(url)
    except FetchError:
        return False
