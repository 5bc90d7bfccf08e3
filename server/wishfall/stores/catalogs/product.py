"""The one type that every catalog format is read into."""

import re
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Self
from urllib.parse import urljoin

from wishfall.capture.extraction.text import decode_markup_text
from wishfall.capture.prices import parse_amount, parse_currency
from wishfall.capture.urls import normalize_url
from wishfall.items.models import MAX_TITLE_LENGTH
from wishfall.money import round_price
from wishfall.stores.catalogs.errors import CatalogError, InvalidRowError
from wishfall.stores.models import CatalogFormat, Store

_PLAIN_DECIMAL = re.compile(r"[0-9]{1,15}(?:\.[0-9]+)?")
_AMBIGUOUS_AMOUNT = re.compile(r"\D*[1-9]\d{0,2},\d{3}\D*")
_NEGATIVE_AMOUNT = re.compile(r"\D*[-−]\s*\d")
_CURRENCY_SUFFIX = re.compile(r"\s*[A-Z]{3}$")


@dataclass(frozen=True)
class CatalogSource:
    catalog_format: CatalogFormat
    url: str
    # Applies to rows that name no currency.
    currency: str | None
    read_at: datetime

    @classmethod
    def from_store(cls, store: Store, read_at: datetime) -> Self:
        if store.catalog_format is None or store.catalog_url is None:
            raise CatalogError("the store has no catalogFormat and catalogUrl")
        return cls(store.catalog_format, store.catalog_url, store.catalog_currency, read_at)


@dataclass(frozen=True, slots=True)
class CatalogProduct:
    url: str
    title: str
    image_url: str | None
    price: Decimal
    currency: str
    # The crossed-out price, always above `price`.
    prior_price: Decimal | None
    in_stock: bool
    # True when the page at `url` sells variants at several prices.
    has_price_range: bool


def build_product(
    source: CatalogSource,
    *,
    url: str | None,
    title: str | None,
    image_url: str | None,
    price: Decimal | None,
    currency: str | None,
    prior_price: Decimal | None,
    in_stock: bool,
    has_price_range: bool = False,
) -> CatalogProduct:
    """Validate and normalize one row's values, raising `InvalidRowError` for an unusable row."""
    product_url = _resolve_url(url, source)
    clean_title = decode_markup_text(title or "")[:MAX_TITLE_LENGTH]
    valid_price = round_price(price)
    valid_prior_price = round_price(prior_price)
    currency_code = parse_currency(currency) if currency else source.currency
    if product_url is None:
        raise InvalidRowError("URL is missing or invalid")
    if not clean_title:
        raise InvalidRowError("title is missing")
    if valid_price is None:
        raise InvalidRowError("price is missing or out of range")
    if currency_code is None:
        raise InvalidRowError("currency is missing or unknown")
    is_reduced = valid_prior_price is not None and valid_prior_price > valid_price
    return CatalogProduct(
        url=product_url,
        title=clean_title,
        image_url=_resolve_url(image_url, source),
        price=valid_price,
        currency=currency_code,
        prior_price=valid_prior_price if is_reduced else None,
        in_stock=in_stock,
        has_price_range=has_price_range,
    )


def parse_catalog_amount(text: str | None) -> Decimal | None:
    """Parse a price field. Every format defines the dot as decimal, so `1.226` is not 1226."""
    amount = _CURRENCY_SUFFIX.sub("", (text or "").strip())
    if _PLAIN_DECIMAL.fullmatch(amount):
        return Decimal(amount)
    if _AMBIGUOUS_AMOUNT.fullmatch(amount):
        raise InvalidRowError("price has an ambiguous comma before three digits")
    return None if _NEGATIVE_AMOUNT.match(amount) else parse_amount(amount)


def _resolve_url(url: str | None, source: CatalogSource) -> str | None:
    if not url:
        return None
    try:
        return normalize_url(urljoin(source.url, url) if url.startswith("/") else url)
    except ValueError:
        return None
