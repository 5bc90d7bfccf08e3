import codecs
from decimal import Decimal

import pytest

from tests.stores.reading import read_feed
from wishfall.capture.errors import FetchError
from wishfall.stores.catalogs import client, reading, xml_records
from wishfall.stores.catalogs.errors import CatalogError
from wishfall.stores.catalogs.product import CatalogProduct
from wishfall.stores.models import CatalogFormat

GOOGLE_NAMESPACE = 'xmlns:g="http://base.google.com/ns/1.0"'
KETTLE = CatalogProduct(
    url="https://shop.example/kettle",
    title="Чайник",
    image_url="https://shop.example/kettle.jpg",
    price=Decimal("1299.50"),
    currency="UAH",
    prior_price=Decimal("1500.00"),
    in_stock=True,
    has_price_range=False,
)


def build_offer(available="true", **overrides):
    fields = {
        "url": KETTLE.url,
        "name": KETTLE.title,
        "picture": KETTLE.image_url,
        "price": "1299.50",
        "oldprice": "1500",
        "currencyId": "UAH",
    } | overrides
    children = "".join(f"<{tag}>{text}</{tag}>" for tag, text in fields.items() if text is not None)
    return f'<offer available="{available}">{children}</offer>'


def build_yml(*offers, encoding="utf-8", doctype='SYSTEM "shops.dtd"'):
    return (
        f'<?xml version="1.0" encoding="{encoding}"?><!DOCTYPE yml_catalog {doctype}>'
        f"<yml_catalog><shop><offers>{''.join(offers)}</offers></shop></yml_catalog>"
    ).encode(encoding)


async def read_offers(*offers):
    return (await read_feed(CatalogFormat.YML, build_yml(*offers))).products


def build_google_fields(availability="in_stock", extra=""):
    return f"""
        <g:shipping><g:price>0 UAH</g:price></g:shipping>
        <g:image_link>{KETTLE.image_url}</g:image_link>
        <g:price>1500.00 UAH</g:price><g:sale_price>1299.50 UAH</g:sale_price>
        <g:availability>{availability}</g:availability>{extra}"""


async def read_rss_item(**options):
    feed = f"""<rss {GOOGLE_NAMESPACE}><channel><title>Shop</title><item>
        <title>Чайник</title><link>{KETTLE.url}</link>{build_google_fields(**options)}
        </item></channel></rss>"""
    return (await read_feed(CatalogFormat.GOOGLE, feed)).products[0]


async def read_ceneo_offer(attributes):
    feed = f"""<offers><group><o url="{KETTLE.url}" price="99.90" {attributes}>
        <name> <![CDATA[Czajnik]]> </name><imgs><main url="{KETTLE.image_url}"/></imgs></o>
        <!-- <o url="https://shop.example/removed" price="1"><name>Removed</name></o> -->
        </group></offers>"""
    (product,) = (await read_feed(CatalogFormat.CENEO, feed)).products
    return product


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(build_yml(build_offer()), id="UTF-8"),
        pytest.param(build_yml(build_offer(), encoding="windows-1251"), id="windows-1251"),
        pytest.param(codecs.BOM_UTF8 + build_yml(build_offer()), id="BOM"),
        pytest.param(build_yml(build_offer(price="1299,50")), id="decimal comma"),
        pytest.param(build_yml(build_offer(price="1 299,50")), id="grouped digits"),
        pytest.param(build_yml(build_offer(price="1299.500")), id="three decimals"),
        pytest.param(build_yml(build_offer(url="/kettle?utm_source=x")), id="relative URL"),
        pytest.param(build_yml(build_offer(name="Kettle", name_ua="Чайник")), id="name_ua"),
        pytest.param(build_yml(build_offer(oldprice=None, price_old="1500")), id="price_old"),
        pytest.param(
            build_yml(build_offer(oldprice=None, price="1500", price_promo="1299.5")),
            id="price_promo",
        ),
    ],
)
async def test_yml_spellings_give_the_same_product(content):
    assert (await read_feed(CatalogFormat.YML, content)).products == [KETTLE]


@pytest.mark.parametrize(
    "fields", [{"available": "false"}, {"available": ""}, {"stock_quantity": "0"}]
)
async def test_yml_sold_out_offer(fields):
    (product,) = await read_offers(build_offer(**fields))

    assert product.in_stock is False


@pytest.mark.parametrize("old_price", ["1299.50", "1000", "0", ""])
async def test_prior_price_that_is_not_higher_is_dropped(old_price):
    (product,) = await read_offers(build_offer(oldprice=old_price))

    assert product.prior_price is None


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"url": None}, "URL is missing or invalid"),
        ({"url": "javascript:alert(1)"}, "URL is missing or invalid"),
        ({"name": " "}, "title is missing"),
        ({"price": "0"}, "price is missing or out of range"),
        ({"price": "-5"}, "price is missing or out of range"),
        ({"price": "9" * 14}, "price is missing or out of range"),
        ({"price": "on request"}, "price is missing or out of range"),
        ({"price": "1,299"}, "price has an ambiguous comma before three digits"),
        ({"currencyId": None}, "currency is missing or unknown"),
    ],
)
async def test_bad_row_is_skipped_and_counted(fields, expected_reason):
    result = await read_feed(CatalogFormat.YML, build_yml(build_offer(**fields), build_offer()))

    assert result.products == [KETTLE]
    assert result.skipped_row_counts == {expected_reason: 1}


async def test_title_is_cut_at_300_characters():
    (product,) = await read_offers(build_offer(name="x" * 301))

    assert product.title == "x" * 300


async def test_rows_with_one_url_become_the_cheapest_variant_in_stock():
    products = await read_offers(
        build_offer(price="900", available="false"),
        build_offer(price="1400"),
        build_offer(url="https://shop.example/cup"),
        build_offer(price="1100"),
    )

    assert [(product.price, product.has_price_range) for product in products] == [
        (1100, True),
        (KETTLE.price, False),
    ]


async def test_entities_are_not_resolved(tmp_path):
    file_path = tmp_path / "entity.txt"
    file_path.write_text("file content")
    doctype = f'[<!ENTITY external SYSTEM "{file_path.as_uri()}"><!ENTITY internal "expanded">]'
    content = build_yml(build_offer(name="Kettle &external; &internal;"), doctype=doctype)

    (product,) = (await read_feed(CatalogFormat.YML, content)).products

    assert product.title == "Kettle &external; &internal;"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (build_yml(build_offer(), build_offer())[:-40], "XML is malformed or truncated"),
        (b"", "XML is malformed or truncated"),
        (build_yml(), "no usable product: 0 rows, 0 skipped"),
        (build_yml(build_offer(url=None)), r"1 rows, 1 skipped \(1 × URL is missing"),
        (b"<html><body>Checking your browser</body></html>", "no usable product"),
    ],
)
async def test_unreadable_feed_names_the_cause(content, expected_message):
    with pytest.raises(CatalogError, match=expected_message):
        await read_feed(CatalogFormat.YML, content)


async def test_feed_past_the_row_limit_is_refused(monkeypatch):
    monkeypatch.setattr(reading, "MAX_ROW_COUNT", 1)

    with pytest.raises(CatalogError, match="more than 1 rows"):
        await read_offers(build_offer(), build_offer())


async def test_feed_past_the_size_limit_is_refused(monkeypatch):
    monkeypatch.setattr(client, "MAX_FEED_BYTES", 100)

    with pytest.raises(FetchError, match="too_large"):
        await read_offers(build_offer())


async def test_long_document_without_records_is_refused(monkeypatch):
    monkeypatch.setattr(xml_records, "MAX_BYTES_BETWEEN_RECORDS", 100)

    with pytest.raises(CatalogError, match="no <offer> element in 100 bytes"):
        await read_feed(CatalogFormat.YML, b"<urlset>" + b"<url/>" * 100 + b"</urlset>")


@pytest.mark.parametrize("availability", ["in_stock", "in stock"])
async def test_google_rss_item_ignores_the_shipping_price(availability):
    assert await read_rss_item(availability=availability) == KETTLE


async def test_google_preorder_is_not_in_stock():
    assert (await read_rss_item(availability="preorder")).in_stock is False


async def test_google_atom_entry():
    feed = f"""<feed xmlns="http://www.w3.org/2005/Atom" {GOOGLE_NAMESPACE}><entry>
        <title>Чайник</title><link rel="self" href="/feed/1"/><link href="{KETTLE.url}"/>
        {build_google_fields()}</entry></feed>"""

    assert (await read_feed(CatalogFormat.GOOGLE, feed)).products == [KETTLE]


@pytest.mark.parametrize(
    ("period", "expected_prices"),
    [
        ("2027-03-01T00:00+0200/2027-03-11T00:00+0200", (KETTLE.price, 1500)),
        ("2027-03-10/2027-03-10", (KETTLE.price, 1500)),
        ("2027-03-01T00:00Z/2027-03-10T13:00+02:00", (1500, None)),
        ("2027-03-11/2027-03-20", (1500, None)),
    ],
)
async def test_google_sale_price_applies_only_in_its_period(period, expected_prices):
    tag = "g:sale_price_effective_date"

    product = await read_rss_item(extra=f"<{tag}>{period}</{tag}>")

    assert (product.price, product.prior_price) == expected_prices


async def test_ceneo_offer_is_in_pln_without_a_prior_price():
    assert await read_ceneo_offer('avail="1"') == CatalogProduct(
        KETTLE.url, "Czajnik", KETTLE.image_url, Decimal("99.90"), "PLN", None, True, False
    )


@pytest.mark.parametrize("attributes", ['avail="90"', 'avail="110"', 'avail="1" stock="0"'])
async def test_ceneo_offer_that_cannot_be_dispatched_is_not_in_stock(attributes):
    assert (await read_ceneo_offer(attributes)).in_stock is False
