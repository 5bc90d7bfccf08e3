import json
from contextlib import asynccontextmanager
from datetime import timedelta

import pytest
from websockets.asyncio.client import connect

from tests.support.tracking import insert_tracked_item, run_checks_now, serve_product
from wishfall.alerts import live
from wishfall.live.messages import build_user_topic, publish_message


async def receive_json(websocket):
    return json.loads(await websocket.recv())


async def get_close_code(websocket):
    await websocket.wait_closed()
    return websocket.close_code


@pytest.fixture
def connect_live(api_address):
    return lambda: connect(f"ws://{api_address}/live", proxy=None)


@pytest.fixture
def connect_as_owner(connect_live, owner):
    @asynccontextmanager
    async def connect_and_authenticate():
        async with connect_live() as websocket:
            await websocket.send(json.dumps({"accessToken": owner.access_token}))
            assert await receive_json(websocket) == {"type": "ready"}
            yield websocket

    return connect_and_authenticate


async def test_drop_sends_a_change_message_and_then_the_push(
    context, session, owner, store_server, connect_as_owner
):
    owner.user.push_token = "device"
    item = await insert_tracked_item(session, owner.user)
    serve_product(store_server, 80)

    async with connect_as_owner() as websocket:
        await run_checks_now(context)
        change, push = await receive_json(websocket), await receive_json(websocket)

    assert change == {"type": "prices_changed"}
    assert (push["type"], push["alert"]["itemId"]) == ("push", str(item.id))


async def test_reading_alerts_is_announced_to_other_devices(owner, connect_as_owner):
    async with connect_as_owner() as websocket:
        await owner.post("/alerts/read")

        assert await receive_json(websocket) == {"type": "alerts_changed"}


async def test_only_the_topic_of_the_user_is_forwarded(
    session, owner, other_user, connect_as_owner
):
    async with connect_as_owner() as websocket:
        await publish_message(session, build_user_topic(other_user.user.id), {"type": "other"})
        await publish_message(session, build_user_topic(owner.user.id), {"type": "events_changed"})
        await session.commit()

        assert await receive_json(websocket) == {"type": "events_changed"}


@pytest.mark.parametrize("first_message", ['{"accessToken": "invalid"}', "{}", "text", b"\x00"])
async def test_invalid_first_message_closes_the_socket(connect_live, first_message):
    async with connect_live() as websocket:
        await websocket.send(first_message)

        assert await get_close_code(websocket) == 4401


async def test_client_that_sends_no_token_is_disconnected(connect_live, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with connect_live() as websocket:
        assert await get_close_code(websocket) == 4401


async def test_socket_closes_after_one_token_lifetime(connect_as_owner, monkeypatch):
    monkeypatch.setattr(live, "ACCESS_TOKEN_LIFETIME", timedelta(0))

    async with connect_as_owner() as websocket:
        assert await get_close_code(websocket) == 4401
