"""Reads Amazon pages, which have no structured data and show many other products' prices."""

from wishfall.capture.extraction.dom import Element, get_text
from wishfall.capture.extraction.models import ExtractedProduct
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.pricing import Pricing, choose_pricing
from wishfall.capture.extraction.titles import truncate_title
from wishfall.capture.extraction.variants import OfferSelection
from wishfall.capture.extraction.visible.cards import CardDetector
from wishfall.capture.extraction.visible.prices import find_main_price, read_visible_prices
from wishfall.capture.extraction.visible.region import Region
from wishfall.capture.extraction.visible.text_flow import read_text_flow
from wishfall.capture.extraction.visible.wordings import SOLD_OUT_STATEMENT

# The current layout's blocks first, then those of the mobile, book and older layouts.
_PRICE_BLOCK_IDS = (
    "corePriceDisplay_desktop_feature_div",
    "corePrice_desktop",
    "corePrice_feature_div",
    "corePriceDisplay_mobile_feature_div",
    "kindle-price",
    "priceblock_dealprice",
    "priceblock_saleprice",
    "priceblock_ourprice",
    "price_inside_buybox",
    "newBuyBoxPrice",
    "price",
)
_IMAGE_IDS = ("landingImage", "imgBlkFront", "ebooksImgBlkFront", "main-image")


def read_amazon_product(page: Page) -> ExtractedProduct | None:
    """Return None when `page` is not an Amazon product page."""
    title = _find_first(page, "productTitle", "ebooksProductTitle", "title")
    if title is None or "amazon" not in page.host.split("."):
        return None
    is_unavailable = _is_unavailable(page)
    pricing = Pricing() if is_unavailable else _read_pricing(page)
    return ExtractedProduct(
        title=truncate_title(get_text(title)),
        image_url=_read_image_url(page),
        price=pricing.price,
        currency=pricing.currency,
        in_stock=not is_unavailable if is_unavailable or pricing.price else None,
        prior_price=pricing.prior_price,
        lowest30=pricing.lowest30,
        site_name="Amazon",
    )


def _is_unavailable(page: Page) -> bool:
    availability = page.find_by_id("availability")
    statement = "" if availability is None else get_text(availability).partition(".")[0].lower()
    return page.find_by_id("outOfStock") is not None or bool(
        SOLD_OUT_STATEMENT.fullmatch(statement)
    )


def _read_pricing(page: Page) -> Pricing:
    for block in map(page.find_by_id, _PRICE_BLOCK_IDS):
        if block is not None:
            prices = read_visible_prices(Region(read_text_flow([block]), CardDetector(page, block)))
            if find_main_price(prices):
                return choose_pricing(OfferSelection(), prices, page)
    return Pricing()


def _read_image_url(page: Page) -> str | None:
    image = _find_first(page, *_IMAGE_IDS)
    if image is None:
        return None
    return page.resolve_url(image.get("data-old-hires")) or page.resolve_url(image.get("src"))


def _find_first(page: Page, *element_ids: str) -> Element | None:
    elements = map(page.find_by_id, element_ids)
    return next((element for element in elements if element is not None), None)
