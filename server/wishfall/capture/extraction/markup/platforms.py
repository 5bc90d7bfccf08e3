"""Reads the product state that shop platforms embed for their own scripts."""

import re
from decimal import Decimal
from urllib.parse import unquote, urlencode, urlsplit

from wishfall.capture.extraction.dom import Element
from wishfall.capture.extraction.markup.json_values import (
    JsonObject,
    as_amount,
    as_boolean,
    as_currency,
    as_object,
    as_objects,
    as_text,
    decode_json,
    decode_json_after,
)
from wishfall.capture.extraction.models import MarkupProduct, Offer
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.variants import has_same_path

_SHOPIFY_ANALYTICS = re.compile(r'var meta = (?=\{"product")')
_SHOPIFY_CURRENCY = re.compile(r"Shopify\.currency = ")
# Shopify multiplies by 100 in every currency, including those without a minor unit.
_SHOPIFY_PRICE_SCALE = 100


def read_platform_product(page: Page) -> MarkupProduct:
    readers = (_read_shopify, _read_woocommerce, _read_prestashop, _read_magento, _read_idosell)
    offers: list[Offer] = next(filter(None, (read(page) for read in readers)), [])
    return MarkupProduct(offers=tuple(offers))


def _read_shopify(page: Page) -> list[Offer]:
    path = unquote(urlsplit(page.url).path)
    if "/products/" not in path:
        return []
    handle = path.rstrip("/").rpartition("/")[2]
    product = _find_shopify_theme_product(page, handle) or as_object(
        _find_script_object(page, _SHOPIFY_ANALYTICS).get("product")
    )
    currency = as_currency(_find_script_object(page, _SHOPIFY_CURRENCY).get("active"))
    return [
        Offer(
            price=_read_shopify_amount(variant.get("price")),
            currency=currency,
            in_stock=as_boolean(variant.get("available")),
            prior_price=_read_shopify_amount(variant.get("compare_at_price")),
            url=_build_variant_url(page, {"variant": variant.get("id")}),
            name=as_text(variant.get("name")),
            image_url=page.resolve_url(
                as_text(as_object(variant.get("featured_image")).get("src"))
            ),
        )
        for variant in as_objects(product.get("variants"))
    ]


def _find_shopify_theme_product(page: Page, handle: str) -> JsonObject:
    for script_type, source in page.scripts:
        if script_type == "application/json" and '"compare_at_price"' in source:
            document = as_object(decode_json(source.strip()))
            product = as_object(document.get("product")) or document
            if product.get("handle") == handle:
                return product
    return {}


def _read_shopify_amount(value: object) -> Decimal | None:
    amount = as_amount(value)
    return amount / _SHOPIFY_PRICE_SCALE if amount and isinstance(value, int) else amount


def _read_woocommerce(page: Page) -> list[Offer]:
    form = _find_woocommerce_form(page)
    if form is None:
        return []
    return [
        Offer(
            price=as_amount(variation.get("display_price")),
            in_stock=as_boolean(variation.get("is_in_stock")),
            prior_price=as_amount(variation.get("display_regular_price")),
            url=_build_variant_url(page, as_object(variation.get("attributes"))),
            identifiers=(str(variation.get("variation_id")),),
            image_url=page.resolve_url(as_text(as_object(variation.get("image")).get("url"))),
        )
        for variation in as_objects(decode_json(form.get("data-product_variations")))
    ]


def _find_woocommerce_form(page: Page) -> Element | None:
    """Quick-buy forms of recommended products post to their own pages."""
    for form in page.root.iter("form"):
        if form.get("data-product_variations"):
            action_url = page.resolve_url(form.get("action")) or page.url
            if has_same_path(action_url, page.url):
                return form
    return None


def _read_prestashop(page: Page) -> list[Offer]:
    details = page.find_by_id("product-details")
    if details is None:
        return []
    product = as_object(decode_json(details.get("data-product", "")))
    # `price` is the displayed text; `price_amount` excludes tax in some configurations.
    price = as_amount(product.get("price")) or as_amount(product.get("price_amount"))
    if price is None or as_text(product.get("show_price")) == "0":
        return []
    availability = as_text(product.get("availability"))
    has_discount = product.get("has_discount")
    return [
        Offer(
            price=price,
            in_stock=availability != "unavailable" if availability else None,
            prior_price=as_amount(product.get("regular_price")) if has_discount else None,
        )
    ]


def _read_magento(page: Page) -> list[Offer]:
    form = page.find_by_id("product_addtocart_form")
    product_id = "" if form is None else form.xpath("string(.//input[@name='product']/@value)")
    price = _read_attribute_amount(page, f"product-price-{product_id}", "data-price-amount")
    prior_price = _read_attribute_amount(page, f"old-price-{product_id}", "data-price-amount")
    return [Offer(price=price, prior_price=prior_price)] if price else []


def _read_idosell(page: Page) -> list[Offer]:
    price = _read_attribute_amount(page, "projector_price_value", "data-price")
    return [Offer(price=price)] if price else []


def _read_attribute_amount(page: Page, element_id: str, attribute: str) -> Decimal | None:
    element = page.find_by_id(element_id)
    return None if element is None else as_amount(element.get(attribute))


def _find_script_object(page: Page, prefix: re.Pattern[str]) -> JsonObject:
    objects = (as_object(decode_json_after(prefix, source)) for _, source in page.scripts)
    return next(filter(None, objects), {})


def _build_variant_url(page: Page, parameters: JsonObject) -> str:
    """An empty value is omitted: in WooCommerce it stands for any value."""
    query = {name: text for name, value in parameters.items() if (text := as_text(value))}
    return (
        urlsplit(page.url)._replace(query=urlencode(query, errors="replace"), fragment="").geturl()
    )
