"""Shoper's front API, `/webapi/front/pl_PL/products/PLN/list`."""

from collections.abc import AsyncGenerator

from pydantic import BaseModel, Field, JsonValue

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.json_records import Amount, OptionalAmount, parse_page, parse_row
from wishfall.stores.catalogs.product import CatalogProduct, CatalogSource, build_product

PAGE_SIZE = 500


class _Page(BaseModel):
    records: list[JsonValue] = Field(alias="list")


class _GrossPrice(BaseModel):
    final_float: Amount
    base_float: OptionalAmount = None


class _Price(BaseModel):
    gross: _GrossPrice


class _Product(BaseModel, coerce_numbers_to_str=True):
    name: str
    url: str
    can_buy: bool
    main_image: str | None = None
    main_image_filename: str | None = None
    price: _Price


async def fetch_records(client: CatalogClient, url: str) -> AsyncGenerator[JsonValue]:
    offset = 0
    while True:
        response = await client.fetch_page(url, limit=PAGE_SIZE, offset=offset)
        records = parse_page(_Page, response.content).records
        if not records:
            return
        for record in records:
            yield record
        # A store can return fewer rows than `limit` before its last page.
        offset += len(records)


def parse_record(record: JsonValue, source: CatalogSource) -> CatalogProduct:
    product = parse_row(_Product, record)
    return build_product(
        source,
        url=product.url,
        title=product.name,
        image_url=_get_image_path(product),
        price=product.price.gross.final_float,
        currency=None,
        prior_price=product.price.gross.base_float,
        in_stock=product.can_buy,
    )


def _get_image_path(product: _Product) -> str | None:
    if not (product.main_image and product.main_image_filename):
        return None
    return f"/userdata/public/gfx/{product.main_image}/{product.main_image_filename}"
