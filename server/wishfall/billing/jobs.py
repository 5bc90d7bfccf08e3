"""Refreshes each subscription daily and at its expiry, which finds renewals and refunds."""

import logging

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlmodel import col, select

from wishfall.billing.models import Subscription
from wishfall.billing.schedule import get_retry_time
from wishfall.billing.service import refresh_subscription
from wishfall.billing.verifiers.interface import SubscriptionReference
from wishfall.clock import get_now
from wishfall.context import AppContext
from wishfall.errors import ApiError

logger = logging.getLogger(__name__)


async def claim_due_subscription(context: AppContext) -> Subscription | None:
    """Schedules a retry in advance, so that a failed refresh or a crashed worker loses nothing."""
    now = get_now()
    async with context.create_session() as session:
        result = await session.exec(
            select(Subscription)
            .where(col(Subscription.next_refresh_at) <= now)
            .order_by(col(Subscription.next_refresh_at))
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        subscription = result.one_or_none()
        if subscription:
            subscription.next_refresh_at = get_retry_time(subscription.expires_at, now)
            await session.commit()
        return subscription


async def refresh_due_subscriptions(context: AppContext) -> None:
    while subscription := await claim_due_subscription(context):
        reference = SubscriptionReference(subscription.store_identifier, subscription.environment)
        try:
            await refresh_subscription(context, subscription.store, reference, claimant_id=None)
        except ApiError as error:
            logger.warning("Refreshing subscription %s failed: %s", subscription.id, error)


def register_jobs(scheduler: AsyncIOScheduler, context: AppContext) -> None:
    scheduler.add_job(refresh_due_subscriptions, "interval", minutes=1, args=[context])
