"""Classifies a visible amount by its label, its suffix and the names of its elements."""

import re
from collections.abc import Iterable

from wishfall.capture.extraction.dom import (
    Element,
    get_names,
    get_self_and_ancestors,
    is_badge,
    is_struck_through,
)
from wishfall.capture.extraction.visible import wordings
from wishfall.capture.extraction.visible.lowest_price import find_lowest_price_roles
from wishfall.capture.extraction.visible.models import PriceRole
from wishfall.capture.extraction.visible.text_flow import TextFlow
from wishfall.capture.prices import PriceMatch

_ROLES_BY_LABEL = (
    (wordings.NET_PRICE_LABEL, PriceRole.NET),
    (wordings.CONDITIONAL_PRICE_LABEL, PriceRole.CONDITIONAL),
    (wordings.OTHER_AMOUNT_LABEL, PriceRole.OTHER),
    (wordings.REGULAR_PRICE_LABEL, PriceRole.REGULAR),
)
_ROLES_BY_SUFFIX = (
    (wordings.NET_PRICE_LABEL, PriceRole.NET),
    (wordings.CONDITIONAL_PRICE_LABEL, PriceRole.CONDITIONAL),
    (wordings.OTHER_AMOUNT_SUFFIX, PriceRole.OTHER),
)
_OTHER_AMOUNT_NAME = re.compile(
    r"shipping|delivery|instal?lment|financ|credit|warrant|saving|you.?save|unit.?price|per.?unit"
    r"|(?<![a-z])(?:raty?|rrp|msrp|uvp|srp|bonus|cashback|points)(?![a-z])"
)
_NET_PRICE_NAME = re.compile(
    r"(?<![a-z])(?:net|netto|notax)(?![a-z])|ex(?:cl|cluding)?.?(?:vat|tax)"
)
_REGULAR_PRICE_NAME = re.compile(
    r"(?<![a-z])(?:old|was|prev|previous|original|regular|compare)(?![a-z])|strike|crossed"
    r"|oldprice|priceold|maxprice|list.?price|before.?(?:price|discount)|price.{1,2}before"
)
_ROLES_BY_NAME = (
    (_OTHER_AMOUNT_NAME, PriceRole.OTHER),
    (_NET_PRICE_NAME, PriceRole.NET),
    (_REGULAR_PRICE_NAME, PriceRole.REGULAR),
)
_LOWEST_PRICE_NAME = re.compile(r"omnibus|lowest|price-history")
_LETTER = re.compile(r"[^\W\d]")
# A saving or a surcharge, but not the dash of a range.
_SIGN = re.compile(r"(?:^|[^\d\s]\s)\(?[-−]$|\+ ?$")
_SUFFIX = re.compile(r"\.?(?P<gap>\n{0,2})(?P<text>[^\n]+)(?P<next_gap>\n*)")
_BLOCK_TAGS = frozenset({"p", "div", "li", "h1", "h2", "h3", "button", "a"})
_ADD_ON_OPTION_XPATH = "ancestor-or-self::label[.//input[@type='checkbox']]"
_OWN_ELEMENT_DEPTH = 3
_SHARED_ELEMENT_DEPTH = 8
_MAX_LABEL_GAP = 4
_MAX_LABEL_LENGTH = 50
_MAX_PRICE_SEGMENT_LENGTH = 70


def classify_prices(matches: list[PriceMatch], flow: TextFlow) -> list[PriceRole]:
    """Return the role of each amount in `matches`, which are in reading order."""
    lowest_price_roles = find_lowest_price_roles(matches, flow.text)
    roles = []
    label_start = 0
    for index, match in enumerate(matches):
        suffix_role, suffix_end = _classify_suffix(matches, index, flow)
        role = (
            lowest_price_roles.get(match)
            or suffix_role
            or _classify_label(_read_label(match, label_start, flow))
            or _classify_elements(matches, index, flow)
        )
        is_prior = role.is_payable and is_struck_through(flow.find_segment(match.start).element)
        roles.append(PriceRole.PRIOR if is_prior else role)
        label_start = suffix_end if suffix_role else match.end
    return roles


def _classify_suffix(
    matches: list[PriceMatch], index: int, flow: TextFlow
) -> tuple[PriceRole | None, int]:
    """Return the role that the text after an amount gives it, and the offset where it ends."""
    start = matches[index].end
    next_start = matches[index + 1].start if index + 1 < len(matches) else len(flow.text) + 1
    suffix = _SUFFIX.match(flow.text, start, next_start)
    if suffix is None or suffix["text"].rstrip().endswith(":"):
        return None, start
    # Text in its own node belongs to the nearer of the two amounts around it.
    is_next_label = suffix["gap"] and suffix.end() == next_start
    if is_next_label and len(suffix["next_gap"]) <= len(suffix["gap"]):
        return None, start
    text = suffix["text"].lower().lstrip(" (*")
    roles = (role for pattern, role in _ROLES_BY_SUFFIX if pattern.match(text))
    return next(roles, None), suffix.end()


def _read_label(match: PriceMatch, min_start: int, flow: TextFlow) -> str:
    """Return the words before an amount: in its own text node, or else in the previous one."""
    index = flow.find_segment_index(match.start)
    segment, previous = flow.segments[index], flow.segments[index - 1]
    own_label = flow.text[max(segment.start, min_start) : match.start]
    if _LETTER.search(own_label) or index == 0 or previous.start < min_start:
        return own_label
    is_attached = (
        previous.text.endswith(":")
        or _can_label_sibling(previous.element)
        or previous.element in get_self_and_ancestors(segment.element, _OWN_ELEMENT_DEPTH)
    )
    is_label = segment.gap <= _MAX_LABEL_GAP and len(previous.text) <= _MAX_LABEL_LENGTH
    return previous.text + own_label if is_attached and is_label else own_label


def _can_label_sibling(element: Element) -> bool:
    """A block, a badge ("Save 20%") and the heading's words are statements of their own."""
    return not (element.tag in _BLOCK_TAGS or is_badge(element) or element.xpath("ancestor::h1"))


def _classify_label(label: str) -> PriceRole | None:
    if _SIGN.search(label):
        return PriceRole.OTHER
    return _find_role(_ROLES_BY_LABEL, wordings.FREE_SHIPPING_BADGE.sub("", label.lower()))


def _classify_elements(matches: list[PriceMatch], index: int, flow: TextFlow) -> PriceRole:
    segment = flow.find_segment(matches[index].start)
    # A price can begin a long line of tax and delivery notes.
    is_in_prose = (
        len(segment.text) > _MAX_PRICE_SEGMENT_LENGTH and matches[index].start > segment.start
    )
    if is_in_prose or segment.element.xpath(_ADD_ON_OPTION_XPATH):
        return PriceRole.OTHER
    names = " ".join(map(get_names, _get_own_elements(matches, index, flow)))
    if index > 0 and _LOWEST_PRICE_NAME.search(names):
        return PriceRole.LOWEST_RECENT
    return _find_role(_ROLES_BY_NAME, names) or PriceRole.CURRENT


def _get_own_elements(matches: list[PriceMatch], index: int, flow: TextFlow) -> list[Element]:
    """Return the elements around an amount that enclose no different neighbouring amount."""
    match = matches[index]
    shared_elements = {
        element
        for neighbour in matches[max(index - 2, 0) : index + 3]
        if neighbour.amount != match.amount
        for element in get_self_and_ancestors(
            flow.find_segment(neighbour.start).element, _SHARED_ELEMENT_DEPTH
        )
    }
    element, *ancestors = get_self_and_ancestors(
        flow.find_segment(match.start).element, _OWN_ELEMENT_DEPTH
    )
    own_ancestors = [
        ancestor
        for ancestor in ancestors
        if ancestor not in shared_elements and ancestor.find(".//h1") is None
    ]
    return [element, *own_ancestors]


def _find_role(rules: Iterable[tuple[re.Pattern[str], PriceRole]], text: str) -> PriceRole | None:
    return next((role for pattern, role in rules if pattern.search(text)), None)
