"""Keeps subscriptions and users' plans equal to what the app stores report."""

import logging
from contextlib import suppress
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.accounts.models import Plan, User
from wishfall.billing.errors import (
    AppStoreUnavailableError,
    BillingNotConfiguredError,
    PurchaseOwnedByAnotherAccountError,
    PurchaseRefusedError,
)
from wishfall.billing.models import PERIOD_BY_PRODUCT_ID, AppStore, Subscription, SubscriptionStatus
from wishfall.billing.schedule import get_next_refresh_time
from wishfall.billing.verifiers.interface import (
    ReceiptVerifier,
    SubscriptionReference,
    SubscriptionState,
)
from wishfall.clock import get_now
from wishfall.context import AppContext

logger = logging.getLogger(__name__)


def get_verifier(context: AppContext, store: AppStore) -> ReceiptVerifier:
    if store not in context.receipt_verifiers:
        raise BillingNotConfiguredError(f"The server has no billing settings for store {store}.")
    return context.receipt_verifiers[store]


async def submit_receipt(context: AppContext, user_id: UUID, store: AppStore, receipt: str) -> None:
    reference = get_verifier(context, store).read_receipt(receipt)
    owner_id = await refresh_subscription(context, store, reference, claimant_id=user_id)
    if owner_id != user_id:
        raise PurchaseOwnedByAnotherAccountError("This purchase belongs to another account.")


async def refresh_subscription(
    context: AppContext, store: AppStore, reference: SubscriptionReference, claimant_id: UUID | None
) -> UUID | None:
    """Record the store's current state of a subscription, and return its owner's identifier.

    Purchases, restores and the worker all call this; repeating a call changes nothing.
    `claimant_id` becomes the owner only of a subscription that has none.
    """
    verifier = get_verifier(context, store)
    state = await verifier.fetch_state(reference)
    if state.product_id not in PERIOD_BY_PRODUCT_ID:
        raise PurchaseRefusedError(f"Product {state.product_id!r} is not a Pro plan.")
    async with context.create_session() as session:
        owner_id = await record_state(session, store, reference.identifier, state, claimant_id)
        await session.commit()
    if owner_id and state.is_active and state.needs_acknowledgement:
        try:
            await verifier.acknowledge(reference, state.product_id)
        except AppStoreUnavailableError as error:
            # The daily refresh tries again, within the three days that Google allows.
            logger.warning("Acknowledging a purchase failed: %s", error)
    return owner_id


async def record_state(
    session: AsyncSession,
    store: AppStore,
    identifier: str,
    state: SubscriptionState,
    claimant_id: UUID | None,
) -> UUID | None:
    subscription = await lock_subscription(session, store, identifier)
    replaced = None
    if state.is_active and state.replaced_identifier:
        replaced = await lock_subscription(session, store, state.replaced_identifier)
    previous_owner_ids = [row.user_id for row in (subscription, replaced) if row]

    # The account named in the purchase comes first: one Apple ID keeps its transaction identifier
    # when it subscribes again from another account.
    candidate_ids = [parse_account_id(state.account_id), *previous_owner_ids, claimant_id]
    users = await lock_users(session, [user_id for user_id in candidate_ids if user_id])
    owner_id = next((user_id for user_id in candidate_ids if user_id in users), None)
    if owner_id is None:
        return None

    columns = describe_state(state, subscription) | {"user_id": owner_id}
    if subscription:
        subscription.sqlmodel_update(columns)
    else:
        key = {"store": store, "store_identifier": identifier}
        session.add(Subscription.model_validate(key | columns))
    if replaced:
        replaced.status = SubscriptionStatus.REPLACED
        replaced.next_refresh_at = None
    for user_id in users.keys() & {owner_id, *previous_owner_ids}:
        await update_plan(session, users[user_id])
    return owner_id


def parse_account_id(account_id: str | None) -> UUID | None:
    with suppress(ValueError):
        return UUID(account_id or "")
    return None


def describe_state(state: SubscriptionState, existing: Subscription | None) -> dict[str, object]:
    """Return the `Subscription` columns that follow from `state`."""
    status = SubscriptionStatus.ACTIVE if state.is_active else SubscriptionStatus.INACTIVE
    if existing and existing.status is SubscriptionStatus.REPLACED:
        status = SubscriptionStatus.REPLACED
    return {
        "environment": state.environment,
        "product_id": state.product_id,
        "period": PERIOD_BY_PRODUCT_ID[state.product_id],
        "status": status,
        "expires_at": state.expires_at,
        "next_refresh_at": get_next_refresh_time(status, state.expires_at, get_now()),
    }


async def lock_subscription(
    session: AsyncSession, store: AppStore, identifier: str
) -> Subscription | None:
    # An advisory lock, because the row of a new subscription does not exist yet.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(identifier, 0))))
    result = await session.exec(
        select(Subscription).where(
            Subscription.store == store, Subscription.store_identifier == identifier
        )
    )
    return result.one_or_none()


async def lock_users(session: AsyncSession, user_ids: list[UUID]) -> dict[UUID, User]:
    """Return the users that still exist. The fixed lock order prevents deadlocks."""
    result = await session.exec(
        select(User).where(col(User.id).in_(user_ids)).order_by(col(User.id)).with_for_update()
    )
    return {user.id: user for user in result}


async def update_plan(session: AsyncSession, user: User) -> None:
    result = await session.exec(
        select(func.max(Subscription.expires_at)).where(
            Subscription.user_id == user.id,
            Subscription.status == SubscriptionStatus.ACTIVE,
            Subscription.expires_at > get_now(),
        )
    )
    user.pro_expires_at = result.one()
    user.plan = Plan.PRO if user.pro_expires_at else Plan.FREE
