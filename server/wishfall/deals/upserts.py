from collections.abc import Sequence

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.deals.models import CatalogPriceHistory, Deal

_KEY_COLUMNS = ("store_id", "url")


async def upsert_by_url(
    session: AsyncSession,
    table: type[CatalogPriceHistory | Deal],
    rows: Sequence[dict[str, object]],
) -> None:
    """Insert or update `rows`. A column that they omit keeps its value in an existing row."""
    if not rows:
        return
    statement = insert(table)
    updates = {name: statement.excluded[name] for name in rows[0] if name not in _KEY_COLUMNS}
    connection = await session.connection()
    await connection.execute(
        statement.on_conflict_do_update(index_elements=_KEY_COLUMNS, set_=updates), rows
    )
