"""Combines the readers' findings into one product."""

from wishfall.capture.extraction.amazon import read_amazon_product
from wishfall.capture.extraction.block_pages import is_block_page
from wishfall.capture.extraction.images import choose_image_url
from wishfall.capture.extraction.markup.application_state import read_application_state_product
from wishfall.capture.extraction.markup.json_ld import read_json_ld_nodes
from wishfall.capture.extraction.markup.microdata import read_microdata_nodes
from wishfall.capture.extraction.markup.open_graph import read_open_graph_product
from wishfall.capture.extraction.markup.platforms import read_platform_product
from wishfall.capture.extraction.markup.schema_org import read_schema_org_product
from wishfall.capture.extraction.models import ExtractedProduct, MarkupProduct
from wishfall.capture.extraction.page import Page, parse_page
from wishfall.capture.extraction.pricing import choose_pricing
from wishfall.capture.extraction.titles import (
    add_variant_name,
    choose_title,
    find_heading,
    read_site_name,
)
from wishfall.capture.extraction.variants import OfferSelection, select_offers
from wishfall.capture.extraction.visible.prices import find_main_price, read_visible_prices
from wishfall.capture.extraction.visible.region import Region, read_region
from wishfall.capture.extraction.visible.stock import decide_stock, read_stock_signals


def extract_product(html: str, url: str) -> ExtractedProduct:
    """Read the product that `url` selects from its page. Malformed `html` never raises."""
    page = parse_page(html, url)
    if page is None:
        return ExtractedProduct()
    product = read_amazon_product(page) or _read_product(page)
    if is_block_page(page, html, has_price=product.price is not None):
        return ExtractedProduct(is_blocked=True)
    return product


def _read_product(page: Page) -> ExtractedProduct:
    sources = _read_markup_sources(page)
    product_name = next((source.name for source in sources if source.name), None)
    heading = find_heading(page, product_name)
    title = choose_title(page, heading, product_name)
    region = read_region(page, heading)
    visible_prices = read_visible_prices(region)

    selection = select_offers(sources, page.url)
    has_price = any(offer.price for offer in selection.offers) or find_main_price(visible_prices)
    if title and not has_price:
        selection = select_offers([*sources, read_application_state_product(page, title)], page.url)
    pricing = choose_pricing(selection, visible_prices, page)

    markup_image_urls = [source.image_url for source in sources]
    markup_image_urls += [offer.image_url for offer in selection.offers[:1]]
    return ExtractedProduct(
        title=add_variant_name(title, selection.variant_name),
        image_url=selection.variant_image_url or choose_image_url(page, title, markup_image_urls),
        price=pricing.price,
        currency=pricing.currency,
        in_stock=_choose_stock(selection, region),
        prior_price=pricing.prior_price,
        lowest30=pricing.lowest30,
        site_name=read_site_name(page),
    )


def _read_markup_sources(page: Page) -> list[MarkupProduct]:
    """Return each source's view of the product, the most trusted first."""
    return [
        read_schema_org_product(read_json_ld_nodes(page), page),
        read_platform_product(page),
        read_schema_org_product(read_microdata_nodes(page), page),
        read_open_graph_product(page),
    ]


def _choose_stock(selection: OfferSelection, region: Region) -> bool | None:
    states = (offer.in_stock for offer in selection.offers)
    markup_in_stock = next((state for state in states if state is not None), None)
    if selection.is_variant and markup_in_stock is not None:
        return markup_in_stock
    return decide_stock(markup_in_stock, read_stock_signals(region))
