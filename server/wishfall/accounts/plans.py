"""What each plan allows."""

from datetime import datetime

from wishfall.accounts.models import Plan, User

FREE_ITEM_LIMIT = 20


def get_current_plan(user: User, now: datetime) -> Plan:
    has_expired = user.pro_expires_at is not None and user.pro_expires_at <= now
    return Plan.FREE if has_expired else user.plan


def get_item_limit(user: User, now: datetime) -> int | None:
    """Return the maximum number of saved items, bought ones included; `None` is unlimited."""
    return None if get_current_plan(user, now) is Plan.PRO else FREE_ITEM_LIMIT
