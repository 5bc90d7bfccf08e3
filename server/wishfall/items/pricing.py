"""What an item shows about its price and stock."""

from datetime import datetime, timedelta
from decimal import Decimal

from wishfall.items.errors import CurrencyRequiredError
from wishfall.items.models import Item

BACK_IN_STOCK_PERIOD = timedelta(days=7)


def get_shown_price(item: Item) -> Decimal | None:
    """The observed price, or the typed one until a price is observed."""
    return item.saved_price if item.current_price is None else item.current_price


def get_drop_amount(item: Item) -> Decimal | None:
    """How much cheaper the item is than when first observed. A typed price never counts."""
    if item.first_observed_price is None or item.current_price is None:
        return None
    difference = item.first_observed_price - item.current_price
    return difference if difference > 0 else None


def is_back_in_stock(item: Item, now: datetime) -> bool:
    if not item.in_stock or item.restocked_at is None:
        return False
    return now - item.restocked_at < BACK_IN_STOCK_PERIOD


def validate_currency(item: Item) -> None:
    if item.currency is None and (item.saved_price or item.target_price):
        raise CurrencyRequiredError("currency is required with a price or a target price.")
