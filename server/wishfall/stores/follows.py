"""The "Stores with deals" list, and following and hiding its stores."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.clock import get_now
from wishfall.deals.models import Deal
from wishfall.errors import NotFoundError
from wishfall.stores.models import Store, StoreFollow
from wishfall.stores.schemas import DealStore, StoreFollowUpdate


async def list_deal_stores(session: AsyncSession, user_id: UUID) -> list[DealStore]:
    deal_count = (
        select(func.count())
        .where(Deal.store_id == Store.id, Deal.expires_at > get_now())
        .scalar_subquery()
    )
    rows = await session.exec(
        select(Store, StoreFollow.followed, StoreFollow.hidden, deal_count)
        .outerjoin(
            StoreFollow, and_(StoreFollow.store_id == Store.id, StoreFollow.user_id == user_id)
        )
        .where(col(Store.catalog_readable))
        .order_by(col(Store.country), func.lower(Store.name))
    )
    return [
        DealStore(
            id=store.id,
            name=store.name,
            domain=store.domain,
            country=store.country,
            deal_count=count,
            followed=bool(followed),
            hidden=bool(hidden),
        )
        for store, followed, hidden, count in rows
    ]


async def update_store_follow(
    session: AsyncSession, user_id: UUID, store_id: UUID, update: StoreFollowUpdate
) -> None:
    store = await session.get(Store, store_id)
    if store is None or not store.catalog_readable:
        raise NotFoundError(f"Store {store_id} is not a store with deals.")
    changes = update.model_dump(exclude_none=True)
    if not changes:
        return
    await session.exec(
        insert(StoreFollow)
        .values(user_id=user_id, store_id=store_id, **changes)
        .on_conflict_do_update(index_elements=["user_id", "store_id"], set_=changes)
    )
