"""The WooCommerce Store API, `/wp-json/wc/store/v1/products`."""

from collections.abc import AsyncGenerator
from decimal import Decimal
from itertools import count

from pydantic import BaseModel, Field, JsonValue, RootModel

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.errors import CatalogError
from wishfall.stores.catalogs.json_records import Amount, OptionalAmount, parse_page, parse_row
from wishfall.stores.catalogs.product import CatalogProduct, CatalogSource, build_product

PAGE_SIZE = 100

_Page = RootModel[list[JsonValue]]


class _Image(BaseModel):
    src: str


class _Prices(BaseModel):
    price: Amount
    regular_price: OptionalAmount = None
    price_range: JsonValue = None
    currency_code: str
    currency_minor_unit: int = Field(ge=0, le=8)

    def convert_to_major_units(self, amount: Decimal | None) -> Decimal | None:
        return None if amount is None else amount.scaleb(-self.currency_minor_unit)


class _Product(BaseModel):
    name: str
    permalink: str
    images: list[_Image] = []
    is_in_stock: bool
    prices: _Prices


async def fetch_records(client: CatalogClient, url: str) -> AsyncGenerator[JsonValue]:
    for page_number in count(1):
        response = await client.fetch_page(url, per_page=PAGE_SIZE, page=page_number)
        records = parse_page(_Page, response.content).root
        for record in records:
            yield record
        # Some caches strip the header; an empty page then marks the end.
        header = response.headers.get("x-wp-totalpages", "")
        page_count = int(header) if header.isdecimal() else None
        if not records and page_count is not None and page_number <= page_count:
            raise CatalogError(f"page {page_number} of {page_count} is empty")
        if not records or page_number == page_count:
            return


def parse_record(record: JsonValue, source: CatalogSource) -> CatalogProduct:
    product = parse_row(_Product, record)
    prices = product.prices
    return build_product(
        source,
        url=product.permalink,
        title=product.name,
        image_url=product.images[0].src if product.images else None,
        price=prices.convert_to_major_units(prices.price),
        currency=prices.currency_code,
        prior_price=prices.convert_to_major_units(prices.regular_price),
        in_stock=product.is_in_stock,
        has_price_range=prices.price_range is not None,
    )
