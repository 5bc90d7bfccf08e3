"""The signed-in user's WebSocket."""

import asyncio
from uuid import UUID

from fastapi import WebSocket
from pydantic import ValidationError

from wishfall.accounts.authentication import authenticate_access_token
from wishfall.accounts.sessions import ACCESS_TOKEN_LIFETIME
from wishfall.alerts.schemas import LiveAuthentication
from wishfall.context import AppContext
from wishfall.errors import UnauthorizedError
from wishfall.live.forwarding import forward_messages
from wishfall.live.messages import build_user_topic

AUTHENTICATION_TIMEOUT_SECONDS = 10
# In the range that RFC 6455 leaves to applications; it mirrors HTTP 401.
UNAUTHORIZED_CLOSE_CODE = 4401


async def authenticate_websocket(websocket: WebSocket, context: AppContext) -> UUID | None:
    """Return the ID of the user whose token is in the first message, or close the socket.

    The token is not taken from the URL, which proxies write to their logs.
    """
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            event = await websocket.receive()
        if event["type"] == "websocket.disconnect":
            return None
        access_token = LiveAuthentication.model_validate_json(event.get("text") or "").access_token
        async with context.create_session() as session:
            return (await authenticate_access_token(session, context.settings, access_token)).id
    except (TimeoutError, ValidationError, UnauthorizedError):
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        return None


async def forward_user_messages(websocket: WebSocket, context: AppContext, user_id: UUID) -> None:
    """Close after one token lifetime, so that a revoked session stops receiving messages."""
    async with context.live_hub.subscribe(build_user_topic(user_id)) as subscription:
        await websocket.send_json({"type": "ready"})
        try:
            async with asyncio.timeout(ACCESS_TOKEN_LIFETIME.total_seconds()):
                await forward_messages(websocket, subscription)
        except TimeoutError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
