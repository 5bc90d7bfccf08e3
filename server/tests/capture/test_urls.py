from contextlib import suppress

import pytest
from hypothesis import given, provisional
from hypothesis import strategies as st

from wishfall.capture.urls import (
    MAX_URL_LENGTH,
    InvalidUrlError,
    find_url,
    get_store_domain,
    normalize_url,
)


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        ("Blue hoodie https://short.example/a", "https://short.example/a"),
        ("29,99 zł | Kubekhttps://a.example/_x1", "https://a.example/_x1"),
        ("Look: https://shop.example/mug?size=2!", "https://shop.example/mug?size=2"),
        ("(see https://shop.example/mug).", "https://shop.example/mug"),
        ("https://shop.example/mug_(blue)", "https://shop.example/mug_(blue)"),
        ("«https://shop.example/чашка»", "https://shop.example/чашка"),
        ("https://a.example/1\nhttps://b.example/2", "https://a.example/1"),
        ("  www.shop.example/mug ", "https://www.shop.example/mug"),
        ("Found on Shop.pl: shop.pl/mug", "https://shop.pl/mug"),
        ("kadr.localhost:8100/products/1", "https://kadr.localhost:8100/products/1"),
    ],
)
def test_find_url_extracts_the_link(text, expected_url):
    assert find_url(text) == expected_url


@pytest.mark.parametrize(
    "text", ["", "Blue mug 12.99", "ann@shop.example", "javascript:alert(1)", "ftp://a.example/b"]
)
def test_find_url_returns_none_without_a_web_link(text):
    assert find_url(text) is None


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("HTTPS://Shop.Example:443/Mug", "https://shop.example/Mug"),
        ("shop.example", "https://shop.example/"),
        ("http://kadr.localhost:8100/p/1", "http://kadr.localhost:8100/p/1"),
        ("kadr.localhost:8100/p/1", "https://kadr.localhost:8100/p/1"),
        ("https://shop.example/ä ö", "https://shop.example/%C3%A4%20%C3%B6"),
        ("https://shop.example/%c3%a4", "https://shop.example/%C3%A4"),
        ("https://магазин.укр/", "https://xn--80aairftm.xn--j1amh/"),
        ("https://shop.example/m?variant=2&utm_source=x", "https://shop.example/m?variant=2"),
        ("https://shop.example/m?FBCLID=1&gclid=2&srsltid=3", "https://shop.example/m"),
        ("https://shop.example/m?ref=7&sid=a+b&flag", "https://shop.example/m?ref=7&sid=a+b&flag"),
        ("https://shop.example/collections/sale/products/m", "https://shop.example/products/m"),
        ("https://shop.example/collections/sale", "https://shop.example/collections/sale"),
        ("https://shop.example/m#reviews", "https://shop.example/m"),
        ("https://shop.example/m#:~:text=mug", "https://shop.example/m"),
        ("https://shop.example/m.html#/2-size-m", "https://shop.example/m.html#/2-size-m"),
        ("https://www.otto.de/p/m?campid=1#variationId=7", "https://www.otto.de/p/m#variationId=7"),
        ("https://allegro.pl/produkt/m?bi_s=a&offerId=5", "https://allegro.pl/produkt/m?offerId=5"),
        ("https://temu.com/g.html?_x_a=1&sku_id=3", "https://temu.com/g.html?sku_id=3"),
        (
            "https://www.amazon.de/Blue-Mug/dp/B012345678/ref=sr_1?tag=x&smid=A1",
            "https://www.amazon.de/dp/B012345678?smid=A1",
        ),
    ],
)
def test_normalize_url_keeps_only_what_identifies_the_product(url, expected_url):
    assert normalize_url(url) == expected_url


def test_two_variants_of_a_product_stay_distinct():
    urls = [f"https://shop.example/m?{query}" for query in ("variant=1", "variant=2&utm_source=x")]

    assert [normalize_url(url).partition("?")[2] for url in urls] == ["variant=1", "variant=2"]


@pytest.mark.parametrize(
    ("url", "expected_message"),
    [
        ("javascript:alert(1)", "scheme"),
        ("file:///etc/hosts", "scheme"),
        ("https://ann:secret@shop.example/", "credentials"),
        ("", "host"),
        ("https:///mug", "host"),
        ("https://shop example/mug", "host"),
        ("https://shop..example/", "host"),
        ("https://shop.example:99999/", "malformed"),
        ("https://shop.example:0/", "port"),
        ("https://[::1/", "malformed"),
        ("https://shop.example/\x00", "control character"),
        pytest.param("https://shop.example/" + "a" * MAX_URL_LENGTH, "longer", id="over-long"),
    ],
)
def test_normalize_url_rejects_an_invalid_url(url, expected_message):
    with pytest.raises(InvalidUrlError, match=expected_message):
        normalize_url(url)


def test_store_domain_has_no_www_and_no_port():
    assert get_store_domain("http://WWW.Shop.Example:8100/mug") == "shop.example"


URL_TOKENS = ["/", "?", "&", "=", "#", "%", "%2f", ":~:", "!", " ", "ä", "utm_a", "dp/B012345678"]
edge_case_urls = st.builds(
    lambda origin, tokens: origin + "".join(tokens),
    st.sampled_from(["https://shop.example", "www.amazon.de", "http://Ä.example:80", ""]),
    st.lists(st.sampled_from(URL_TOKENS) | st.text(max_size=3), max_size=12),
)


@given(provisional.urls() | edge_case_urls)
def test_normalize_url_is_idempotent(url):
    normalized_url = None
    with suppress(InvalidUrlError):
        normalized_url = normalize_url(url)

    assert normalized_url is None or normalize_url(normalized_url) == normalized_url
