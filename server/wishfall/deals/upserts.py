from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import JSON, cast, column, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.deals.models import CatalogPriceHistory, Deal

_KEY_COLUMNS = ("store_id", "url")


async def upsert_by_url(
    session: AsyncSession,
    table: type[CatalogPriceHistory | Deal],
    rows: Sequence[dict[str, object]],
) -> None:
    """Insert or update `rows`. An existing row keeps its ID and the columns that they omit."""
    if not rows:
        return
    names = list(rows[0])
    statement = insert(table)
    # One JSON parameter avoids `executemany`, which waits on the socket for every row.
    records = (
        func.json_to_recordset(cast(literal(to_json(rows).decode()), JSON))
        .table_valued(*(column(name, statement.table.c[name].type) for name in names))
        .render_derived(with_types=True)
    )
    updates = {
        name: statement.excluded[name] for name in names if name not in ("id", *_KEY_COLUMNS)
    }
    await session.exec(
        statement.from_select(names, records.select()).on_conflict_do_update(
            index_elements=_KEY_COLUMNS, set_=updates
        )
    )
