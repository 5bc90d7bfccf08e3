import pytest

from wishfall.capture.redirects import is_same_product


@pytest.mark.parametrize(
    ("saved_url", "final_url", "expected"),
    [
        ("https://shop.example/lamp", "https://www.shop.example/en/lamp/", True),
        ("https://shop.example/p/4521", "https://shop.example/desk-lamp-4521", True),
        ("https://shop.example/?p=7", "https://shop.example/desk-lamp", True),
        ("https://shop.example/12-desk-lamp.html", "https://shop.example/12-lamp-nova.html", True),
        ("https://short.example/a1", "https://shop.example/desk-lamp", True),
        ("https://shop.example/lamps/12-nova.html", "https://shop.example/lamps", False),
        ("https://shop.example/nova.html", "https://shop.example/lamps.html", False),
    ],
)
def test_only_a_renamed_product_is_the_same_product(saved_url, final_url, expected):
    assert is_same_product(saved_url, final_url) is expected
