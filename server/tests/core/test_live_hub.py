import asyncio

from sqlalchemy import text

from tests.support.servers import wait_until
from wishfall.live.forwarding import forward_messages
from wishfall.live.hub import MAX_PENDING_MESSAGES, Subscription
from wishfall.live.messages import publish_message


async def publish_and_commit(session, topic, number):
    await publish_message(session, topic, {"number": number})
    await session.commit()


async def receive_message(subscription):
    return await asyncio.wait_for(subscription.messages.get(), timeout=10)


async def terminate_listener(session):
    await session.exec(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
    )


class StalledWebSocket:
    """A client that neither reads nor writes."""

    close_code = None

    async def send_text(self, _message):
        await asyncio.Future()

    async def receive(self):
        await asyncio.Future()

    async def close(self, code):
        self.close_code = code


async def test_subscriber_receives_only_its_topic(context, session):
    async with context.live_hub.subscribe("a") as subscription:
        await publish_and_commit(session, "b", 1)
        await publish_and_commit(session, "a", 2)

        assert await receive_message(subscription) == '{"number":2}'


async def test_rolled_back_message_is_not_delivered(context, session):
    async with context.live_hub.subscribe("a") as subscription:
        await publish_message(session, "a", {"number": 1})
        await session.rollback()
        await publish_and_commit(session, "a", 2)

        assert await receive_message(subscription) == '{"number":2}'


async def test_listening_resumes_after_the_connection_is_lost(context, session):
    async with context.live_hub.subscribe("a") as first_subscription:
        await terminate_listener(session)
        await wait_until(first_subscription.interrupted.is_set)

    async with context.live_hub.subscribe("a") as subscription:
        await publish_and_commit(session, "a", 1)

        assert await receive_message(subscription) == '{"number":1}'


async def test_client_that_stops_reading_is_disconnected():
    websocket, subscription = StalledWebSocket(), Subscription()
    for _ in range(MAX_PENDING_MESSAGES + 1):
        subscription.deliver_message("{}")

    await asyncio.wait_for(forward_messages(websocket, subscription), timeout=10)

    assert websocket.close_code == 1013
