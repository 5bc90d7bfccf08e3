"""Fetches a product page and extracts it, for previews, daily checks and deals."""

from concurrent.futures.process import BrokenProcessPool
from dataclasses import dataclass

from bs4 import UnicodeDammit

from wishfall.capture.errors import FetchError, FetchFailure
from wishfall.capture.extraction import ExtractedProduct, extract_product
from wishfall.capture.fetcher import FetchedDocument, Fetcher, FetchOptions
from wishfall.capture.redirects import classify_redirect, normalize_redirect_target
from wishfall.process_pool import run_in_process

MAX_PAGE_BYTES = 10 * 1024 * 1024
PAGE_TIMEOUT_SECONDS = 9

_HTML_MEDIA_TYPES = ("text/html", "application/xhtml+xml")


@dataclass(frozen=True)
class ProductPage:
    """`url` is the normalized address after redirects."""

    url: str
    product: ExtractedProduct


async def fetch_product_page(
    fetcher: Fetcher, url: str, *, obeys_robots: bool = True
) -> ProductPage:
    """Raises `FetchError`, also for a captcha and for a redirect away from the product."""
    options = FetchOptions(
        max_bytes=MAX_PAGE_BYTES,
        timeout_seconds=PAGE_TIMEOUT_SECONDS,
        accept="text/html,application/xhtml+xml,*/*;q=0.1",
        obeys_robots=obeys_robots,
    )
    document = await fetcher.fetch_document(url, options)
    final_url = normalize_redirect_target(url, document.url)
    if failure := classify_redirect(url, final_url):
        raise FetchError(failure, document.url)
    if not document.headers.get("Content-Type", "text/html").lower().startswith(_HTML_MEDIA_TYPES):
        raise FetchError(FetchFailure.UNSUPPORTED_CONTENT, document.url)
    product = await _extract_in_process(document)
    if product.is_blocked:
        raise FetchError(FetchFailure.BLOCKED, document.url)
    return ProductPage(final_url, product)


async def _extract_in_process(document: FetchedDocument) -> ExtractedProduct:
    try:
        return await run_in_process(
            _decode_and_extract, document.content, document.charset, document.url
        )
    except BrokenProcessPool as error:
        raise FetchError(FetchFailure.UNSUPPORTED_CONTENT, document.url) from error


def _decode_and_extract(content: bytes, charset: str | None, url: str) -> ExtractedProduct:
    decoded = UnicodeDammit(content, user_encodings=[charset] if charset else [], is_html=True)
    return extract_product(decoded.unicode_markup or "", url)
