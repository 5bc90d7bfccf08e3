"""The boundary to a push service."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.live.messages import build_user_topic, publish_message


@dataclass(frozen=True)
class Push:
    """`title` and `body` are in the user's language."""

    user_id: UUID
    push_token: str
    alert_id: UUID
    item_id: UUID
    title: str
    body: str


class PushGateway(Protocol):
    async def send(self, session: AsyncSession, pushes: Sequence[Push]) -> None:
        """Deliver pushes for committed alerts. The caller commits `session` afterwards."""


class LivePushGateway:
    """Uses no vendor: a connected app receives the push on its WebSocket and displays it."""

    async def send(self, session: AsyncSession, pushes: Sequence[Push]) -> None:
        for push in pushes:
            alert = {
                "id": push.alert_id,
                "itemId": push.item_id,
                "title": push.title,
                "body": push.body,
            }
            message = {"type": "push", "userId": push.user_id, "alert": alert}
            await publish_message(session, build_user_topic(push.user_id), message)
