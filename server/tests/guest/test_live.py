import asyncio
import json
from contextlib import AsyncExitStack, aclosing

import pytest
from websockets import InvalidStatus
from websockets.asyncio.client import connect

from dev.statements import record_statements
from tests.support.events import cancel_reservation, create_event, reserve_gift
from tests.support.factories import PASSWORD
from tests.support.servers import serve_app
from wishfall.application import create_app
from wishfall.live.messages import build_user_topic, publish_message

RECEIVE_TIMEOUT_SECONDS = 10


def connect_page(address, event):
    return connect(f"ws://{address}/e/{event['slug']}/live", proxy=None)


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), RECEIVE_TIMEOUT_SECONDS))


def build_reservation_message(event, is_reserved):
    gift_id = event["gifts"][0]["id"]
    return {"type": "reservation_changed", "giftId": gift_id, "isReserved": is_reserved}


async def test_page_receives_a_reservation_and_its_cancellation(client, event, api_address):
    async with connect_page(api_address, event) as websocket:
        await reserve_gift(client, event, guestName="Ola")
        await cancel_reservation(client, event)

        assert await receive_message(websocket) == build_reservation_message(event, True)
        assert await receive_message(websocket) == build_reservation_message(event, False)


async def test_reservation_reaches_a_page_on_another_app(client, event, settings, dependencies):
    other_app = create_app(settings, dependencies)
    async with (
        aclosing(other_app.state.context),
        serve_app(other_app) as address,
        connect_page(address, event) as websocket,
    ):
        await reserve_gift(client, event)

        assert await receive_message(websocket) == build_reservation_message(event, True)


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PATCH", "/events/{event_id}"),
        ("POST", "/events/{event_id}/pause"),
        ("DELETE", "/events/{event_id}/gifts/{id}"),
        ("DELETE", "/events/{event_id}"),
        ("PATCH", "/items/{itemId}"),
        ("DELETE", "/items/{itemId}"),
    ],
)
async def test_page_learns_of_a_change_by_the_owner(owner, event, api_address, method, path):
    async with connect_page(api_address, event) as websocket:
        url = path.format(event_id=event["id"], **event["gifts"][0])
        (await owner.request(method, url, json={"title": "New"})).raise_for_status()

        assert await receive_message(websocket) == {"type": "event_changed"}


async def test_page_learns_of_an_account_deletion(owner, event, api_address):
    async with connect_page(api_address, event) as websocket:
        await owner.post("/account/deletion", json={"password": PASSWORD})

        assert await receive_message(websocket) == {"type": "event_changed"}


async def test_draft_refuses_the_connection(owner, api_address):
    with pytest.raises(InvalidStatus, match="403"):
        await connect_page(api_address, await create_event(owner))


@pytest.mark.parametrize(("surprise", "expected_type"), [(True, "end"), (False, "events_changed")])
async def test_owner_is_notified_only_without_surprise(
    client, owner, event, context, session, surprise, expected_type
):
    await owner.patch(f"/events/{event['id']}", json={"surprise": surprise})
    topic = build_user_topic(owner.user.id)
    async with context.live_hub.subscribe(topic) as subscription:
        await reserve_gift(client, event)
        # Messages arrive in commit order, so receiving this one first proves that none preceded it.
        await publish_message(session, topic, {"type": "end"})
        await session.commit()

        assert json.loads(await subscription.messages.get()) == {"type": expected_type}


async def test_statement_count_does_not_depend_on_open_pages(client, event, context, api_address):
    with record_statements(context) as statements_without_pages:
        await reserve_gift(client, event, 1)
    async with AsyncExitStack() as stack:
        pages = [
            await stack.enter_async_context(connect_page(api_address, event)) for _ in range(5)
        ]
        with record_statements(context) as statements_with_pages:
            await reserve_gift(client, event, 0)
            await asyncio.gather(*map(receive_message, pages))

    assert len(statements_with_pages) == len(statements_without_pages)
