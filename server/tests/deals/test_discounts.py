from datetime import date, timedelta
from decimal import Decimal

import pytest

from wishfall.deals.discounts import (
    LowestSource,
    Reduction,
    calculate_discount_percent,
    choose_lowest30,
    find_old_price,
    find_reduction,
    merge_daily_prices,
    prune_daily_prices,
)

TODAY = date(2027, 3, 10)


def get_day(days_ago):
    return TODAY - timedelta(days=days_ago)


def build_history(*prices):
    """The last price is yesterday's; None is a day without a record."""
    return {
        get_day(days_ago): Decimal(price)
        for days_ago, price in enumerate(reversed(prices), start=1)
        if price is not None
    }


@pytest.mark.parametrize(
    ("price", "lowest30", "expected_percent"),
    [
        ("75", "100", 25),
        ("75", "80", 6),
        ("87.50", "100", 13),
        ("99.50", "100", 1),
        ("99.51", "100", None),
        ("100", "100", None),
        ("110", "100", None),
    ],
)
@pytest.mark.parametrize("source", [LowestSource.STORE, LowestSource.OUR_DATA])
def test_percent_is_measured_from_lowest30_with_halves_rounded_up(
    price, lowest30, source, expected_percent
):
    assert calculate_discount_percent(Decimal(price), Decimal(lowest30), source) == expected_percent


def test_no_percent_without_a_source():
    assert calculate_discount_percent(Decimal(75), Decimal(100), LowestSource.NONE) is None


def test_no_percent_without_lowest30():
    assert calculate_discount_percent(Decimal(75), None, LowestSource.STORE) is None


@pytest.mark.parametrize(
    ("prices", "expected_lowest30"),
    [
        pytest.param([100] * 30, 100, id="30 days"),
        pytest.param([100] * 29, None, id="29 days"),
        pytest.param([100] * 20 + [None] + [100] * 20, None, id="gap"),
        pytest.param([100] * 40 + [None], None, id="gap on the day before the reduction"),
        pytest.param([80] + [100] * 29, 80, id="low on the first day of the window"),
        pytest.param([80] + [100] * 30, 100, id="low on the day before the window"),
        pytest.param([70] * 25 + [100] * 5, 70, id="price raised before the sale"),
    ],
)
def test_lowest30_needs_each_of_the_30_days_before_the_reduction(prices, expected_lowest30):
    reduction = find_reduction(build_history(*prices), Decimal(75), TODAY)

    assert reduction == Reduction(TODAY, Decimal(100), expected_lowest30)


def test_window_excludes_the_day_of_the_reduction():
    history = build_history(*[100] * 30) | {TODAY: Decimal(75)}

    assert find_reduction(history, Decimal(75), TODAY).lowest30 == 100


@pytest.mark.parametrize("sale_prices", [[75, 75, 75, 75], [75, None, None, 75]])
def test_window_stays_anchored_on_day_5_of_a_sale(sale_prices):
    history = build_history(*[100] * 30, *sale_prices)

    assert find_reduction(history, Decimal(75), TODAY) == Reduction(get_day(4), 100, 100)


def test_second_cut_is_measured_from_the_first_sale_price():
    history = build_history(*[100] * 30, 80, 80)

    assert find_reduction(history, Decimal(60), TODAY) == Reduction(TODAY, 80, 80)


@pytest.mark.parametrize("prices", [[], [75] * 30, [100, 70], [100, 70, 75]])
def test_no_reduction_unless_the_last_change_was_a_fall(prices):
    assert find_reduction(build_history(*prices), Decimal(75), TODAY) is None


def test_pruned_history_stays_bounded_and_anchored_through_a_long_sale():
    history = build_history(*[100] * 90)

    for today in (TODAY + timedelta(days=offset) for offset in range(120)):
        reduction = find_reduction(history, Decimal(75), today)
        history = prune_daily_prices({**history, today: Decimal(75)}, reduction, today)

    assert reduction == Reduction(TODAY, 100, 100)
    assert len(history) == 62


def test_merge_keeps_the_lower_price_of_a_shared_day():
    merged = merge_daily_prices(build_history(100, 90, None), build_history(95, 100, 100))

    assert merged == build_history(95, 90, 100)


@pytest.mark.parametrize(
    ("prior_price", "sale_day_count", "expected_old_price"),
    [(120, 0, 120), (120, 90, 120), (None, 29, 100), (None, 30, None)],
)
def test_old_price_is_the_published_one_or_a_recently_recorded_one(
    prior_price, sale_day_count, expected_old_price
):
    reduction = Reduction(get_day(sale_day_count), Decimal(100), None)

    assert find_old_price(prior_price, reduction, TODAY) == expected_old_price


@pytest.mark.parametrize(
    ("published", "recorded", "expected"),
    [
        (None, None, (None, LowestSource.NONE)),
        (100, None, (100, LowestSource.STORE)),
        (None, 100, (100, LowestSource.OUR_DATA)),
        (100, 100, (100, LowestSource.STORE)),
        (100, 80, (80, LowestSource.OUR_DATA)),
    ],
)
def test_the_lower_30_day_price_wins(published, recorded, expected):
    assert choose_lowest30(published, recorded) == expected
