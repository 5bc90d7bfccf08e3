from uuid import UUID

from sqlalchemy import BindParameter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from wishfall.capture.urls import get_store_domain
from wishfall.stores.models import Store, StoreFollow


async def get_or_create_store(session: AsyncSession, url: str, name: str | None = None) -> Store:
    """Return the store of `url`. An unknown domain gets a row named `name` or after the domain."""
    domain = get_store_domain(url)
    query = select(Store).where(Store.domain == domain)
    if store := (await session.exec(query)).one_or_none():
        return store
    new_store = Store(name=name or domain, domain=domain)
    await session.exec(insert(Store).values(new_store.model_dump()).on_conflict_do_nothing())
    return (await session.exec(query)).one()


def select_visible_store_ids(user_id: UUID | BindParameter[UUID]) -> SelectOfScalar[UUID]:
    """Select the stores whose deals the user sees: followed, not hidden, and still read."""
    return (
        select(StoreFollow.store_id)
        .join(Store)
        .where(
            StoreFollow.user_id == user_id,
            col(StoreFollow.followed),
            ~col(StoreFollow.hidden),
            col(Store.catalog_readable),
        )
    )
