"""Validates the link or the shared text that a user hands in."""

from wishfall.capture.urls import InvalidUrlError, find_url, normalize_url
from wishfall.errors import InvalidRequestError
from wishfall.items.models import MAX_TITLE_LENGTH


class InvalidLinkError(InvalidRequestError):
    code = "invalid_url"


def _normalize_link(url: str) -> str:
    try:
        return normalize_url(url)
    except InvalidUrlError as error:
        raise InvalidLinkError(f"{error}.") from error


def parse_shared_text(text: str) -> tuple[str, str | None]:
    """Return the normalized URL in `text`, and the surrounding text as a fallback title."""
    url = find_url(text)
    if url is None:
        raise InvalidLinkError("text contains no http(s) URL.")
    # `find_url` may have added the scheme.
    before, _, after = text.partition(url if url in text else url.partition("://")[2])
    title = _clean_title(before) or _clean_title(after)
    return _normalize_link(url), title or None


def parse_link_or_text(text: str) -> str:
    """A lone link is taken whole, since it can end in punctuation that running text would drop."""
    return _normalize_link(text) if len(text.split()) == 1 else parse_shared_text(text)[0]


def _clean_title(text: str) -> str:
    return " ".join(text.split()).strip(" .,:;|-–—")[:MAX_TITLE_LENGTH]
