"""Reads a whole catalog, in any supported format."""

import tempfile
from collections import Counter
from collections.abc import AsyncGenerator, AsyncIterator, Callable
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass, field, replace
from typing import Protocol, TypeVar

from pydantic import JsonValue

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.errors import CatalogError, InvalidRowError
from wishfall.stores.catalogs.formats import ceneo, google, shoper, shopify, woocommerce, yml
from wishfall.stores.catalogs.product import CatalogProduct, CatalogSource
from wishfall.stores.catalogs.spool import ProductSpool
from wishfall.stores.catalogs.xml_records import XmlRecord
from wishfall.stores.models import CatalogFormat

MAX_ROW_COUNT = 250_000
PROGRESS_ROW_INTERVAL = 1000

Record = TypeVar("Record")


class FormatReader(Protocol[Record]):
    def fetch_records(self, client: CatalogClient, url: str) -> AsyncGenerator[Record]: ...

    def parse_record(self, record: Record, source: CatalogSource) -> CatalogProduct: ...


_READERS: dict[CatalogFormat, FormatReader[XmlRecord] | FormatReader[JsonValue]] = {
    CatalogFormat.SHOPIFY: shopify,
    CatalogFormat.WOOCOMMERCE: woocommerce,
    CatalogFormat.SHOPER: shoper,
    CatalogFormat.GOOGLE: google,
    CatalogFormat.CENEO: ceneo,
    CatalogFormat.YML: yml,
}


@dataclass
class Catalog:
    products: ProductSpool
    row_count: int = 0
    skipped_row_counts: Counter[str] = field(default_factory=Counter)

    def describe_rows(self) -> str:
        reasons = "; ".join(f"{n} × {reason}" for reason, n in self.skipped_row_counts.items())
        summary = f"{self.row_count} rows, {self.skipped_row_counts.total()} skipped"
        return f"{summary} ({reasons})" if reasons else summary


@asynccontextmanager
async def open_catalog(
    client: CatalogClient,
    source: CatalogSource,
    report_progress: Callable[[int], None] | None = None,
) -> AsyncIterator[Catalog]:
    """Read the catalog to its end. Its products are available until the block exits.

    Raises `FetchError` or `CatalogError` for a failed, truncated, oversized or empty catalog.
    """
    with tempfile.TemporaryFile() as file:
        catalog = Catalog(ProductSpool(file))
        await _read_rows(_READERS[source.catalog_format], client, source, catalog, report_progress)
        if not catalog.products:
            raise CatalogError(f"no usable product: {catalog.describe_rows()}")
        yield catalog


async def _read_rows(
    reader: FormatReader[Record],
    client: CatalogClient,
    source: CatalogSource,
    catalog: Catalog,
    report_progress: Callable[[int], None] | None,
) -> None:
    async with aclosing(reader.fetch_records(client, source.url)) as records:
        async for record in records:
            catalog.row_count += 1
            if catalog.row_count > MAX_ROW_COUNT:
                raise CatalogError(f"the catalog has more than {MAX_ROW_COUNT} rows")
            # Relative links must take the store's final host, under which items are saved.
            if client.page_url is not None:
                source = replace(source, url=client.page_url)
            try:
                catalog.products.add(reader.parse_record(record, source))
            except InvalidRowError as error:
                catalog.skipped_row_counts[str(error)] += 1
            if report_progress and catalog.row_count % PROGRESS_ROW_INTERVAL == 0:
                report_progress(catalog.row_count)
