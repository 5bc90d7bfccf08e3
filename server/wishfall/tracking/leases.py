"""Divides the due checks among workers by leasing whole stores.

Every URL belongs to one store, so a lease both prevents a duplicate fetch and makes the store's
request limits hold across all workers.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, literal, literal_column, true, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import and_, col, delete, exists, func, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.items.models import Item, ItemStatus
from wishfall.stores.models import Store
from wishfall.tracking.models import StoreLease

LEASE_DURATION = timedelta(minutes=5)
MAX_URLS_PER_LEASE = 20

# The status is inlined: a prepared statement with a parameter could not use the partial index.
IS_CHECKED_DAILY = and_(
    col(Item.price_tracked), col(Item.status) == literal_column(f"'{ItemStatus.ACTIVE}'")
)


@dataclass(frozen=True)
class DueUrl:
    url: str
    # The current prices of its savers, which a large change is measured against.
    known_prices: Sequence[Decimal]


@dataclass(frozen=True)
class StoreClaim:
    store_id: UUID
    token: UUID
    due_urls: list[DueUrl] = field(default_factory=list)


def match_due_items(now: datetime) -> ColumnElement[bool]:
    return and_(IS_CHECKED_DAILY, col(Item.store_id) == Store.id, col(Item.next_check_at) <= now)


async def claim_stores(session: AsyncSession, max_store_count: int) -> list[StoreClaim]:
    """Lease stores that have due items. The caller commits before it fetches."""
    now, token = get_now(), uuid4()
    store_ids = await insert_leases(session, token, max_store_count, now)
    if not store_ids:
        return []
    claims = {store_id: StoreClaim(store_id, token) for store_id in store_ids}
    for store_id, due_url in await list_due_urls(session, store_ids, now):
        claims[store_id].due_urls.append(due_url)
    return list(claims.values())


async def insert_leases(
    session: AsyncSession, token: UUID, max_store_count: int, now: datetime
) -> Sequence[UUID]:
    is_expired = col(StoreLease.expires_at) <= now
    claimable_stores = (
        select(col(Store.id), literal(token), literal(now + LEASE_DURATION))
        .outerjoin(StoreLease)
        .where(
            col(Store.price_readable),
            or_(col(StoreLease.store_id).is_(None), is_expired),
            exists().where(match_due_items(now)),
        )
        .limit(max_store_count)
        # FOR NO KEY UPDATE does not block a concurrent save, whose foreign key locks the store.
        .with_for_update(of=Store, key_share=True, skip_locked=True)
    )
    statement = insert(StoreLease).from_select(
        ["store_id", "token", "expires_at"], claimable_stores
    )
    result = await session.exec(
        statement.on_conflict_do_update(
            index_elements=["store_id"],
            set_={"token": token, "expires_at": statement.excluded.expires_at},
            # Another worker can commit a lease after this statement took its snapshot.
            where=is_expired,
        ).returning(col(StoreLease.store_id))
    )
    return result.scalars().all()


async def list_due_urls(
    session: AsyncSession, store_ids: Sequence[UUID], now: datetime
) -> list[tuple[UUID, DueUrl]]:
    due_items = (
        select(Item.url)
        .where(match_due_items(now))
        .order_by(col(Item.next_check_at))
        .limit(MAX_URLS_PER_LEASE)
        .correlate(Store)
        .lateral()
    )
    saver = aliased(Item)
    known_prices = (
        select(func.array_agg(col(saver.current_price).distinct()))
        .where(saver.url == due_items.c.url, col(saver.price_tracked))
        .where(saver.status == ItemStatus.ACTIVE, col(saver.current_price).is_not(None))
        .scalar_subquery()
    )
    result = await session.exec(
        select(Store.id, due_items.c.url, known_prices)
        .join(due_items, true())
        .where(col(Store.id).in_(store_ids))
        .distinct()
    )
    return [(store_id, DueUrl(url, prices or [])) for store_id, url, prices in result]


def match_leases(claims: Sequence[StoreClaim]) -> ColumnElement[bool]:
    """The token excludes a lease that expired and now belongs to another worker."""
    keys = [(claim.store_id, claim.token) for claim in claims]
    return tuple_(col(StoreLease.store_id), col(StoreLease.token)).in_(keys)


async def release_stores(session: AsyncSession, claims: Sequence[StoreClaim]) -> None:
    await session.exec(
        delete(StoreLease).where(match_leases(claims)).execution_options(synchronize_session=False)
    )


async def pause_store(session: AsyncSession, claim: StoreClaim, pause: timedelta) -> None:
    await session.exec(
        update(StoreLease).where(match_leases([claim])).values(expires_at=get_now() + pause)
    )
