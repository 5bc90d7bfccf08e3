"""PostgreSQL restarts, simulated by closing the database's connections and refusing new ones."""

import asyncio
from contextlib import contextmanager
from datetime import timedelta

import httpx
import pytest
import time_machine
from psycopg import sql
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from dev.databases import close_client_connections, connect_to_server, get_database_name
from tests.support.pages import build_product_page
from tests.support.responses import get_error
from tests.support.servers import wait_until
from wishfall.alerts.models import Alert
from wishfall.clock import get_now
from wishfall.live.messages import publish_message
from wishfall.tracking.checker import run_due_checks
from wishfall.tracking.leases import LEASE_DURATION

PRODUCT_URL = "https://shop.example/lamp"


class DatabaseSwitch:
    def __init__(self, database_url):
        self._database_url = database_url
        self._name = get_database_name(database_url)

    def stop_database(self):
        self._allow_connections(False)
        close_client_connections(self._database_url)

    def start_database(self):
        self._allow_connections(True)

    @contextmanager
    def simulate_outage(self):
        self.stop_database()
        yield
        self.start_database()

    def _allow_connections(self, is_allowed):
        statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
        with connect_to_server(self._database_url) as connection:
            connection.execute(statement.format(sql.Identifier(self._name), is_allowed))


@pytest.fixture
def database(database_url):
    switch = DatabaseSwitch(database_url)
    yield switch
    switch.start_database()


async def test_api_answers_503_during_an_outage(owner, database):
    with database.simulate_outage():
        response = await owner.get("/items")

    assert get_error(response) == (503, "service_unavailable")


async def test_first_request_after_a_restart_succeeds(owner, database):
    await owner.get("/items")

    database.stop_database()
    database.start_database()

    assert (await owner.get("/items")).status_code == 200


async def test_live_messages_resume_after_a_restart(context, session, database):
    async with context.live_hub.subscribe("topic") as first_subscription:
        with database.simulate_outage():
            await wait_until(first_subscription.interrupted.is_set)

    async with context.live_hub.subscribe("topic") as subscription:
        await publish_message(session, "topic", {})
        await session.commit()

        assert await asyncio.wait_for(subscription.messages.get(), timeout=10) == "{}"


async def test_check_interrupted_by_a_restart_raises_one_alert(
    owner, context, session, store_server, database
):
    store_server.add_response(PRODUCT_URL, html=build_product_page(price="100.00"))
    await owner.post("/items", json={"url": PRODUCT_URL})

    def stop_database_and_respond(_request):
        database.stop_database()
        return httpx.Response(200, html=build_product_page(price="80.00"))

    with time_machine.travel(get_now() + timedelta(days=2)) as clock:
        store_server.add_handler(PRODUCT_URL, stop_database_and_respond)
        with pytest.raises(OperationalError):
            await run_due_checks(context)
        database.start_database()
        store_server.add_response(PRODUCT_URL, html=build_product_page(price="80.00"))
        clock.shift(LEASE_DURATION)
        await run_due_checks(context)

    alerts = await session.exec(select(Alert.old_price, Alert.new_price))
    assert alerts.all() == [(100, 80)]
