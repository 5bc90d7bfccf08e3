"""Converts a page's microdata to the nodes that JSON-LD would hold."""

from wishfall.capture.extraction.dom import Element, get_text, is_small, is_struck_through
from wishfall.capture.extraction.markup.json_values import JsonObject, as_list
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.visible.text_flow import read_text_flow
from wishfall.capture.prices import parse_amount

_AMOUNT_PROPERTIES = frozenset({"price", "lowPrice"})
_PROPERTIES = _AMOUNT_PROPERTIES | {
    *("name", "image", "url", "contentUrl", "sku", "offers", "hasVariant", "mainEntity"),
    *("priceCurrency", "priceSpecification", "priceType", "availability"),
    *("referenceQuantity", "validForMemberTier", "valueAddedTaxIncluded"),
}
_VALUE_ATTRIBUTES = ("content", "data-src", "src", "href", "value")
_MAX_PROPERTY_COUNT = 2000
_MAX_VALUE_ELEMENT_COUNT = 30


def read_microdata_nodes(page: Page) -> list[JsonObject]:
    """Return the top-level items, with only the properties that describe a product's offer."""
    nodes_by_scope: dict[Element | None, JsonObject] = {}

    def get_node(scope: Element | None) -> JsonObject:
        item_types = "" if scope is None else scope.get("itemtype", "")
        return nodes_by_scope.setdefault(scope, {"@type": item_types.split()})

    for attribute in page.root.xpath("/descendant::*/@itemprop")[:_MAX_PROPERTY_COUNT]:
        element = attribute.getparent()
        for name in _PROPERTIES.intersection(attribute.split()):
            value = get_node(element) if _is_scope(element) else _read_value(element, name)
            node = get_node(_find_scope(element))
            node[name] = [*as_list(node.get(name, [])), value]

    # Some templates omit the scope. A single price outside any scope is still an offer.
    unscoped_node = nodes_by_scope.pop(None, {})
    nodes = [node for scope, node in nodes_by_scope.items() if _is_top_level(scope)]
    if len(as_list(unscoped_node.get("price", []))) == 1:
        nodes.append(unscoped_node | {"@type": "Offer"})
    return nodes


def _is_scope(element: Element) -> bool:
    return element.get("itemscope") is not None or element.get("itemtype") is not None


def _find_scope(element: Element) -> Element | None:
    return next(filter(_is_scope, element.iterancestors()), None)


def _is_top_level(scope: Element) -> bool:
    return not scope.get("itemprop") or _find_scope(scope) is None


def _read_value(element: Element, name: str) -> object:
    if not is_small(element, _MAX_VALUE_ELEMENT_COUNT):
        return element.get("content")
    if name in _AMOUNT_PROPERTIES:
        return _read_amount(element)
    attributes = ("content",) if name == "name" else _VALUE_ATTRIBUTES
    return next(filter(None, map(element.get, attributes)), None) or get_text(element)


def _read_amount(element: Element) -> object:
    if is_struck_through(element):
        return None
    return element.get("content") or parse_amount(read_text_flow([element]).text)
