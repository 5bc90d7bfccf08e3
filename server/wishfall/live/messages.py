"""Publishes live messages to every API process through PostgreSQL's NOTIFY."""

from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_json
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

CHANNEL = "wishfall_live"
TOPIC_SEPARATOR = " "


def build_user_topic(user_id: UUID) -> str:
    return f"user:{user_id}"


def build_event_topic(event_id: UUID) -> str:
    return f"event:{event_id}"


async def publish_message(session: AsyncSession, topic: str, message: Mapping[str, object]) -> None:
    """Send `message` as JSON to the subscribers of `topic` when `session` commits.

    Messages arrive in commit order. PostgreSQL limits a payload to 8,000 bytes.
    """
    payload = f"{topic}{TOPIC_SEPARATOR}{to_json(message).decode()}"
    await session.exec(select(func.pg_notify(CHANNEL, payload)))
