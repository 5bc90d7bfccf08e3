"""When the worker next asks the store about a subscription."""

from datetime import datetime, timedelta

from wishfall.billing.models import SubscriptionStatus

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=15)
# Both stores stop retrying a failed renewal by then, and Google's purchase token stops working.
RECOVERY_PERIOD = timedelta(days=60)


def get_next_refresh_time(
    status: SubscriptionStatus, expires_at: datetime, now: datetime
) -> datetime | None:
    if status is SubscriptionStatus.REPLACED or now > expires_at + RECOVERY_PERIOD:
        return None
    if status is not SubscriptionStatus.ACTIVE:
        return now + REFRESH_INTERVAL
    # A refresh at expiry finds the renewal, without a day on the free plan in between. A store
    # that still reports an expired subscription as active is about to renew it.
    return min(now + REFRESH_INTERVAL, expires_at) if expires_at > now else now + RETRY_INTERVAL


def get_retry_time(expires_at: datetime, now: datetime) -> datetime | None:
    return None if now > expires_at + RECOVERY_PERIOD else now + RETRY_INTERVAL
