"""Requests one store's catalog, within the limits of a single read."""

import asyncio
from collections.abc import AsyncGenerator

import httpx

from wishfall.capture.fetcher import FetchedDocument, Fetcher, FetchOptions
from wishfall.stores.catalogs.errors import CatalogError

MAX_FEED_BYTES = 500_000_000
MAX_PAGE_BYTES = 20_000_000
FEED_TIMEOUT_SECONDS = 900
PAGE_TIMEOUT_SECONDS = 60
# The pause between two requests to one store. Shoper answers bursts with HTTP 503.
REQUEST_INTERVAL_SECONDS = 1.0


class CatalogClient:
    """`page_url` is the address of the last JSON page after redirects."""

    def __init__(self, fetcher: Fetcher, request_interval_seconds: float) -> None:
        self.page_url: str | None = None
        self._fetcher = fetcher
        self._request_interval_seconds = request_interval_seconds
        self._previous_page_content: bytes | None = None

    async def fetch_page(self, url: str, **paging_parameters: int) -> FetchedDocument:
        if self._previous_page_content is not None:
            await asyncio.sleep(self._request_interval_seconds)
        page_url = httpx.URL(url).copy_merge_params(paging_parameters)
        options = FetchOptions(MAX_PAGE_BYTES, PAGE_TIMEOUT_SECONDS, accept="application/json")
        page = await self._fetcher.fetch_document(str(page_url), options)
        if page.content == self._previous_page_content:
            raise CatalogError(f"the store ignores the paging parameters {paging_parameters}")
        self._previous_page_content = page.content
        self.page_url = page.url
        return page

    async def stream_bytes(self, url: str) -> AsyncGenerator[bytes]:
        options = FetchOptions(MAX_FEED_BYTES, FEED_TIMEOUT_SECONDS)
        async with self._fetcher.stream_document(url, options) as document:
            async for chunk in document.chunks:
                yield chunk
