"""Finds product URLs in shared text and reduces them to the form that duplicates match on."""

import re
from fnmatch import fnmatchcase
from urllib.parse import SplitResult, quote, unquote, urlsplit, urlunsplit

MAX_URL_LENGTH = 2048

_DEFAULT_PORTS = {"http": 80, "https": 443}

_TRACKING_PARAMETERS = (
    "utm_* mtm_* itm_* gclid gbraid wbraid gad_source gad_campaignid gclsrc dclid srsltid fbclid "
    "igshid igsh msclkid ttclid twclid yclid _ga _gl mc_cid mc_eid awc admitad_uid ceneo_spo "
    "_pos _sid _ss _psq _fid add-to-cart"
)
# Keyed by a label of the host, so that one entry covers every country domain of a store.
_STORE_TRACKING_PARAMETERS = {
    "aliexpress": "spm scm* algo_* aff_* sk terminal_id gatewayadapt",
    "allegro": "bi_* referrer emission_unit_id reco_id sid clickid ref",
    "amazon": (
        "ref ref_ social_share tag linkcode pd_rd_* pf_rd_* qid sr th crid sprefix keywords dib*"
    ),
    "otto": "actionid affiliateid campid",
    "rozetka": "afclid",
    "temu": "_x_* _oak_* refer_* _bg_fs share_img from_share",
    "zalando": "wmc wt_cd",
}

_SCHEME = re.compile(r"[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))", re.IGNORECASE)
_ASCII_HOST = re.compile(r"[a-z0-9_-]+(?:\.[a-z0-9_-]+)*")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]")
_PERCENT_ESCAPE = re.compile(r"%[0-9a-fA-F]{2}")
_AMAZON_PRODUCT_PATH = re.compile(r"/(?:dp|gp/product|gp/aw/d)/([A-Z0-9]{10})(?:/|$)")

# Shopify serves each product under every collection that lists it too.
_SHOPIFY_COLLECTION_PATH = re.compile(
    r"(?P<locale>/[a-z]{2}(?:-[a-z]{2})?)?/collections/[^/]+(?P<product>/products/[^/]+/?)"
)
_URL_WITH_SCHEME = re.compile(r"https?://[^\s<>\"“”«»\u200b]+", re.IGNORECASE)
_URL_WITHOUT_SCHEME = re.compile(
    r"(?<![\w@.:/-])(?:[\w-]{1,63}\.){1,8}[^\W\d_]{2,24}(?::\d{1,5})?(?![\w@-])"
    r"(?P<path>[/?][^\s<>\"“”«»\u200b]*)?"
)
_TRAILING_PUNCTUATION = ".,;:!?'’…。，！"
_OPENING_BRACKETS = {")": "(", "]": "[", "}": "{"}


class InvalidUrlError(ValueError):
    """The text is not an http(s) URL that the server may store or fetch."""


def find_url(text: str) -> str | None:
    """Return the first URL in `text`, with `https://` added when it has no scheme."""
    if match := _URL_WITH_SCHEME.search(text):
        return _trim_punctuation(match[0])
    # A bare domain in a sentence is often the store's name, so a match with a path wins.
    matches = list(_URL_WITHOUT_SCHEME.finditer(text))
    match = max(matches, key=lambda candidate: bool(candidate["path"]), default=None)
    return _add_missing_scheme(_trim_punctuation(match[0])) if match else None


def normalize_url(url: str) -> str:
    """Return `url` without tracking parameters; parameters that select a variant remain.

    Raises:
        InvalidUrlError: `url` is not http(s), has credentials, lacks a valid host or port, or
            exceeds `MAX_URL_LENGTH`.
    """
    parts = _split_url(url)
    host = _encode_host(parts)
    port = "" if parts.port in (None, _DEFAULT_PORTS[parts.scheme]) else f":{parts.port}"
    normalized_url = urlunsplit(
        (
            parts.scheme,
            host + port,
            _normalize_path(parts.path, host),
            _remove_tracking_parameters(parts.query, host),
            _normalize_fragment(parts.fragment, host),
        )
    )
    if len(normalized_url) > MAX_URL_LENGTH:
        raise InvalidUrlError(f"URL is longer than {MAX_URL_LENGTH} characters")
    return normalized_url


def get_store_domain(url: str) -> str:
    """Return the lowercase host of `url` without `www.` and without the port."""
    return _encode_host(_split_url(url)).removeprefix("www.")


def get_slug(url: str) -> str:
    """Return the last path segment of an absolute or relative `url`, decoded and in lowercase."""
    path = url.partition("#")[0].partition("?")[0]
    return unquote(path.rstrip("/").rpartition("/")[2]).casefold()


def _trim_punctuation(url: str) -> str:
    url = url.rstrip(_TRAILING_PUNCTUATION)
    for closing, opening in _OPENING_BRACKETS.items():
        if url.endswith(closing) and url.count(closing) > url.count(opening):
            return url[:-1].rstrip(_TRAILING_PUNCTUATION)
    return url


def _add_missing_scheme(url: str) -> str:
    return url if _SCHEME.match(url) else f"https://{url.removeprefix('//')}"


def _split_url(url: str) -> SplitResult:
    url = url.strip()
    if _CONTROL_CHARACTER.search(url):
        raise InvalidUrlError("URL contains a control character")
    try:
        parts = urlsplit(_add_missing_scheme(url))
        port = parts.port
    except ValueError as error:
        raise InvalidUrlError(f"URL is malformed: {error}") from error
    if parts.scheme not in _DEFAULT_PORTS:
        raise InvalidUrlError(f"URL scheme must be http or https, not {parts.scheme[:20]!r}")
    if "@" in parts.netloc:
        raise InvalidUrlError("URL must not contain credentials")
    if port == 0:
        raise InvalidUrlError("URL port must not be 0")
    return parts


def _encode_host(parts: SplitResult) -> str:
    host = (parts.hostname or "").removesuffix(".")
    if ":" in host:
        return f"[{host}]"
    try:
        ascii_host = host.encode("idna").decode("ascii")
    except UnicodeError as error:
        raise InvalidUrlError("URL host is not a valid domain name") from error
    if not _ASCII_HOST.fullmatch(ascii_host):
        raise InvalidUrlError("URL host is missing or is not a valid domain name")
    return ascii_host


def _normalize_path(path: str, host: str) -> str:
    if "amazon" in host.split(".") and (match := _AMAZON_PRODUCT_PATH.search(path)):
        return f"/dp/{match[1]}"
    if match := _SHOPIFY_COLLECTION_PATH.fullmatch(path):
        path = (match["locale"] or "") + match["product"]
    return _percent_encode(path) or "/"


def _remove_tracking_parameters(query: str, host: str) -> str:
    patterns = _TRACKING_PARAMETERS.split()
    for label in host.split("."):
        patterns += _STORE_TRACKING_PARAMETERS.get(label, "").split()

    def is_tracking(parameter: str) -> bool:
        name = unquote(parameter.partition("=")[0]).lower()
        return any(fnmatchcase(name, pattern) for pattern in patterns)

    # Stores can depend on the order and spelling of the other parameters, so both are preserved.
    parameters = [part for part in query.split("&") if part and not is_tracking(part)]
    return _percent_encode("&".join(parameters))


def _normalize_fragment(fragment: str, host: str) -> str:
    """Keep a fragment that can select a variant (`#variationId=1`, `#/2-size-m`); drop anchors."""
    fragment = _remove_tracking_parameters(fragment.partition(":~:")[0], host)
    return fragment if "=" in fragment or fragment.startswith(("/", "!")) else ""


def _percent_encode(component: str) -> str:
    encoded = quote(component, safe="%/:?@!$&'()*+,;=[]")
    return _PERCENT_ESCAPE.sub(lambda match: match[0].upper(), encoded)
