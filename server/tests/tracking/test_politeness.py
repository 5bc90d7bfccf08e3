import asyncio
from datetime import timedelta

import httpx
import pytest

from tests.support.pages import build_product_page
from tests.support.servers import wait_until
from tests.support.tracking import URL, insert_tracked_item, run_checks, serve_product
from wishfall.tracking.leases import DueUrl
from wishfall.tracking.reading import MAX_CONCURRENT_REQUESTS, StoreReader

URLS = [f"https://shop.example/p/{index}" for index in range(6)]


@pytest.fixture
async def store_items(session, owner):
    return [await insert_tracked_item(session, owner.user, url) for url in URLS]


async def test_page_disallowed_by_robots_is_not_fetched(store_server, item, check_next_day):
    store_server.add_response("https://shop.example/robots.txt", text="User-agent: *\nDisallow: /")

    await check_next_day()

    assert store_server.count_requests(URL) == 0


async def test_store_gets_a_limited_number_of_concurrent_requests(
    store_server, store_items, check_next_day
):
    open_requests, concurrency_levels = set(), []

    async def respond_slowly(request):
        open_requests.add(request.url)
        concurrency_levels.append(len(open_requests))
        await asyncio.sleep(0.02)
        open_requests.remove(request.url)
        return httpx.Response(200, html=build_product_page())

    for url in URLS:
        store_server.add_handler(url, respond_slowly)

    await check_next_day()

    assert max(concurrency_levels) == MAX_CONCURRENT_REQUESTS


async def test_next_request_waits_for_the_interval(context, store_server):
    reader = StoreReader(context.fetcher, request_interval_seconds=3600)
    reading = asyncio.create_task(reader.check_urls([DueUrl(url, []) for url in URLS]))

    await wait_until(lambda: store_server.count_requests(URLS[0]))
    await asyncio.wait([reading], timeout=0.1)
    reading.cancel()

    assert [store_server.count_requests(url) for url in URLS] == [1, 0, 0, 0, 0, 0]


@pytest.mark.parametrize(
    ("status_code", "headers", "pause"),
    [
        (429, {"Retry-After": "7200"}, timedelta(hours=2)),
        (503, {"Retry-After": "3600"}, timedelta(hours=1)),
        (429, {}, timedelta(minutes=15)),
    ],
)
async def test_store_is_not_contacted_during_the_pause_it_requests(
    context, store_server, store_items, check_next_day, time_machine, status_code, headers, pause
):
    for url in URLS:
        store_server.add_response(url, status_code, headers=headers)
    assert await check_next_day() <= MAX_CONCURRENT_REQUESTS
    for url in URLS:
        serve_product(store_server, 100, url)

    time_machine.shift(pause - timedelta(minutes=2))
    assert await run_checks(context) == 0
    time_machine.shift(timedelta(minutes=3))
    assert await run_checks(context) == len(URLS)
