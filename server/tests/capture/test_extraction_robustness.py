import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.capture.extraction_pages import (
    PAGE_URL,
    build_card,
    build_json_ld,
    build_meta,
    build_offer,
    build_page,
    build_product_json_ld,
    extract_page,
)
from wishfall.capture.extraction import ExtractedProduct, extract_product


@pytest.mark.parametrize(
    "html",
    [
        "<title>Just a moment...</title><h1>shop.example</h1>",
        build_meta({"og:image": "/shield.png"}) + "<h1>Are you a robot?</h1><p>Mugs from $5</p>",
        "<title>Sklep</title><p>Potwierdź, że nie jesteś robotem</p>",
        "<title>Магазин</title><p>Підтвердіть, що ви не робот</p>",
        '<title>shop.example</title><script src="https://ct.captcha-delivery.com/c.js"></script>',
        '<title>Amazon.com</title><form action="/errors/validateCaptcha"></form>',
    ],
)
def test_a_block_page_gives_no_title_photo_or_price(html):
    assert extract_product(html, PAGE_URL) == ExtractedProduct(is_blocked=True)


def test_a_captcha_in_a_review_form_is_not_a_block():
    product = extract_page('<p>49 zł</p><form>Captcha <div class="g-recaptcha"></div></form>')

    assert (product.is_blocked, product.price) == (False, 49)


def test_a_product_named_like_a_captcha_is_not_a_block():
    title = "I'm not a robot mug"

    product = extract_page(title=title, head=build_product_json_ld(build_offer(49), name=title))

    assert (product.is_blocked, product.title) == (False, title)


@pytest.mark.parametrize("html", ["", " \n", "<!-- -->", "\x00", "<html></html>"])
def test_an_empty_page_gives_an_empty_product(html):
    assert extract_product(html, PAGE_URL) == ExtractedProduct()


def test_unclosed_tags_do_not_hide_the_product():
    assert extract_product("<div>" * 500 + "<h1>Mug</h1><p>49 zł</p>", PAGE_URL).price == 49


def test_deeply_nested_json_is_ignored():
    script = '<script type="application/ld+json">' + '{"a":' * 50_000 + "</script>"

    assert extract_page(f"{script}<p>49 zł</p>").price == 49


SAMPLE_PAGE = build_page(
    '<div itemscope itemtype="https://schema.org/Product"><img itemprop="image" src="/m.jpg">'
    '<s>59 zł</s><b class="price" itemprop="price">49<sup>90</sup> zł</b></div>'
    "<p>Najniższa cena z 30 dni: 55 zł</p><button>Do koszyka</button>" + build_card("15 zł"),
    head=build_meta({"og:title": "Blue mug", "og:image": "/m.jpg", "og:price:amount": "49.90"})
    + build_product_json_ld([build_offer(49.9, url="?variant=1"), build_offer(59, sku="MUG-B")]),
)
FRAGMENTS = ["<", ">", '"', "{", "[", "</div>", "<h1>", "<a href='//['>", "\x00", "\ud800", "1e999"]
mutations = st.tuples(
    st.integers(0, len(SAMPLE_PAGE)),
    st.integers(0, 80),
    st.sampled_from(FRAGMENTS) | st.text(max_size=8),
)
SCHEMA_KEYS = "@id @graph name url image offers hasVariant price priceSpecification availability"
schema_keys = st.sampled_from(SCHEMA_KEYS.split())
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=8),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(schema_keys, values, max_size=4),
    max_leaves=10,
)


def assert_is_storable(product):
    assert product.price is None or 0 < product.price < 10**10
    assert product.title is None or (0 < len(product.title) <= 300 and "\x00" not in product.title)
    assert product.image_url is None or product.image_url.startswith(("http://", "https://"))


@given(st.lists(mutations, min_size=1, max_size=8))
def test_mutated_html_never_raises(edits):
    html = SAMPLE_PAGE
    for index, deleted_length, insertion in edits:
        html = html[:index] + insertion + html[index + deleted_length :]

    assert_is_storable(extract_product(html, f"{PAGE_URL}?variant=1"))


@given(st.dictionaries(schema_keys, json_values))
def test_json_ld_of_any_shape_never_raises(properties):
    assert_is_storable(extract_page(head=build_json_ld({"@type": "Product", **properties})))
