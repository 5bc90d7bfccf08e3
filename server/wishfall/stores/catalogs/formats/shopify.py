"""Shopify's `/products.json`."""

from collections.abc import AsyncGenerator
from urllib.parse import quote

from pydantic import BaseModel, Field, JsonValue

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.json_records import Amount, OptionalAmount, parse_page, parse_row
from wishfall.stores.catalogs.product import CatalogProduct, CatalogSource, build_product

PAGE_SIZE = 250
# Shopify answers HTTP 400 past 25,000 products.
LAST_PAGE_NUMBER = 100


class _Page(BaseModel):
    products: list[JsonValue]


class _Image(BaseModel):
    src: str


class _Variant(BaseModel):
    id: int
    price: Amount
    compare_at_price: OptionalAmount = None
    available: bool


class _Product(BaseModel):
    title: str
    handle: str = Field(min_length=1)
    images: list[_Image] = []
    variants: list[_Variant] = Field(min_length=1)


async def fetch_records(client: CatalogClient, url: str) -> AsyncGenerator[JsonValue]:
    for page_number in range(1, LAST_PAGE_NUMBER + 1):
        response = await client.fetch_page(url, limit=PAGE_SIZE, page=page_number)
        records = parse_page(_Page, response.content).products
        if not records:
            return
        for record in records:
            yield record


def parse_record(record: JsonValue, source: CatalogSource) -> CatalogProduct:
    product = parse_row(_Product, record)
    variant = min(product.variants, key=lambda variant: (not variant.available, variant.price))
    url = f"/products/{quote(product.handle)}"
    # A saved deal must track this variant's price, not that of the page's default variant.
    if any(other.price != variant.price for other in product.variants):
        url += f"?variant={variant.id}"
    return build_product(
        source,
        url=url,
        title=product.title,
        image_url=product.images[0].src if product.images else None,
        price=variant.price,
        currency=None,
        prior_price=variant.compare_at_price,
        in_stock=variant.available,
    )
