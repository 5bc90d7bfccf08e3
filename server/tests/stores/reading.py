"""Runs the real catalog reader against an in-process store."""

from dataclasses import dataclass
from datetime import UTC, datetime

import httpx

from wishfall.capture.fetcher import Fetcher
from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.product import CatalogSource
from wishfall.stores.catalogs.reading import open_catalog

READ_AT = datetime(2027, 3, 10, 12, tzinfo=UTC)


@dataclass
class ReadResult:
    products: list
    skipped_row_counts: dict


async def read_catalog(catalog_format, respond, *, currency=None):
    def handle_request(request):
        return httpx.Response(404) if request.url.path == "/robots.txt" else respond(request)

    fetcher = Fetcher(httpx.MockTransport(handle_request), "https://wishfall.example")
    client = CatalogClient(fetcher, request_interval_seconds=0)
    source = CatalogSource(catalog_format, "https://shop.example/catalog", currency, READ_AT)
    async with open_catalog(client, source) as catalog:
        products = [product for batch in catalog.products.read_batches(2) for product in batch]
        return ReadResult(products, dict(catalog.skipped_row_counts))


async def read_feed(catalog_format, content):
    return await read_catalog(catalog_format, lambda _: httpx.Response(200, content=content))
