from datetime import timedelta

import httpx
import pytest

from tests.support.pages import build_product_page
from tests.support.tracking import (
    URL,
    list_alert_values,
    list_point_prices,
    reload_item,
    run_checks,
    run_checks_now,
    serve_product,
)

UNUSABLE_RESPONSES = {
    "server error": {"status_code": 500},
    "blocked": {"status_code": 403, "html": build_product_page(price="80")},
    "removed": {"status_code": 404},
    "no price": {"html": "<html><h1>Desk lamp</h1></html>"},
    "another currency": {"html": build_product_page(price="95", currency="EUR")},
    "price too large to store": {"html": build_product_page(price="99999999999")},
    "redirect loop": {"status_code": 302, "headers": {"Location": URL}},
}


def serve_price_sequence(store_server, prices):
    pages = iter(build_product_page(price=str(price)) for price in prices)
    store_server.add_handler(URL, lambda _request: httpx.Response(200, html=next(pages)))


@pytest.mark.parametrize("response", UNUSABLE_RESPONSES.values(), ids=UNUSABLE_RESPONSES)
async def test_unusable_page_changes_no_price_and_raises_no_alert(
    context, store_server, item, check_next_day, response
):
    store_server.add_response(URL, **response)

    await check_next_day()

    item = await reload_item(context, item)
    assert (item.current_price, item.currency, item.failed_check_count) == (100, "PLN", 1)
    assert await list_point_prices(context) == [100]
    assert await list_alert_values(context) == []


async def test_same_price_after_a_failure_raises_no_alert(
    context, store_server, item, check_next_day
):
    store_server.add_response(URL, 500)
    await check_next_day()
    serve_product(store_server, 100)
    await check_next_day()

    assert await list_alert_values(context) == []


async def test_failed_check_is_retried_after_its_delay(
    context, store_server, item, check_next_day, time_machine
):
    store_server.add_response(URL, 500)
    await check_next_day()

    time_machine.shift(timedelta(minutes=10))
    assert await run_checks(context) == 0
    time_machine.shift(timedelta(minutes=10))
    assert await run_checks(context) == 1


@pytest.mark.parametrize(("failed_day_count", "is_tracked"), [(6, True), (7, False)])
async def test_tracking_stops_on_the_seventh_failed_day(
    context, item, check_next_day, failed_day_count, is_tracked
):
    for _ in range(failed_day_count):
        await check_next_day()

    assert (await reload_item(context, item)).price_tracked is is_tracked


async def test_failures_within_one_day_do_not_stop_tracking(context, item):
    for _ in range(7):
        await run_checks_now(context)

    assert (await reload_item(context, item)).price_tracked is True


async def test_success_resets_the_failed_days(context, store_server, item, check_next_day):
    await check_next_day()
    serve_product(store_server, 100)
    await check_next_day()

    assert (await reload_item(context, item)).failed_day_count == 0


@pytest.mark.parametrize(
    ("fetched_prices", "expected_price"),
    [([40], 40), ([160], 160), ([39, 39], 39), ([39, 100], 100), ([161, 170], 100)],
)
async def test_change_over_sixty_percent_needs_a_second_fetch_that_agrees(
    context, store_server, item, check_next_day, fetched_prices, expected_price
):
    serve_price_sequence(store_server, fetched_prices)

    await check_next_day()

    assert store_server.count_requests(URL) == len(fetched_prices)
    assert (await reload_item(context, item)).current_price == expected_price


@pytest.mark.parametrize("location", ["https://shop.example/", "https://shop.example/lighting"])
async def test_redirect_away_from_the_product_is_a_failed_check(
    context, store_server, item, check_next_day, location
):
    store_server.add_response(URL, 301, headers={"Location": location})
    serve_product(store_server, 80, url=location)

    await check_next_day()

    item = await reload_item(context, item)
    assert (item.current_price, item.failed_check_count) == (100, 1)
