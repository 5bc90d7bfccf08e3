"""Finds the product's heading and chooses its title."""

import re
from itertools import islice

from wishfall.capture.extraction.dom import Element, get_text, is_hidden
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.text import calculate_similarity, decode_markup_text

_MAX_TITLE_LENGTH = 300
_MIN_HEADING_SIMILARITY = 0.3
_MIN_SUBHEADING_SIMILARITY = 0.6
# How much closer to the page's title an `<h2>` or `<h3>` must be than the best `<h1>`.
_SUBHEADING_MARGIN = 0.3
_MAX_SUBHEADING_COUNT = 30
_SITE_SUFFIX = re.compile(r"(?P<title>.+) [|–—•·:-]+ (?P<suffix>.+)")


def find_heading(page: Page, product_name: str | None) -> Element | None:
    """Return the heading that names the product; logos and dialogs use `<h1>` too."""
    headings = [heading for heading in page.headings if not _is_site_name(heading[1], page)]
    element, relevance = _find_most_relevant(headings, page, product_name)
    if relevance < 1 - _SUBHEADING_MARGIN:
        elements = islice(page.root.iter("h2", "h3"), _MAX_SUBHEADING_COUNT)
        subheadings = [(subheading, get_text(subheading)) for subheading in elements]
        subheading, subheading_relevance = _find_most_relevant(subheadings, page, product_name)
        if subheading_relevance >= max(relevance + _SUBHEADING_MARGIN, _MIN_SUBHEADING_SIMILARITY):
            return subheading
    return element


def choose_title(page: Page, heading: Element | None, product_name: str | None) -> str | None:
    """Prefer the heading: markup names and page titles often carry search keywords."""
    heading_text = "" if heading is None else get_text(heading)
    if product_name and _is_better_than_heading(product_name, heading_text, page):
        title = product_name
    elif heading_text and (product_name or _agrees_with_preview(heading_text, page)):
        title = heading_text
    else:
        title = _remove_site_suffix(page.preview_title or page.document_title, page)
    return truncate_title(title)


def add_variant_name(title: str | None, variant_name: str | None) -> str | None:
    """Use the variant's name when it extends the title, so that two saved variants differ."""
    if title and variant_name and variant_name.casefold().startswith(title.casefold()):
        return truncate_title(variant_name)
    return title


def truncate_title(title: str) -> str | None:
    return title[:_MAX_TITLE_LENGTH].rstrip() or None


def read_site_name(page: Page) -> str | None:
    name = decode_markup_text(page.get_meta("og:site_name", "application-name") or "")
    return None if "://" in name else truncate_title(name)


def _find_most_relevant(
    headings: list[tuple[Element, str]], page: Page, product_name: str | None
) -> tuple[Element | None, float]:
    """Return the heading most like the product's name, a visible one among equals."""

    def calculate_relevance(text: str) -> float:
        name_similarity = calculate_similarity(text, product_name or "")
        return round(max(name_similarity, page.calculate_title_similarity(text)), 1)

    relevances = {element: calculate_relevance(text) for element, text in headings}
    best_relevance = max(relevances.values(), default=0.0)
    best_elements = [element for element in relevances if relevances[element] == best_relevance]
    return min(best_elements, key=_is_in_hidden_element, default=None), best_relevance


def _is_in_hidden_element(element: Element) -> bool:
    return any(map(is_hidden, [element, *element.iterancestors()]))


def _is_better_than_heading(product_name: str, heading_text: str, page: Page) -> bool:
    """A heading can be unrelated, or can append badges and links to the name."""
    if calculate_similarity(product_name, heading_text) < _MIN_HEADING_SIMILARITY:
        name_similarity = page.calculate_title_similarity(product_name)
        return name_similarity >= page.calculate_title_similarity(heading_text)
    return heading_text.startswith(product_name) and len(product_name) > len(heading_text) / 2


def _agrees_with_preview(heading_text: str, page: Page) -> bool:
    return (
        not page.preview_title
        or _is_site_name(page.preview_title, page)
        or page.calculate_title_similarity(heading_text) > 0
    )


def _is_site_name(text: str, page: Page) -> bool:
    names = (read_site_name(page) or "", page.host, page.host.partition(".")[0])
    return _remove_separators(text) in map(_remove_separators, filter(None, names))


def _remove_separators(name: str) -> str:
    """The store "Sklep ABC" is at `sklep-abc.pl` or `sklepabc.pl`."""
    return "".join(filter(str.isalnum, name.casefold()))


def _remove_site_suffix(title: str, page: Page) -> str:
    match = _SITE_SUFFIX.fullmatch(title[: 2 * _MAX_TITLE_LENGTH])
    return match["title"] if match and _is_site_name(match["suffix"], page) else title
