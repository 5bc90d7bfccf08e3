"""Delimits the part of a page that presents the main product."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from itertools import chain, islice

from wishfall.capture.extraction.dom import (
    SUBHEADING_TAGS,
    Element,
    get_self_and_ancestors,
    get_text,
    is_small,
)
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.visible.cards import CardDetector
from wishfall.capture.extraction.visible.text_flow import Tail, TextFlow, read_text_flow
from wishfall.capture.extraction.visible.wordings import RECOMMENDATION_HEADING

_EXCLUDED_TAGS = frozenset({"nav", "footer", "dialog"})
_EXCLUDED_NAME = re.compile(
    r"related|recommend|up-?sell|cross-?sell|similar|recently|also-|accessories|hotspot"
    r"|mini-?cart|cart-drawer|breadcrumb|cookie|newsletter|announcement"
    r"|filters|facet|price.?filter"
)
_MAX_NAMES_LENGTH = 300
_PRECEDING_DEPTH = 3
_MAX_PRECEDING_ELEMENT_COUNT = 60


@dataclass(frozen=True)
class Region:
    """The visible text around a product's heading; `heading_index` is the heading's segment."""

    flow: TextFlow
    cards: CardDetector
    heading_index: int = 0


def read_region(page: Page, heading: Element | None) -> Region:
    """Read from just before `heading` onwards, or from the page's start without a heading."""
    if heading is None:
        return Region(read_text_flow([page.root], _is_excluded), CardDetector(page))
    blocks = chain(_get_preceding_blocks(heading), [heading], _iterate_following_blocks(heading))
    flow = read_text_flow(blocks, _is_excluded)
    heading_elements = set(heading.iter())
    heading_indexes = (
        index for index, segment in enumerate(flow.segments) if segment.element in heading_elements
    )
    return Region(flow, CardDetector(page, heading), next(heading_indexes, 0))


def _get_preceding_blocks(heading: Element) -> list[Element | Tail]:
    blocks: list[Element | Tail] = []
    for ancestor in get_self_and_ancestors(heading, _PRECEDING_DEPTH):
        for sibling in islice(ancestor.itersiblings(preceding=True), 2):
            if sibling.tag == "header" or not is_small(sibling, _MAX_PRECEDING_ELEMENT_COUNT):
                return blocks
            blocks[:0] = [sibling, Tail(sibling)]
    return blocks


def _iterate_following_blocks(heading: Element) -> Iterator[Element | Tail]:
    for ancestor in [heading, *heading.iterancestors()][:-1]:
        yield Tail(ancestor)
        for sibling in ancestor.itersiblings():
            if _is_recommendation_heading(sibling):
                break
            yield from (sibling, Tail(sibling))


def _is_excluded(element: Element) -> bool:
    if element.tag in _EXCLUDED_TAGS:
        return True
    if len(element) == 0 or element.tag in ("html", "body"):
        return False
    names = f"{element.tag} {element.get('class')} {element.get('id')}"[:_MAX_NAMES_LENGTH]
    return _has_excluded_name(names) or _is_recommendation_heading(element[0])


# Class lists repeat within a page, and this search dominates the traversal's time.
@lru_cache(maxsize=4096)
def _has_excluded_name(names: str) -> bool:
    return bool(_EXCLUDED_NAME.search(names.lower()))


def _is_recommendation_heading(element: Element) -> bool:
    return element.tag in SUBHEADING_TAGS and bool(
        RECOMMENDATION_HEADING.search(get_text(element).lower())
    )
