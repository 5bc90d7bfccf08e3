import json
from decimal import Decimal
from html import escape

import pytest

from tests.capture.extraction_pages import PAGE_URL, build_meta, extract_page
from wishfall.capture.extraction import ExtractedProduct, extract_product

SHOPIFY_CURRENCY = '<script>Shopify.currency = {"active":"PLN","rate":"1.0"};</script>'
AMAZON_URL = "https://www.amazon.pl/dp/B012345678"


def build_state_script(state):
    return f'<script type="application/json">{json.dumps(state)}</script>'


def build_amazon_page(content):
    return (
        '<div id="similar"><span class="a-price">9,99 zł</span></div>'
        '<h1 id="title"><span id="productTitle"> Blue mug </span></h1>'
        f'<img id="landingImage" src="/small.jpg" data-old-hires="/large.jpg">{content}'
        '<div><span class="a-price">19,99 zł</span></div>'
    )


def test_shopify_theme_state_gives_the_selected_variant():
    variants = [
        {"id": 1, "price": 3900, "compare_at_price": None, "available": True},
        {"id": 2, "price": 4950, "compare_at_price": 5900, "available": False},
    ]
    state = build_state_script({"handle": "blue-mug", "variants": variants})

    product = extract_page(SHOPIFY_CURRENCY + state, url=f"{PAGE_URL}?variant=2")

    assert (product.price, product.prior_price) == (Decimal("49.50"), 59)
    assert (product.currency, product.in_stock) == ("PLN", False)


def test_shopify_analytics_state_outranks_the_default_variant_in_open_graph():
    variants = [{"id": 1, "price": 3900}, {"id": 2, "price": 4950}]
    script = f"<script>var meta = {json.dumps({'product': {'variants': variants}})};</script>"
    head = build_meta({"og:price:amount": "39,00", "og:price:currency": "PLN"})

    product = extract_page(script, head=head, url=f"{PAGE_URL}?variant=2")

    assert (product.price, product.currency) == (Decimal("49.50"), "PLN")


def test_shopify_state_of_another_product_is_ignored():
    variants = [{"id": 1, "price": 1500, "compare_at_price": None}]

    assert extract_page(build_state_script({"handle": "plate", "variants": variants})).price is None


def test_woocommerce_attributes_select_the_variation():
    variations = [
        {
            "attributes": {"attribute_size": size, "attribute_colour": colour},
            "display_price": price,
            "display_regular_price": 70,
            "is_in_stock": True,
        }
        for size, colour, price in (("s", "", 39), ("l", "red", 49), ("l", "", 59))
    ]
    form = f'<form data-product_variations="{escape(json.dumps(variations))}"></form>'
    url = f"{PAGE_URL}?attribute_size=l&attribute_colour=blue"

    product = extract_page(f'<p class="price">39 zł – 59 zł</p>{form}', url=url)

    assert (product.price, product.prior_price, product.currency) == (59, 70, "PLN")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            '<div id="product-details" data-product="{}"></div>'.format(
                escape('{"price": "49,90 zł", "has_discount": true, "regular_price": "59,00 zł"}')
            ),
            id="prestashop",
        ),
        pytest.param(
            '<span id="product-price-3" data-price-amount="15"></span>'
            '<span id="product-price-7" data-price-amount="49.9"></span>'
            '<span id="old-price-7" data-price-amount="59"></span>'
            '<form id="product_addtocart_form"><input name="product" value="7"></form>',
            id="magento",
        ),
        pytest.param(
            '<strong id="projector_price_value" data-price="49.90">49,90 zł</strong>'
            '<del id="projector_price_maxprice">59,00 zł</del>',
            id="idosell",
        ),
    ],
)
def test_platform_attributes_give_the_price_and_prior_price(content):
    product = extract_page(content)

    assert (product.price, product.prior_price) == (Decimal("49.90"), 59)


def test_application_state_is_matched_by_the_page_title():
    state = {
        "similar": [{"name": "Red plate", "price": 15.5}],
        "product": {
            "brand": {"name": "Mugs"},
            "name": "Blue mug",
            "price": {"amount": 49.9, "currency": "PLN"},
            "inStock": True,
        },
    }

    product = extract_page(build_state_script(state))

    assert (product.price, product.currency, product.in_stock) == (Decimal("49.90"), "PLN", True)


def test_next_js_state_is_joined_across_chunks():
    chunks = ['5:{"name":"Blue mug","offers":{"pri', 'ce":49,"priceCurrency":"EUR"}}']
    scripts = [f"<script>self.__next_f.push([1,{json.dumps(chunk)}])</script>" for chunk in chunks]

    product = extract_page("".join(scripts))

    assert (product.price, product.currency) == (49, "EUR")


def test_a_state_integer_of_unknown_unit_is_no_price():
    assert extract_page(build_state_script({"name": "Blue mug", "price": 4990})).price is None


def test_amazon_price_comes_from_the_buy_block():
    price_block = (
        '<div id="corePriceDisplay_desktop_feature_div"><span class="savingsPercentage">-17%</span>'
        '<span class="a-price priceToPay"><span class="a-offscreen"> </span><span>'
        '<span class="a-price-whole">1 049<span class="a-price-decimal">,</span></span>'
        '<span class="a-price-fraction">90</span><span class="a-price-symbol">zł</span>'
        "</span></span>"
        '<span>Poprzednia cena: <span data-a-strike="true"><span>1 259,00 zł</span>'
        "</span></span>"
        "<div>Najniższa cena z 30 dni przed obniżką: <span>1 199,00 zł</span></div></div>"
    )

    assert extract_product(build_amazon_page(price_block), AMAZON_URL) == ExtractedProduct(
        title="Blue mug",
        image_url="https://www.amazon.pl/large.jpg",
        price=Decimal("1049.90"),
        currency="PLN",
        in_stock=True,
        prior_price=Decimal(1259),
        lowest30=Decimal(1199),
        site_name="Amazon",
    )


@pytest.mark.parametrize(
    ("content", "expected_in_stock"),
    [('<div id="outOfStock">Niedostępny</div>', False), ("", None)],
)
def test_amazon_page_without_an_offer_has_no_price(content, expected_in_stock):
    product = extract_product(build_amazon_page(content), AMAZON_URL)

    assert (product.price, product.in_stock) == (None, expected_in_stock)


def test_amazon_availability_text_marks_the_product_sold_out():
    html = (
        '<span id="productTitle">Blue mug</span><div id="availability">'
        "Currently unavailable. We don't know when this item will be back in stock.</div>"
    )

    assert extract_product(html, "https://www.amazon.com/dp/B000000001").in_stock is False
