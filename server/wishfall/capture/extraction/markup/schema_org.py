"""Finds the page's main product among schema.org nodes and reads its offers."""

from collections.abc import Iterator
from dataclasses import replace

from wishfall.capture.extraction.markup.json_values import (
    JsonObject,
    as_list,
    as_objects,
    as_text,
)
from wishfall.capture.extraction.markup.schema_org_offers import get_terms, read_offers
from wishfall.capture.extraction.models import MarkupProduct, Offer
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.text import calculate_similarity
from wishfall.capture.extraction.variants import has_same_path

_PRODUCT_TYPES = frozenset(
    {"product", "productgroup", "productmodel", "individualproduct", "book", "vehicle", "car"}
)
_OFFER_TYPES = frozenset({"offer", "aggregateoffer"})
# Lists and related-product properties are absent on purpose: they hold other products.
_MAIN_ENTITY_KEYS = ("mainEntity", "object")
_MIN_NAME_SIMILARITY = 0.3
_MAX_CANDIDATE_COUNT = 200


def read_schema_org_product(nodes: list[JsonObject], page: Page) -> MarkupProduct:
    products = _select_main_products(list(_iterate_products(nodes)), page)
    offers = [offer for product in products for offer in _read_product_offers(product, page)]
    if not offers:
        # Templates often close the product's scope before its offer.
        detached_offers = [node for node in nodes if get_terms(node, "@type") & _OFFER_TYPES]
        if len(detached_offers) == 1 and _is_about_page(detached_offers[0], page):
            offers = read_offers(detached_offers[0], page)
            products = products or detached_offers
    return MarkupProduct(
        name=next(filter(None, (as_text(product.get("name")) for product in products)), None),
        image_url=next(filter(None, (_read_image(product, page) for product in products)), None),
        offers=tuple(offers),
    )


def _iterate_products(nodes: list[JsonObject]) -> Iterator[JsonObject]:
    for node in nodes[:_MAX_CANDIDATE_COUNT]:
        entities = [entity for key in _MAIN_ENTITY_KEYS for entity in as_objects(node.get(key))]
        for candidate in [node, *entities]:
            if get_terms(candidate, "@type") & _PRODUCT_TYPES:
                yield candidate


def _select_main_products(products: list[JsonObject], page: Page) -> list[JsonObject]:
    """Return the nodes that describe the page's product: plugins and variants each add one."""
    if len(products) == 1:
        return products if _is_about_page(products[0], page) else []
    similarities = [_calculate_name_similarity(product, page) for product in products]
    threshold = max([*similarities, _MIN_NAME_SIMILARITY])
    scored_products = sorted(zip(similarities, products, strict=True), key=lambda pair: -pair[0])
    linked_products = [product for _, product in scored_products if _links_to_page(product, page)]
    named_products = [product for similarity, product in scored_products if similarity >= threshold]
    if any(product.get("offers") or product.get("hasVariant") for product in linked_products):
        return linked_products
    return named_products or linked_products


def _is_about_page(node: JsonObject, page: Page) -> bool:
    """Reject a node only when both its URL and its name point to another product."""
    return (
        not _read_urls(node, page)
        or _links_to_page(node, page)
        or not node.get("name")
        or _calculate_name_similarity(node, page) >= _MIN_NAME_SIMILARITY
    )


def _calculate_name_similarity(node: JsonObject, page: Page) -> float:
    name = as_text(node.get("name")) or ""
    heading_similarities = [calculate_similarity(name, text) for _, text in page.headings[:1]]
    return max([page.calculate_title_similarity(name), *heading_similarities])


def _read_urls(node: JsonObject, page: Page) -> list[str]:
    owners = [node, *as_objects(node.get("offers"))[:1]]
    return [url for owner in owners if (url := page.resolve_url(as_text(owner.get("url"))))]


def _links_to_page(node: JsonObject, page: Page) -> bool:
    return any(has_same_path(url, page.url) for url in _read_urls(node, page))


def _read_product_offers(product: JsonObject, page: Page) -> list[Offer]:
    variant_offers = [
        replace(offer, name=as_text(variant.get("name")), image_url=_read_image(variant, page))
        for variant in as_objects(product.get("hasVariant"))
        for offer in read_offers(variant, page)
    ]
    return variant_offers or read_offers(product, page)


def _read_image(node: JsonObject, page: Page) -> str | None:
    for image in as_list(node.get("image")):
        reference = (
            image.get("contentUrl") or image.get("url") if isinstance(image, dict) else image
        )
        if url := page.resolve_url(as_text(reference)):
            return url
    return None
