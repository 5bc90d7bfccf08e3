import asyncio
from datetime import timedelta

import httpx
import pytest

from tests.deals.factories import START_TIME, build_feed, build_offer, insert_store
from wishfall.deals import scheduling
from wishfall.deals.scheduling import LEASE_DURATION, RETRY_DELAY, claim_due_store

pytestmark = pytest.mark.usefixtures("clock")

FEED = build_feed(build_offer(100))


async def run_import_job(context):
    await scheduling.import_due_stores(context, request_interval_seconds=0)


async def insert_served_stores(session, store_server, store_count):
    stores = [await insert_store(session, f"shop{index}.example") for index in range(store_count)]
    for store in stores:
        store_server.add_response(store.catalog_url, text=FEED)
    return stores


async def test_two_workers_read_each_catalog_once(context, session, store_server):
    stores = await insert_served_stores(session, store_server, 6)

    await asyncio.gather(run_import_job(context), run_import_job(context))

    assert [store_server.count_requests(store.catalog_url) for store in stores] == [1] * 6


@pytest.mark.parametrize(("elapsed_hours", "expected_request_count"), [(17, 1), (18, 2)])
async def test_catalog_is_read_once_in_each_utc_day(
    context, session, store_server, clock, elapsed_hours, expected_request_count
):
    (store,) = await insert_served_stores(session, store_server, 1)
    await run_import_job(context)
    clock.shift(timedelta(hours=elapsed_hours))

    await run_import_job(context)

    assert store_server.count_requests(store.catalog_url) == expected_request_count


async def test_store_claimed_by_a_dead_worker_is_imported_after_the_lease(
    context, session, store_server, clock
):
    (store,) = await insert_served_stores(session, store_server, 1)
    await claim_due_store(context)

    await run_import_job(context)
    assert store_server.count_requests(store.catalog_url) == 0

    clock.shift(LEASE_DURATION)
    await run_import_job(context)
    assert store_server.count_requests(store.catalog_url) == 1


async def test_failing_store_does_not_stop_the_others(context, session, store_server, monkeypatch):
    monkeypatch.setattr(scheduling, "CONCURRENT_STORE_COUNT", 1)
    failing_store = await insert_store(session, import_due_at=START_TIME - timedelta(days=2))
    (working_store,) = await insert_served_stores(session, store_server, 1)

    await run_import_job(context)

    await session.refresh(failing_store)
    await session.refresh(working_store)
    assert failing_store.import_error == "request failed: not_found (HTTP status: 404)"
    assert working_store.catalog_read_on == START_TIME.date()


async def test_hanging_store_times_out(context, session, store_server, monkeypatch):
    monkeypatch.setattr(scheduling, "IMPORT_TIMEOUT", timedelta(milliseconds=50))
    store = await insert_store(session)
    store_server.add_handler(store.catalog_url, lambda _: asyncio.Event().wait())

    await run_import_job(context)

    await session.refresh(store)
    assert (store.catalog_read_on, store.import_error) == (None, "timeout")


@pytest.mark.parametrize(
    ("headers", "expected_request_count"), [({}, 2), ({"Retry-After": "36000"}, 1)]
)
async def test_failed_read_is_retried_but_not_before_retry_after(
    context, session, store_server, clock, headers, expected_request_count
):
    store = await insert_store(session)
    store_server.add_response(store.catalog_url, 429, headers=headers)
    await run_import_job(context)
    clock.shift(RETRY_DELAY)

    await run_import_job(context)

    assert store_server.count_requests(store.catalog_url) == expected_request_count


async def test_catalog_that_robots_txt_disallows_is_not_requested(context, session, store_server):
    (store,) = await insert_served_stores(session, store_server, 1)
    store_server.add_response(
        f"https://{store.domain}/robots.txt", text="User-agent: *\nDisallow: /feed.xml"
    )

    await run_import_job(context)

    assert store_server.count_requests(store.catalog_url) == 0


async def test_no_connection_is_held_during_the_catalog_request(
    context, session, store_server, monkeypatch
):
    monkeypatch.setattr(scheduling, "CONCURRENT_STORE_COUNT", 1)
    store = await insert_store(session)
    connection_counts = []

    def respond(_request):
        connection_counts.append(context.engine.pool.checkedout())
        return httpx.Response(200, text=FEED)

    store_server.add_handler(store.catalog_url, respond)

    await run_import_job(context)

    assert connection_counts == [0]
