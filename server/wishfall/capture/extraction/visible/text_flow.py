"""Flattens elements into the text that a shopper reads, keeping each piece's element.

Pieces are separated by one line break per tag between them. The length of a gap therefore
measures distance in the tree, which tells which number a symbol or a label belongs to.
"""

import re
from bisect import bisect_right
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, replace
from itertools import islice

from lxml import etree

from wishfall.capture.extraction.dom import (
    Element,
    get_names,
    get_self_and_ancestors,
    get_text,
    is_hidden,
    is_struck_through,
)

_NON_TEXT_TAGS = frozenset({"noscript", "template", "select", "textarea", "iframe", "head"})
_MAX_SEGMENT_COUNT = 150
_MAX_TAG_COUNT = 3000
_MAX_SEGMENT_LENGTH = 200

_INTEGER_END = re.compile(r"(?<![\d.,])(?:\d+|\d{1,3}(?:[.,]\d{3})+)[.,]?$")
_FRACTION = re.compile(r"(?P<separator>[.,] ?)?\d\d(?P<suffix> ?[^\d%.,][^\d%]{0,7})?")
_FRACTION_NAME = re.compile(r"fraction|decimal|cents?\b|penny|grosz|kop")
_LIST_TAGS = frozenset({"ul", "ol", "tr"})
_MAX_FRACTION_GAP = 4
_MAX_PRICE_TEXT_LENGTH = 20


@dataclass(frozen=True)
class Segment:
    """One text node. `start` is its offset in the flow's text, `gap` the tag count before it."""

    text: str
    element: Element
    start: int
    gap: int

    @property
    def end(self) -> int:
        return self.start + len(self.text)


@dataclass(frozen=True)
class TextFlow:
    text: str
    segments: list[Segment]

    def find_segment_index(self, offset: int) -> int:
        return bisect_right(self.segments, offset, key=lambda segment: segment.start) - 1

    def find_segment(self, offset: int) -> Segment:
        return self.segments[self.find_segment_index(offset)]


@dataclass(frozen=True)
class Tail:
    """The text that follows an element's end tag, without the element."""

    element: Element


def read_text_flow(
    blocks: Iterable[Element | Tail], is_excluded: Callable[[Element], bool] = lambda _: False
) -> TextFlow:
    """Read the beginning of `blocks`, skipping hidden and excluded subtrees."""
    segments: list[Segment] = []
    gap = 0
    for element, raw_text in islice(_iterate_text_nodes(blocks, is_excluded), _MAX_TAG_COUNT):
        gap += 1
        if raw_text and not raw_text.isspace():
            _append_text(segments, " ".join(raw_text.split())[:_MAX_SEGMENT_LENGTH], element, gap)
            gap = 0
            if len(segments) >= _MAX_SEGMENT_COUNT:
                break
    return TextFlow("".join("\n" * segment.gap + segment.text for segment in segments), segments)


def _iterate_text_nodes(
    blocks: Iterable[Element | Tail], is_excluded: Callable[[Element], bool]
) -> Iterator[tuple[Element, str | None]]:
    """Yield the text after each start tag and end tag, with the element that contains it."""
    for block in blocks:
        if isinstance(block, Tail):
            yield block.element.getparent(), block.element.tail
            continue
        walker = etree.iterwalk(block, events=("start", "end"))
        for event, element in walker:
            if event == "end":
                if element is not block:
                    yield element.getparent(), element.tail
            elif element.tag in _NON_TEXT_TAGS or is_hidden(element) or is_excluded(element):
                walker.skip_subtree()
            elif element.tag == "input" and element.get("type") in ("submit", "button"):
                yield element, element.get("value")
            else:
                yield element, element.text


def _append_text(segments: list[Segment], text: str, element: Element, gap: int) -> None:
    previous = segments[-1] if segments else None
    if previous and gap <= _MAX_FRACTION_GAP and _continues_amount(previous, text, element):
        separator = "" if text[0] in ".," or previous.text[-1] in ".," else ","
        segments[-1] = replace(previous, text=previous.text + separator + text)
    else:
        segments.append(Segment(text, element, (previous.end if previous else 0) + gap, gap))


def _continues_amount(previous: Segment, text: str, element: Element) -> bool:
    """Tell whether `text` is the separator or the fraction of an amount: `68<sup>50</sup>`."""
    if text in (".", ","):
        return previous.text[-1].isdigit()
    fraction = _FRACTION.fullmatch(text)
    if not fraction or not _INTEGER_END.search(previous.text):
        return False
    if fraction["separator"] or previous.text[-1] in ".,":
        return True
    if element.tag in ("sup", "small") or _FRACTION_NAME.search(get_names(element)):
        return True
    return not fraction["suffix"] and _share_price_container(previous.element, element)


def _share_price_container(integer_element: Element, fraction_element: Element) -> bool:
    containers = {*get_self_and_ancestors(integer_element, 2)} & {
        *get_self_and_ancestors(fraction_element, 3)
    }
    return is_struck_through(integer_element) == is_struck_through(fraction_element) and any(
        container.tag not in _LIST_TAGS and len(get_text(container)) <= _MAX_PRICE_TEXT_LENGTH
        for container in containers
    )
