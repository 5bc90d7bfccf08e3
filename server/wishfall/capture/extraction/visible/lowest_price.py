"""Recognizes a store's statement of its lowest price in the last 30 days."""

import re
from decimal import Decimal

from wishfall.capture.extraction.visible import wordings
from wishfall.capture.extraction.visible.models import PriceRole, VisiblePrice
from wishfall.capture.prices import PriceMatch

_WORD_CHARACTER = re.compile(r"\w")
_PERCENTAGE = re.compile(r"\d+\s?%")
_MAX_LABEL_LENGTH = 130
_MAX_LABEL_GAP = 10
# In text nodes from the price. A statement further away belongs to another product.
_MAX_STATEMENT_DISTANCE = 25


def find_lowest_price_roles(matches: list[PriceMatch], text: str) -> dict[PriceMatch, PriceRole]:
    """Return the role of each amount that a lowest-price label refers to."""
    roles: dict[PriceMatch, PriceRole] = {}
    for label_start in (label.start() for label in wordings.LOWEST_PRICE_LABEL.finditer(text)):
        match = _find_labelled_amount(matches, text, label_start)
        if match is None:
            continue
        label_end = match.start if match.start > label_start else text.find("\n", label_start)
        label = text[label_start : label_end if label_end > 0 else None].strip().lower()
        if match is not matches[0] or (match.start > label_start and not _is_badge(label)):
            roles.setdefault(match, _classify_label(label))
    return roles


def find_lowest30(prices: list[VisiblePrice], price: Decimal) -> Decimal | None:
    """Return the 30-day low stated beside `price`, preferring one "before the reduction"."""
    anchors = [entry.distance for entry in prices if entry.amount == price] or [0]
    for role in (PriceRole.LOWEST_BEFORE_REDUCTION, PriceRole.LOWEST_RECENT):
        for entry in prices:
            distance = min(abs(entry.distance - anchor) for anchor in anchors)
            if entry.role is role and distance <= _MAX_STATEMENT_DISTANCE:
                return entry.amount
    return None


def _find_labelled_amount(
    matches: list[PriceMatch], text: str, label_start: int
) -> PriceMatch | None:
    """A label usually precedes its amount, but some stores write `99 zł - najniższa cena`."""
    following = next((match for match in matches if match.start > label_start), None)
    preceding = next((match for match in reversed(matches) if match.end <= label_start), None)
    label = text[label_start : following.start] if following else ""
    if len(label) > _MAX_LABEL_LENGTH or label.count("\n") > _MAX_LABEL_GAP:
        following = None
    separator = text[preceding.end : label_start] if preceding else ""
    if _WORD_CHARACTER.search(_PERCENTAGE.sub("", separator)):
        preceding = None
    if following and preceding and preceding is not matches[0] and ":" not in label:
        return preceding if separator.count("\n") < label.count("\n") else following
    return following or preceding


def _is_badge(label: str) -> bool:
    """Words such as "Lowest price in 30 days" beside the first amount advertise that amount."""
    return not label.endswith(":") and not wordings.BEFORE_REDUCTION.search(label)


def _classify_label(label: str) -> PriceRole:
    has_thirty_days = bool(wordings.THIRTY_DAYS.search(label))
    if not has_thirty_days and wordings.OTHER_PERIOD.search(label):
        return PriceRole.OTHER
    if wordings.BEFORE_REDUCTION.search(label):
        return PriceRole.LOWEST_BEFORE_REDUCTION
    is_thirty_day_low = has_thirty_days or wordings.BARE_LOWEST_PRICE_LABEL.match(label)
    return PriceRole.LOWEST_RECENT if is_thirty_day_low else PriceRole.OTHER
