"""Rules for the address that a product link leads to."""

import re
from urllib.parse import unquote, urlsplit

from wishfall.capture.errors import FetchFailure
from wishfall.capture.extraction.text import calculate_similarity
from wishfall.capture.urls import InvalidUrlError, get_slug, get_store_domain, normalize_url

_MIN_SLUG_SIMILARITY = 0.5
_FILE_EXTENSION = re.compile(r"\.[a-z]{3,4}$")


def classify_redirect(requested_url: str, final_url: str) -> FetchFailure | None:
    """Detect a redirect that leads away from the product, whose target must not be read."""
    requested, final = urlsplit(requested_url), urlsplit(final_url)
    if requested.path in ("/", final.path):
        return None
    # A sign-in, consent or captcha page carries the requested address in order to return to it.
    if unquote(requested.path) in unquote(final.query):
        return FetchFailure.BLOCKED
    # Stores send a withdrawn product to their home page.
    if final.path == "/" and not final.query and _is_same_store(requested_url, final_url):
        return FetchFailure.NOT_FOUND
    return None


def is_same_product(saved_url: str, final_url: str) -> bool:
    """Stores also send a withdrawn product to its category or successor, whose price differs.

    A renamed product keeps its identifier or most words of its slug. A link to another domain is
    a short link, whose slug says nothing.
    """
    slug = _get_slug_stem(saved_url)
    return (
        not _is_same_store(saved_url, final_url)
        or slug in unquote(final_url).casefold()
        or calculate_similarity(slug, _get_slug_stem(final_url)) >= _MIN_SLUG_SIMILARITY
    )


def normalize_redirect_target(requested_url: str, target_url: str) -> str:
    try:
        return normalize_url(target_url)
    except InvalidUrlError:
        return requested_url


def choose_unread_url(requested_url: str, last_url: str) -> str:
    """Choose the URL to save after a failed fetch: a short link's target, or the user's link."""
    target_url = normalize_redirect_target(requested_url, last_url)
    if _is_same_store(requested_url, target_url) or classify_redirect(requested_url, target_url):
        return requested_url
    return target_url


def _get_slug_stem(url: str) -> str:
    return _FILE_EXTENSION.sub("", get_slug(urlsplit(url).path))


def _is_same_store(first_url: str, second_url: str) -> bool:
    return get_store_domain(first_url) == get_store_domain(second_url)
