"""Receives live messages through LISTEN and distributes them within one API process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg

from wishfall.database import CONNECT_TIMEOUT_SECONDS
from wishfall.live.messages import CHANNEL, TOPIC_SEPARATOR

logger = logging.getLogger(__name__)

MAX_PENDING_MESSAGES = 256
RECONNECT_DELAY_SECONDS = 0.5
# Detects a database host that disappeared without closing the connection.
KEEPALIVE_IDLE_SECONDS = 30


class Subscription:
    """The pending JSON messages of one subscriber.

    `interrupted` is set when a message may have been lost: the subscriber fell behind, or the
    LISTEN connection broke. The subscriber must then reload its state.
    """

    def __init__(self) -> None:
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_PENDING_MESSAGES)
        self.interrupted = asyncio.Event()

    def deliver_message(self, message: str) -> None:
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.interrupted.set()


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[str, set[Subscription]] = defaultdict(set)
        self._listening = asyncio.Event()
        self._listener_task: asyncio.Task[None] | None = None

    @asynccontextmanager
    async def subscribe(self, topic: str) -> AsyncIterator[Subscription]:
        """Receive each message for `topic` that is committed after this context is entered."""
        if self._listener_task is None:
            self._listener_task = asyncio.create_task(self._listen_with_reconnects())
        await self._listening.wait()
        subscription = Subscription()
        self._subscriptions[topic].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[topic].remove(subscription)
            if not self._subscriptions[topic]:
                del self._subscriptions[topic]

    async def aclose(self) -> None:
        if self._listener_task is not None:
            self._listener_task.cancel()
            await asyncio.wait([self._listener_task])

    async def _listen_with_reconnects(self) -> None:
        while True:
            try:
                await self._distribute_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            self._listening.clear()
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.interrupted.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _distribute_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._listening.set()
            async for notification in connection.notifies():
                topic, _, message = notification.payload.partition(TOPIC_SEPARATOR)
                for subscription in self._subscriptions.get(topic, ()):
                    subscription.deliver_message(message)
