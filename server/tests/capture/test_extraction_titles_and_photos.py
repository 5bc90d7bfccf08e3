import pytest

from tests.capture.extraction_pages import (
    PAGE_URL,
    build_meta,
    build_product_json_ld,
    extract_page,
)
from wishfall.capture.extraction import extract_product


@pytest.mark.parametrize(
    "html",
    [
        "<h1>Käse &amp; Öl</h1>",
        "<h1>\n  Käse &\xa0Öl\u200b </h1>",
        build_meta({"og:title": "Käse &amp;amp; Öl"}),
        build_product_json_ld(None, name="Käse &amp; Öl\x00"),
        "<title>Käse & Öl | Shop.example</title>",
        "<title>Käse & Öl</title><h1>Your privacy</h1><h1>Käse & Öl</h1>",
        "<title>Käse & Öl</title><h1>Shop</h1><h2>Käse & Öl</h2>",
        '<?xml version="1.0" encoding="iso-8859-2"?><meta charset="cp1251"><h1>Käse & Öl</h1>',
    ],
)
def test_the_title_is_the_product_name_as_plain_text(html):
    assert extract_product(html, PAGE_URL).title == "Käse & Öl"


def test_the_heading_outranks_a_title_with_search_keywords():
    head = build_meta({"og:title": "Blue mug - buy at the best price"})

    assert extract_page(head=head).title == "Blue mug"


@pytest.mark.parametrize("length", [300, 301])
def test_a_long_title_is_cut_at_300_characters(length):
    assert extract_page(title="ż" * length).title == "ż" * 300


@pytest.mark.parametrize(
    ("preview_title", "preview_image", "expected_path"),
    [
        ("Blue mug", "/preview.jpg", "/preview.jpg"),
        ("Blue mug", "/logo.png", "/markup.jpg"),
        ("Blue mug", "/150x150/preview.jpg", "/markup.jpg"),
        ("Blue mug", "javascript:alert(1)", "/markup.jpg"),
        ("The best shop", "/banner.jpg", "/markup.jpg"),
    ],
)
def test_the_preview_photo_is_used_unless_it_is_generic_or_small(
    preview_title, preview_image, expected_path
):
    meta = build_meta({"og:title": preview_title, "og:image": preview_image})

    product = extract_page(head=meta + build_product_json_ld(None, image="/markup.jpg"))

    assert product.image_url == f"https://shop.example{expected_path}"


@pytest.mark.parametrize(
    "content",
    [
        '<img src="/icon.png"><img alt="Blue mug" src="data:," data-src="mug.jpg">',
        '<img src="/icon.png"><div class="product-gallery"><img src="mug.jpg"></div>',
    ],
)
def test_the_shown_photo_is_used_without_markup(content):
    product = extract_page(content, head='<base href="https://cdn.example/photos/">')

    assert product.image_url == "https://cdn.example/photos/mug.jpg"


def test_a_store_name_that_spells_the_domain_is_removed_from_the_title():
    product = extract_product("<title>Blue mug - Sklep ABC</title>", "https://sklep-abc.pl/mug")

    assert product.title == "Blue mug"


def test_a_lazy_photo_comes_from_its_source_set():
    image = '<img alt="Blue mug" src="data:," srcset="/a-400.jpg 400w, /a-1200.jpg 1200w">'

    assert extract_page(image).image_url == "https://shop.example/a-1200.jpg"


def test_a_timestamped_logo_is_not_the_photo():
    head = build_meta({"og:image": "/img/my-shop-logo-1612345678.jpg"})

    assert extract_page(head=head).image_url is None
