"""Several workers, and workers or connections that fail in the middle of a check."""

import asyncio
from collections import Counter
from datetime import timedelta

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError
from sqlmodel import delete

from tests.support.pages import build_product_page
from tests.support.servers import wait_until
from tests.support.tracking import (
    URL,
    insert_tracked_item,
    list_alert_values,
    list_point_prices,
    list_rows,
    move_to_next_day,
    reload_item,
    run_checks,
    serve_product,
)
from wishfall.clock import get_now
from wishfall.items.models import Item
from wishfall.tracking import checker, reading
from wishfall.tracking.checker import claim_due_stores, read_store, record_reports
from wishfall.tracking.leases import LEASE_DURATION
from wishfall.tracking.reading import StoreReader

OTHER_CONNECTIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid() "
    "AND backend_type = 'client backend'"
)


@pytest.fixture
def start_blocked_worker(context, store_server, time_machine):
    """Start a worker whose fetch of `URL` returns 80 PLN once the returned event is set."""
    release = asyncio.Event()

    async def respond_after_release(_request):
        await release.wait()
        return httpx.Response(200, html=build_product_page(price="80"))

    async def start_worker():
        store_server.add_handler(URL, respond_after_release)
        move_to_next_day(time_machine)
        worker = asyncio.create_task(run_checks(context))
        await wait_until(lambda: store_server.count_requests(URL))
        return worker, release

    return start_worker


async def assert_drop_is_recorded_once(context):
    assert await list_point_prices(context) == [100, 80]
    assert await list_alert_values(context) == [("drop", 100, 80)]


async def test_concurrent_workers_fetch_each_url_once(
    context, session, owner, store_server, time_machine
):
    urls = [f"https://shop{index % 3}.example/p/{index}" for index in range(75)]
    for url in urls:
        await insert_tracked_item(session, owner.user, url)
        serve_product(store_server, 80, url)
    move_to_next_day(time_machine)

    await asyncio.gather(*(run_checks(context) for _ in range(4)))

    assert Counter(store_server.count_requests(url) for url in urls) == {1: 75}


async def test_claim_of_a_dead_worker_is_recovered_when_its_lease_expires(
    context, store_server, item, time_machine
):
    serve_product(store_server, 80)
    move_to_next_day(time_machine)
    await claim_due_stores(context, max_store_count=1)

    assert await run_checks(context) == 0
    time_machine.shift(LEASE_DURATION)
    assert await run_checks(context) == 1


async def test_worker_cancelled_during_a_fetch_loses_nothing(
    context, item, start_blocked_worker, time_machine
):
    worker, release = await start_blocked_worker()
    worker.cancel()
    await asyncio.wait([worker])

    release.set()
    time_machine.shift(LEASE_DURATION)
    await run_checks(context)

    await assert_drop_is_recorded_once(context)


async def test_connection_lost_before_the_commit_loses_nothing(
    context, store_server, item, check_next_day, time_machine, monkeypatch
):
    async def terminate_connection(session, _claims):
        await session.exec(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    serve_product(store_server, 80)
    with monkeypatch.context() as patch:
        patch.setattr(checker, "release_stores", terminate_connection)
        with pytest.raises(OperationalError):
            await check_next_day()

    time_machine.shift(LEASE_DURATION)
    await run_checks(context)

    await assert_drop_is_recorded_once(context)


async def test_check_survives_a_database_restart_during_its_fetch(
    context, item, start_blocked_worker
):
    worker, release = await start_blocked_worker()
    await list_rows(context, text(f"SELECT pg_terminate_backend(pid, 5000) {OTHER_CONNECTIONS}"))

    release.set()
    await worker

    await assert_drop_is_recorded_once(context)


async def test_late_result_of_a_stalled_worker_does_not_overwrite_a_newer_one(
    context, store_server, item, time_machine
):
    serve_product(store_server, 90)
    move_to_next_day(time_machine)
    [claim] = await claim_due_stores(context, max_store_count=1)
    late_report = await read_store(StoreReader(context.fetcher, 0), claim)
    serve_product(store_server, 80)
    time_machine.shift(LEASE_DURATION)
    await run_checks(context)

    await record_reports(context, [late_report])

    await assert_drop_is_recorded_once(context)


async def test_no_transaction_is_open_during_a_fetch(context, item, start_blocked_worker):
    worker, release = await start_blocked_worker()

    query = text(f"SELECT query {OTHER_CONNECTIONS} AND xact_start IS NOT NULL")
    open_transactions = await list_rows(context, query)
    release.set()
    await worker

    assert open_transactions == []


async def test_slow_store_does_not_delay_another(
    context, session, owner, store_server, item, start_blocked_worker, push_gateway
):
    owner.user.push_token = "device"
    fast_item = await insert_tracked_item(session, owner.user, "https://fast.example/mug")
    serve_product(store_server, 80, fast_item.url)

    worker, release = await start_blocked_worker()
    await wait_until(lambda: push_gateway.sent_pushes)
    pushed_item_ids = [push.item_id for push in push_gateway.sent_pushes]
    release.set()
    await worker

    assert pushed_item_ids == [fast_item.id]


async def test_url_unread_at_the_reading_timeout_stays_due(
    context, store_server, item, time_machine, monkeypatch
):
    monkeypatch.setattr(reading, "READING_TIMEOUT", timedelta(milliseconds=50))
    store_server.add_handler(URL, lambda _request: asyncio.Event().wait())
    move_to_next_day(time_machine)
    [claim] = await claim_due_stores(context, max_store_count=1)

    await record_reports(context, [await read_store(StoreReader(context.fetcher, 0), claim)])

    assert (await reload_item(context, item)).next_check_at < get_now()


async def test_item_deleted_during_its_fetch_leaves_no_rows(
    context, session, item, start_blocked_worker
):
    worker, release = await start_blocked_worker()
    await session.exec(delete(Item))
    await session.commit()

    release.set()
    await worker

    assert (await list_point_prices(context), await list_alert_values(context)) == ([], [])


async def test_unexpected_error_on_one_page_counts_as_a_failed_check(
    context, store_server, item, check_next_day
):
    store_server.add_handler(URL, lambda _request: 1 / 0)

    await check_next_day()

    assert (await reload_item(context, item)).failed_check_count == 1
