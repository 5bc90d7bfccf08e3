"""Reads the price, currency and availability of schema.org offers."""

import re
from decimal import Decimal

from wishfall.capture.extraction.markup.json_values import (
    JsonObject,
    as_amount,
    as_currency,
    as_list,
    as_objects,
    as_text,
)
from wishfall.capture.extraction.models import Offer
from wishfall.capture.extraction.page import Page

_AVAILABLE_TERMS = frozenset(
    {
        *("instock", "limitedavailability", "onlineonly", "instoreonly", "madetoorder"),
        *("preorder", "presale", "backorder", "availablefororder", "available"),
    }
)
_UNAVAILABLE_TERMS = frozenset({"outofstock", "soldout", "discontinued", "oos", "unavailable"})
_PRIOR_PRICE_TYPES = frozenset({"strikethroughprice", "listprice"})
_CURRENT_PRICE_TYPES = frozenset({"saleprice", "regularprice"})
_SECOND_HAND_CONDITIONS = frozenset({"usedcondition", "refurbishedcondition", "damagedcondition"})
_CONDITIONAL_PRICE_KEYS = ("validForMemberTier", "billingDuration")
_IDENTIFIER_KEYS = ("sku", "productID", "mpn", "gtin", "gtin13")
_NON_LETTER = re.compile(r"[^a-z]")


def get_terms(node: JsonObject, key: str) -> set[str]:
    """Return the node's vocabulary terms for `key`: `https://schema.org/InStock` is `instock`."""
    return {_normalize_term(value) for value in as_list(node.get(key)) if isinstance(value, str)}


def parse_availability(text: str | None) -> bool | None:
    term = _normalize_term(text or "")
    if term in _AVAILABLE_TERMS:
        return True
    return False if term in _UNAVAILABLE_TERMS else None


def read_offers(product: JsonObject, page: Page) -> list[Offer]:
    """Return the product's offers. An offer inherits what it omits from the nodes around it."""
    nodes = []
    # Wix capitalizes `Offers` and `Availability`.
    for node in as_objects(product.get("offers") or product.get("Offers")) or [product]:
        nested_nodes = [nested for nested in as_objects(node.get("offers")) if _read_price(nested)]
        nodes += [product | node | nested for nested in nested_nodes or [node]]
    unconditional_nodes = [node for node in nodes if not _is_conditional(node)]
    new_condition_nodes = [
        node
        for node in unconditional_nodes
        if not get_terms(node, "itemCondition") & _SECOND_HAND_CONDITIONS
    ]
    offers = [_read_offer(node, page) for node in new_condition_nodes or unconditional_nodes]
    return [offer for offer in offers if offer.price or offer.in_stock is not None]


def _normalize_term(text: str) -> str:
    return _NON_LETTER.sub("", text.rstrip("/").rpartition("/")[2].rpartition(":")[2].lower())


def _read_offer(node: JsonObject, page: Page) -> Offer:
    currency_owners = [node, *as_objects(node.get("priceSpecification"))]
    currencies = (as_currency(owner.get("priceCurrency")) for owner in currency_owners)
    return Offer(
        price=_read_price(node),
        currency=next(filter(None, currencies), None),
        in_stock=parse_availability(as_text(node.get("availability") or node.get("Availability"))),
        prior_price=_read_prior_price(node),
        url=page.resolve_url(as_text(node.get("url"))),
        identifiers=tuple(filter(None, (as_text(node.get(key)) for key in _IDENTIFIER_KEYS))),
    )


def _read_price(node: JsonObject) -> Decimal | None:
    specifications = [
        specification
        for specification in as_objects(node.get("priceSpecification"))
        if get_terms(specification, "priceType") <= _CURRENT_PRICE_TYPES
        and not _is_conditional(specification)
        and "referenceQuantity" not in specification
    ]
    specifications.sort(key=_rank_specification)
    values = [node.get("price"), *(entry.get("price") for entry in specifications)]
    return next(filter(None, map(as_amount, [*values, node.get("lowPrice")])), None)


def _rank_specification(specification: JsonObject) -> tuple[bool, bool]:
    """Order the sale price before the regular one, and net prices last."""
    return (
        specification.get("valueAddedTaxIncluded") is False,
        "saleprice" not in get_terms(specification, "priceType"),
    )


def _read_prior_price(node: JsonObject) -> Decimal | None:
    for specification in as_objects(node.get("priceSpecification")):
        if get_terms(specification, "priceType") & _PRIOR_PRICE_TYPES:
            return as_amount(specification.get("price"))
    return None


def _is_conditional(node: JsonObject) -> bool:
    return any(key in node for key in _CONDITIONAL_PRICE_KEYS)
