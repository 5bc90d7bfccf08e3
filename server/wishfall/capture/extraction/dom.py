"""Questions about one element that several readers ask."""

import re
from itertools import chain, islice
from typing import TypeAlias

from lxml import etree

from wishfall.capture.extraction.text import normalize_text

Element: TypeAlias = etree._Element

SUBHEADING_TAGS = frozenset({"h2", "h3", "h4"})

_NAMING_ATTRIBUTES = (
    *("class", "id", "itemprop", "data-price-type"),
    *("data-testid", "data-test", "data-qaid", "data-hook"),
)
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
_HIDDEN_STYLE = re.compile(r"display\s*:\s*none|visibility\s*:\s*hidden", re.IGNORECASE)
_HIDDEN_CLASSES = frozenset(
    {"hidden", "hide", "none", "d-none", "is-hidden", "--hidden", "u-hidden", "aok-hidden"}
)
# Bootstrap's `d-none d-md-block` and Tailwind's `hidden md:flex` are visible on wide screens.
_RESPONSIVE_DISPLAY_CLASS = re.compile(r"\b(?:sm|md|lg|xl)[:-](?:block|flex|grid|inline|table)")
_BADGE_CLASS = re.compile(r"badge|sticker|ribbon", re.IGNORECASE)
_STRIKETHROUGH_TAGS = frozenset({"s", "del", "strike"})
# The prefix excludes conditional utility classes such as `disabled:line-through`.
_STRIKETHROUGH_STYLE = re.compile(r"(?:^|\s|decoration(?:-line)?:)line-through")
_STRIKETHROUGH_DEPTH = 4
_MAX_TEXT_NODE_COUNT = 50
_MAX_TEXT_NODE_LENGTH = 1000


def get_text(element: Element) -> str:
    """Return the beginning of the element's text, with a space between text nodes."""
    text_nodes = islice(element.itertext(), _MAX_TEXT_NODE_COUNT)
    return normalize_text(" ".join(text.strip()[:_MAX_TEXT_NODE_LENGTH] for text in text_nodes))


def get_names(element: Element) -> str:
    """Return the element's class, id and test id in lowercase, with camel case hyphenated."""
    names = " ".join(filter(None, map(element.get, _NAMING_ATTRIBUTES)))
    return _CAMEL_CASE_BOUNDARY.sub("-", names).lower()


def get_self_and_ancestors(element: Element, depth: int) -> list[Element]:
    """Return `element` and its nearest ancestors, `depth` elements at most."""
    return list(islice(chain([element], element.iterancestors()), depth))


def is_small(element: Element, max_element_count: int) -> bool:
    return next(islice(element.iter(), max_element_count, None), None) is None


def is_badge(element: Element) -> bool:
    return bool(_BADGE_CLASS.search(element.get("class", "")))


def is_hidden(element: Element) -> bool:
    """Tell whether the element's own attributes hide it. Stylesheets are not evaluated."""
    if element.get("hidden") is not None:
        # React streams late content in `<div hidden id="S:1">` and reveals it on load.
        return not element.get("id", "").startswith("S:")
    if (style := element.get("style")) and _HIDDEN_STYLE.search(style):
        return True
    classes = element.get("class", "")
    return not (
        _HIDDEN_CLASSES.isdisjoint(classes.split()) or _RESPONSIVE_DISPLAY_CLASS.search(classes)
    )


def is_struck_through(element: Element) -> bool:
    return any(
        ancestor.tag in _STRIKETHROUGH_TAGS
        or ancestor.get("data-a-strike") == "true"
        or _STRIKETHROUGH_STYLE.search(f"{ancestor.get('class')} {ancestor.get('style')}")
        for ancestor in get_self_and_ancestors(element, _STRIKETHROUGH_DEPTH)
    )
