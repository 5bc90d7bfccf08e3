"""Reads the offer in a page's Open Graph tags."""

from wishfall.capture.extraction.markup.json_values import as_amount, as_currency
from wishfall.capture.extraction.markup.schema_org_offers import parse_availability
from wishfall.capture.extraction.models import MarkupProduct, Offer
from wishfall.capture.extraction.page import Page


def read_open_graph_product(page: Page) -> MarkupProduct:
    listed_price = as_amount(page.get_meta("product:price:amount", "og:price:amount"))
    sale_price = as_amount(page.get_meta("product:sale_price:amount"))
    original_price = as_amount(
        page.get_meta("product:original_price:amount", "og:price:standard_amount")
    )
    offer = Offer(
        price=sale_price or listed_price,
        currency=as_currency(page.get_meta("product:price:currency", "og:price:currency")),
        in_stock=parse_availability(page.get_meta("product:availability", "og:availability")),
        prior_price=original_price or (listed_price if sale_price else None),
    )
    return MarkupProduct(offers=() if offer == Offer() else (offer,))
