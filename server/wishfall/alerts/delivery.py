"""Decides which alerts are pushed, and writes their text."""

import logging
from collections.abc import Sequence
from decimal import Decimal
from pathlib import Path
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import User
from wishfall.alerts.models import Alert, AlertKind
from wishfall.alerts.push import Push, PushGateway
from wishfall.items.models import Item
from wishfall.localization import MessageCatalog, format_price

logger = logging.getLogger(__name__)

MESSAGES = MessageCatalog(Path(__file__).parent / "messages")


def allows_kind(user: User, kind: AlertKind) -> bool:
    return {
        AlertKind.DROP: user.notify_drop,
        AlertKind.DISCOUNT: user.notify_discount,
        AlertKind.RESTOCK: user.notify_restock,
    }[kind]


def build_push(alert: Alert, user: User, item_title: str) -> Push | None:
    """Return None when the user has denied notifications or turned off this kind."""
    if user.push_token is None or not allows_kind(user, alert.kind):
        return None

    def format_amount(amount: Decimal | None) -> str | None:
        return None if amount is None else format_price(amount, alert.currency, user.locale)

    title_key = alert.kind.value if alert.reached_target_price is None else "target"
    title = MESSAGES.translate(
        user.locale,
        title_key,
        price=format_amount(alert.new_price),
        old_price=format_amount(alert.old_price),
    )
    return Push(user.id, user.push_token, alert.id, alert.item_id, title, body=item_title)


async def send_pushes(
    session: AsyncSession, gateway: PushGateway, alert_ids: Sequence[UUID]
) -> None:
    """Call after the alerts are committed. A failed push is not retried: the inbox has it."""
    if not alert_ids:
        return
    rows = await session.exec(
        select(Alert, User, Item.title)
        .join(User, col(User.id) == Alert.user_id)
        .join(Item, col(Item.id) == Alert.item_id)
        .where(col(Alert.id).in_(alert_ids))
    )
    pushes = [push for row in rows if (push := build_push(*row))]
    # A gateway may call a remote service, during which no transaction should be open.
    await session.commit()
    try:
        await gateway.send(session, pushes)
    except Exception:
        logger.exception("Sending %d pushes failed", len(pushes))
    await session.commit()
