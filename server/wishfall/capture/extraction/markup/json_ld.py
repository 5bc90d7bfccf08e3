"""Collects the schema.org nodes of a page's JSON-LD scripts."""

import html
import re

from wishfall.capture.extraction.markup.json_values import (
    JsonObject,
    as_list,
    as_objects,
    decode_json,
    decode_json_after,
)
from wishfall.capture.extraction.page import Page

# Matches past a CDATA or comment wrapper.
_JSON_START = re.compile(r"(?=\{|\[\s*\{)")
_TRAILING_COMMA = re.compile(r",\s*(?=[}\]])")
_PRODUCT_TYPE = re.compile(r'"@type"\s*:\s*"Product"')
_OFFERS_KEY = re.compile(r'"offers"\s*:\s*')
_REFERENCE_KEYS = ("offers", "image", "hasVariant", "mainEntity")


def read_json_ld_nodes(page: Page) -> list[JsonObject]:
    """Return the top-level nodes, merged by `@id` and with references to each other resolved."""
    nodes = [
        node
        for script_type, source in page.scripts
        if "ld+json" in script_type
        for document in as_objects(_decode_script(source))
        for node in [document, *as_objects(document.get("@graph"))]
    ]
    nodes_by_id: dict[str, JsonObject] = {}
    anonymous_nodes = []
    for node in nodes:
        if isinstance(node_id := node.get("@id"), str):
            _merge_node(nodes_by_id.setdefault(node_id, {}), node)
        else:
            anonymous_nodes.append(node)
    merged_nodes = [*nodes_by_id.values(), *anonymous_nodes]
    return [_resolve_references(node, nodes_by_id) for node in merged_nodes]


def _decode_script(source: str) -> object:
    """Decode a script, tolerating the syntax errors that hand-written templates produce."""
    if document := decode_json_after(_JSON_START, source):
        return document
    source = _TRAILING_COMMA.sub("", source).strip()
    if document := decode_json(source):
        return document
    # A template engine escaped the whole script as HTML.
    if document := decode_json(html.unescape(source)):
        return document
    # An unescaped quote in a name or description leaves the offers intact.
    if len(_PRODUCT_TYPE.findall(source)) == 1:
        return {"@type": "Product", "offers": decode_json_after(_OFFERS_KEY, source)}
    return None


def _merge_node(target: JsonObject, node: JsonObject) -> None:
    for key, value in node.items():
        existing_value = target.setdefault(key, value)
        if key == "@type":
            # Some stores give the page and its product the same `@id`.
            target[key] = list({*map(str, as_list(existing_value)), *map(str, as_list(value))})
        elif isinstance(existing_value, dict) and isinstance(value, dict):
            target[key] = value | existing_value


def _resolve_references(node: JsonObject, nodes_by_id: dict[str, JsonObject]) -> JsonObject:
    def resolve(value: object) -> object:
        if isinstance(value, dict) and list(value) == ["@id"]:
            return nodes_by_id.get(str(value["@id"]), value)
        return value

    return node | {
        key: [resolve(value) for value in as_list(node[key])]
        for key in _REFERENCE_KEYS
        if key in node
    }
