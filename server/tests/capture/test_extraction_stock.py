import pytest

from tests.capture.extraction_pages import (
    build_json_ld,
    build_offer,
    build_product_json_ld,
    extract_page,
)

BUY_BUTTON = "<button>Add to cart</button>"


@pytest.mark.parametrize(
    ("availability", "content", "expected_in_stock"),
    [
        ("InStock", "<span hidden>Sold out</span>", True),
        ("InStock", '<span class="badge--sold-out">Sold out</span>', True),
        ("InStock", "<button disabled>Sold out</button>", False),
        ("PreOrder", "", True),
        ("OutOfStock", "", False),
        ("OutOfStock", "<button disabled>Add to cart</button>", False),
        ("OutOfStock", f"<p>Notify me when available</p>{BUY_BUTTON}", False),
        ("OutOfStock", BUY_BUTTON, None),
    ],
)
def test_markup_decides_unless_the_button_contradicts_it(availability, content, expected_in_stock):
    offer = build_offer(49, availability=f"https://schema.org/{availability}")

    assert extract_page(content, head=build_product_json_ld(offer)).in_stock is expected_in_stock


@pytest.mark.parametrize(
    ("content", "expected_in_stock"),
    [
        ("", None),
        (BUY_BUTTON, True),
        ("<p>Є в наявності</p>", True),
        ("<p>12 in stock</p>", True),
        ("<p>Dostępność: brak</p>", False),
        ("<p>Немає в наявності</p>", False),
        ("<p>Dieser Artikel ist leider ausverkauft.</p>", False),
        (f"<label>XL <span>Sold out</span></label>{BUY_BUTTON}", True),
        (f"<p>Not available in stores</p>{BUY_BUTTON}", True),
        (f"<p>Sold out</p>{BUY_BUTTON}", None),
        (f'<span class="badge price__badge-sold-out">Sold out</span>{BUY_BUTTON}', True),
        ('<span class="badge">Sold out</span>', False),
        ('<input type="submit" value="Add to Cart">', True),
        ("<p>Наявність: Немає в наявності</p>", False),
    ],
)
def test_visible_text_decides_without_markup(content, expected_in_stock):
    assert extract_page(f"<p>49 zł</p>{content}").in_stock is expected_in_stock


def test_capitalized_wix_properties_give_the_stock_state():
    head = build_json_ld({"@type": "Product", "Offers": build_offer(49, Availability="OutOfStock")})

    assert extract_page(head=head).in_stock is False
