"""Google Merchant feeds, in RSS and Atom."""

import re
from collections.abc import AsyncGenerator
from datetime import UTC, datetime

from wishfall.capture.prices import parse_currency
from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.errors import InvalidRowError
from wishfall.stores.catalogs.product import (
    CatalogProduct,
    CatalogSource,
    build_product,
    parse_catalog_amount,
)
from wishfall.stores.catalogs.xml_records import XmlRecord, fetch_xml_records, read_fields

_DATE_WITHOUT_TIME = re.compile(r"\d{4}-\d\d-\d\d")


def fetch_records(client: CatalogClient, url: str) -> AsyncGenerator[XmlRecord]:
    return fetch_xml_records(client, url, ["item", "entry"])


def parse_record(record: XmlRecord, source: CatalogSource) -> CatalogProduct:
    fields = read_fields(record)
    regular_price = parse_catalog_amount(fields.get("price"))
    sale_price = parse_catalog_amount(fields.get("sale_price"))
    sale_period = fields.get("sale_price_effective_date")
    is_on_sale = bool(sale_price) and _is_in_period(source.read_at, sale_period)
    return build_product(
        source,
        url=fields.get("link") or _find_atom_link(record),
        title=fields.get("title"),
        image_url=fields.get("image_link"),
        price=sale_price if is_on_sale else regular_price,
        currency=parse_currency(fields.get("price", "")),
        prior_price=regular_price,
        in_stock=fields.get("availability", "").lower() in ("in stock", "in_stock"),
    )


def _find_atom_link(record: XmlRecord) -> str | None:
    links = record.iterchildren("{*}link")
    return next(
        (link.get("href") for link in links if link.get("rel", "alternate") == "alternate"), None
    )


def _is_in_period(read_at: datetime, period: str | None) -> bool:
    """Check `read_at` against an ISO 8601 `start/end` interval; no interval means always."""
    if period is None:
        return True
    start, _, end = (part.strip() for part in period.partition("/"))
    if _DATE_WITHOUT_TIME.fullmatch(end):
        end += "T23:59:59"
    return _parse_timestamp(start) <= read_at <= _parse_timestamp(end)


def _parse_timestamp(text: str) -> datetime:
    try:
        timestamp = datetime.fromisoformat(text)
    except ValueError as error:
        raise InvalidRowError("sale_price_effective_date is not an ISO 8601 interval") from error
    return timestamp if timestamp.tzinfo else timestamp.replace(tzinfo=UTC)
