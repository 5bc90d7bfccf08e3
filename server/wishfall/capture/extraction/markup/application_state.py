"""Finds the product in the state of a client-rendered page (Next.js, Nuxt, analytics events).

No schema governs this state, so an object counts only when it carries the page's own title.
"""

import re
from collections.abc import Iterator
from decimal import Decimal
from itertools import islice

from wishfall.capture.extraction.markup.json_values import (
    JsonObject,
    as_amount,
    as_boolean,
    as_currency,
    as_object,
    as_text,
    decode_json,
    decode_json_after,
)
from wishfall.capture.extraction.markup.schema_org_offers import read_offers
from wishfall.capture.extraction.models import MarkupProduct, Offer
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.text import calculate_similarity

_NEXT_FLIGHT_CHUNK = re.compile(r"self\.__next_f\.push\(\[1,")
_NAME_KEYS = ("name", "title", "productName", "product_name", "item_name", "displayName")
_NAME_PROPERTY = re.compile(rf'"(?:{"|".join(_NAME_KEYS)})"\s*:\s*(?="[^"])')
_PRICE_KEYS = ("salePrice", "finalPrice", "final_price", "currentPrice", "price", "prices")
_AMOUNT_KEYS = ("current", "final", "sale", "gross", "amount", "value", "price")
_CURRENCY_KEYS = ("currency", "currencyCode", "priceCurrency", "currency_code")
_STOCK_KEYS = ("inStock", "in_stock", "isAvailable", "available", "availableForSale")
_MIN_NAME_SIMILARITY = 0.9
_MAX_NAME_COUNT = 2000
_MAX_CANDIDATE_COUNT = 10
_MAX_OPENING_BRACE_COUNT = 30
_MAX_OBJECT_RADIUS = 200_000
_MAX_PRICE_DEPTH = 3


def read_application_state_product(page: Page, title: str) -> MarkupProduct:
    source = _join_sources(page)
    for name_index in islice(_find_title_indexes(source, title), _MAX_CANDIDATE_COUNT):
        product = _decode_enclosing_object(source, name_index)
        offers = read_offers(product, page) if "offers" in product else []
        if offers := offers or _read_state_offers(product):
            return MarkupProduct(offers=tuple(offers))
    return MarkupProduct()


def _join_sources(page: Page) -> str:
    """Next.js splits its state across string literals, so they are decoded and rejoined."""
    sources, flight_chunks = [], []
    for script_type, source in page.scripts:
        if isinstance(chunk := decode_json_after(_NEXT_FLIGHT_CHUNK, source), str):
            flight_chunks.append(chunk)
        elif "ld+json" not in script_type:
            sources.append(source)
    return "\n".join(["".join(flight_chunks), *sources])


def _find_title_indexes(source: str, title: str) -> Iterator[int]:
    for match in islice(_NAME_PROPERTY.finditer(source), _MAX_NAME_COUNT):
        name = decode_json(source, match.end())
        is_comparable = isinstance(name, str) and len(title) / 2 < len(name) < len(title) * 2
        if is_comparable and calculate_similarity(str(name), title) >= _MIN_NAME_SIMILARITY:
            yield match.end()


def _decode_enclosing_object(source: str, name_index: int) -> JsonObject:
    name = decode_json(source, name_index)
    brace_index = min(name_index, _MAX_OBJECT_RADIUS)
    window = source[name_index - brace_index : name_index + _MAX_OBJECT_RADIUS]
    for _ in range(_MAX_OPENING_BRACE_COUNT):
        brace_index = window.rfind("{", 0, brace_index)
        if brace_index < 0:
            break
        candidate = as_object(decode_json(window, brace_index))
        if any(candidate.get(key) == name for key in _NAME_KEYS):
            return candidate
    return {}


def _read_state_offers(product: JsonObject) -> list[Offer]:
    owners = [product]
    value = _get_first_value(product, _PRICE_KEYS)
    while isinstance(value, dict) and len(owners) <= _MAX_PRICE_DEPTH:
        owners.append(value)
        value = _get_first_value(value, _AMOUNT_KEYS)
    price = as_amount(value)
    if price is None or not _has_known_unit(value, product):
        return []
    currency_values = [*(_get_first_value(owner, _CURRENCY_KEYS) for owner in owners), value]
    currency = next(filter(None, map(as_currency, currency_values)), None)
    return [Offer(price, currency, as_boolean(_get_first_value(product, _STOCK_KEYS)))]


def _has_known_unit(value: object, product: JsonObject) -> bool:
    """A bare integer can be in minor units, except in a Google Analytics item."""
    return isinstance(value, Decimal) or "item_name" in product or not str(as_text(value)).isdigit()


def _get_first_value(owner: JsonObject, keys: tuple[str, ...]) -> object:
    return next((owner[key] for key in keys if owner.get(key) is not None), None)
