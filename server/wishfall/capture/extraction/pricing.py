"""Reconciles the prices in a page's markup with the prices that it shows."""

from dataclasses import dataclass, replace
from decimal import Decimal

from wishfall.capture.currencies import get_currencies
from wishfall.capture.extraction.models import Offer
from wishfall.capture.extraction.page import Page
from wishfall.capture.extraction.variants import OfferSelection
from wishfall.capture.extraction.visible.lowest_price import find_lowest30
from wishfall.capture.extraction.visible.models import PriceRole, VisiblePrice
from wishfall.capture.extraction.visible.prices import (
    MIN_REDUCED_SHARE,
    find_main_price,
)
from wishfall.money import round_price

# Markup in minor units, and markup whose thousands separator reads as a decimal point.
_SCALE_ERRORS = (Decimal("0.01"), Decimal(1000))
# A shown price this close to an unshown markup price differs by a reduction or by tax.
_MIN_CORRECTION_RATIO = Decimal("0.5")
_MAX_CORRECTION_RATIO = Decimal("1.3")
_MAX_CORRECTION_DISTANCE = 20
# In text nodes. A unit, a tax note and the 30-day price can stand between the two prices.
_MAX_PRIOR_DISTANCE = 12
_MISLEADING_ROLES = frozenset({PriceRole.PRIOR, PriceRole.NET, PriceRole.CONDITIONAL})


@dataclass(frozen=True)
class Pricing:
    price: Decimal | None = None
    currency: str | None = None
    prior_price: Decimal | None = None
    lowest30: Decimal | None = None


def choose_pricing(
    selection: OfferSelection, visible_prices: list[VisiblePrice], page: Page
) -> Pricing:
    selection = _prefer_local_currency(selection, page)
    price = round_price(_choose_amount(selection, visible_prices))
    if price is None:
        return Pricing()
    shown_prices = [
        entry for entry in visible_prices if entry.amount == price and entry.role.is_payable
    ]
    offers = selection.offers
    matching_offers = [offer for offer in offers if round_price(offer.price) == price]
    describes_price = bool(shown_prices) or not selection.is_variant
    return Pricing(
        price=price,
        currency=_choose_currency([*matching_offers, *offers], shown_prices, visible_prices, page),
        prior_price=_choose_prior_price(price, matching_offers, shown_prices, visible_prices),
        lowest30=round_price(find_lowest30(visible_prices, price)) if describes_price else None,
    )


def _prefer_local_currency(selection: OfferSelection, page: Page) -> OfferSelection:
    """A store that sells abroad can publish one offer for each currency."""
    offers = sorted(selection.offers, key=lambda offer: offer.currency not in page.local_currencies)
    return replace(selection, offers=tuple(offers))


def _choose_amount(selection: OfferSelection, visible_prices: list[VisiblePrice]) -> Decimal | None:
    """Prefer a markup price that the page shows, then a shown price that corrects the markup."""
    amounts = [offer.price for offer in selection.offers if offer.price]
    main_price = find_main_price(visible_prices)
    if not amounts:
        # A wholesaler can show only the net price.
        net_prices = (entry for entry in visible_prices if entry.role is PriceRole.NET)
        shown_price = main_price or next(
            (entry for entry in net_prices if entry.is_named_price), None
        )
        return shown_price.amount if shown_price else None
    if main_price is None:
        return amounts[0]
    rounded_amounts = set(map(round_price, amounts))
    for entry in [main_price, *visible_prices]:
        if entry.role.is_payable and entry.amount in rounded_amounts:
            return entry.amount
    # Server-rendered text often describes the default variant instead of the selected one.
    if not selection.is_variant and _is_corrected_by(amounts[0], main_price, visible_prices):
        return main_price.amount
    return amounts[0]


def _is_corrected_by(
    amount: Decimal, main_price: VisiblePrice, visible_prices: list[VisiblePrice]
) -> bool:
    """Tell whether the page shows that a markup `amount` is not what a shopper pays."""
    if any(amount * scale == main_price.amount for scale in _SCALE_ERRORS):
        return True
    ratio = main_price.amount / amount
    if roles := {entry.role for entry in visible_prices if entry.amount == round_price(amount)}:
        return not roles.isdisjoint(_MISLEADING_ROLES) and ratio >= MIN_REDUCED_SHARE
    return (
        main_price.role is PriceRole.CURRENT
        and main_price.symbol is not None
        and 0 <= main_price.distance <= _MAX_CORRECTION_DISTANCE
        and _MIN_CORRECTION_RATIO <= ratio <= _MAX_CORRECTION_RATIO
    )


def _choose_currency(
    offers: list[Offer],
    shown_prices: list[VisiblePrice],
    visible_prices: list[VisiblePrice],
    page: Page,
) -> str | None:
    """The symbol beside the price outranks markup, which decides what `$` or `kr` means."""
    declared = next((offer.currency for offer in offers if offer.currency), None)
    symbol_owners = shown_prices if declared else [*shown_prices, *visible_prices]
    candidates = [get_currencies(entry.symbol) for entry in symbol_owners if entry.symbol]
    if not candidates:
        return declared
    preferences = [declared, *page.local_currencies]
    return next((code for code in preferences if code in candidates[0]), candidates[0][0])


def _choose_prior_price(
    price: Decimal,
    matching_offers: list[Offer],
    shown_prices: list[VisiblePrice],
    visible_prices: list[VisiblePrice],
) -> Decimal | None:
    visible_amounts = [
        entry.amount
        for entry in visible_prices
        if entry.role is PriceRole.PRIOR
        and any(
            abs(entry.distance - shown.distance) <= _MAX_PRIOR_DISTANCE for shown in shown_prices
        )
    ]
    markup_amounts = [offer.prior_price for offer in matching_offers]
    amounts = map(round_price, [*markup_amounts, *visible_amounts])
    return next((amount for amount in amounts if amount and amount > price), None)
