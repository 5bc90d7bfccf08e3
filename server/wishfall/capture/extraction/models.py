from dataclasses import dataclass
from decimal import Decimal


@dataclass(frozen=True)
class ExtractedProduct:
    """What a product page states. Unknown values are None."""

    title: str | None = None
    image_url: str | None = None
    price: Decimal | None = None
    currency: str | None = None
    in_stock: bool | None = None
    prior_price: Decimal | None = None
    lowest30: Decimal | None = None
    site_name: str | None = None
    is_blocked: bool = False


@dataclass(frozen=True)
class Offer:
    """The terms of one variant. `url` and `identifiers` link it to the URL that selects it."""

    price: Decimal | None = None
    currency: str | None = None
    in_stock: bool | None = None
    prior_price: Decimal | None = None
    url: str | None = None
    identifiers: tuple[str, ...] = ()
    name: str | None = None
    image_url: str | None = None


@dataclass(frozen=True)
class MarkupProduct:
    """The main product as one machine-readable source describes it."""

    name: str | None = None
    image_url: str | None = None
    offers: tuple[Offer, ...] = ()
