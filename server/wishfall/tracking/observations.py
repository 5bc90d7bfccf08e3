"""What one read of a product page establishes about its price and stock."""

from dataclasses import dataclass
from decimal import Decimal

from wishfall.capture.extraction import ExtractedProduct
from wishfall.money import round_price

LARGE_CHANGE_RATIO = Decimal("0.6")


@dataclass(frozen=True)
class PriceObservation:
    """`price` and `currency` are None only for a sold-out page that shows no price."""

    price: Decimal | None
    currency: str | None
    in_stock: bool | None = None
    prior_price: Decimal | None = None

    @property
    def discount_confirmed(self) -> bool:
        if self.price is None or self.prior_price is None:
            return False
        return self.prior_price > self.price

    def is_comparable_with(self, currency: str | None) -> bool:
        return currency is None or self.currency is None or self.currency == currency


def create_observation(product: ExtractedProduct) -> PriceObservation | None:
    """Return None for a page that is blocked or gives nothing to track."""
    if product.is_blocked:
        return None
    price = round_price(product.price)
    if price is not None and product.currency is not None:
        # Many EU stores state only the 30-day price, which the law defines as the prior price.
        prior_price = round_price(product.prior_price or product.lowest30)
        return PriceObservation(price, product.currency, product.in_stock, prior_price)
    if product.in_stock is False:
        # Many stores hide the price of a sold-out product, and its restock must still be seen.
        return PriceObservation(price=None, currency=None, in_stock=False)
    return None


def is_large_change(previous_price: Decimal, price: Decimal) -> bool:
    """Whether the change is more likely a misread page than a real price."""
    return abs(price - previous_price) > previous_price * LARGE_CHANGE_RATIO
