from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.capture.urls import get_store_domain
from wishfall.stores.models import Store


async def get_or_create_store(session: AsyncSession, url: str, name: str | None = None) -> Store:
    """Return the store of `url`. An unknown domain gets a row named `name` or after the domain."""
    domain = get_store_domain(url)
    new_store = Store(name=name or domain, domain=domain)
    await session.exec(insert(Store).values(new_store.model_dump()).on_conflict_do_nothing())
    return (await session.exec(select(Store).where(Store.domain == domain))).one()
