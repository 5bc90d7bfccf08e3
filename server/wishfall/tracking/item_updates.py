"""How the outcome of a check changes an item. These functions perform no I/O."""

from datetime import datetime

from wishfall.alerts.rules import ObservedState
from wishfall.items.models import Item
from wishfall.tracking.models import PricePoint
from wishfall.tracking.observations import PriceObservation
from wishfall.tracking.schedule import (
    MAX_FAILED_DAY_COUNT,
    get_next_daily_check,
    get_next_retry,
    is_same_day,
)


def get_observed_state(item: Item) -> ObservedState:
    return ObservedState(item.current_price, item.currency, item.in_stock, item.discount_confirmed)


def has_typed_price(item: Item) -> bool:
    return item.target_price is not None or item.saved_price != item.first_observed_price


def clear_incomparable_prices(item: Item, observation: PriceObservation) -> None:
    """An item has one currency, so its amounts cannot outlast a restart in another one."""
    if not observation.is_comparable_with(item.currency):
        item.currency = None
        item.saved_price = item.target_price = None
        item.first_observed_price = item.current_price = None


def apply_observation(
    item: Item, observation: PriceObservation, checked_at: datetime
) -> PricePoint | None:
    """Return the point to insert, or None when the day already has one with the same values."""
    previous_state = get_observed_state(item)
    is_first_of_day = not is_same_day(item.last_checked_at, checked_at)
    _apply_price(item, observation)
    if item.in_stock is False and observation.in_stock is True:
        item.restocked_at = checked_at
    item.in_stock = observation.in_stock
    _schedule_after_success(item, checked_at)

    if not is_first_of_day and get_observed_state(item) == previous_state:
        return None
    return PricePoint(
        item_id=item.id,
        price=observation.price,
        currency=observation.currency,
        in_stock=observation.in_stock,
        discount_confirmed=observation.discount_confirmed,
        checked_at=checked_at,
    )


def apply_failure(item: Item, failed_at: datetime) -> None:
    """Keep the last price and schedule a retry, or stop tracking on the last allowed day."""
    item.failed_check_count += 1
    if not is_same_day(item.last_failed_at, failed_at):
        item.failed_day_count += 1
    item.last_failed_at = failed_at
    if item.failed_day_count < MAX_FAILED_DAY_COUNT:
        item.next_check_at = get_next_retry(item.url, item.failed_check_count, failed_at)
    else:
        item.price_tracked = False
        item.tracking_stopped_at = failed_at
        item.next_check_at = None


def _apply_price(item: Item, observation: PriceObservation) -> None:
    if observation.price is None:
        return
    item.current_price = observation.price
    item.currency = observation.currency
    item.discount_confirmed = observation.discount_confirmed
    if item.first_observed_price is None:
        item.first_observed_price = observation.price
    if item.saved_price is None:
        item.saved_price = observation.price


def _schedule_after_success(item: Item, checked_at: datetime) -> None:
    item.price_tracked = True
    item.last_checked_at = checked_at
    item.next_check_at = get_next_daily_check(item.url, checked_at)
    item.failed_check_count = item.failed_day_count = 0
    item.last_failed_at = item.tracking_stopped_at = None
