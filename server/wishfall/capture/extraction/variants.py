"""Matches offers to the variant that a page's URL selects."""

import re
from dataclasses import dataclass, replace
from urllib.parse import parse_qsl, unquote, urlsplit

from wishfall.capture.extraction.models import MarkupProduct, Offer
from wishfall.capture.urls import get_slug

_PATH_TOKEN = re.compile(r"[^/.,]+")
# Shorter identifiers collide with page numbers and quantities.
_MIN_IDENTIFIER_LENGTH = 3


@dataclass(frozen=True)
class OfferSelection:
    """Offers in order of trust. With `is_variant`, the URL singled them out."""

    offers: tuple[Offer, ...] = ()
    is_variant: bool = False

    @property
    def variant_name(self) -> str | None:
        """None when the selection spans several variants, such as every size of one colour."""
        names = {offer.name for offer in self.offers if offer.name}
        return names.pop() if self.is_variant and len(names) == 1 else None

    @property
    def variant_image_url(self) -> str | None:
        image_urls = (offer.image_url for offer in self.offers if offer.image_url)
        return next(image_urls, None) if self.is_variant else None


def has_same_path(first_url: str, second_url: str) -> bool:
    """Compare the last path segments, since language and category prefixes vary."""
    return get_slug(first_url) == get_slug(second_url)


def select_offers(sources: list[MarkupProduct], page_url: str) -> OfferSelection:
    """Return the offers of the variant that `page_url` selects, or else every offer."""
    parameters = _read_parameters(page_url)
    all_offers = [offer for source in sources for offer in source.offers]
    currency = next((offer.currency for offer in all_offers if offer.currency), None)
    selected_offers: list[Offer] = []
    default_offers: list[Offer] = []
    for source in sources:
        # Stores preselect the first available variant.
        offers = sorted(source.offers, key=lambda offer: offer.in_stock is False)
        offers = [replace(offer, currency=offer.currency or currency) for offer in offers]
        selected_offers += _find_best_matches(offers, page_url, parameters)
        default_offers += [offer for offer in offers if not _is_other_variant(offer, parameters)]
    if any(offer.price for offer in selected_offers):
        return OfferSelection(tuple(selected_offers), is_variant=True)
    return OfferSelection(tuple(default_offers))


def _find_best_matches(
    offers: list[Offer], page_url: str, parameters: dict[str, str]
) -> list[Offer]:
    """Return no offer when the URL matches all of them equally."""
    tokens = {*parameters.values(), *_PATH_TOKEN.findall(urlsplit(page_url).path.casefold())}
    ranks = [_rank_offer(offer, page_url, parameters, tokens) for offer in offers]
    if len(set(ranks)) <= 1:
        return []
    best_rank = max(ranks)
    return [offer for offer, rank in zip(offers, ranks, strict=True) if rank == best_rank]


def _is_other_variant(offer: Offer, parameters: dict[str, str]) -> bool:
    """Tell whether the offer's URL gives one of the page's parameters another value."""
    offer_parameters = _read_parameters(offer.url) if offer.url and parameters else {}
    return any(parameters.get(name, value) != value for name, value in offer_parameters.items())


def _rank_offer(
    offer: Offer, page_url: str, parameters: dict[str, str], tokens: set[str]
) -> tuple[bool, bool, int, bool]:
    shared_parameters = _read_parameters(offer.url or "").items() & parameters.items()
    has_identifier = any(
        len(identifier) >= _MIN_IDENTIFIER_LENGTH and identifier.casefold() in tokens
        for identifier in offer.identifiers
    )
    return (
        not _is_other_variant(offer, parameters),
        has_same_path(offer.url or page_url, page_url),
        len(shared_parameters),
        has_identifier,
    )


def _read_parameters(url: str) -> dict[str, str]:
    parts = urlsplit(url)
    pairs = [*parse_qsl(parts.query), *parse_qsl(parts.fragment)]
    if parts.fragment.startswith("/"):
        # PrestaShop selects a combination with `#/2-size-m`.
        pairs.append(("#", unquote(parts.fragment)))
    return {name.casefold(): value.casefold() for name, value in pairs}
