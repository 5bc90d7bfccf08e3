"""Ceneo's XML feed, which has neither a prior price nor a currency."""

from collections.abc import AsyncGenerator

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.product import (
    CatalogProduct,
    CatalogSource,
    build_product,
    parse_catalog_amount,
)
from wishfall.stores.catalogs.xml_records import XmlRecord, fetch_xml_records, read_fields

_DEFAULT_CURRENCY = "PLN"
# Days until dispatch. The other codes are 90 (on order), 99 (unknown) and 110 (preorder).
_IN_STOCK_CODES = ("1", "3", "7", "14")


def fetch_records(client: CatalogClient, url: str) -> AsyncGenerator[XmlRecord]:
    return fetch_xml_records(client, url, ["o"])


def parse_record(record: XmlRecord, source: CatalogSource) -> CatalogProduct:
    image = record.find("{*}imgs/{*}main")
    return build_product(
        source,
        url=record.get("url"),
        title=read_fields(record).get("name"),
        image_url=None if image is None else image.get("url"),
        price=parse_catalog_amount(record.get("price")),
        currency=source.currency or _DEFAULT_CURRENCY,
        prior_price=None,
        in_stock=record.get("avail") in _IN_STOCK_CODES and record.get("stock") != "0",
    )
