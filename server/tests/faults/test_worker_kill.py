"""Sends SIGKILL to a real worker process in the middle of a batch."""

import asyncio
import os
import sys

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse

from dev.settings import SERVER_DIRECTORY
from tests.support.pages import build_product_page
from tests.support.servers import serve_app
from tests.support.tracking import (
    insert_tracked_item,
    list_alert_values,
    list_point_prices,
    mark_items_due,
    run_checks,
    serve_product,
)
from wishfall.clock import get_now
from wishfall.tracking.leases import LEASE_DURATION

URLS = [f"http://shop.localhost/products/{index}" for index in range(3)]
STARTUP_TIMEOUT_SECONDS = 60


@pytest.fixture
def second_request():
    return asyncio.Event()


@pytest.fixture
async def store_port(second_request):
    """A store that serves its first product page at 80 PLN, and never answers the others."""
    store = FastAPI()
    request_count = 0

    @store.get("/products/{index}")
    async def serve_page(request: Request):
        nonlocal request_count
        request_count += 1
        if request_count > 1:
            second_request.set()
            while (await request.receive())["type"] != "http.disconnect":
                pass
        return HTMLResponse(build_product_page(price="80"))

    async with serve_app(store) as address:
        yield address.rpartition(":")[2]


async def kill_worker_after(event, database_url, store_port):
    worker = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "dev.worker"),
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url, "DEMO_STORES_PORT": store_port},
    )
    try:
        await asyncio.wait_for(event.wait(), STARTUP_TIMEOUT_SECONDS)
    finally:
        worker.kill()
        await worker.wait()


async def test_killed_worker_loses_and_duplicates_nothing(
    context, session, owner, store_server, store_port, second_request, database_url, time_machine
):
    for url in URLS:
        await insert_tracked_item(session, owner.user, url)
        serve_product(store_server, 80, url)
    await mark_items_due(context)

    await kill_worker_after(second_request, database_url, store_port)
    time_machine.move_to(get_now() + LEASE_DURATION)
    await run_checks(context)

    assert await list_point_prices(context) == [100, 100, 100, 80, 80, 80]
    assert await list_alert_values(context) == [("drop", 100, 80)] * 3
