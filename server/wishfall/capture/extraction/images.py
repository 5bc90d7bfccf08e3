"""Chooses the product's photo."""

import re
from collections.abc import Iterator
from itertools import islice
from urllib.parse import urlsplit

from wishfall.capture.extraction.dom import Element, get_names, get_self_and_ancestors
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.text import calculate_similarity

_GENERIC_FILE_NAME = re.compile(
    r"^(?:[a-z]+[-_])?(?:logo|favicon|placeholder|no[-_]?(?:image|photo)|blank|spacer|loader)"
    r"(?:[-_@]?\w{1,8})?\.\w+$|\.svg$"
    # PrestaShop appends the upload time to the name of a logo.
    r"|logo-\d{10}\.",
    re.IGNORECASE,
)
_SIZE_IN_URL = re.compile(r"(?<![a-z\d])(\d{2,4})x\d{2,4}(?![a-z\d])|width=(\d+)")
_MIN_PHOTO_WIDTH = 300
_SOURCE_ATTRIBUTES = ("data-large_image", "data-zoom-image", "data-src", "data-lazy-src", "src")
_GALLERY_NAME = re.compile(r"gallery|product.{0,2}(?:image|img|photo|media)|main.?(?:image|photo)")
_MIN_TITLE_SIMILARITY = 0.3
_MIN_ALT_SIMILARITY = 0.6
_MAX_IMAGE_COUNT = 150


def choose_image_url(page: Page, title: str | None, markup_urls: list[str | None]) -> str | None:
    """Prefer the store's link preview, unless it is site-wide, a logo or a thumbnail."""
    preview_url = page.resolve_url(
        page.get_meta("og:image", "og:image:secure_url", "og:image:url", "twitter:image")
    )
    if calculate_similarity(page.preview_title, title or "") >= _MIN_TITLE_SIMILARITY:
        candidates = [preview_url, *markup_urls]
    else:
        candidates = [*markup_urls, preview_url]
    urls = [url for url in candidates if url and not _is_generic(url)]
    return min(urls, key=_is_thumbnail, default=None) or _find_visible_image_url(page, title)


def _is_generic(url: str) -> bool:
    return bool(_GENERIC_FILE_NAME.search(urlsplit(url).path.rpartition("/")[2]))


def _is_thumbnail(url: str) -> bool:
    size = _SIZE_IN_URL.search(url)
    return size is not None and int((size[1] or size[2])[:5]) < _MIN_PHOTO_WIDTH


def _find_visible_image_url(page: Page, title: str | None) -> str | None:
    urls = (_read_source(image, page) for image in _iterate_product_images(page, title or ""))
    return next((url for url in urls if url and not _is_generic(url)), None)


def _iterate_product_images(page: Page, title: str) -> Iterator[Element]:
    images = list(islice(page.root.iter("img"), _MAX_IMAGE_COUNT))
    for image in images:
        if calculate_similarity(image.get("alt", ""), title) >= _MIN_ALT_SIMILARITY:
            yield image
    for image in images:
        if any(
            _GALLERY_NAME.search(get_names(element)) for element in get_self_and_ancestors(image, 4)
        ):
            yield image


def _read_source(image: Element, page: Page) -> str | None:
    # A source set lists its candidates from the smallest to the largest by convention.
    last_candidate = (image.get("srcset") or image.get("data-srcset", "")).rpartition(", ")[2]
    references = [*map(image.get, _SOURCE_ATTRIBUTES), *last_candidate.split()[:1]]
    return next(filter(None, map(page.resolve_url, references)), None)
