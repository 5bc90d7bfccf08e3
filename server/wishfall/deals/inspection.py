"""Reads one store's catalog and a sample of its sale pages, without importing anything."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass

from wishfall.capture.fetcher import Fetcher
from wishfall.clock import get_now
from wishfall.deals.details import fetch_deal_page
from wishfall.stores.catalogs.client import REQUEST_INTERVAL_SECONDS, CatalogClient
from wishfall.stores.catalogs.product import CatalogProduct, CatalogSource
from wishfall.stores.catalogs.reading import open_catalog
from wishfall.stores.models import Store

SAMPLE_PAGE_COUNT = 10


@dataclass
class InspectionReport:
    row_summary: str
    product_count: int = 0
    in_stock_count: int = 0
    sale_count: int = 0
    readable_page_count: int = 0
    lowest30_page_count: int = 0


async def inspect_store(
    fetcher: Fetcher,
    store: Store,
    report_progress: Callable[[str], None],
    request_interval_seconds: float = REQUEST_INTERVAL_SECONDS,
) -> InspectionReport:
    """Raises `FetchError` or `CatalogError` when the catalog cannot be read."""
    client = CatalogClient(fetcher, request_interval_seconds)
    source = CatalogSource.from_store(store, get_now())
    sample: list[CatalogProduct] = []
    async with open_catalog(
        client, source, lambda row_count: report_progress(f"Read {row_count} rows")
    ) as catalog:
        report = InspectionReport(catalog.describe_rows(), product_count=len(catalog.products))
        for batch in catalog.products.read_batches(batch_size=1000):
            in_stock = [product for product in batch if product.in_stock]
            report.in_stock_count += len(in_stock)
            report.sale_count += sum(product.prior_price is not None for product in in_stock)
            # Products at their regular price fill the sample, since Ceneo marks no sales.
            sample = sorted(sample + in_stock, key=lambda product: product.prior_price is None)
            del sample[SAMPLE_PAGE_COUNT:]

    for product in sample:
        report_progress(f"Reading {product.url}")
        await asyncio.sleep(request_interval_seconds)
        page = await fetch_deal_page(fetcher, product.url)
        if page is not None and page.price == product.price:
            report.readable_page_count += 1
            report.lowest30_page_count += page.lowest30 is not None
    return report
