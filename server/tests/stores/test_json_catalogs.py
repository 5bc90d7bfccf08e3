import json
from decimal import Decimal

import httpx
import pytest

from tests.stores.reading import read_catalog
from wishfall.capture.errors import FetchError
from wishfall.stores.catalogs.errors import CatalogError
from wishfall.stores.catalogs.formats import shopify
from wishfall.stores.catalogs.product import CatalogProduct
from wishfall.stores.models import CatalogFormat


def build_variant(variant_id=1, price="75.00", available=True):
    return {"id": variant_id, "price": price, "compare_at_price": "100.00", "available": available}


def build_shopify_product(handle="stool", variants=None):
    return {
        "title": "Stool",
        "handle": handle,
        "images": [{"src": "//cdn.example/stool.jpg"}],
        "variants": variants or [build_variant()],
    }


def build_woocommerce_product(slug="stool", **prices):
    return {
        "name": "K&#228;se &amp; Öl",
        "permalink": f"https://shop.example/{slug}",
        "images": [],
        "is_in_stock": True,
        "prices": {
            "price": "7500",
            "regular_price": "10000",
            "sale_price": "100",
            "currency_code": "UAH",
            "currency_minor_unit": 2,
        }
        | prices,
    }


def build_shoper_product(product_id):
    return {
        "name": "Stool",
        "url": f"https://shop.example/pl/p/stool/{product_id}",
        "can_buy": True,
        "main_image": 7,
        "main_image_filename": "stool.jpg",
        "price": {
            "gross": {"final_float": 74.9, "base_float": 100},
            "net": {"final_float": 60.89, "base_float": 81.3},
        },
    }


def get_page(pages, request):
    index = int(request.url.params["page"]) - 1
    return pages[index] if index < len(pages) else []


async def read_shopify(*pages):
    return await read_catalog(
        CatalogFormat.SHOPIFY,
        lambda request: httpx.Response(200, json={"products": get_page(pages, request)}),
        currency="PLN",
    )


async def read_woocommerce(*pages, headers=None):
    return await read_catalog(
        CatalogFormat.WOOCOMMERCE,
        lambda request: httpx.Response(200, json=get_page(pages, request), headers=headers),
    )


def list_slugs(result):
    return [product.url.rpartition("/")[2] for product in result.products]


async def test_shopify_product_takes_the_currency_of_its_store():
    assert (await read_shopify([build_shopify_product()])).products == [
        CatalogProduct(
            url="https://shop.example/products/stool",
            title="Stool",
            image_url="https://cdn.example/stool.jpg",
            price=Decimal(75),
            currency="PLN",
            prior_price=Decimal(100),
            in_stock=True,
            has_price_range=False,
        )
    ]


async def test_shopify_url_selects_the_cheapest_variant_in_stock():
    variants = [build_variant(1, "50.00", False), build_variant(2, "90.00"), build_variant(3)]

    result = await read_shopify([build_shopify_product(variants=variants)])

    assert list_slugs(result) == ["stool?variant=3"]


async def test_shopify_is_read_until_an_empty_page():
    result = await read_shopify([build_shopify_product("a")], [build_shopify_product("b")])

    assert list_slugs(result) == ["a", "b"]


async def test_shopify_is_not_asked_for_a_page_that_it_refuses(monkeypatch):
    monkeypatch.setattr(shopify, "LAST_PAGE_NUMBER", 1)

    result = await read_shopify([build_shopify_product("a")], [build_shopify_product("b")])

    assert list_slugs(result) == ["a"]


async def test_malformed_json_rows_are_skipped_and_counted():
    priceless_product = build_shopify_product("b", [build_variant(price=None)])

    result = await read_shopify([None, priceless_product, build_shopify_product("a")])

    assert list_slugs(result) == ["a"]
    assert result.skipped_row_counts == {
        "row is missing or invalid": 1,
        "variants.price is missing or invalid": 1,
    }


@pytest.mark.parametrize(
    ("second_response", "expected_error", "expected_message"),
    [
        (httpx.Response(503), FetchError, "HTTP 503"),
        (httpx.Response(200, text="<html>Captcha</html>"), CatalogError, "not a product list"),
        (httpx.Response(200, text='{"products": [{"ti'), CatalogError, "not a product list"),
    ],
)
async def test_failing_later_page_fails_the_read(second_response, expected_error, expected_message):
    responses = iter(
        [httpx.Response(200, json={"products": [build_shopify_product()]}), second_response]
    )

    with pytest.raises(expected_error, match=expected_message):
        await read_catalog(CatalogFormat.SHOPIFY, lambda _: next(responses), currency="PLN")


async def test_store_that_ignores_paging_fails_the_read():
    page = [build_shopify_product()]

    with pytest.raises(CatalogError, match="ignores the paging parameters"):
        await read_shopify(page, page)


@pytest.mark.parametrize(
    ("minor_unit", "expected_prices"), [(2, (75, 100)), (0, (7500, 10000)), (3, (7.5, 10))]
)
async def test_woocommerce_prices_are_in_minor_units(minor_unit, expected_prices):
    result = await read_woocommerce([build_woocommerce_product(currency_minor_unit=minor_unit)])

    assert (result.products[0].price, result.products[0].prior_price) == expected_prices


async def test_woocommerce_title_entities_are_decoded():
    result = await read_woocommerce([build_woocommerce_product()])

    assert result.products[0].title == "Käse & Öl"


async def test_page_with_a_bom_is_read():
    content = json.dumps([build_woocommerce_product()]).encode("utf-8-sig")
    response = httpx.Response(200, content=content, headers={"X-WP-TotalPages": "1"})

    assert list_slugs(await read_catalog(CatalogFormat.WOOCOMMERCE, lambda _: response)) == [
        "stool"
    ]


async def test_woocommerce_price_range_is_marked():
    price_range = {"min_amount": "7500", "max_amount": "9000"}

    result = await read_woocommerce([build_woocommerce_product(price_range=price_range)])

    assert result.products[0].has_price_range is True


@pytest.mark.parametrize(
    ("headers", "expected_slugs"), [({"X-WP-TotalPages": "2"}, ["a", "b"]), ({}, ["a", "b", "c"])]
)
async def test_woocommerce_is_read_to_its_last_page(headers, expected_slugs):
    pages = [[build_woocommerce_product(slug)] for slug in "abc"]

    assert list_slugs(await read_woocommerce(*pages, headers=headers)) == expected_slugs


async def test_woocommerce_missing_an_announced_page_fails_the_read():
    with pytest.raises(CatalogError, match="page 2 of 3 is empty"):
        await read_woocommerce([build_woocommerce_product()], headers={"X-WP-TotalPages": "3"})


async def read_shoper(product_count):
    products = [build_shoper_product(product_id) for product_id in range(product_count)]

    def respond(request):
        offset = int(request.url.params["offset"])
        return httpx.Response(200, json={"list": products[offset : offset + 2]})

    return await read_catalog(CatalogFormat.SHOPER, respond, currency="PLN")


async def test_shoper_product_has_gross_prices():
    assert (await read_shoper(1)).products == [
        CatalogProduct(
            url="https://shop.example/pl/p/stool/0",
            title="Stool",
            image_url="https://shop.example/userdata/public/gfx/7/stool.jpg",
            price=Decimal("74.90"),
            currency="PLN",
            prior_price=Decimal(100),
            in_stock=True,
            has_price_range=False,
        )
    ]


async def test_shoper_offset_advances_by_the_count_returned():
    assert list_slugs(await read_shoper(5)) == ["0", "1", "2", "3", "4"]


async def test_product_urls_use_the_host_that_the_catalog_redirects_to():
    def respond(request):
        if request.url.host == "shop.example":
            location = request.url.copy_with(host="www.shop.example")
            return httpx.Response(301, headers={"Location": str(location)})
        products = [build_shopify_product()] if request.url.params["page"] == "1" else []
        return httpx.Response(200, json={"products": products})

    [product] = (await read_catalog(CatalogFormat.SHOPIFY, respond, currency="PLN")).products

    assert product.url == "https://www.shop.example/products/stool"
