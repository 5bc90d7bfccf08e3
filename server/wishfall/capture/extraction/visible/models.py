from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto


class PriceRole(Enum):
    CURRENT = auto()
    # Labelled "regular" or "old", which themes also print when nothing is reduced.
    REGULAR = auto()
    PRIOR = auto()
    # The lowest price of the 30 days before the reduction, as the Omnibus Directive requires.
    LOWEST_BEFORE_REDUCTION = auto()
    LOWEST_RECENT = auto()
    NET = auto()
    # Requires a coupon, a loyalty card or a subscription.
    CONDITIONAL = auto()
    # A fee, threshold, instalment, saving, unit price or recommended retail price.
    OTHER = auto()

    @property
    def is_payable(self) -> bool:
        return self in (PriceRole.CURRENT, PriceRole.REGULAR)


@dataclass(frozen=True)
class VisiblePrice:
    """`distance` counts text nodes from the heading and is negative before it."""

    amount: Decimal
    symbol: str | None
    role: PriceRole
    distance: int
    is_named_price: bool
