"""Recognizes the cards that advertise other products, whatever their class names."""

import re
from collections import Counter

from wishfall.capture.extraction.dom import (
    SUBHEADING_TAGS,
    Element,
    get_self_and_ancestors,
    get_text,
    is_small,
)
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.variants import has_same_path

_MAX_CARD_DEPTH = 7
_MAX_CARD_TARGET_COUNT = 5
_MAX_CARD_ELEMENT_COUNT = 120
_NON_PAGE_REFERENCE = re.compile(
    r"^(?:$|[#?]|javascript:|mailto:|tel:)|\.(?:jpe?g|png|webp|avif|gif|pdf)(?:$|\?)", re.IGNORECASE
)


class CardDetector:
    def __init__(self, page: Page, heading: Element | None = None) -> None:
        self._page = page
        self._is_card_by_element: dict[Element, bool] = {}
        self._main_containers = {page.root, *page.root.iterfind("body")}
        if heading is not None:
            # Responsive layouts repeat the heading in a second container.
            heading_text = get_text(heading)
            copies = [element for element, text in page.headings if text == heading_text]
            for element in [heading, *copies]:
                self._main_containers.update([element, *element.iterancestors()])

    def is_in_card(self, element: Element) -> bool:
        for ancestor in get_self_and_ancestors(element, _MAX_CARD_DEPTH):
            if ancestor in self._main_containers:
                return False
            if ancestor not in self._is_card_by_element:
                self._is_card_by_element[ancestor] = self._is_card(ancestor)
            if self._is_card_by_element[ancestor]:
                return True
        return False

    def _is_card(self, element: Element) -> bool:
        """A card is a small block whose title or photo links to another page."""
        if next(element.iter("a"), None) is None or not is_small(element, _MAX_CARD_ELEMENT_COUNT):
            return False
        links = [link for link in element.iter("a") if self._leads_to_other_page(link)]
        link_counts = Counter(link.get("href") for link in links)
        if not 0 < len(link_counts) <= _MAX_CARD_TARGET_COUNT:
            return False
        has_image = next(element.iter("img"), None) is not None
        if links[0] is element:
            return has_image or _has_identical_sibling(element)
        has_repeated_link = max(link_counts.values()) > 1
        return (
            any(map(_is_title_link, links))
            or (has_image and has_repeated_link)
            or ((has_image or element.tag in ("li", "article")) and _has_identical_sibling(element))
        )

    def _leads_to_other_page(self, link: Element) -> bool:
        reference = link.get("href", "").strip()
        # Links to other sites are lenders' and payment providers' logos beside the main price.
        is_external = "//" in reference and self._page.host not in reference
        if is_external or _NON_PAGE_REFERENCE.search(reference):
            return False
        return not has_same_path(reference, self._page.url)


def _is_title_link(link: Element) -> bool:
    return any(element.tag in SUBHEADING_TAGS for element in [link.getparent(), *link.iter()])


def _has_identical_sibling(element: Element) -> bool:
    """Tell whether an adjacent sibling has the same tag, class and children, as list entries do."""
    siblings = (element.getprevious(), element.getnext())
    return any(_get_shape(node) == _get_shape(element) for node in siblings if node is not None)


def _get_shape(element: Element) -> list[tuple[str, str | None]]:
    return [(node.tag, node.get("class")) for node in [element, *element]]
