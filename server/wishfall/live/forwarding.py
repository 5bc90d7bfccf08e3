"""Connects a subscription to a WebSocket."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status

from wishfall.live.hub import Subscription

CLOSE_TIMEOUT_SECONDS = 5


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await subscription.messages.get())


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def close_when_interrupted(websocket: WebSocket, subscription: Subscription) -> None:
    await subscription.interrupted.wait()
    # A client that stopped reading blocks the close frame too.
    with suppress(TimeoutError, WebSocketDisconnect):
        async with asyncio.timeout(CLOSE_TIMEOUT_SECONDS):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def forward_messages(websocket: WebSocket, subscription: Subscription) -> None:
    """Send messages to an accepted `websocket` until its client leaves.

    An interrupted subscription closes the socket; the client reconnects and reloads its state.
    """
    tasks = [
        asyncio.create_task(send_messages(websocket, subscription)),
        asyncio.create_task(wait_for_disconnect(websocket)),
        asyncio.create_task(close_when_interrupted(websocket, subscription)),
    ]
    try:
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)
