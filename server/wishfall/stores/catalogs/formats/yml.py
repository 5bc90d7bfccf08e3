"""YML feeds, as Prom and Rozetka sellers export them."""

from collections.abc import AsyncGenerator

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.product import (
    CatalogProduct,
    CatalogSource,
    build_product,
    parse_catalog_amount,
)
from wishfall.stores.catalogs.xml_records import XmlRecord, fetch_xml_records, read_fields

_PRIOR_PRICE_TAGS = ("oldprice", "price_old", "old_price", "priceold")


def fetch_records(client: CatalogClient, url: str) -> AsyncGenerator[XmlRecord]:
    return fetch_xml_records(client, url, ["offer"])


def parse_record(record: XmlRecord, source: CatalogSource) -> CatalogProduct:
    fields = read_fields(record)
    price = parse_catalog_amount(fields.get("price"))
    prior_prices = (parse_catalog_amount(fields.get(tag)) for tag in _PRIOR_PRICE_TAGS)
    prior_price = next(filter(None, prior_prices), None)
    if promotion_price := parse_catalog_amount(fields.get("price_promo")):
        price, prior_price = promotion_price, prior_price or price
    # Prom marks a sold-out offer with an empty `available` as well as with "false".
    is_available = record.get("available", "true").strip().lower() in ("true", "1", "склад")
    return build_product(
        source,
        url=fields.get("url"),
        title=fields.get("name_ua") or fields.get("name"),
        image_url=fields.get("picture"),
        price=price,
        currency=fields.get("currencyId"),
        prior_price=prior_price,
        in_stock=is_available and fields.get("stock_quantity") != "0",
    )
