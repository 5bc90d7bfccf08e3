"""Reads what the buy button and the availability text say about stock."""

from collections.abc import Callable
from dataclasses import dataclass

from wishfall.capture.extraction.dom import Element, get_self_and_ancestors, is_badge
from wishfall.capture.extraction.visible import wordings
from wishfall.capture.extraction.visible.region import Region
from wishfall.capture.extraction.visible.text_flow import Segment

_MAX_STATEMENT_LENGTH = 60
# In text nodes from the heading.
_MAX_STATEMENT_DISTANCE = 40
_CONTROL_DEPTH = 4
# These hold the state of one size or one branch, not of the product.
_OPTION_TAGS = frozenset({"label", "fieldset"})


@dataclass(frozen=True)
class StockSignals:
    has_buy_button: bool
    has_sold_out_button: bool
    states_in_stock: bool
    states_sold_out: bool


def read_stock_signals(region: Region) -> StockSignals:
    def has_statement(segments: list[Segment], is_match: Callable[[Segment], object]) -> bool:
        return any(
            len(segment.text) <= _MAX_STATEMENT_LENGTH
            and is_match(segment)
            and not region.cards.is_in_card(segment.element)
            for segment in segments
        )

    segments = region.flow.segments[region.heading_index :]
    near_segments = segments[:_MAX_STATEMENT_DISTANCE]
    has_buy_button = has_statement(segments, _is_enabled_buy_button)
    if has_buy_button:
        # Shopify themes always render a "Sold out" badge, and hide it with a stylesheet.
        near_segments = [segment for segment in near_segments if not is_badge(segment.element)]
    return StockSignals(
        has_buy_button=has_buy_button,
        has_sold_out_button=has_statement(near_segments, _is_sold_out_button),
        states_in_stock=has_statement(near_segments, _is_in_stock_statement),
        states_sold_out=has_statement(near_segments, _is_sold_out_statement),
    )


def decide_stock(markup_in_stock: bool | None, signals: StockSignals) -> bool | None:
    """Combine markup with the visible page. An unresolved contradiction gives None."""
    if markup_in_stock is True:
        # Themes ship a "Sold out" badge that only a stylesheet hides, so text alone is not enough.
        return signals.has_buy_button or not signals.has_sold_out_button
    if markup_in_stock is False:
        return None if signals.has_buy_button and not signals.states_sold_out else False
    looks_available = signals.has_buy_button or signals.states_in_stock
    return None if looks_available == signals.states_sold_out else looks_available


def _is_enabled_buy_button(segment: Segment) -> bool:
    if not wordings.BUY_ACTION.search(segment.text):
        return False
    elements = get_self_and_ancestors(segment.element, _CONTROL_DEPTH)
    return any(map(_is_control, elements)) and not any(map(_is_disabled, elements))


def _is_sold_out_button(segment: Segment) -> bool:
    return _is_sold_out_statement(segment) and any(
        element.tag == "button" and _is_disabled(element)
        for element in get_self_and_ancestors(segment.element, _CONTROL_DEPTH)
    )


def _is_in_stock_statement(segment: Segment) -> bool:
    return bool(wordings.IN_STOCK_STATEMENT.fullmatch(segment.text.lower()))


def _is_sold_out_statement(segment: Segment) -> bool:
    return bool(wordings.SOLD_OUT_STATEMENT.fullmatch(segment.text.lower())) and not any(
        element.tag in _OPTION_TAGS
        for element in get_self_and_ancestors(segment.element, _CONTROL_DEPTH)
    )


def _is_control(element: Element) -> bool:
    classes = element.get("class", "")
    return element.tag in ("button", "a", "input") or "btn" in classes or "button" in classes


def _is_disabled(element: Element) -> bool:
    return (
        element.get("disabled") is not None
        or element.get("aria-disabled") == "true"
        or "disabled" in element.get("class", "").split()
    )
