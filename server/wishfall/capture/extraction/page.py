"""A page parsed once, with the lookups that the readers share."""

from dataclasses import dataclass
from functools import cached_property
from urllib.parse import urljoin, urlsplit

from babel.numbers import get_territory_currencies
from lxml import etree

from wishfall.capture.extraction.dom import Element, get_text
from wishfall.capture.extraction.text import calculate_similarity, decode_markup_text

# Country domains that stores anywhere register.
_GENERIC_COUNTRY_DOMAINS = frozenset({"co", "io", "me", "tv", "ai"})
_MAX_HEADING_COUNT = 50


@dataclass(frozen=True)
class Page:
    """`root` has no script, style or SVG; `scripts` holds each script's type and source."""

    root: Element
    url: str
    scripts: list[tuple[str, str]]

    @cached_property
    def host(self) -> str:
        return (urlsplit(self.url).hostname or "").removeprefix("www.")

    @cached_property
    def meta(self) -> dict[str, str]:
        """The first non-empty content of each `<meta>`, by lowercase property or name."""
        contents: dict[str, str] = {}
        for element in self.root.iter("meta"):
            key = element.get("property") or element.get("name")
            if key and (content := element.get("content", "").strip()):
                contents.setdefault(key.lower(), content)
        return contents

    @cached_property
    def document_title(self) -> str:
        return next(map(get_text, self.root.iter("title")), "")

    @cached_property
    def preview_title(self) -> str:
        return decode_markup_text(self.get_meta("og:title", "twitter:title") or "")

    @cached_property
    def headings(self) -> list[tuple[Element, str]]:
        """Each non-empty `<h1>` with its text."""
        elements = list(self.root.iter("h1"))[:_MAX_HEADING_COUNT]
        return [(element, text) for element in elements if (text := get_text(element))]

    @cached_property
    def local_currencies(self) -> list[str]:
        """The currencies of the countries that the domain and the page's language name."""
        domain_suffix = self.host.rpartition(".")[2]
        language_region = self.root.get("lang", "").replace("_", "-").partition("-")[2]
        territories = [language_region]
        if domain_suffix not in _GENERIC_COUNTRY_DOMAINS:
            territories.insert(0, domain_suffix)
        return [code for name in territories for code in get_territory_currencies(name.upper())]

    @cached_property
    def _base_url(self) -> str:
        base = self.root.find("head/base[@href]")
        return self.url if base is None else _join_urls(self.url, base.get("href")) or self.url

    def get_meta(self, *keys: str) -> str | None:
        return next((self.meta[key] for key in keys if key in self.meta), None)

    def find_by_id(self, element_id: str) -> Element | None:
        return next(iter(self.root.xpath("id($element_id)", element_id=element_id)), None)

    def resolve_url(self, reference: str | None) -> str | None:
        """Return `reference` as an absolute http(s) URL, or None when it is not one."""
        return _join_urls(self._base_url, reference) if reference else None

    def calculate_title_similarity(self, text: str) -> float:
        """Return how closely `text` matches the page's title or preview title, from 0 to 1."""
        titles = (self.document_title, self.preview_title)
        return max(calculate_similarity(text, title) for title in titles)


def parse_page(html: str, url: str) -> Page | None:
    """Return None when `html` contains no element."""
    # Without `huge_tree`, libxml2 drops everything after 256 unclosed tags.
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True
    )
    root = etree.fromstring(html.encode("utf-8", "replace"), parser)
    if root is None:
        return None
    scripts = [
        (script.get("type", "").lower(), script.text or "") for script in root.iter("script")
    ]
    etree.strip_elements(root, "script", "style", "svg", with_tail=False)
    return Page(root, url, scripts)


def _join_urls(base_url: str, reference: str) -> str | None:
    try:
        parts = urlsplit(urljoin(base_url, reference.strip()))
    except ValueError:
        return None
    return parts.geturl() if parts.scheme in ("http", "https") and parts.hostname else None
