"""Finds the amounts shown around the main product and tells what each one means."""

import re
from dataclasses import replace
from decimal import Decimal
from itertools import islice

from wishfall.capture.extraction.dom import get_names, get_self_and_ancestors
from wishfall.capture.extraction.visible import wordings
from wishfall.capture.extraction.visible.models import PriceRole, VisiblePrice
from wishfall.capture.extraction.visible.region import Region
from wishfall.capture.extraction.visible.roles import classify_prices
from wishfall.capture.extraction.visible.text_flow import Segment
from wishfall.capture.prices import PriceMatch, find_amounts

_PRICE_NAME = re.compile(r"price|cena|preis|prix|precio|prezzo|money")
_PRICE_NAME_DEPTH = 3
_BARE_AMOUNT = re.compile(r"[\d\s.,]+[-–*]?")
_PERCENTAGE = re.compile(r"(?<!\d)(\d\d?)\s?%")
# In characters around an amount.
_BADGE_RADIUS = 40
_MAX_PRICE_COUNT = 20

# Distances count text nodes.
_MAX_PAIR_DISTANCE = 4
_MAX_UNNAMED_PRICE_DISTANCE = 30
_MAX_UNNAMED_PRECEDING_DISTANCE = 2
_MAX_PRECEDING_DISTANCE = 8
# A neighbouring amount below this share of a price is an instalment or a fee, not its reduction.
MIN_REDUCED_SHARE = Decimal("0.15")


def read_visible_prices(region: Region) -> list[VisiblePrice]:
    """Return the main product's amounts in reading order."""
    flow = region.flow
    candidates = (
        match
        for match in find_amounts(flow.text)
        if _is_money(match, flow.find_segment(match.start))
    )
    matches = [
        match
        for match in islice(candidates, _MAX_PRICE_COUNT)
        if not region.cards.is_in_card(flow.find_segment(match.start).element)
    ]
    prices = [
        VisiblePrice(
            amount=match.amount,
            symbol=match.symbol,
            role=role,
            distance=flow.find_segment_index(match.start) - region.heading_index,
            is_named_price=_is_named_price(flow.find_segment(match.start)),
        )
        for match, role in zip(matches, classify_prices(matches, flow), strict=True)
    ]
    return [
        replace(price, role=PriceRole.PRIOR)
        if _is_prior_price(price, prices, _find_percentages(match, flow.text))
        else price
        for match, price in zip(matches, prices, strict=True)
    ]


def find_main_price(prices: list[VisiblePrice]) -> VisiblePrice | None:
    """Return the payable amount that a shopper would take for the product's price."""
    candidates = [price for price in prices if price.role.is_payable and _is_near_heading(price)]
    candidates.sort(key=lambda price: price.distance < 0)
    if not candidates:
        return None
    first, *others = candidates
    if first.is_named_price:
        return first
    for other in others:
        if other.is_named_price and abs(other.distance) <= _MAX_UNNAMED_PRICE_DISTANCE:
            return other
    # With generated class names, only the order tells a prior price from the reduced one.
    return others[0] if others and _is_reduction(first, others[0]) else first


def _is_money(match: PriceMatch, segment: Segment) -> bool:
    """Without a symbol, a number needs a lowest-price label or an element named as a price."""
    if not match.amount:
        return False
    if match.symbol:
        return True
    is_at_end = not segment.text[match.end - segment.start :].strip(".,-–")
    if is_at_end and ":" in segment.text:
        return bool(wordings.LOWEST_PRICE_LABEL.search(segment.text))
    return bool(_BARE_AMOUNT.fullmatch(segment.text)) and _is_named_price(segment, depth=2)


def _is_named_price(segment: Segment, depth: int = _PRICE_NAME_DEPTH) -> bool:
    return any(
        _PRICE_NAME.search(get_names(node))
        for node in get_self_and_ancestors(segment.element, depth)
    )


def _is_near_heading(price: VisiblePrice) -> bool:
    if price.is_named_price:
        return price.distance >= -_MAX_PRECEDING_DISTANCE
    return -_MAX_UNNAMED_PRECEDING_DISTANCE <= price.distance <= _MAX_UNNAMED_PRICE_DISTANCE


def _is_reduction(price: VisiblePrice, other: VisiblePrice) -> bool:
    return (
        other.role.is_payable
        and len({price.symbol, other.symbol} - {None}) <= 1
        and abs(price.distance - other.distance) <= _MAX_PAIR_DISTANCE
        and price.amount * MIN_REDUCED_SHARE <= other.amount < price.amount
    )


def _is_prior_price(
    price: VisiblePrice, prices: list[VisiblePrice], percentages: list[int]
) -> bool:
    """A lower amount must stand beside it, explained by a label, a strikethrough or a badge."""
    reduced_amounts = [other.amount for other in prices if _is_reduction(price, other)]
    # Themes repeat a crossed-out amount as plain text for screen readers.
    repeats_prior_price = price.role is PriceRole.CURRENT and any(
        other.role is PriceRole.PRIOR and other.amount == price.amount for other in prices
    )
    if price.role is PriceRole.REGULAR or repeats_prior_price:
        return bool(reduced_amounts)
    return price.role is PriceRole.CURRENT and any(
        abs(100 * (1 - amount / price.amount) - percentage) < 1
        for amount in reduced_amounts
        for percentage in percentages
    )


def _find_percentages(match: PriceMatch, text: str) -> list[int]:
    start, end = match.start - _BADGE_RADIUS, match.end + _BADGE_RADIUS
    return [int(digits) for digits in _PERCENTAGE.findall(text, start, end)]
