"""The percentage rule: when a deal may claim a discount, and how large it is."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

WINDOW_DAY_COUNT = 30
# Without a published prior price, a price that has held this long is the new regular price.
UNMARKED_DEAL_DURATION = timedelta(days=30)

# The lowest price observed on each UTC day, all in one currency.
DailyPrices = Mapping[date, Decimal]


class LowestSource(StrEnum):
    STORE = "store"
    OUR_DATA = "ourData"
    NONE = "none"


@dataclass(frozen=True)
class Reduction:
    """The fall that brought a product to its current price."""

    started_on: date
    previous_price: Decimal
    lowest30: Decimal | None


def calculate_discount_percent(
    price: Decimal, lowest30: Decimal | None, lowest_source: LowestSource
) -> int | None:
    """Return the percentage that a deal may show, or None when its tag is "Offer"."""
    if lowest_source is LowestSource.NONE or lowest30 is None or price >= lowest30:
        return None
    percent = (lowest30 - price) * 100 / lowest30
    return int(percent.to_integral_value(ROUND_HALF_UP)) or None


def find_lowest30(daily_prices: DailyPrices, reduction_day: date) -> Decimal | None:
    """Return the lowest price of the 30 days before `reduction_day`; None if any day is missing."""
    window = _list_window_days(reduction_day)
    if any(day not in daily_prices for day in window):
        return None
    return min(daily_prices[day] for day in window)


def find_reduction(daily_prices: DailyPrices, price: Decimal, today: date) -> Reduction | None:
    """Return the reduction that led to `price`, or None if the last change was not a fall.

    A further cut during a sale is a new reduction, whose window includes the first sale price.
    """
    started_on = today
    for day in sorted((day for day in daily_prices if day < today), reverse=True):
        if daily_prices[day] > price:
            return Reduction(started_on, daily_prices[day], find_lowest30(daily_prices, started_on))
        if daily_prices[day] < price:
            return None
        started_on = day
    return None


def find_old_price(
    prior_price: Decimal | None, reduction: Reduction | None, today: date
) -> Decimal | None:
    """Return the crossed-out price of a deal, or None when the product is not reduced."""
    if prior_price is not None:
        return prior_price
    if reduction is not None and today - reduction.started_on < UNMARKED_DEAL_DURATION:
        return reduction.previous_price
    return None


def choose_lowest30(
    published: Decimal | None, recorded: Decimal | None
) -> tuple[Decimal | None, LowestSource]:
    """Prefer the store's 30-day price, unless our own record shows a lower one."""
    if recorded is not None and (published is None or recorded < published):
        return recorded, LowestSource.OUR_DATA
    if published is not None:
        return published, LowestSource.STORE
    return None, LowestSource.NONE


def merge_daily_prices(first: DailyPrices, second: DailyPrices) -> DailyPrices:
    """Combine two records, keeping the lower price of a day that both cover."""
    return {**first, **{day: min(price, first.get(day, price)) for day, price in second.items()}}


def prune_daily_prices(
    daily_prices: DailyPrices, reduction: Reduction | None, today: date
) -> DailyPrices:
    """Keep the days that a later `find_reduction` can need, 62 at most.

    These are the window of a reduction that starts today or later, and the window and first day
    of the running one, which therefore stays anchored however long the sale lasts.
    """
    window_length = timedelta(days=WINDOW_DAY_COUNT)
    started_on = reduction.started_on if reduction else today
    return {
        day: price
        for day, price in daily_prices.items()
        if day >= today - window_length or started_on - window_length <= day <= started_on
    }


def _list_window_days(reduction_day: date) -> list[date]:
    return [reduction_day - timedelta(days=offset) for offset in range(1, WINDOW_DAY_COUNT + 1)]
